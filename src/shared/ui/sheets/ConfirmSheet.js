import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { WriteButton } from '../controls/WriteButton';
import { WriteFeedback } from '../states/WriteFeedback';
import { BottomSheet } from './BottomSheet';

/** The buttons of a confirmation, for a step inside a sheet that is already open. */
export function ConfirmActions({
  write,
  confirmLabel,
  dismissLabel,
  errorAction,
  variant = 'danger',
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  return (
    <>
      <WriteFeedback write={write} errorAction={errorAction} />
      <WriteButton write={write} variant={variant} label={confirmLabel} onPress={onConfirm} />
      <Button variant="tonal" label={dismissLabel ?? t('common.notNow')} onPress={onClose} />
    </>
  );
}

/** Asks before a write. `children` name its consequence. */
export function ConfirmSheet({ title, subtitle, children, ...actionProps }) {
  return (
    <BottomSheet title={title} subtitle={subtitle} onClose={actionProps.onClose}>
      {children}
      <ConfirmActions {...actionProps} />
    </BottomSheet>
  );
}
