import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStyleHook, radius } from '../../theme';
import { useAnimation } from '../../theme/motion';
import { CARD_PADDING, RowGroup } from '../layout/Card';
import { Column, Row } from '../layout/Stack';

export function Skeleton({ rowCount = 5 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pulseAnimation = useAnimation('pulse');
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseAnimation}
    >
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <View style={[styles.shape, styles.circle]} />
            <Column isFlexible gap="sm">
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </Column>
            <View style={[styles.shape, styles.value]} />
          </Row>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
  shape: { height: 12, borderRadius: radius.pill, backgroundColor: colors.border },
  circle: { width: 40, height: 40 },
  title: { width: '65%' },
  subtitle: { width: '40%' },
  value: { width: 60 },
}));
