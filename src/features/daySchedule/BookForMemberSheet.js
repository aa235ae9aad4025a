import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../shared/ui';
import { MemberPicker } from '../members/MemberPicker';

/** Picks a member, then opens Rooms for that member on `day`. */
export function BookForMemberSheet({ day, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openRooms(member) {
    onClose();
    navigation.navigate('Rooms', { memberId: member.id, memberName: member.name, day });
  }

  return (
    <BottomSheet title={t('daySchedule.book')} onClose={onClose}>
      <MemberPicker autoFocus label={t('members.member')} value={null} onChange={openRooms} />
    </BottomSheet>
  );
}
