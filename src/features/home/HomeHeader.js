import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDuration, getFirstName } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { useCurrentMember } from '../../shared/state/session';
import { createStyleHook, radius, spacing, useTheme } from '../../shared/theme';
import { Column, GradientHeader, Row, Text, Touchable } from '../../shared/ui';
import { HomeCheckInPanel } from '../checkins/HomeCheckInPanel';

function HoursFigure({ hours }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const caption = hours?.isLow ? t('home.lowHours') : t('home.hoursLeft');
  const textColor = hours?.isLow ? tones.orange.text : 'onHeader';
  return (
    <Touchable
      style={[styles.hours, hours?.isLow && styles.lowHours]}
      onPress={() => navigation.navigate('Billing', { section: 'hours' })}
    >
      <Text variant={hours ? 'section' : 'label'} color={textColor} isTabular>
        {hours ? formatDuration(hours.remainingMinutes) : t('home.noPackage')}
      </Text>
      <Text variant="secondary" color={textColor}>
        {hours ? caption : t('home.payPerUse')}
      </Text>
    </Touchable>
  );
}

/** @param {{ home?: import('../../shared/api').Schemas['HomeRead'] }} props */
export function HomeHeader({ home }) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const today = useOfficeToday();
  return (
    <GradientHeader>
      <Row>
        <Column isFlexible>
          <Text variant="secondary" color="onHeader">
            {`${formatDate(today, 'weekday')}, ${formatDate(today, 'long')}`}
          </Text>
          <Text role="heading" variant="title" color="onHeader" numberOfLines={2}>
            {t('home.greeting', { name: getFirstName(member.name) })}
          </Text>
        </Column>
        {home && <HoursFigure hours={home.hours} />}
      </Row>
      {home && <HomeCheckInPanel session={home.session} />}
    </GradientHeader>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  hours: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.headerInset,
  },
  lowHours: { backgroundColor: tones.orange.fill },
}));
