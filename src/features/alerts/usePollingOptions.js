import { useIsFocused } from '@react-navigation/native';

const POLLING_INTERVAL_MS = 30_000;

/** Returns query options that poll while the screen is open, in case live updates are down. */
export function usePollingOptions() {
  const pollingInterval = useIsFocused() ? POLLING_INTERVAL_MS : 0;
  return { pollingInterval, skipPollingIfUnfocused: true };
}
