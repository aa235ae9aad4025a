import { useEffect, useState } from 'react';

/** `isActive` is true for `durationMs` after a call of `start`. */
export function useCooldown(durationMs) {
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    if (!isActive) return undefined;
    const timeoutId = setTimeout(() => setIsActive(false), durationMs);
    return () => clearTimeout(timeoutId);
  }, [isActive, durationMs]);

  return { isActive, start: () => setIsActive(true) };
}
