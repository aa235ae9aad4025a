import { act, screen } from '@testing-library/react-native';
import { signOut } from '../../src/features/auth/session';
import { NotificationsOffBanner } from '../../src/features/push/NotificationsOffBanner';
import { AppNavigation } from '../../src/navigation/AppNavigation';
import { api } from '../../src/shared/api';
import { networkChanged } from '../../src/shared/state/network';
import { buildMember } from '../factories/account';
import {
  dispatchAction,
  getControl,
  pressControl,
  renderScreen,
  renderWithProviders,
  settleRequests,
} from '../support/renderScreen';
import { createMockPushService } from '../support/services';

const TOKEN_ROUTE = 'POST /me/push-token';
const PROMPT_TITLE = 'Know when someone arrives';

async function renderApp({ launchLink, role = 'member', ...pushOptions } = {}) {
  const push = createMockPushService(pushOptions);
  push.onOpen.mockImplementationOnce((handler) => handler({ link: launchLink }));
  const view = await renderWithProviders(<AppNavigation />, {
    member: buildMember({ role }),
    services: { push },
    responses: { [TOKEN_ROUTE]: {}, 'GET /me/unread': { alerts: 2, notices: 1 } },
  });
  const getSentTokens = () => view.server.getRequests(TOKEN_ROUTE).map(({ body }) => body.token);
  return { ...view, push, getSentTokens };
}

function renderBanner(permission) {
  const push = createMockPushService({ permission });
  return renderScreen(NotificationsOffBanner, { services: { push } });
}

async function emitEvent(subscribe, value) {
  await act(async () => subscribe.mock.lastCall[0](value));
  await settleRequests();
}

describe('the permission prompt', () => {
  it('gives the reason before the system asks', async () => {
    const { push } = await renderApp({ permission: 'undetermined' });

    expect(screen.getByText(PROMPT_TITLE)).toBeVisible();
    expect(push.register).not.toHaveBeenCalled();
  });

  it.each([
    ['Turn on notifications', 'granted', ['device-token']],
    ['Turn on notifications', 'denied', []],
    ['Not now', 'granted', []],
  ])('closes after "%s" with answer=%s and sends %j', async (label, answer, expectedTokens) => {
    const view = await renderApp({ permission: 'undetermined', answer });

    await pressControl(label);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(view.getSentTokens()).toEqual(expectedTokens);
  });

  it.each([
    ['admin', 1],
    ['staff', 0],
  ])('appears for role=%s %i times', async (role, expectedCount) => {
    await renderApp({ permission: 'undetermined', role });

    expect(screen.queryAllByText('Turn on notifications')).toHaveLength(expectedCount);
  });

  it.each(['granted', 'denied'])('does not appear when permission is %s', async (permission) => {
    await renderApp({ permission });

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});

describe('NotificationsOffBanner', () => {
  it("opens the phone's settings when permission is denied", async () => {
    const { services } = await renderBanner('denied');

    await pressControl('Settings');

    expect(services.links.openSettings).toHaveBeenCalled();
  });

  it('asks for permission while the app still can', async () => {
    await renderBanner('undetermined');

    await pressControl('Turn on');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('disappears on return from the settings with permission granted', async () => {
    const { services, store } = await renderBanner('denied');
    await dispatchAction(store, api.internalActions.onFocusLost());
    services.push.getPermission.mockResolvedValue('granted');

    await dispatchAction(store, api.internalActions.onFocus());

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('a signed-in app', () => {
  it('sends a token again only when it has changed', async () => {
    const { push, getSentTokens } = await renderApp();

    await emitEvent(push.onTokenChange, 'device-token');
    await emitEvent(push.onTokenChange, 'rotated-token');

    expect(getSentTokens()).toEqual(['device-token', 'rotated-token']);
  });

  it('sets the app icon badge to the unread count after a push', async () => {
    const { push, server } = await renderApp();
    server.setResponse('GET /me/unread', { alerts: 3, notices: 1 });

    await emitEvent(push.onReceive, { title: 'Call', body: '' });

    expect(push.setBadgeCount).toHaveBeenLastCalledWith(4);
  });

  it('opens the screen of the push that launched it', async () => {
    await renderApp({ launchLink: '/bookings' });

    expect(screen.getByRole('heading', { name: 'My bookings' })).toBeVisible();
  });

  it.each([
    ['/rooms', 'Rooms'],
    ['/removed-screen', 'Home'],
  ])('answers a tap on a push to %s with the tab %s', async (link, expectedTab) => {
    const { push } = await renderApp();

    await emitEvent(push.onOpen, { link });

    expect(getControl(expectedTab, 'tab')).toBeSelected();
  });
});

describe('a sign-out while offline', () => {
  async function signOutOffline() {
    const { push, store } = await renderApp();
    push.unregister.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    await dispatchAction(store, networkChanged(false));
    await dispatchAction(store, signOut());
    return { push, store };
  }

  it('unregisters the device', async () => {
    const { push } = await signOutOffline();

    expect(push.unregister).toHaveBeenCalledTimes(1);
  });

  it('unregisters again when the network returns', async () => {
    const { push, store } = await signOutOffline();

    await dispatchAction(store, networkChanged(true));

    expect(push.unregister).toHaveBeenCalledTimes(2);
  });
});
