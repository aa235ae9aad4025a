import { useDispatch } from 'react-redux';
import { api } from '../../src/shared/api';
import { CACHE_TAGS } from '../../src/shared/api/baseApi';
import {
  addMinutes,
  buildTimestamp,
  getDay,
  getTimeOfDay,
  getUtcOffset,
} from '../../src/shared/format';
import { useOfficeNow } from '../../src/shared/state/clock';
import { Button, ChipGroup, DateField, Row, SectionHeader } from '../../src/shared/ui';
import { useGetDevStateQuery, useSendDevRequestMutation } from './api';

const CLOCK_STEPS = { '−1 h': -60, '+15 min': 15, '+1 h': 60, '+6 h': 360 };
const FAULT_OPTIONS = [
  { value: null, label: 'None' },
  { value: 'timeout', label: 'Slow reply' },
  { value: 'unreachable', label: 'Unreachable' },
  { value: 'client_error', label: 'Refusal' },
  { value: 'server_error', label: 'Server error' },
];

export function ServerSwitches() {
  const dispatch = useDispatch();
  const officeNow = useOfficeNow();
  const { data: state, refetch } = useGetDevStateQuery();
  const [sendRequest] = useSendDevRequestMutation();
  const now = state?.now ?? officeNow;

  function refetchAll() {
    refetch();
    dispatch(api.util.invalidateTags(CACHE_TAGS));
  }

  async function setClock(timestamp) {
    await sendRequest({ method: 'PUT', url: '/dev/clock', body: { now: timestamp } });
    await sendRequest({ method: 'POST', url: '/dev/jobs/run' });
    refetchAll();
  }

  async function setFault(mode) {
    await sendRequest({ method: 'PUT', url: '/dev/fault', body: { mode } });
    refetchAll();
  }

  return (
    <>
      <SectionHeader
        title={`Clock: ${getTimeOfDay(now)}`}
        action={state?.now && { label: 'Use real time', onPress: () => setClock(null) }}
      />
      <DateField
        label="Server date"
        value={getDay(now)}
        onChange={(day) => setClock(buildTimestamp(day, getTimeOfDay(now), getUtcOffset(now)))}
      />
      <Row gap="sm" isWrapping>
        {Object.entries(CLOCK_STEPS).map(([label, minutes]) => (
          <Button
            key={label}
            isCompact
            isFlexible
            variant="tonal"
            label={label}
            onPress={() => setClock(addMinutes(now, minutes))}
          />
        ))}
      </Row>
      <SectionHeader title="Fault" />
      <ChipGroup
        isWrapping
        label="Fault"
        options={FAULT_OPTIONS}
        value={state?.mode}
        onChange={setFault}
      />
    </>
  );
}
