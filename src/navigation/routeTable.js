import { SIGNED_OUT } from './roles';
import * as routesByArea from './routes';

const LINK_PREFIX = 'mezanino://';
const ROUTES = Object.values(routesByArea).flat();

export function selectRoutes(role) {
  const routes = ROUTES.filter((route) => route.roles.includes(role));
  return {
    stackRoutes: routes.filter((route) => !route.tab),
    tabRoutes: routes
      .filter((route) => route.tab)
      .sort((first, second) => first.tab.index - second.tab.index),
  };
}

function mapPaths(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export function buildLinking(role) {
  const { stackRoutes, tabRoutes } = selectRoutes(role);
  const config =
    role === SIGNED_OUT
      ? { initialRouteName: 'SignIn', screens: mapPaths(stackRoutes) }
      : {
          initialRouteName: 'Tabs',
          screens: { Tabs: { screens: mapPaths(tabRoutes) }, ...mapPaths(stackRoutes) },
        };
  return { prefixes: [LINK_PREFIX], config };
}
