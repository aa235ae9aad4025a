import { create as createAxios } from 'axios';
import MockAdapter from 'axios-mock-adapter';

const formatRoute = ({ method, url }) => `${method.toUpperCase()} ${url}`;

/** `responses` maps "METHOD /path" to a body, or to a function that returns [status, body]. */
export function createMockServer(responses) {
  const mock = new MockAdapter(createAxios());
  mock.onAny().reply(async (config) => {
    const response = responses[formatRoute(config)];
    const [status, body, headers = { 'content-type': 'application/json' }] =
      typeof response === 'function'
        ? await response(config)
        : [response === undefined ? 404 : 200, response ?? {}];
    return [status, body, headers];
  });
  return {
    adapter: mock.adapter(),
    setResponse: (route, response) => (responses[route] = response),
    getRequestedRoutes: () => mock.history.map(formatRoute),
    /** Returns { body, params, headers } of each request to "METHOD /path". */
    getRequests: (route) =>
      mock.history
        .filter((config) => formatRoute(config) === route)
        .map(({ data, params, headers }) => ({
          body: typeof data === 'string' ? JSON.parse(data) : data,
          params,
          headers,
        })),
  };
}

export function refuseWith(status, body = { code: 'refused', message: 'Refused by the server.' }) {
  return () => [status, body];
}

/** Returns a PushService. `answer` is the user's choice in the system's permission dialog. */
export function createMockPushService({ permission = 'granted', answer = 'granted' } = {}) {
  const createSubscribeMock = () => jest.fn(() => () => {});
  const getPermission = jest.fn(async () => permission);
  return {
    platform: 'ios',
    getPermission,
    register: jest.fn(async () => {
      if ((await getPermission()) === 'undetermined') getPermission.mockResolvedValue(answer);
      return (await getPermission()) === 'granted' ? 'device-token' : null;
    }),
    unregister: jest.fn(async () => {}),
    onTokenChange: createSubscribeMock(),
    onReceive: createSubscribeMock(),
    onOpen: createSubscribeMock(),
    setBadgeCount: jest.fn(),
  };
}

/** Returns stand-ins for every device adapter, with `member` signed in unless it is null. */
export function createMockServices({ server, member }) {
  const storedValues = { 'mezanino.session': JSON.stringify({ member, hasExpired: false }) };
  const tokens = member && { accessToken: 'access', refreshToken: 'refresh', memberId: member.id };
  return {
    apiUrl: 'http://localhost',
    httpAdapter: server.adapter,
    cacheStorage: {
      getItem: async (key) => storedValues[key],
      setItem: async (key, value) => (storedValues[key] = value),
    },
    appearance: { setColorScheme: jest.fn() },
    clipboard: { copyText: jest.fn(async () => {}) },
    files: { pickDocument: jest.fn(), shareFile: jest.fn(), clearCache: jest.fn() },
    haptics: { notifySuccess: jest.fn() },
    links: { openUrl: jest.fn(async () => {}), openSettings: jest.fn() },
    network: { subscribe: () => () => {} },
    photos: { pickPhoto: jest.fn() },
    push: createMockPushService(),
    sockets: { openSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })) },
    tokenStorage: { load: async () => tokens, save: jest.fn(), clear: jest.fn() },
  };
}
