import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime, getDay, joinDetails, joinLines } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeToday } from '../../shared/state/clock';
import { ConfirmSheet, DateTile, InlineBanner, ListRow } from '../../shared/ui';
import { formatSchedule } from '../reservations/reservationLabels';
import { useDeleteRoomBlockMutation } from './api';

function formatPeriod({ start, end }, today) {
  if (getDay(start) === getDay(end)) return formatSchedule({ start, end }, today);
  return `${formatDayAndTime(start, today)} – ${formatDayAndTime(end, today)}`;
}

function RemovalSheet({ blockId, summary, onClose }) {
  const { t } = useTranslation();
  const removal = useWrite(useDeleteRoomBlockMutation(), {
    successMessage: t('roomBlocks.remove.success'),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('roomBlocks.remove.title')}
      subtitle={summary}
      write={removal}
      confirmLabel={t('roomBlocks.remove.action')}
      dismissLabel={t('roomBlocks.remove.dismiss')}
      onConfirm={() => removal.submit({ id: blockId })}
      onClose={onClose}
    >
      <InlineBanner tone="orange" message={t('roomBlocks.remove.message')} />
    </ConfirmSheet>
  );
}

/** @param {{ block: import('../../shared/api').Schemas['RoomBlockRead'] }} props */
export function RoomBlockRow({ block }) {
  const [isRemoving, setIsRemoving] = useState(false);
  const title = joinDetails(block.roomName, block.reason);
  const period = formatPeriod(block, useOfficeToday());
  return (
    <>
      <ListRow
        leading={<DateTile day={block.start} />}
        title={title}
        subtitle={period}
        onPress={() => setIsRemoving(true)}
      />
      {isRemoving && (
        <RemovalSheet
          blockId={block.id}
          summary={joinLines(title, period)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
