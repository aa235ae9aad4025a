import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { getFirstName } from '../../shared/format';
import { FormField, PhoneField, WriteButton, WriteFeedback } from '../../shared/ui';
import { MemberField } from '../members/MemberField';
import { EntryTypeSelector } from './EntryTypeSelector';
import { PhotoField } from './PhotoField';

/** Logs a call, visitor, mail or message. Its props come from useLogForm. */
export function LogForm({ form, write, submitEntry }) {
  const { t } = useTranslation();
  const { control } = form;
  const { field: entryType } = useController({ control, name: 'entryType' });
  const { field: photo } = useController({ control, name: 'photo' });
  const member = useWatch({ control, name: 'member' });
  const isMessage = entryType.value === 'message';
  const submitLabel = member
    ? t('reception.form.submitFor', { name: getFirstName(member.name) })
    : t('reception.form.submit');

  function changeEntryType(nextType) {
    entryType.onChange(nextType);
    // The limits of `detail` depend on the type.
    form.clearErrors('detail');
  }

  return (
    <>
      <EntryTypeSelector value={entryType.value} onChange={changeEntryType} />
      <MemberField
        control={control}
        label={t('reception.form.member')}
        requiredMessage={t('reception.form.memberRequired')}
      />
      <FormField
        control={control}
        name="from"
        label={t(`reception.form.from.${entryType.value}`)}
        limits={inputLimits.AlertCreate.from}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(isMessage ? 'phone' : 'detail')}
      />
      {isMessage && (
        <PhoneField
          control={control}
          name="phone"
          label={t('reception.form.phone')}
          limits={inputLimits.MessageCreate.phone}
          autoComplete="off"
        />
      )}
      <FormField
        control={control}
        name="detail"
        label={isMessage ? t('reception.types.message') : t('reception.form.detail')}
        limits={isMessage ? inputLimits.MessageCreate.body : inputLimits.AlertCreate.detail}
        multiline={isMessage}
      />
      {entryType.value === 'mail' && <PhotoField value={photo.value} onChange={photo.onChange} />}
      <WriteFeedback write={write} />
      <WriteButton
        write={write}
        icon="bell-ring-outline"
        label={submitLabel}
        onPress={submitEntry}
      />
    </>
  );
}
