import { useTranslation } from 'react-i18next';
import { formatDayAndTime, joinDetails } from '../../shared/format';
import { ListRow, RowCard, Text } from '../../shared/ui';
import { ENTRY_ICONS } from '../alerts/alertLabels';
import { QueueList } from '../queues/QueueList';
import { CollectMailButton } from './CollectMailButton';

export function WaitingMailList({ query, today, onOpen }) {
  const { t } = useTranslation();
  return (
    <QueueList
      query={query}
      renderItem={(entry) => (
        <RowCard
          key={entry.id}
          row={
            <ListRow
              {...ENTRY_ICONS.mail}
              title={entry.memberName}
              subtitle={joinDetails(entry.from, formatDayAndTime(entry.createdAt, today))}
              onPress={() => onOpen(entry)}
            />
          }
        >
          {entry.detail !== '' && <Text>{entry.detail}</Text>}
          <CollectMailButton alertId={entry.id} />
        </RowCard>
      )}
      empty={{
        ...ENTRY_ICONS.mail,
        title: t('reception.mail.emptyTitle'),
        message: t('reception.mail.emptyMessage'),
      }}
      errorTitle={t('reception.mail.error')}
    />
  );
}
