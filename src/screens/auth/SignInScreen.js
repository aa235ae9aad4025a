import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { BrandHeader } from '../../features/auth/BrandHeader';
import { useSignIn } from '../../features/auth/hooks';
import { inputLimits } from '../../shared/api';
import { createStyleHook, spacing } from '../../shared/theme';
import {
  Column,
  EmailField,
  InlineBanner,
  KeyboardScrollView,
  LinkButton,
  OfflineBar,
  PasswordField,
  Text,
  WriteButton,
  WriteFeedback,
} from '../../shared/ui';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasSessionExpired = useSelector((state) => state.session.hasExpired);
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const signIn = useSignIn({ form });
  const submitForm = form.handleSubmit((body) => signIn.submit({ body }));

  return (
    <KeyboardScrollView style={styles.screen} bounces={false}>
      <BrandHeader />
      <OfflineBar isInset />
      <Column gap="lg" style={styles.form}>
        <Text role="heading" variant="title">
          {t('auth.signIn')}
        </Text>
        {hasSessionExpired && (
          <InlineBanner tone="orange" icon="clock-alert-outline" title={t('auth.sessionExpired')} />
        )}
        <EmailField
          control={form.control}
          name="email"
          limits={inputLimits.Credentials.email}
          textContentType="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          limits={inputLimits.Credentials.password}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <WriteFeedback write={signIn} offlineMessage={t('auth.offline')} />
        <Column gap="sm">
          <WriteButton write={signIn} label={t('auth.signIn')} onPress={submitForm} />
          <LinkButton
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
          />
          <Text variant="secondary" align="center">
            {t('auth.noAccount')}
          </Text>
        </Column>
      </Column>
    </KeyboardScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  form: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: 48 },
}));
