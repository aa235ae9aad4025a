import { createHttpClient } from '../../src/shared/api/httpClient';
import { buildMember } from '../factories/account';
import { createMockServer, createMockServices, refuseWith } from '../support/services';

const member = buildMember();
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh', member };

async function createClientWithExpiredToken(refreshResponse) {
  const server = createMockServer({
    'GET /me': ({ headers }) => [headers.Authorization === 'Bearer new-access' ? 200 : 401, {}],
    'POST /auth/refresh': refreshResponse,
  });
  const { tokenStorage } = createMockServices({ server, member });
  const onSessionExpired = jest.fn();
  const client = createHttpClient({ adapter: server.adapter, tokenStorage, onSessionExpired });
  await client.loadTokens();
  return { client, server, tokenStorage, onSessionExpired };
}

it('refreshes once when five requests get 401 together', async () => {
  const { client, server } = await createClientWithExpiredToken(NEW_TOKENS);

  await Promise.all(Array.from({ length: 5 }, () => client.request({ url: '/me' })));

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it.each([
  [401, 1],
  [503, 0],
])('after a refresh that answers %i, ends the session %i times', async (status, expectedCount) => {
  const { client, onSessionExpired } = await createClientWithExpiredToken(refuseWith(status));

  await expect(client.request({ url: '/me' })).rejects.toThrow();

  expect(onSessionExpired).toHaveBeenCalledTimes(expectedCount);
});

it('discards tokens that arrive after a sign-out', async () => {
  const { client, tokenStorage } = await createClientWithExpiredToken(async () => {
    await client.clearTokens();
    return [200, NEW_TOKENS];
  });

  await expect(client.request({ url: '/me' })).rejects.toThrow();

  expect(tokenStorage.save).not.toHaveBeenCalled();
});

it('keeps responses out of the HTTP cache', async () => {
  const { client, server } = await createClientWithExpiredToken(NEW_TOKENS);

  await client.request({ url: '/me' });

  expect(server.getRequests('GET /me').at(-1).headers['Cache-Control']).toBe('no-store');
});
