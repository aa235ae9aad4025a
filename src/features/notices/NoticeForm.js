import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { buildTimestamp, getDay, getTimeOfDay, getUtcOffset } from '../../shared/format';
import { buildSaveArgs, useRecordForm } from '../../shared/hooks/useRecordForm';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeNow } from '../../shared/state/clock';
import { ChipGroup, FieldFrame, FormField, FormScreen, InlineBanner } from '../../shared/ui';
import { useCreateNoticeMutation, useUpdateNoticeMutation } from './api';
import { EventTimeFields } from './EventTimeFields';
import { ALL_DAY_TIME, NOTICE_ICONS, formatCategory } from './noticeLabels';

function buildFormValues({ category = 'notice', title = '', body = '', eventAt } = {}) {
  return {
    category,
    title,
    body,
    day: eventAt ? getDay(eventAt) : null,
    timeOfDay: eventAt ? getTimeOfDay(eventAt) : ALL_DAY_TIME,
  };
}

/**
 * Posts a notice, or edits `notice`.
 * @param {{ notice?: import('../../shared/api').Schemas['NoticeRead'] }} props
 */
export function NoticeForm({ notice, onSaved }) {
  const { t } = useTranslation();
  const utcOffset = getUtcOffset(useOfficeNow());
  const form = useRecordForm(buildFormValues(notice));
  const { field: category } = useController({ control: form.control, name: 'category' });
  const createMutation = useCreateNoticeMutation();
  const updateMutation = useUpdateNoticeMutation();
  const save = useWrite(notice ? updateMutation : createMutation, {
    form,
    successMessage: notice ? t('notices.form.saved') : t('notices.form.posted'),
    onSuccess: onSaved,
  });

  function submitNotice({ day, timeOfDay, ...values }) {
    const eventAt = day && buildTimestamp(day, timeOfDay, utcOffset);
    return save.submit(buildSaveArgs(notice, { ...values, eventAt }));
  }

  return (
    <FormScreen
      title={notice ? t('notices.edit') : t('notices.add')}
      form={form}
      write={save}
      submitLabel={notice ? t('common.saveChanges') : t('notices.form.post')}
      onSubmit={submitNotice}
    >
      <FieldFrame label={t('notices.form.category')}>
        <ChipGroup
          isWrapping
          label={t('notices.form.category')}
          options={Object.keys(NOTICE_ICONS).map((value) => ({
            value,
            label: formatCategory(value),
          }))}
          value={category.value}
          onChange={category.onChange}
        />
      </FieldFrame>
      <FormField
        control={form.control}
        name="title"
        label={t('notices.form.title')}
        limits={inputLimits.NoticeCreate.title}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormField
        control={form.control}
        name="body"
        label={t('notices.form.body')}
        limits={inputLimits.NoticeCreate.body}
        multiline
      />
      <EventTimeFields control={form.control} />
      <InlineBanner
        icon={notice ? 'bell-off-outline' : 'bell-ring-outline'}
        message={notice ? t('notices.form.editHint') : t('notices.form.postHint')}
      />
    </FormScreen>
  );
}
