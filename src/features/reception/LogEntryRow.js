import { useTranslation } from 'react-i18next';
import { getTimeOfDay, joinDetails } from '../../shared/format';
import { ListRow } from '../../shared/ui';
import { buildMailBadge, buildReplyBadge, ENTRY_ICONS } from '../alerts/alertLabels';
import { getEntryType } from '../alerts/alertState';

/** @param {{ entry: import('../../shared/api').Schemas['LogEntryRead'] }} props */
export function LogEntryRow({ entry, onPress }) {
  const { t } = useTranslation();

  function buildBadge() {
    if (entry.reply) return buildReplyBadge(entry.reply);
    if (entry.collectedAt) return buildMailBadge(entry);
    if (entry.readAt) return { label: t('reception.read'), tone: 'blue' };
    return { label: t('alerts.unread') };
  }

  return (
    <ListRow
      {...ENTRY_ICONS[getEntryType(entry)]}
      title={entry.from}
      subtitle={joinDetails(
        t('common.forMember', { name: entry.memberName }),
        getTimeOfDay(entry.createdAt),
      )}
      badge={buildBadge()}
      accessibilityHint={t(`reception.types.${getEntryType(entry)}`)}
      onPress={onPress}
    />
  );
}
