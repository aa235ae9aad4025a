import { useNavigation } from '@react-navigation/native';
import { useTargetMember } from '../members/useTargetMember';

/** Rooms is a tab for a member, and a stack screen for staff who book for one. */
export function useOpenRooms() {
  const navigation = useNavigation();
  const { memberId, params } = useTargetMember();
  return () =>
    memberId
      ? navigation.navigate('Rooms', params, { pop: true })
      : navigation.navigate('Tabs', { screen: 'Rooms' }, { pop: true });
}
