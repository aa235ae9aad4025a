import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });
// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true] }));
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }));
// FlashList's own jestSetup fails in 2.0.2. This is the part of it that sizes the list.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

beforeEach(() =>
  jest.useFakeTimers({
    now: new Date('2027-01-12T09:41:00-03:00'),
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'],
  }),
);

const consoleSpies = ['error', 'warn'].map((method) => jest.spyOn(console, method));

afterEach(() => {
  const consoleProblems = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockClear());
  expect(consoleProblems).toEqual([]);
});
