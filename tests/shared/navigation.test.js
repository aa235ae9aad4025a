import { act, screen } from '@testing-library/react-native';
import { Linking, Platform, ScrollView } from 'react-native';
import { signOut, startSession } from '../../src/features/auth/session';
import { AppNavigation } from '../../src/navigation/AppNavigation';
import { buildMember } from '../factories/account';
import {
  dispatchAction,
  getControl,
  pressControl,
  renderWithProviders,
} from '../support/renderScreen';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

function renderApp({ launchUrl = null, member } = {}) {
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  return renderWithProviders(<AppNavigation />, { member });
}

function signInAs(store, role) {
  const member = buildMember({ role });
  return dispatchAction(
    store,
    startSession({ accessToken: 'access', refreshToken: 'refresh', member }),
  );
}

describe('a link that is opened while signed out', () => {
  it.each(['member', 'staff'])('opens after a sign-in with role=%s', async (role) => {
    const { store } = await renderApp({ launchUrl: 'mezanino://profile', member: null });

    await signInAs(store, role);

    expect(screen.getByRole('heading', { name: 'Profile' })).toBeVisible();
  });

  it('opens after a sign-in when the app was already running', async () => {
    const { store } = await renderApp({ member: null });
    const [, reportUrl] = Linking.addEventListener.mock.lastCall;
    await act(async () => reportUrl({ url: 'mezanino://bookings' }));

    await signInAs(store, 'member');

    expect(screen.getByRole('heading', { name: 'My bookings' })).toBeVisible();
  });

  it('is ignored if the role has no route for it', async () => {
    const { store } = await renderApp({ launchUrl: 'mezanino://admin', member: null });

    await signInAs(store, 'member');

    expect(getControl('Home', 'tab')).toBeSelected();
  });

  it('does not open again after a second sign-in', async () => {
    const { store } = await renderApp({ launchUrl: 'mezanino://profile', member: null });
    await signInAs(store, 'member');
    await dispatchAction(store, signOut());

    await signInAs(store, 'member');

    expect(getControl('Home', 'tab')).toBeSelected();
  });
});

describe('the tab bar', () => {
  it("gives a tab the role that the platform's screen reader announces", async () => {
    await renderApp();

    const expectedRole = Platform.select({ ios: 'button', android: 'tab' });
    expect(screen.getByRole(expectedRole, { name: 'Home' })).toBeSelected();
  });

  it('scrolls the active tab to the top when it is pressed', async () => {
    await renderApp({ launchUrl: 'mezanino://profile' });

    await pressControl('Profile', 'tab');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
  });
});
