import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../shared/format';
import { ListRow, RowGroup, Text } from '../../shared/ui';
import { buildMailBadge, buildReplyBadge, ENTRY_ICONS } from './alertLabels';
import { getEntryType } from './alertState';
import { MailPhoto } from './MailPhoto';

/**
 * What the member and reception both see of an alert. `children` are further rows.
 * @param {{ alert: import('../../shared/api').Schemas['AlertRead'] }} props
 */
export function AlertDetails({ alert, today, children }) {
  const { t } = useTranslation();
  const entryType = getEntryType(alert);
  return (
    <>
      {alert.detail !== '' && <Text selectable>{alert.detail}</Text>}
      {alert.hasPhoto && <MailPhoto alertId={alert.id} />}
      <RowGroup>
        <ListRow
          {...ENTRY_ICONS[entryType]}
          title={t(`alerts.events.${entryType}`)}
          subtitle={formatDayAndTime(alert.createdAt, today)}
          badge={alert.reply && buildReplyBadge(alert.reply)}
        />
        {alert.kind === 'mail' && (
          <ListRow
            icon={alert.collectedAt ? 'check' : 'clock-outline'}
            tone="neutral"
            title={buildMailBadge(alert).label}
            subtitle={
              alert.collectedAt
                ? formatDayAndTime(alert.collectedAt, today)
                : t('alerts.mail.notCollected')
            }
          />
        )}
        {children}
      </RowGroup>
    </>
  );
}
