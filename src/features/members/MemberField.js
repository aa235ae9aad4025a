import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MemberPicker } from './MemberPicker';

/** A required MemberPicker for the form value `member`. */
export function MemberField({ control, label, requiredMessage }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'member',
    rules: { required: requiredMessage ?? t('members.required') },
  });
  return (
    <MemberPicker
      ref={ref}
      label={label ?? t('members.member')}
      value={value}
      errorMessage={error?.message}
      onChange={onChange}
    />
  );
}
