import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import { sockets } from '../src/services/sockets';

// In a browser this is a localStorage key, which tests set before the page loads.
const PERMISSION_KEY = 'mezanino.dev.pushPermission';
const RECONNECT_DELAY_MS = 2000;

function createEmitter() {
  const handlers = new Set();
  return {
    emit: (value) => handlers.forEach((handler) => handler(value)),
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

/**
 * Returns a PushService that receives what the dev server's FakePushSender records for its token.
 * `setPermission` and `openPush` stand in for the phone's settings and for a tap.
 */
export function createFakePushService({ apiUrl, initialPermission }) {
  const token = `fake-${nanoid()}`;
  const receivedPushes = createEmitter();
  const openedPushes = createEmitter();
  let socket = null;
  let connection = null;
  let reconnectTimeoutId = null;

  const getPermission = async () =>
    (await AsyncStorage.getItem(PERMISSION_KEY)) ?? initialPermission;
  const setPermission = (permission) => AsyncStorage.setItem(PERMISSION_KEY, permission);

  function connectSocket(onOpen) {
    socket = sockets.openSocket(`${apiUrl}/dev/pushes/${token}`);
    socket.onopen = onOpen;
    socket.onmessage = (event) => {
      const { title, body, data } = JSON.parse(event.data);
      receivedPushes.emit({ title, body, link: data.link });
    };
    socket.onclose = () => {
      reconnectTimeoutId = setTimeout(connectSocket, RECONNECT_DELAY_MS, onOpen);
    };
  }

  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    getPermission,
    async register() {
      if ((await getPermission()) === 'denied') return null;
      await setPermission('granted');
      connection ??= new Promise(connectSocket);
      await connection;
      return token;
    },
    async unregister() {
      if (!connection) return;
      connection = null;
      clearTimeout(reconnectTimeoutId);
      socket.onclose = null;
      socket.close();
    },
    onTokenChange: () => () => {},
    onReceive: receivedPushes.subscribe,
    onOpen: openedPushes.subscribe,
    async setBadgeCount() {},
    setPermission,
    openPush: openedPushes.emit,
  };
}
