import { useContext } from 'react';
import { useSnackbarWrite } from '../../shared/hooks/useSnackbarWrite';
import { WriteButton } from '../../shared/ui';
import { StartCooldownContext } from './QueueList';

/** Sends `mutation(args)` in one tap, then stays disabled until the list has reloaded. */
export function NextStateButton({ mutation, args, successMessage, ...buttonProps }) {
  const startCooldown = useContext(StartCooldownContext);
  // After a lost race the card leaves the list, so it cannot show the error itself.
  const write = useSnackbarWrite(mutation, { successMessage });

  function submitChange() {
    startCooldown?.();
    write.submit(args);
  }

  return (
    <WriteButton
      isCompact
      isFlexible
      write={write}
      disabled={write.isSuccess}
      onPress={submitChange}
      {...buttonProps}
    />
  );
}
