import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getFirstName } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { getEntryType } from '../alerts/alertState';
import { useCreateMessageMutation } from '../messages/api';
import { useCreateAlertMutation, useCreateMailWithPhotoMutation } from './api';

// `detail` also holds a message's body, so the text survives when a call turns into a message.
const EMPTY_VALUES = { member: null, from: '', detail: '', phone: '', photo: null };

function getMutationName({ entryType, photo }) {
  if (entryType === 'message') return 'message';
  return entryType === 'mail' && photo ? 'mailWithPhoto' : 'alert';
}

function buildMutationArgs({ entryType, member, from, detail, phone, photo }) {
  const entry = { memberId: member.id, from };
  const argsByMutation = {
    alert: { body: { ...entry, detail, kind: entryType } },
    mailWithPhoto: { body: { ...entry, detail }, file: photo },
    message: { body: { ...entry, phone, body: detail } },
  };
  return argsByMutation[getMutationName({ entryType, photo })];
}

/** The state of LogForm. The screen owns it, so that it survives a change of section. */
export function useLogForm() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { ...EMPTY_VALUES, entryType: 'call' } });
  const [entryType, member, photo] = useWatch({
    control: form.control,
    name: ['entryType', 'member', 'photo'],
  });
  const mutations = {
    alert: useCreateAlertMutation(),
    mailWithPhoto: useCreateMailWithPhotoMutation(),
    message: useCreateMessageMutation(),
  };

  function resetForm(values) {
    form.reset({ ...EMPTY_VALUES, ...values });
    for (const [, result] of Object.values(mutations)) result.reset();
  }

  const write = useWrite(mutations[getMutationName({ entryType, photo })], {
    form,
    successMessage: member && t('reception.form.sent', { name: getFirstName(member.name) }),
    onSuccess() {
      Keyboard.dismiss();
      resetForm({ entryType });
    },
  });
  return {
    form,
    write,
    submitEntry: form.handleSubmit((values) => write.submit(buildMutationArgs(values))),
    copyEntry({ from, detail, phone, ...entry }) {
      resetForm({ entryType: getEntryType(entry), from, detail, phone });
    },
  };
}
