import { formatTimeAgo, joinDetails } from '../../shared/format';
import { ListRow } from '../../shared/ui';
import { buildMailBadge, ENTRY_ICONS, formatAlertTitle } from './alertLabels';
import { getEntryType, isAlertUnread } from './alertState';
import { UnreadDot } from './UnreadDot';

const MAX_PREVIEW_LENGTH = 60;

function formatPreview(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  const preview = characters.slice(0, MAX_PREVIEW_LENGTH).join('');
  return characters.length > MAX_PREVIEW_LENGTH ? `${preview.trimEnd()}…` : preview;
}

/** @param {{ alert: import('../../shared/api').Schemas['AlertRead'] }} props */
export function AlertRow({ alert, now, onPress }) {
  const isUnread = isAlertUnread(alert);
  return (
    <ListRow
      {...ENTRY_ICONS[getEntryType(alert)]}
      title={formatAlertTitle(alert, now)}
      subtitle={joinDetails(
        isUnread && formatPreview(alert.detail),
        formatTimeAgo(alert.createdAt, now),
      )}
      badge={alert.kind === 'mail' && !isUnread && buildMailBadge(alert)}
      trailing={isUnread && <UnreadDot />}
      onPress={() => onPress(alert)}
    />
  );
}
