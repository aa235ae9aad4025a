import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangePasswordMutation } from '../../features/profile/api';
import { inputLimits } from '../../shared/api';
import { useWrite } from '../../shared/hooks/useWrite';
import { FormScreen, InlineBanner, PasswordField } from '../../shared/ui';

const LIMITS = inputLimits.PasswordChange;

export function PasswordChangeScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const change = useWrite(useChangePasswordMutation(), {
    form,
    successMessage: t('profile.password.changed'),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen
      title={t('profile.links.password.title')}
      form={form}
      write={change}
      submitLabel={t('profile.password.save')}
      onSubmit={(body) => change.submit({ body })}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('profile.password.current')}
        limits={LIMITS.currentPassword}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('profile.password.new')}
        hint={t('common.validation.tooShort', LIMITS.newPassword)}
        limits={LIMITS.newPassword}
        autoComplete="new-password"
      />
      <InlineBanner icon="devices" message={t('profile.password.otherDevices')} />
    </FormScreen>
  );
}
