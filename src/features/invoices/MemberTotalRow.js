import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatCents, joinDetails } from '../../shared/format';
import { Avatar, ListRow } from '../../shared/ui';

/**
 * One member of the month close preview. It opens the form of the member's invoice for `month`,
 * whose lines add up to the row's total. A statement would miss charges of earlier months.
 * @param {{ member: import('../../shared/api').Schemas['MemberTotalRead'] }} props
 */
export function MemberTotalRow({ member, month }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { flaggedSessionCount, uncollectedPrintCount } = member;
  const warnings = joinDetails(
    flaggedSessionCount > 0 && t('invoices.close.flaggedSessions', { count: flaggedSessionCount }),
    uncollectedPrintCount > 0 &&
      t('invoices.close.uncollectedPrints', { count: uncollectedPrintCount }),
  );
  const notes = joinDetails(member.totalCents <= 0 && t('invoices.close.carriedForward'), warnings);
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={notes || member.companyName}
      value={formatCents(member.totalCents)}
      badge={warnings ? { label: t('invoices.close.review'), tone: 'orange' } : undefined}
      onPress={() =>
        navigation.navigate('InvoiceForm', { memberId: member.id, memberName: member.name, month })
      }
    />
  );
}
