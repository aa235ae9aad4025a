import { WriteButton } from '../../shared/ui';
import { useCardWrite } from './useCardWrite';

/** Moves the entry `id` to `state` in one tap, then stays disabled until the list has reloaded. */
export function NextStateButton({ mutation, id, state, successMessage, ...buttonProps }) {
  const write = useCardWrite(mutation, { successMessage });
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
