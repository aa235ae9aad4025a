import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../../theme';

export function Icon({ name, size = 22, color = 'textSecondary' }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color] ?? color} />
  );
}
