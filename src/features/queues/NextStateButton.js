import { useSnackbarWrite } from '../../shared/hooks/useSnackbarWrite';
import { WriteButton } from '../../shared/ui';

/** Moves the entry `id` to `state` in one tap, then stays disabled until the list has reloaded. */
export function NextStateButton({ mutation, id, state, successMessage, ...buttonProps }) {
  // After a lost race the card leaves the list, so it cannot show the error itself.
  const write = useSnackbarWrite(mutation, { successMessage });
  return (
    <WriteButton
      isCompact
      isFlexible
      write={write}
      disabled={write.isSuccess}
      onPress={() => write.submit({ id, body: { state } })}
      {...buttonProps}
    />
  );
}
