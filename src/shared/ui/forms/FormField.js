import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';

/**
 * A text field of a react-hook-form `control`. `limits` is the field's entry in `inputLimits`,
 * so the form checks what the server checks. `validate(text)` returns true or a message.
 */
export function FormField({
  control,
  name,
  label,
  hint,
  limits = {},
  isRequired = limits.minLength > 0,
  validate,
  ...inputProps
}) {
  const { t } = useTranslation();

  function validateText(text) {
    const { length } = text.trim();
    if (length === 0) return !isRequired || t('common.validation.required');
    if (text.length < limits.minLength) return t('common.validation.tooShort', limits);
    if (length > limits.maxLength) return t('common.validation.tooLong', limits);
    return validate?.(text) ?? true;
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateText } });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={error?.message}>
      <InputBox
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message}
        value={value}
        isInvalid={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
}
