import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatCents, formatDuration, joinDetails } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeToday } from '../../shared/state/clock';
import {
  Avatar,
  FormScreen,
  InlineBanner,
  ListRow,
  QueryContent,
  RowGroup,
  SectionHeader,
} from '../../shared/ui';
import { useCorrectSessionMutation, useQuoteSessionCorrectionQuery } from './api';
import { CheckOutTimeFields } from './CheckOutTimeFields';
import { SessionCostCard } from './CostCards';
import { formatSessionSchedule } from './sessionLabels';

function RefundBanner({ quote: { creditedCents, returnedMinutes } }) {
  const { t } = useTranslation();
  const refund = joinDetails(
    creditedCents > 0 && t('checkins.correction.credit', { price: formatCents(creditedCents) }),
    returnedMinutes > 0 &&
      t('checkins.correction.returned', { duration: formatDuration(returnedMinutes) }),
  );
  if (!refund) return <InlineBanner message={t('checkins.correction.noRefund')} />;
  return (
    <InlineBanner
      tone="green"
      icon="cash-refund"
      title={refund}
      message={t('checkins.correction.irreversible')}
    />
  );
}

/**
 * Moves the end of an automatically closed `session` earlier, and quotes the refund first.
 * @param {{ session: import('../../shared/api').Schemas['MemberSessionRead'] }} props
 */
export function CorrectionForm({ session, onSaved }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const form = useForm({ defaultValues: { outAt: session.outAt } });
  const { value: outAt, onChange } = useController({ control: form.control, name: 'outAt' }).field;
  const quoteQuery = useQuoteSessionCorrectionQuery({ id: session.id, outAt });
  const correction = useWrite(useCorrectSessionMutation(), {
    successMessage: t('checkins.correction.saved'),
    onSuccess: onSaved,
  });
  return (
    <FormScreen
      title={t('checkins.correction.title')}
      form={form}
      write={correction}
      submitLabel={t('checkins.correction.save')}
      onSubmit={(body) => correction.submit({ id: session.id, body })}
    >
      <RowGroup>
        <ListRow
          leading={<Avatar name={session.memberName} />}
          title={session.memberName}
          subtitle={formatSessionSchedule(session, today)}
        />
      </RowGroup>
      <SectionHeader title={t('checkins.correction.question')} />
      <CheckOutTimeFields session={session} value={outAt} onChange={onChange} />
      <QueryContent
        query={quoteQuery}
        errorTitle={t('checkins.correction.quoteError')}
        skeletonRowCount={2}
      >
        {(quote) => (
          <>
            <RefundBanner quote={quote} />
            <SectionHeader title={t('checkins.correction.result')} />
            <SessionCostCard session={{ ...session, ...quote, outAt }} />
          </>
        )}
      </QueryContent>
    </FormScreen>
  );
}
