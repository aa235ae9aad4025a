import { getStateFromPath } from '@react-navigation/native';
import { SIGNED_OUT } from './roles';
import { selectRoutes } from './routeTable';

const LINK_PREFIX = 'mezanino://';

function mapPaths(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export function buildLinkConfig(role) {
  const { stackRoutes, tabRoutes } = selectRoutes(role);
  if (role === SIGNED_OUT) return { initialRouteName: 'SignIn', screens: mapPaths(stackRoutes) };
  return {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: mapPaths(tabRoutes) }, ...mapPaths(stackRoutes) },
  };
}

/**
 * Returns NavigationContainer's `linking`. A path that needs a sign-in is saved in `pendingLink`.
 * React Navigation's 'lastUnhandled' would save a route, but a path's route depends on the role.
 */
export function buildLinking(role, pendingLink) {
  return {
    prefixes: [LINK_PREFIX],
    config: buildLinkConfig(role),
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      if (!state && role === SIGNED_OUT) pendingLink.savePath(path);
      return state;
    },
  };
}
