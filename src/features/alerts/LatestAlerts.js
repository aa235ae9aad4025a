import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReadOnOpen } from '../../shared/hooks/useReadOnOpen';
import { useOfficeNow } from '../../shared/state/clock';
import { ListRow, RowGroup, SectionHeader } from '../../shared/ui';
import { isAlertUnread } from './alertState';
import { AlertRow } from './AlertRow';
import { AlertSheet } from './AlertSheet';
import { useMarkAlertReadMutation } from './api';

/**
 * Home's section of the most recent front-desk alerts.
 * @param {{ alerts: import('../../shared/api').Schemas['AlertRead'][] }} props
 */
export function LatestAlerts({ alerts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useOfficeNow();
  const { openedItem, openItem, closeItem } = useReadOnOpen(useMarkAlertReadMutation(), {
    items: alerts,
    isUnread: isAlertUnread,
  });
  return (
    <>
      <SectionHeader
        title={t('alerts.latest')}
        action={{
          label: t('alerts.seeAll'),
          onPress: () => navigation.navigate('Alerts', { section: 'frontDesk' }),
        }}
      />
      <RowGroup>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} now={now} onPress={openItem} />
        ))}
        {alerts.length === 0 && (
          <ListRow
            icon="bell-outline"
            tone="neutral"
            title={t('alerts.empty.title')}
            subtitle={t('alerts.empty.message')}
          />
        )}
      </RowGroup>
      {openedItem && <AlertSheet alert={openedItem} now={now} onClose={closeItem} />}
    </>
  );
}
