import { useEffect, useEffectEvent } from 'react';

/** A refusal of `write`, such as `slot_taken`, applies only to the slot that was submitted. */
export function useClearRefusalOnSlotChange(write, { roomId, start, end }) {
  const clearRefusal = useEffectEvent(() => {
    if (write.error && !write.error.isRetryable) write.reset();
  });
  useEffect(() => clearRefusal(), [roomId, start, end]);
}
