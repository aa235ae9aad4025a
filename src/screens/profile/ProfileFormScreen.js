import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation } from '../../features/profile/api';
import { inputLimits } from '../../shared/api';
import { useWrite } from '../../shared/hooks/useWrite';
import { useCurrentMember } from '../../shared/state/session';
import { FormField, FormScreen, PhoneField, Text } from '../../shared/ui';

export function ProfileFormScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, phone, email } = useCurrentMember();
  const form = useForm({ defaultValues: { name, phone } });
  const save = useWrite(useUpdateProfileMutation(), {
    form,
    successMessage: t('profile.saved'),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen
      title={t('profile.editTitle')}
      form={form}
      write={save}
      onSubmit={(body) => save.submit({ body })}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('common.name')}
        limits={inputLimits.ProfileUpdate.name}
        autoComplete="name"
        autoCapitalize="words"
      />
      <PhoneField control={form.control} name="phone" limits={inputLimits.ProfileUpdate.phone} />
      <Text variant="secondary">{t('profile.emailHint', { email })}</Text>
    </FormScreen>
  );
}
