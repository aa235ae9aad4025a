import { useNavigation } from '@react-navigation/native';
import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOfficeNow } from '../../shared/state/clock';
import { createStyleHook, radius, spacing } from '../../shared/theme';
import { Button, Column, Row, Text } from '../../shared/ui';
import { formatElapsedTime, formatSessionTimes } from './sessionLabels';

/**
 * The check-in state inside Home's GradientHeader. `session` is the open session, or null.
 * @param {{ session: import('../../shared/api').Schemas['SessionRead'] | null }} props
 */
export function HomeCheckInPanel({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const now = useOfficeNow();
  // A cached session can be past its automatic close.
  const isCheckedIn = Boolean(session) && isBefore(now, session.autoCloseAt);
  return (
    <Row gap="sm" style={styles.panel}>
      <View style={[styles.dot, isCheckedIn && styles.activeDot]} />
      <Column isFlexible>
        <Text
          variant={isCheckedIn ? 'header' : 'bodyStrong'}
          color="onHeader"
          isTabular={isCheckedIn}
        >
          {isCheckedIn ? formatElapsedTime(session, now) : t('checkins.notCheckedIn')}
        </Text>
        <Text variant="secondary" color="onHeader">
          {isCheckedIn ? formatSessionTimes(session) : t('checkins.area')}
        </Text>
      </Column>
      <Button
        isCompact
        variant="header"
        label={isCheckedIn ? t('checkins.checkOut') : t('checkins.checkIn')}
        onPress={() => navigation.navigate('CheckIn')}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  panel: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.headerInset },
  dot: {
    width: 9,
    height: 9,
    marginHorizontal: 2,
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.solid,
  },
  activeDot: { backgroundColor: colors.available },
}));
