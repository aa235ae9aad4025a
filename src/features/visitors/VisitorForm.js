import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { buildTimestamp, getDay, getTimeOfDay, getUtcOffset } from '../../shared/format';
import { buildSaveArgs, useRecordForm } from '../../shared/hooks/useRecordForm';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeNow } from '../../shared/state/clock';
import { FormField, FormScreen, InlineBanner } from '../../shared/ui';
import { useTargetMember } from '../members/useTargetMember';
import { useCreateVisitorMutation, useUpdateVisitorMutation } from './api';
import { VisitTimeFields } from './VisitTimeFields';

/**
 * Announces a visitor, optionally starting from `expectedAt`, or changes `visitor`.
 * @param {{ visitor?: import('../../shared/api').Schemas['VisitorRead'] }} props
 */
export function VisitorForm({ visitor, expectedAt = visitor?.expectedAt, onSaved }) {
  const { t } = useTranslation();
  const now = useOfficeNow();
  const { memberId, subtitle } = useTargetMember();
  const form = useRecordForm({
    name: visitor?.name ?? '',
    note: visitor?.note ?? '',
    day: expectedAt ? getDay(expectedAt) : null,
    timeOfDay: expectedAt ? getTimeOfDay(expectedAt) : '',
  });
  const createMutation = useCreateVisitorMutation();
  const updateMutation = useUpdateVisitorMutation();
  const save = useWrite(visitor ? updateMutation : createMutation, {
    form,
    successMessage: ({ name }) => t('visitors.form.saved', { name }),
    onSuccess: onSaved,
  });
  const createLabel = memberId ? t('common.save') : t('visitors.form.submit');

  function submitVisitor({ day, timeOfDay, ...values }) {
    const timestamp = buildTimestamp(day ?? getDay(now), timeOfDay, getUtcOffset(now));
    return save.submit(buildSaveArgs(visitor, { ...values, memberId, expectedAt: timestamp }));
  }

  return (
    <FormScreen
      title={visitor ? t('visitors.edit') : t('visitors.add')}
      subtitle={subtitle}
      form={form}
      write={save}
      submitLabel={visitor ? t('common.saveChanges') : createLabel}
      onSubmit={submitVisitor}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('visitors.form.name')}
        limits={inputLimits.VisitorCreate.name}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <VisitTimeFields control={form.control} />
      <FormField
        control={form.control}
        name="note"
        label={t('visitors.form.note')}
        placeholder={t('visitors.form.notePlaceholder')}
        limits={inputLimits.VisitorCreate.note}
      />
      {!memberId && <InlineBanner icon="bell-ring-outline" message={t('visitors.form.hint')} />}
    </FormScreen>
  );
}
