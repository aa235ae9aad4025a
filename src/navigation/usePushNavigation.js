import { getActionFromState, getStateFromPath, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../shared/config/services';
import { useCurrentMember } from '../shared/state/session';
import { buildLinking } from './routeTable';

/** Opens the screen of a tapped push. A link without a route for the member's role is ignored. */
export function usePushNavigation() {
  const { push } = useServices();
  const navigation = useNavigation();
  const { role } = useCurrentMember();

  useEffect(() => {
    const { config } = buildLinking(role);
    return push.onOpen(({ link }) => {
      const state = link && getStateFromPath(link, config);
      if (state) navigation.dispatch(getActionFromState(state, config));
    });
  }, [push, navigation, role]);
}
