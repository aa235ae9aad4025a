import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { BottomSheet, Button } from '../../shared/ui';
import { signOut } from './session';

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  function confirmSignOut() {
    closeSheet();
    setIsSigningOut(true);
    dispatch(signOut());
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="logout"
        label={t('auth.signOut.action')}
        isLoading={isSigningOut}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <BottomSheet
          title={t('auth.signOut.title')}
          subtitle={t('auth.signOut.message')}
          onClose={closeSheet}
        >
          <Button variant="danger" label={t('auth.signOut.action')} onPress={confirmSignOut} />
          <Button variant="tonal" label={t('common.notNow')} onPress={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
