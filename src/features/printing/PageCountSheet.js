import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { formatCents, joinDetails } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { ConfirmSheet, IntegerField } from '../../shared/ui';
import { useUpdatePrintJobMutation } from './api';
import { formatPrintQuantity } from './printJobLabels';

/**
 * Sets a job's page count and, with `nextState`, moves the job to it in the same request.
 * @param {{ job: import('../../shared/api').Schemas['MemberPrintJobRead'] }} props
 */
export function PageCountSheet({ job, nextState, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { pages: String(job.pages ?? '') } });
  const save = useWrite(useUpdatePrintJobMutation(), {
    form,
    successMessage: (savedJob) =>
      joinDetails(formatPrintQuantity(savedJob), formatCents(savedJob.priceCents)),
    onSuccess: onClose,
  });
  const savePages = form.handleSubmit(({ pages }) =>
    save.submit({ id: job.id, body: { pages: Number(pages), state: nextState } }),
  );
  return (
    <ConfirmSheet
      title={t('printing.pages.title')}
      subtitle={joinDetails(job.fileName, job.memberName)}
      write={save}
      variant="primary"
      confirmLabel={nextState ? t(`printing.queue.moveTo.${nextState}`) : t('common.save')}
      onConfirm={savePages}
      onClose={onClose}
    >
      <IntegerField
        control={form.control}
        name="pages"
        label={t('printing.pages.label')}
        hint={t('printing.pages.hint', {
          count: job.copies,
          price: formatCents(job.pagePriceCents),
        })}
        limits={inputLimits.PrintJobUpdate.pages}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={savePages}
      />
    </ConfirmSheet>
  );
}
