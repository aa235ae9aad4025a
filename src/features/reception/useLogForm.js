import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getFirstName } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { getEntryType } from '../alerts/alertLabels';
import { useCreateMessageMutation } from '../messages/api';
import { useCreateAlertMutation, useCreateMailWithPhotoMutation } from './api';

// `detail` also holds a message's body, so the text survives when a call turns into a message.
const EMPTY_VALUES = { member: null, from: '', detail: '', phone: '', photo: null };

function buildRequest({ entryType, member, from, detail, phone, photo }) {
  const entry = { memberId: member.id, from };
  if (entryType === 'message') return { body: { ...entry, phone, body: detail } };
  if (entryType === 'mail' && photo) return { body: { ...entry, detail }, file: photo };
  return { body: { ...entry, detail, kind: entryType } };
}

function useEntryMutation({ entryType, photo }) {
  const alertMutation = useCreateAlertMutation();
  const messageMutation = useCreateMessageMutation();
  const photoMutation = useCreateMailWithPhotoMutation();
  if (entryType === 'message') return messageMutation;
  return entryType === 'mail' && photo ? photoMutation : alertMutation;
}

/** The state of LogForm. The screen owns it, so that it survives a change of section. */
export function useLogForm() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { ...EMPTY_VALUES, entryType: 'call' } });
  const [entryType, member, photo] = useWatch({
    control: form.control,
    name: ['entryType', 'member', 'photo'],
  });
  const write = useWrite(useEntryMutation({ entryType, photo }), {
    form,
    successMessage: member && t('reception.form.sent', { name: getFirstName(member.name) }),
    onSuccess() {
      Keyboard.dismiss();
      form.reset({ ...EMPTY_VALUES, entryType });
    },
  });
  return {
    form,
    write,
    submitEntry: form.handleSubmit((values) => write.submit(buildRequest(values))),
    copyEntry({ from, detail, phone, ...entry }) {
      form.reset({ ...EMPTY_VALUES, entryType: getEntryType(entry), from, detail, phone });
    },
  };
}
