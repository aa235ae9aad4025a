import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../shared/i18n';

// Also named in app.json and in the server's push gateway client.
const ANDROID_CHANNEL_ID = 'alerts';

/**
 * @typedef {'granted' | 'denied' | 'undetermined'} PushPermission
 * @typedef {{ title: string, body: string, link?: string }} Push `link` is an app path.
 *
 * @typedef {object} PushService Each `on…` method returns a function that unsubscribes.
 * @property {'ios' | 'android'} platform
 * @property {() => Promise<PushPermission>} getPermission 'undetermined' while the app can ask.
 * @property {() => Promise<string | null>} register Asks for permission, and returns the device
 *   token, or null if permission is denied.
 * @property {() => Promise<void>} unregister Removes the delivered pushes and stops new ones.
 * @property {(handler: (token: string) => void) => () => void} onTokenChange
 * @property {(handler: (push: Push) => void) => () => void} onReceive Reports foreground pushes.
 * @property {(handler: (push: Push) => void) => () => void} onOpen Reports each tap once,
 *   including the one that launched the app.
 * @property {(count: number) => Promise<unknown>} setBadgeCount
 */

function readPush({ request: { content } }) {
  return { title: content.title, body: content.body, link: content.data?.link };
}

/** @returns {PushService} */
export function createPushService() {
  let pendingUnregistration = null;
  let lastOpenedId = null;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      // In the foreground, the app sets the badge from its own unread count.
      shouldSetBadge: false,
    }),
  });

  return {
    platform: Platform.OS,

    async getPermission() {
      const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13 and later report status='denied' before the first request.
      return canAskAgain && !granted ? 'undetermined' : status;
    },

    async register() {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: i18n.t('push.channelName'),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const { status } = await Notifications.requestPermissionsAsync();
      if (status !== 'granted') return null;
      // An unregistration in flight would invalidate the token.
      await Promise.allSettled([pendingUnregistration]);
      return (await Notifications.getDevicePushTokenAsync()).data;
    },

    async unregister() {
      Notifications.clearLastNotificationResponse();
      pendingUnregistration = Notifications.unregisterForNotificationsAsync();
      await Promise.all([
        pendingUnregistration,
        Notifications.dismissAllNotificationsAsync(),
        Notifications.setBadgeCountAsync(0),
      ]);
    },

    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener(({ data }) => handler(data));
      return () => subscription.remove();
    },

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(readPush(notification)),
      );
      return () => subscription.remove();
    },

    onOpen(handler) {
      // The tap that launched the app can arrive both as the last response and as an event.
      function reportResponse({ notification }) {
        Notifications.clearLastNotificationResponse();
        if (notification.request.identifier === lastOpenedId) return;
        lastOpenedId = notification.request.identifier;
        handler(readPush(notification));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportResponse(launchResponse);
      return () => subscription.remove();
    },

    setBadgeCount: (count) => Notifications.setBadgeCountAsync(count),
  };
}
