import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../shared/format';
import { QueryList, Screen, SegmentedControl, WriteFeedback } from '../../shared/ui';
import { StaffHeaderActions } from '../staff/StaffHeaderActions';

/** A staff tab with one list per view. `counts` maps each view, in order, to its count or null. */
export function QueueScreen({ title, counts, view, onViewChange, query, children, ...listProps }) {
  const { t } = useTranslation();
  const options = Object.entries(counts).map(([value, count]) => ({
    value,
    label: joinDetails(t(`queues.views.${value}`), count),
  }));
  return (
    <Screen
      title={title}
      actions={<StaffHeaderActions />}
      query={query}
      toolbar={<SegmentedControl options={options} value={view} onChange={onViewChange} />}
    >
      <QueryList
        key={view}
        query={query}
        header={<WriteFeedback offlineMessage={t('queues.offline')} />}
        isCard={() => true}
        {...listProps}
      />
      {children}
    </Screen>
  );
}
