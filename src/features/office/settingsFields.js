import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { FormField, MoneyField, PhoneField, SelectField, Text } from '../../shared/ui';
import { BRAZILIAN_TIME_ZONES, formatTimeZone } from './officeLabels';

const LIMITS = inputLimits.OfficeUpdate;
const LITERAL_INPUT_PROPS = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false };

export const PRICE_FIELD_NAMES = [
  'payPerUseHourlyPriceCents',
  'monoPagePriceCents',
  'colorPagePriceCents',
];

function SettingField({ Field = FormField, name, ...props }) {
  const { t } = useTranslation();
  return <Field name={name} label={t(`office.fields.${name}`)} limits={LIMITS[name]} {...props} />;
}

/** @param {{ office: import('../../shared/api').Schemas['OfficeRead'] }} props */
export function DetailsFields({ control, office }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'timeZone' });
  const timeZones = new Set([...Object.keys(BRAZILIAN_TIME_ZONES), office.timeZone]);
  return (
    <>
      <SettingField control={control} name="name" autoCapitalize="words" />
      <SettingField control={control} name="city" autoCapitalize="words" />
      <SelectField
        label={t('office.fields.timeZone')}
        hint={t('office.hints.timeZone')}
        options={[...timeZones].map((value) => ({ value, label: formatTimeZone(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

export function PriceFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      {PRICE_FIELD_NAMES.map((name) => (
        <SettingField key={name} Field={MoneyField} control={control} name={name} />
      ))}
      <Text variant="secondary">{t('office.hints.prices')}</Text>
    </>
  );
}

export function PixFields({ control }) {
  const { t } = useTranslation();
  return (
    <SettingField
      control={control}
      name="pixKey"
      hint={t('office.hints.pixKey')}
      {...LITERAL_INPUT_PROPS}
    />
  );
}

export function ContactFields({ control }) {
  const { t } = useTranslation();
  const urlProps = { ...LITERAL_INPUT_PROPS, control, inputMode: 'url', placeholder: 'https://' };
  return (
    <>
      <SettingField Field={PhoneField} control={control} name="receptionPhone" autoComplete="off" />
      <SettingField name="helpUrl" {...urlProps} />
      <SettingField name="privacyUrl" {...urlProps} />
      <Text variant="secondary">{t('office.hints.contact')}</Text>
    </>
  );
}
