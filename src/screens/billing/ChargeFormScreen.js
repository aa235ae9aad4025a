import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateChargeMutation } from '../../features/charges/api';
import { ManualLineFields } from '../../features/charges/ManualLineFields';
import { convertValuesToLine, EMPTY_LINE_VALUES } from '../../features/charges/manualLines';
import { useMonthParam } from '../../features/charges/useMonthParam';
import { MemberField } from '../../features/members/MemberField';
import { useTargetMember } from '../../features/members/useTargetMember';
import { buildMonthOptions, buildTextOptions, formatCents, getMonth } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeToday } from '../../shared/state/clock';
import { useIsAdmin } from '../../shared/state/session';
import { ChipGroup, FormScreen, InlineBanner, SelectField } from '../../shared/ui';

const SERVICE_NAMES = ['scanning', 'copying', 'sending'];

/** Charges the target member or, without one, a picked member. */
export function ChargeFormScreen({ navigation }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const { memberId, subtitle } = useTargetMember();
  const today = useOfficeToday();
  const [creditMonth, setCreditMonth] = useMonthParam(getMonth(today));
  const form = useForm({ defaultValues: { member: null, line: EMPTY_LINE_VALUES } });
  const { type, label } = useWatch({ control: form.control, name: 'line' });
  const save = useWrite(useCreateChargeMutation(), {
    successMessage: ({ amountCents }) =>
      t(`charges.added.${type}`, { amount: formatCents(Math.abs(amountCents)) }),
    onSuccess: () => navigation.goBack(),
  });
  const serviceLabels = SERVICE_NAMES.map((name) => t(`charges.services.${name}`));

  function submitCharge({ member, line }) {
    const month = type === 'credit' ? creditMonth : undefined;
    const body = { ...convertValuesToLine(line), memberId: memberId ?? member.id, month };
    return save.submit({ body });
  }

  return (
    <FormScreen
      title={isAdmin ? t('charges.adminTitle') : t('charges.title')}
      subtitle={subtitle}
      form={form}
      write={save}
      submitLabel={t(`charges.submit.${type}`)}
      onSubmit={submitCharge}
    >
      {!memberId && <MemberField control={form.control} />}
      <ManualLineFields
        control={form.control}
        name="line"
        labelSuggestions={
          type === 'charge' && (
            <ChipGroup
              isWrapping
              label={t('charges.suggestions')}
              options={buildTextOptions(serviceLabels)}
              value={label}
              onChange={(value) =>
                form.setValue('line.label', value, { shouldDirty: true, shouldValidate: true })
              }
            />
          )
        }
      />
      {type === 'credit' && (
        <SelectField
          label={t('charges.month')}
          options={buildMonthOptions(today)}
          value={creditMonth}
          onChange={setCreditMonth}
        />
      )}
      <InlineBanner message={t(`charges.hint.${type}`)} />
    </FormScreen>
  );
}
