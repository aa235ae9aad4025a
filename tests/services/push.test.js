import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from '../../src/services/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const PUSH = { title: 'Paulo is at reception', body: 'For the meeting', link: '/alerts' };

function buildNotification(identifier = 'first') {
  const { link, ...text } = PUSH;
  return { request: { identifier, content: { ...text, data: { link } } } };
}

function emitEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
}

function emitTap(identifier) {
  emitEvent(Notifications.addNotificationResponseReceivedListener, {
    notification: buildNotification(identifier),
  });
}

const handler = jest.fn();
let push;

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  push = createPushService();
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('getPermission maps %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await push.getPermission()).toBe(expectedPermission);
});

describe('register', () => {
  it('returns the device token when permission is granted', async () => {
    expect(await push.register()).toBe('device-token');
  });

  it('returns null when permission is denied', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await push.register()).toBeNull();
  });

  it('creates a high-importance channel on Android only', async () => {
    const channel = {
      name: 'Alerts and notices',
      importance: Notifications.AndroidImportance.HIGH,
    };

    await push.register();

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ android: [['alerts', channel]], ios: [] }),
    );
  });

  it('returns a token after an unregistration failed', async () => {
    Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('offline'));
    await expect(push.unregister()).rejects.toThrow('offline');

    expect(await push.register()).toBe('device-token');
  });
});

it('unregister deletes the token, the delivered pushes and the badge', async () => {
  await push.unregister();

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.setBadgeCountAsync).toHaveBeenCalledWith(0);
});

it('onTokenChange reports the new token', () => {
  push.onTokenChange(handler);

  emitEvent(Notifications.addPushTokenListener, { data: 'rotated-token' });

  expect(handler.mock.calls).toEqual([['rotated-token']]);
});

describe('a push in the foreground', () => {
  it('reaches the onReceive handler', () => {
    push.onReceive(handler);

    emitEvent(Notifications.addNotificationReceivedListener, buildNotification());

    expect(handler.mock.calls).toEqual([[PUSH]]);
  });

  it("shows the system's banner", async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('onOpen', () => {
  it('reports each tap', () => {
    push.onOpen(handler);

    emitTap('first');
    emitTap('second');

    expect(handler.mock.calls).toEqual([[PUSH], [PUSH]]);
  });

  describe('after a cold start', () => {
    beforeEach(() => {
      Notifications.getLastNotificationResponse.mockReturnValue({
        notification: buildNotification('launch'),
      });
      push.onOpen(handler);
    });

    it('reports the tap that launched the app', () => {
      expect(handler.mock.calls).toEqual([[PUSH]]);
    });

    it('ignores an event for the same tap', () => {
      emitTap('launch');

      expect(handler).toHaveBeenCalledTimes(1);
    });

    it('does not report the tap to a later subscriber', () => {
      push.onOpen(handler);

      expect(handler).toHaveBeenCalledTimes(1);
    });
  });
});
