import { AppState } from 'react-native';
import { createStore } from '../../src/bootstrap/createStore';
import { subscribeToDeviceState } from '../../src/bootstrap/subscribeToDeviceState';
import { api } from '../../src/shared/api';
import { createMockServer, createMockServices } from '../support/services';

it.each([
  [['inactive'], true],
  [['inactive', 'background'], false],
  [['background', 'inactive'], false],
  [['background', 'active'], true],
])('after the app states %j, focused is %s', async (appStates, expectedIsFocused) => {
  const services = createMockServices({ server: createMockServer({}), member: null });
  const store = await createStore(services);
  subscribeToDeviceState(store, services);
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;

  appStates.forEach((appState) => reportAppState(appState));

  expect(store.getState()[api.reducerPath].config.focused).toBe(expectedIsFocused);
});
