import { getActionFromState, getStateFromPath, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../shared/config/services';
import { useCurrentMember } from '../shared/state/session';
import { buildLinkConfig } from './linking';

/** Opens `pendingLink` and each tapped push. A path without a route for the role is ignored. */
export function useLinkNavigation(pendingLink) {
  const { push } = useServices();
  const navigation = useNavigation();
  const { role } = useCurrentMember();

  useEffect(() => {
    const config = buildLinkConfig(role);
    function openPath(path) {
      const state = path && getStateFromPath(path, config);
      if (state) navigation.dispatch(getActionFromState(state, config));
    }
    openPath(pendingLink.takePath());
    return push.onOpen(({ link }) => openPath(link));
  }, [pendingLink, push, navigation, role]);
}
