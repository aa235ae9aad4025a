import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useIsOnline } from '../../shared/state/network';
import { useUpdateProfileMutation } from './api';

/** Tells the server the app's language, in which it writes pushes and e-mails. */
export function useLanguageSync() {
  const { language } = useTranslation().i18n;
  const store = useStore();
  const isOnline = useIsOnline();
  const [updateProfile] = useUpdateProfileMutation();

  // The member is not a dependency: two devices in different languages would alternate forever.
  useEffect(() => {
    const { member } = store.getState().session;
    if (isOnline && member.language !== language) updateProfile({ body: { language } });
  }, [language, isOnline, store, updateProfile]);
}
