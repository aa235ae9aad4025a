import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { BottomSheet } from './BottomSheet';

/** While `hasUnsavedInput`, asks before the screen closes. */
export function DiscardGuard({ hasUnsavedInput }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const isBlocking = hasUnsavedInput && !isDiscarded;

  usePreventRemove(isBlocking, ({ data }) => setBlockedAction(data.action));

  // Also resumes a navigation that a successful save started before this component re-rendered.
  useEffect(() => {
    if (blockedAction && !isBlocking) navigation.dispatch(blockedAction);
  }, [blockedAction, isBlocking, navigation]);

  if (!blockedAction || !isBlocking) return null;
  const closeSheet = () => setBlockedAction(null);
  return (
    <BottomSheet
      title={t('common.discard.title')}
      subtitle={t('common.discard.message')}
      onClose={closeSheet}
    >
      <Button
        variant="danger"
        label={t('common.discard.confirm')}
        onPress={() => setIsDiscarded(true)}
      />
      <Button variant="tonal" label={t('common.discard.dismiss')} onPress={closeSheet} />
    </BottomSheet>
  );
}
