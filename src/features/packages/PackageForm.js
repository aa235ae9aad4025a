import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { addDays, formatAmount, formatDuration, parseAmountToCents } from '../../shared/format';
import { buildSaveArgs, useRecordForm } from '../../shared/hooks/useRecordForm';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeToday } from '../../shared/state/clock';
import { ChipGroup, DateField, FormField, FormScreen, MoneyField } from '../../shared/ui';
import { MemberField } from '../members/MemberField';
import { useCreatePackageMutation, useUpdatePackageMutation } from './api';
import { formatHours, parseHoursToMinutes } from './hoursInput';

const VALIDITY_DAY_COUNTS = [30, 60, 90];
const LIMITS = inputLimits.PackageCreate;

/** The form holds the typed hours: read them with `parseHoursToMinutes`. */
function HoursField({ control, hint }) {
  const { t } = useTranslation();
  const { maximum } = LIMITS.totalMinutes;

  function validateHours(text) {
    const minutes = parseHoursToMinutes(text);
    if (!minutes) return t('packages.form.invalidHours');
    return minutes <= maximum || t('common.validation.maximum', { value: formatDuration(maximum) });
  }

  return (
    <FormField
      isRequired
      control={control}
      name="totalMinutes"
      label={t('packages.title')}
      hint={hint}
      inputMode="decimal"
      validate={validateHours}
    />
  );
}

function ValidityField({ value, minDay, onChange }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const options = VALIDITY_DAY_COUNTS.map((dayCount) => ({
    value: addDays(today, dayCount),
    label: t('packages.form.days', { dayCount }),
  }));
  return (
    <>
      <DateField
        label={t('packages.form.validUntil')}
        value={value}
        minDay={minDay}
        onChange={onChange}
      />
      <ChipGroup
        isWrapping
        label={t('packages.form.validity')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

function buildFormValues(hourPackage, today) {
  if (!hourPackage) {
    return { totalMinutes: '', validUntil: addDays(today, VALIDITY_DAY_COUNTS[0]), priceCents: '' };
  }
  const { totalMinutes, validUntil, priceCents } = hourPackage;
  return {
    totalMinutes: formatHours(totalMinutes),
    validUntil,
    priceCents: formatAmount(priceCents),
  };
}

/**
 * Changes `hourPackage`, or sells a new one to `memberId` or to a member picked in the form.
 * @param {{ hourPackage?: import('../../shared/api').Schemas['MemberPackageRead'] }} props
 */
export function PackageForm({ hourPackage, memberId, memberName, onSaved }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const form = useRecordForm(buildFormValues(hourPackage, today));
  const createMutation = useCreatePackageMutation();
  const updateMutation = useUpdatePackageMutation();
  const mode = hourPackage ? 'edit' : 'create';
  const save = useWrite(hourPackage ? updateMutation : createMutation, {
    form,
    successMessage: t('packages.form.success', { context: mode }),
    onSuccess: onSaved,
  });

  function savePackage({ member, totalMinutes, validUntil, priceCents }) {
    const body = {
      memberId: memberId ?? member.id,
      totalMinutes: parseHoursToMinutes(totalMinutes),
      validUntil,
      priceCents: parseAmountToCents(priceCents),
    };
    return save.submit(buildSaveArgs(hourPackage, body));
  }

  return (
    <FormScreen
      title={hourPackage ? t('packages.form.editTitle') : t('packages.form.createTitle')}
      subtitle={memberId && t('common.forMember', { name: memberName })}
      form={form}
      write={save}
      submitLabel={hourPackage ? t('common.saveChanges') : t('packages.form.createTitle')}
      onSubmit={savePackage}
    >
      {!memberId && <MemberField control={form.control} />}
      <HoursField
        control={form.control}
        hint={
          hourPackage &&
          t('packages.form.usedHint', { duration: formatDuration(hourPackage.usedMinutes) })
        }
      />
      <MoneyField
        control={form.control}
        name="priceCents"
        label={t('packages.form.price')}
        hint={t('packages.form.priceHint', { context: mode })}
        limits={LIMITS.priceCents}
      />
      <Controller
        control={form.control}
        name="validUntil"
        render={({ field }) => (
          <ValidityField
            value={field.value}
            minDay={hourPackage ? undefined : today}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}
