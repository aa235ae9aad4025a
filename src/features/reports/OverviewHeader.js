import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatCents, formatCompactCents, formatDate } from '../../shared/format';
import { createStyleHook, radius, spacing } from '../../shared/theme';
import { GradientHeader, Row, Text, Touchable } from '../../shared/ui';

function Figure({ value, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.figure} onPress={onPress}>
      <Text variant="section" color="onHeader" isTabular maxFontSizeMultiplier={1.2}>
        {value}
      </Text>
      <Text variant="secondary" color="onHeader" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

/** @param {{ overview?: import('../../shared/api').Schemas['OverviewRead'] }} props */
export function OverviewHeader({ overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <GradientHeader title={t('overview.title')}>
      {overview && (
        <>
          <Touchable onPress={() => navigation.navigate('Reports')}>
            <Text variant="secondary" color="onHeader">
              {t('overview.consumption', { month: formatDate(overview.now, 'month') })}
            </Text>
            <Text variant="figure" color="onHeader" isTabular>
              {formatCents(overview.consumptionCents)}
            </Text>
          </Touchable>
          <Row gap="sm" align="stretch" isWrapping>
            <Figure
              value={formatCompactCents(overview.overdue.totalCents)}
              label={t('overview.overdue')}
              onPress={() => navigation.navigate('AdminInvoices', { filter: 'overdue' })}
            />
            <Figure
              value={`${overview.roomUsePercent}%`}
              label={t('overview.roomUse')}
              onPress={() => navigation.navigate('DaySchedule')}
            />
            <Figure
              value={overview.presentCount}
              label={t('overview.present')}
              onPress={() =>
                navigation.popTo('Tabs', { screen: 'CheckIns', params: { group: 'present' } })
              }
            />
          </Row>
        </>
      )}
    </GradientHeader>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  figure: {
    flexGrow: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.headerInset,
  },
}));
