import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook, radius } from '../../shared/theme';

export function UnreadDot() {
  const { t } = useTranslation();
  const styles = useStyles();
  return <View role="img" aria-label={t('alerts.unread')} style={styles.dot} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
