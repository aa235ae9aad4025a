import { View } from 'react-native';
import { formatDate } from '../../format';
import { createStyleHook, radius, spacing } from '../../theme';
import { Text } from './Text';

export function DateTile({ day }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="caption" color="primary" maxFontSizeMultiplier={1.2}>
        {formatDate(day, 'shortMonth').toUpperCase()}
      </Text>
      <Text variant="header" color="primary" maxFontSizeMultiplier={1.2}>
        {formatDate(day, 'dayOfMonth')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    minWidth: 48,
    alignItems: 'center',
    padding: spacing.xs,
    paddingTop: 6,
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
}));
