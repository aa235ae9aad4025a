import * as routesByArea from './routes';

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
