import { useState } from 'react';
import { useWrite } from '../../shared/hooks/useWrite';
import { ConfirmSheet, Text, WriteButton } from '../../shared/ui';

/** A destructive button that names its `consequence` in a sheet, then sends `mutation(args)`. */
export function ConfirmedAction({
  mutation,
  args,
  label,
  title,
  consequence,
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
          onConfirm={() => write.submit(args)}
          onClose={() => setIsConfirming(false)}
        >
          <Text color="textSecondary">{consequence}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
