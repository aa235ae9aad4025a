import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../shared/api';
import { useServices } from '../../shared/config/services';
import { useIsForeground } from '../../shared/hooks/useIsForeground';
import { useIsOnline } from '../../shared/state/network';
import { useRegisterPushTokenMutation } from './api';
import { usePushPermission } from './permission';

const PUSH_TAGS = ['alerts', 'messages', 'notices', 'printJobs'];

/** Sends the device token to the server, again on each return to the foreground or the network. */
export function usePushRegistration() {
  const { push } = useServices();
  const [registerPushToken] = useRegisterPushTokenMutation();
  const isGranted = usePushPermission() === 'granted';
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isGranted || !isOnline || !isForeground) return undefined;
    let isActive = true;
    let sentToken = null;

    function sendToken(token) {
      if (!isActive || !token || token === sentToken) return;
      sentToken = token;
      registerPushToken({ body: { token, platform: push.platform } });
    }

    const unsubscribe = push.onTokenChange(sendToken);
    // A phone that cannot reach its push network has no token. In-app alerts still work.
    push.register().then(sendToken, () => null);
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [isGranted, isOnline, isForeground, push, registerPushToken]);
}

/** Stops pushes on the device itself, because a sign-out may not have reached the server. */
export function usePushUnregistration() {
  const { push } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  // Android needs the network to delete its token, so each change of either value is a retry.
  useEffect(() => {
    push.unregister().catch(() => null);
  }, [isOnline, isForeground, push]);
}

export function useRefetchOnPush() {
  const { push } = useServices();
  const dispatch = useDispatch();

  useEffect(
    () => push.onReceive(() => dispatch(api.util.invalidateTags(PUSH_TAGS))),
    [push, dispatch],
  );
}

export function useAppIconBadge(badgeCount) {
  const { push } = useServices();
  const isForeground = useIsForeground();

  // A push can set the badge in the background, for an alert that is then withdrawn.
  useEffect(() => {
    if (isForeground) push.setBadgeCount(badgeCount);
  }, [badgeCount, isForeground, push]);
}
