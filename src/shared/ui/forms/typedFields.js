// FormFields with the keyboard, autofill type and validation of one kind of value.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCents, parseAmountToCents } from '../../format';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { FormField } from './FormField';

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('common.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField(props) {
  const { t } = useTranslation();
  return <FormField label={t('common.phone')} inputMode="tel" autoComplete="tel" {...props} />;
}

export function PasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('common.hidePassword') : t('common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

/** The form holds the typed text: fill it with `formatAmount`, read it with `parseAmountToCents`. */
export function MoneyField({ limits: { minimum = 0, maximum }, ...props }) {
  const { t } = useTranslation();

  function validateAmount(text) {
    const cents = parseAmountToCents(text);
    if (cents === null) return t('common.validation.amount');
    if (cents < minimum) return t('common.validation.minimum', { value: formatCents(minimum) });
    if (cents > maximum) return t('common.validation.maximum', { value: formatCents(maximum) });
    return true;
  }

  return (
    <FormField
      isRequired
      inputMode="decimal"
      placeholder="0,00"
      leading={
        <Text variant="input" color="textSecondary">
          R$
        </Text>
      }
      validate={validateAmount}
      {...props}
    />
  );
}

/** The form holds the typed text: read it with `Number`. */
export function IntegerField({ limits: { minimum, maximum }, ...props }) {
  const { t } = useTranslation();

  function validateInteger(text) {
    if (!/^\d+$/.test(text.trim())) return t('common.validation.integer');
    if (Number(text) < minimum) return t('common.validation.minimum', { value: minimum });
    if (Number(text) > maximum) return t('common.validation.maximum', { value: maximum });
    return true;
  }

  return <FormField isRequired inputMode="numeric" validate={validateInteger} {...props} />;
}
