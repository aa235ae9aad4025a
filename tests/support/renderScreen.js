import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppProviders } from '../../src/bootstrap/AppProviders';
import { createStore } from '../../src/bootstrap/createStore';
import { networkChanged } from '../../src/shared/state/network';
import { TAB_ROLE } from '../../src/shared/ui';
import { buildMember, buildOffice } from '../factories/account';
import { createMockServer, createMockServices } from './services';
import { advanceTime } from './time';

const Stack = createNativeStackNavigator();
const SETTLE_ROUND_COUNT = 3;

/** Lets pending responses arrive, and the requests that they cause. */
export async function settleRequests() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await advanceTime(100);
  }
}

/** Returns the last match, which is in the topmost sheet. 'tab' stands for the platform's tab role. */
export function getControl(name, role = 'button') {
  return screen.getAllByRole(role === 'tab' ? TAB_ROLE : role, { name }).at(-1);
}

export async function pressControl(name, role) {
  fireEvent.press(getControl(name, role));
  await settleRequests();
}

export async function dispatchAction(store, action) {
  await act(async () => store.dispatch(action));
  await settleRequests();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleRequests();
}

/** Renders `element` with the real store and HTTP client, against `responses` (see createMockServer). */
export async function renderWithProviders(element, options = {}) {
  const { member = buildMember(), responses } = options;
  const server = createMockServer({
    'GET /office': buildOffice(),
    'GET /me': member,
    ...responses,
  });
  const services = { ...createMockServices({ server, member }), ...options.services };
  const store = await createStore(services);
  render(
    <AppProviders store={store} services={services}>
      {element}
    </AppProviders>,
  );
  await settleRequests();
  return {
    server,
    services,
    store,
    goOffline: () => act(async () => store.dispatch(networkChanged(false))),
  };
}

/** Renders one screen. `getNavigations()` lists the { name, params } that it navigated to. */
export async function renderScreen(Screen, { params, ...options } = {}) {
  const actions = [];
  const view = await renderWithProviders(
    <NavigationContainer onUnhandledAction={(action) => actions.push(action)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={params} />
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
  const getNavigations = () =>
    actions.map(({ type, payload }) => ({ name: payload?.name ?? type, params: payload?.params }));
  return { ...view, getNavigations };
}
