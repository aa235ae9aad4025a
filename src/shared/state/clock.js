import { createSlice, isFulfilled } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { buildTimestampFromEpoch, getDay, getUtcOffset } from '../format/officeTime';

const DEFAULT_TICK_MS = 15_000;

/** The server's clock relative to the phone's, taken from every response that has a `now`. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { skewMs: 0, utcOffset: '-03:00' },
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(
      (action) => isFulfilled(action) && Boolean(action.payload?.now),
      (_state, { payload, meta }) => ({
        skewMs: Date.parse(payload.now) - meta.fulfilledTimeStamp,
        utcOffset: getUtcOffset(payload.now),
        syncedAtMs: meta.fulfilledTimeStamp,
      }),
    ),
});

/** Converts a reading of the phone's clock to an office timestamp. */
export function useOfficeTimestamp(deviceEpochMs) {
  const { skewMs, utcOffset } = useSelector((state) => state.clock);
  return buildTimestampFromEpoch(deviceEpochMs + skewMs, utcOffset);
}

/** Returns the current office timestamp, and re-renders the caller every `tickMs`. */
export function useOfficeNow(tickMs = DEFAULT_TICK_MS) {
  const syncedAtMs = useSelector((state) => state.clock.syncedAtMs);
  const [reading, setReading] = useState(() => ({ epochMs: Date.now(), syncedAtMs }));

  useEffect(() => {
    const readClock = () => setReading({ epochMs: Date.now(), syncedAtMs });
    const intervalId = setInterval(readClock, tickMs);
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [tickMs, syncedAtMs]);

  // A synchronization after the last tick is itself the most recent reading.
  return useOfficeTimestamp(reading.syncedAtMs === syncedAtMs ? reading.epochMs : syncedAtMs);
}

export function useOfficeToday() {
  return getDay(useOfficeNow());
}
