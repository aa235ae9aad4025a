import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstName } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { BottomSheet, ConfirmActions, QueryContent } from '../../shared/ui';
import { MemberPicker } from '../members/MemberPicker';
import { CheckInStatusCard } from './CostCards';
import { useCheckInStatus, useToggleCheckInMutation } from './hooks';

function ConfirmationStep({ member, onClose }) {
  const { t } = useTranslation();
  const query = useCheckInStatus(member.id);
  const values = { context: member.isCheckedIn ? 'out' : 'in', name: getFirstName(member.name) };
  const write = useWrite(useToggleCheckInMutation(member.isCheckedIn), {
    successMessage: t('checkins.staff.success', values),
    onSuccess: onClose,
  });
  return (
    <>
      <QueryContent query={query} errorTitle={t('checkins.error')} skeletonRowCount={2}>
        {() => <CheckInStatusCard query={query} quoteTitle={t('checkins.cost.soFar')} />}
      </QueryContent>
      <ConfirmActions
        write={write}
        variant="primary"
        confirmLabel={t('checkins.staff.action', values)}
        onConfirm={() => write.submit({ body: { memberId: member.id } })}
        onClose={onClose}
      />
    </>
  );
}

/**
 * Staff check `member` ({ id, name, isCheckedIn }) in or out; without it, they pick one first.
 * The action is fixed when the sheet opens, so a concurrent change cannot reverse it.
 */
export function MemberCheckInSheet({ member, onClose }) {
  const { t } = useTranslation();
  const [selectedMember, setSelectedMember] = useState(member);
  return (
    <BottomSheet title={member?.name ?? t('checkins.staff.checkMemberIn')} onClose={onClose}>
      {!member && (
        <MemberPicker
          autoFocus
          label={t('members.member')}
          value={selectedMember}
          onChange={setSelectedMember}
        />
      )}
      {selectedMember && <ConfirmationStep member={selectedMember} onClose={onClose} />}
    </BottomSheet>
  );
}
