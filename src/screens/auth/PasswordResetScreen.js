import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestPasswordResetMutation } from '../../features/auth/api';
import { inputLimits } from '../../shared/api';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  EmailField,
  IconCircle,
  Screen,
  ScrollBody,
  StateMessage,
  Text,
  WriteButton,
  WriteFeedback,
} from '../../shared/ui';

export function PasswordResetScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: route.params?.email ?? '' } });
  const reset = useWrite(useRequestPasswordResetMutation(), { form });
  const submitForm = form.handleSubmit((body) => reset.submit({ body }));

  return (
    <Screen title={t('auth.reset.title')}>
      <ScrollBody>
        {reset.isSuccess ? (
          <StateMessage
            icon="email-check-outline"
            tone="green"
            title={t('auth.reset.sentTitle')}
            message={t('auth.reset.sentMessage', { email: form.getValues('email').trim() })}
            action={{ label: t('auth.reset.backToSignIn'), onPress: navigation.goBack }}
          />
        ) : (
          <>
            <IconCircle icon="lock-reset" size={64} />
            <Text color="textSecondary">{t('auth.reset.instructions')}</Text>
            <EmailField
              control={form.control}
              name="email"
              limits={inputLimits.PasswordResetRequest.email}
              enterKeyHint="send"
              onSubmitEditing={submitForm}
            />
            <WriteFeedback write={reset} />
            <WriteButton write={reset} label={t('auth.reset.send')} onPress={submitForm} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
