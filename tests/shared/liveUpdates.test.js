import { useNavigation } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { useLiveUpdates } from '../../src/features/live/useLiveUpdates';
import { useGetOfficeQuery } from '../../src/features/office/api';
import { api } from '../../src/shared/api';
import { Button } from '../../src/shared/ui';
import { buildMember } from '../factories/account';
import { pressControl, renderScreen } from '../support/renderScreen';
import { refuseWith } from '../support/services';
import { advanceTime } from '../support/time';

function LiveScreen() {
  const navigation = useNavigation();
  useLiveUpdates();
  useGetOfficeQuery();
  return <Button label="Navigate" onPress={() => navigation.setParams({ section: 'other' })} />;
}

async function renderLiveScreen({ isConnected = true } = {}) {
  const view = await renderScreen(LiveScreen);
  const { openSocket } = view.services.sockets;
  const getSocket = () => openSocket.mock.results.at(-1).value;
  const receiveMessage = (message) =>
    act(async () => getSocket().onmessage({ data: JSON.stringify(message) }));
  if (isConnected) {
    await receiveMessage({ type: 'ready' });
    await advanceTime(1000);
  }
  const initialRequestCount = view.server.getRequests('GET /office').length;
  return {
    ...view,
    openSocket,
    getSocket,
    receiveMessage,
    receiveClose: (code = 1006) => act(async () => getSocket().onclose({ code })),
    countRefetches: () => view.server.getRequests('GET /office').length - initialRequestCount,
  };
}

describe('while connected', () => {
  it.each([
    ['office', 1],
    ['orders', 0],
  ])('answers the topic %s with %i refetches of the office', async (topic, expectedCount) => {
    const live = await renderLiveScreen();

    await live.receiveMessage({ type: 'changed', topics: [topic] });
    await advanceTime(0);

    expect(live.countRefetches()).toBe(expectedCount);
  });

  it('refetches once at the start of a burst and once after it', async () => {
    const live = await renderLiveScreen();

    for (let eventCount = 0; eventCount < 10; eventCount += 1) {
      await live.receiveMessage({ type: 'changed', topics: ['office'] });
      await advanceTime(20);
    }
    await advanceTime(2000);

    expect(live.countRefetches()).toBe(2);
  });

  it.each([
    [44_000, 1],
    [46_000, 2],
  ])('%i ms after the last heartbeat, has opened %i sockets', async (idleMs, expectedCount) => {
    const live = await renderLiveScreen();
    await advanceTime(20_000);
    await live.receiveMessage({ type: 'heartbeat' });

    await advanceTime(idleMs);

    expect(live.openSocket).toHaveBeenCalledTimes(expectedCount);
  });

  it('closes the socket in the background and opens another in the foreground', async () => {
    const live = await renderLiveScreen();
    const firstSocket = live.getSocket();

    await act(async () => live.store.dispatch(api.internalActions.onFocusLost()));
    await advanceTime(120_000);
    await act(async () => live.store.dispatch(api.internalActions.onFocus()));

    expect(firstSocket.close).toHaveBeenCalled();
    expect(live.openSocket).toHaveBeenCalledTimes(2);
  });
});

describe.each([
  [true, 0],
  [false, 1],
])('with isConnected=%s', (isConnected, expectedCount) => {
  it(`polls ${expectedCount} times in 30 seconds`, async () => {
    const live = await renderLiveScreen({ isConnected });

    await advanceTime(30_000);

    expect(live.countRefetches()).toBe(expectedCount);
  });

  it(`refetches ${expectedCount} times after a navigation`, async () => {
    const live = await renderLiveScreen({ isConnected });

    await pressControl('Navigate');

    expect(live.countRefetches()).toBe(expectedCount);
  });
});

describe('after the socket closes', () => {
  it('doubles the reconnect delay up to 30 seconds', async () => {
    const live = await renderLiveScreen();

    for (const maxDelayMs of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
      const closedSocket = live.getSocket();
      await live.receiveClose();
      await advanceTime(maxDelayMs / 2 - 1);
      expect(live.getSocket()).toBe(closedSocket);
      await advanceTime(maxDelayMs / 2 + 1);
      expect(live.getSocket()).not.toBe(closedSocket);
    }
  });

  it('refetches on reconnection', async () => {
    const live = await renderLiveScreen();
    await live.receiveClose();
    await advanceTime(1000);

    await live.receiveMessage({ type: 'ready' });
    await advanceTime(0);

    expect(live.countRefetches()).toBe(1);
  });

  it('reconnects with a refreshed token after the code 4401', async () => {
    const live = await renderLiveScreen();
    const tokens = { accessToken: 'new-access', refreshToken: 'new-refresh' };
    live.server.setResponse('POST /auth/refresh', { ...tokens, member: buildMember() });

    await live.receiveClose(4401);
    await advanceTime(1000);
    live.getSocket().onopen();

    expect(live.getSocket().send).toHaveBeenCalledWith('{"accessToken":"new-access"}');
  });

  it('ends the session when the refresh is refused', async () => {
    const live = await renderLiveScreen();
    live.server.setResponse('POST /auth/refresh', refuseWith(401));

    await live.receiveClose(4401);
    await advanceTime(1000);

    expect(live.store.getState().session).toEqual({ member: null, hasExpired: true });
  });
});
