import { useTranslation } from 'react-i18next';
import { combineRefetch } from '../../shared/api/combineRefetch';
import { joinDetails } from '../../shared/format';
import { Screen, SegmentedControl } from '../../shared/ui';
import { StaffHeaderActions } from '../staff/StaffHeaderActions';
import { useGetQueueCountsQuery } from './api';
import { QueueList } from './QueueList';

/** A staff tab with one list per view. `counts` maps each view, in order, to its count or null. */
export function QueueScreen({ title, counts, view, onViewChange, query, children, ...listProps }) {
  const { t } = useTranslation();
  const queryWithCounts = combineRefetch(query, useGetQueueCountsQuery());
  const options = Object.entries(counts).map(([value, count]) => ({
    value,
    label: joinDetails(t(`queues.views.${value}`), count),
  }));
  return (
    <Screen
      title={title}
      actions={<StaffHeaderActions />}
      query={queryWithCounts}
      toolbar={<SegmentedControl options={options} value={view} onChange={onViewChange} />}
    >
      <QueueList key={view} query={queryWithCounts} {...listProps} />
      {children}
    </Screen>
  );
}
