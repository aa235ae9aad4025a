import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { buildTextOptions, getFirstName, joinDetails } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { ChipGroup, ConfirmSheet, FormField } from '../../shared/ui';
import { useUpdatePrintJobMutation } from './api';

const COMMON_REASONS = ['unreadable', 'protected', 'withdrawn'];

/** @param {{ job: import('../../shared/api').Schemas['MemberPrintJobRead'] }} props */
export function RejectionSheet({ job, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const rejection = useWrite(useUpdatePrintJobMutation(), {
    form,
    successMessage: t('printing.reject.success'),
    onSuccess: onClose,
  });
  const commonReasons = COMMON_REASONS.map((name) => t(`printing.reject.reasons.${name}`));
  return (
    <ConfirmSheet
      title={t('printing.reject.title')}
      subtitle={joinDetails(job.fileName, job.memberName)}
      write={rejection}
      confirmLabel={t('printing.reject.action')}
      onConfirm={form.handleSubmit((values) =>
        rejection.submit({ id: job.id, body: { ...values, state: 'rejected' } }),
      )}
      onClose={onClose}
    >
      <ChipGroup
        isWrapping
        label={t('printing.reject.commonReasons')}
        options={buildTextOptions(commonReasons)}
        value={reason}
        onChange={(text) => form.setValue('reason', text, { shouldValidate: true })}
      />
      <FormField
        isRequired
        control={form.control}
        name="reason"
        label={t('printing.reject.reason')}
        hint={t('printing.reject.hint', { name: getFirstName(job.memberName) })}
        limits={inputLimits.PrintJobUpdate.reason}
        enterKeyHint="done"
      />
    </ConfirmSheet>
  );
}
