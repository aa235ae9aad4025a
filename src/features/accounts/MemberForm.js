import { useNavigation } from '@react-navigation/native';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { formatTaxId } from '../../shared/format';
import { buildSaveArgs, useRecordForm } from '../../shared/hooks/useRecordForm';
import { useWrite } from '../../shared/hooks/useWrite';
import { LANGUAGES } from '../../shared/i18n';
import {
  EmailField,
  FormField,
  FormScreen,
  InlineBanner,
  LinkButton,
  PhoneField,
  SelectField,
} from '../../shared/ui';
import { AccountActions } from './AccountActions';
import { AccountStatus } from './AccountStatus';
import { useInviteMemberMutation, useUpdateMemberMutation } from './api';
import { CompanyField } from './CompanyField';
import { TaxIdField } from './TaxIdField';

const LIMITS = inputLimits.MemberCreate;
const ROLES = ['member', 'staff', 'admin'];
const NEW_MEMBER = { name: '', email: '', phone: '', taxId: '', company: null, role: 'member' };

function ControlledSelectField({ control, name, ...fieldProps }) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <SelectField value={field.value} onChange={field.onChange} {...fieldProps} />
      )}
    />
  );
}

function SignOutWarning({ control, member }) {
  const { t } = useTranslation();
  const [role, email] = useWatch({ control, name: ['role', 'email'] });
  const isUnchanged = role === member.role && email.trim().toLowerCase() === member.email;
  if (isUnchanged || !member.active || member.isInvitationPending) return null;
  return <InlineBanner tone="orange" message={t('accounts.form.signOut', { name: member.name })} />;
}

/**
 * Edits `member`, or invites a new one.
 * @param {{ member?: import('../../shared/api').Schemas['DirectoryMemberRead'] }} props
 */
export function MemberForm({ member, onSaved }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { name, email, phone, taxId, company, role } = member ?? NEW_MEMBER;
  const language = member?.language ?? i18n.language;
  const form = useRecordForm({
    name,
    email,
    phone,
    taxId: formatTaxId(taxId),
    company,
    role,
    language,
  });
  const { control } = form;
  const inviteMutation = useInviteMemberMutation();
  const updateMutation = useUpdateMemberMutation();
  const save = useWrite(member ? updateMutation : inviteMutation, {
    form,
    successMessage: (saved) =>
      member ? t('accounts.form.saved') : t('accounts.invitation.sent', { email: saved.email }),
    onSuccess: onSaved,
  });

  function submitMember({ company: payer, ...values }) {
    return save.submit(buildSaveArgs(member, { ...values, companyId: payer?.id ?? null }));
  }

  return (
    <FormScreen
      title={member?.name ?? t('accounts.members.invite')}
      actions={
        member?.role === 'member' && (
          <LinkButton
            label={t('accounts.actions.activity')}
            onPress={() =>
              navigation.navigate(
                'Member',
                { memberId: member.id, memberName: name },
                { pop: true },
              )
            }
          />
        )
      }
      form={form}
      write={save}
      submitLabel={member ? t('common.saveChanges') : t('accounts.invitation.send')}
      onSubmit={submitMember}
    >
      {member && <AccountStatus member={member} />}
      <FormField
        control={control}
        name="name"
        label={t('common.name')}
        limits={LIMITS.name}
        autoCapitalize="words"
        autoComplete="off"
      />
      <EmailField
        control={control}
        name="email"
        limits={LIMITS.email}
        hint={!member && t('accounts.invitation.hint')}
        autoComplete="off"
      />
      <ControlledSelectField
        control={control}
        name="role"
        label={t('accounts.form.role')}
        options={ROLES.map((value) => ({
          value,
          label: t(`accounts.roles.${value}`),
          description: t(`accounts.roleDescriptions.${value}`),
        }))}
      />
      {member && <SignOutWarning control={control} member={member} />}
      <CompanyField control={control} />
      <PhoneField control={control} name="phone" limits={LIMITS.phone} autoComplete="off" />
      <TaxIdField control={control} label={t('accounts.form.taxId')} limits={LIMITS.taxId} />
      {member ? (
        <AccountActions member={member} />
      ) : (
        <ControlledSelectField
          control={control}
          name="language"
          label={t('accounts.invitation.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`profile.language.${value}`) }))}
        />
      )}
    </FormScreen>
  );
}
