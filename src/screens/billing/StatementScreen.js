import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MonthCard } from '../../features/charges/MonthCard';
import { useMonthParam } from '../../features/charges/useMonthParam';
import { useTargetMember } from '../../features/members/useTargetMember';
import { useGetStatementQuery } from '../../features/statement/api';
import { CategoryTotals } from '../../features/statement/CategoryTotals';
import { ShareStatementButton } from '../../features/statement/ShareStatementButton';
import { StatementRow } from '../../features/statement/StatementRow';
import { formatDayHeading, getMonth } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { QueryList, Screen } from '../../shared/ui';

/** Takes `month`. The Billing tab passes its own `title` and `toolbar`. */
export function StatementScreen({ title, toolbar }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useOfficeToday();
  const { memberId, subtitle } = useTargetMember();
  const [month, setMonth] = useMonthParam(getMonth(today));
  const query = useGetStatementQuery({ month, memberId });
  const statement = query.currentData;
  const hasLines = statement?.lines.length > 0;
  const isOwnCurrentStatement = !memberId && month === getMonth(today);
  return (
    <Screen
      title={title ?? t('invoices.sections.statement')}
      subtitle={subtitle}
      toolbar={toolbar}
      query={query}
      actions={hasLines && <ShareStatementButton month={month} memberId={memberId} />}
    >
      <QueryList
        query={query}
        items={statement?.lines}
        header={
          <MonthCard month={month} totalCents={statement?.totalCents} onMonthChange={setMonth}>
            {hasLines && <CategoryTotals categories={statement.categories} />}
          </MonthCard>
        }
        getSectionTitle={(charge) => formatDayHeading(charge.occurredAt, today)}
        renderItem={(charge) => <StatementRow charge={charge} />}
        empty={{
          icon: 'text-box-outline',
          title: t('statement.empty.title'),
          message: t('statement.empty.message'),
          action: isOwnCurrentStatement && {
            label: t('statement.empty.action'),
            onPress: () => navigation.navigate('Rooms'),
          },
        }}
        errorTitle={t('statement.error')}
      />
    </Screen>
  );
}
