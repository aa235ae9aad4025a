import { useOfficeNow } from '../../shared/state/clock';
import { Text } from '../../shared/ui';
import { formatTimer } from './sessionLabels';

// Shorter than a second, so that interval drift never skips a displayed second.
const TICK_MS = 500;

/**
 * Owns the clock subscription, so a tick re-renders nothing else.
 * @param {{ session: import('../../shared/api').Schemas['SessionRead'] }} props
 */
export function SessionTimer({ session }) {
  const now = useOfficeNow(TICK_MS);
  return (
    <Text role="timer" variant="display" isTabular>
      {formatTimer(session, now)}
    </Text>
  );
}
