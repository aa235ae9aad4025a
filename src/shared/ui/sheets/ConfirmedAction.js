import { useState } from 'react';
import { useWrite } from '../../hooks/useWrite';
import { WriteButton } from '../controls/WriteButton';
import { InlineBanner } from '../display/InlineBanner';
import { ConfirmSheet } from './ConfirmSheet';

/** A destructive button that names its `consequence` in a sheet, then sends `mutation(args)`. */
export function ConfirmedAction({
  mutation,
  args,
  label,
  title,
  consequence,
  dismissLabel,
  errorAction,
  successMessage,
  onSuccess,
}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const write = useWrite(mutation, {
    successMessage,
    onSuccess() {
      setIsConfirming(false);
      onSuccess?.();
    },
  });

  function openSheet() {
    write.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <WriteButton variant="plainDanger" label={label} onPress={openSheet} />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          write={write}
          confirmLabel={label}
          dismissLabel={dismissLabel}
          errorAction={errorAction}
          onConfirm={() => write.submit(args)}
          onClose={() => setIsConfirming(false)}
        >
          <InlineBanner tone="orange" icon="alert-outline" message={consequence} />
        </ConfirmSheet>
      )}
    </>
  );
}
