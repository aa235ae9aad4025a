import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReadOnOpen } from '../../shared/hooks/useReadOnOpen';
import { useOfficeNow } from '../../shared/state/clock';
import { QueryList, RowCard } from '../../shared/ui';
import { isAlertUnread, isVisitorWaiting } from './alertState';
import { AlertRow } from './AlertRow';
import { AlertSheet } from './AlertSheet';
import { useMarkAlertReadMutation } from './api';
import { VisitorReply } from './VisitorReply';

/** A member's front-desk alerts. Visitors who are still waiting come first, with the replies. */
export function AlertList({ query, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useOfficeNow();
  const alerts = query.items ?? [];
  const { openedItem, openItem, closeItem } = useReadOnOpen(useMarkAlertReadMutation(), {
    items: alerts,
    isUnread: isAlertUnread,
  });
  const isWaiting = (alert) => isVisitorWaiting(alert, now);
  const waitingVisitors = alerts.filter(isWaiting);
  const earlierTitle = waitingVisitors.length > 0 ? t('alerts.earlier') : '';

  function renderAlert(alert) {
    const row = <AlertRow alert={alert} now={now} onPress={openItem} />;
    if (!isWaiting(alert)) return row;
    return (
      <RowCard row={row}>
        <VisitorReply key={alert.id} alert={alert} />
      </RowCard>
    );
  }

  return (
    <>
      <QueryList
        query={query}
        items={[...waitingVisitors, ...alerts.filter((alert) => !isWaiting(alert))]}
        header={header}
        isCard={isWaiting}
        getSectionTitle={(alert) => (isWaiting(alert) ? '' : earlierTitle)}
        renderItem={renderAlert}
        empty={{
          icon: 'bell-outline',
          title: t('alerts.empty.title'),
          message: t('alerts.empty.message'),
          action: {
            label: t('visitors.add'),
            onPress: () => navigation.navigate('VisitorForm'),
          },
        }}
        errorTitle={t('alerts.error')}
      />
      {openedItem && <AlertSheet alert={openedItem} now={now} onClose={closeItem} />}
    </>
  );
}
