import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_ICONS } from '../../features/alerts/alertLabels';
import { useTargetMember } from '../../features/members/useTargetMember';
import { useVisitorPages } from '../../features/visitors/api';
import { VisitorSheet } from '../../features/visitors/VisitorSheet';
import { formatDayHeading, getTimeOfDay, joinDetails } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { ActionBar, ListRow, QueryList, Screen, WriteButton } from '../../shared/ui';

export function VisitorsScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const { memberId, params, subtitle } = useTargetMember();
  const [selectedVisitor, setSelectedVisitor] = useState(null);
  const query = useVisitorPages({ memberId });

  function openForm(formParams) {
    setSelectedVisitor(null);
    navigation.navigate('VisitorForm', { ...params, ...formParams });
  }

  const addAction = { icon: 'plus', label: t('visitors.add'), onPress: openForm };
  const isEmpty = query.items?.length === 0;
  return (
    <Screen
      title={t('visitors.title')}
      subtitle={subtitle}
      query={query}
      footer={
        !isEmpty && (
          <ActionBar>
            <WriteButton {...addAction} />
          </ActionBar>
        )
      }
    >
      <QueryList
        query={query}
        getSectionTitle={(visitor) => formatDayHeading(visitor.expectedAt, today)}
        renderItem={(visitor) => (
          <ListRow
            {...ENTRY_ICONS.visitor}
            title={visitor.name}
            subtitle={joinDetails(getTimeOfDay(visitor.expectedAt), visitor.note)}
            badge={visitor.arrivedAt && { label: t('visitors.arrived'), tone: 'green' }}
            onPress={visitor.arrivedAt ? undefined : () => setSelectedVisitor(visitor)}
          />
        )}
        empty={{
          icon: 'account-clock-outline',
          tone: 'green',
          title: t('visitors.empty.title'),
          message: t('visitors.empty.message'),
          action: addAction,
        }}
        errorTitle={t('visitors.error')}
      />
      {selectedVisitor && (
        <VisitorSheet
          visitor={selectedVisitor}
          today={today}
          onEdit={() => openForm({ visitorId: selectedVisitor.id })}
          onClose={() => setSelectedVisitor(null)}
        />
      )}
    </Screen>
  );
}
