import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTodayEntryPages, useWaitingMailPages } from '../../features/reception/api';
import { LogEntryRow } from '../../features/reception/LogEntryRow';
import { LogEntrySheet } from '../../features/reception/LogEntrySheet';
import { LogForm } from '../../features/reception/LogForm';
import { useLogForm } from '../../features/reception/useLogForm';
import { WaitingMailList } from '../../features/reception/WaitingMailList';
import { StaffHeaderActions } from '../../features/staff/StaffHeaderActions';
import { useTodayVisitorPages } from '../../features/visitors/api';
import { TodayVisitorList } from '../../features/visitors/TodayVisitorList';
import { joinDetails } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { QueryList, Screen, SectionHeader, SegmentedControl } from '../../shared/ui';

export function LogScreen() {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const [section, setSection] = useState('entries');
  const [openedEntryId, setOpenedEntryId] = useState(null);
  const { copyEntry, ...logForm } = useLogForm();
  const queries = {
    entries: useTodayEntryPages(),
    visitors: useTodayVisitorPages(),
    mail: useWaitingMailPages(),
  };
  const counts = {
    visitors: queries.visitors.firstPage?.pendingCount,
    mail: queries.mail.firstPage?.totalCount,
  };
  const query = queries[section];
  const openedEntry = query.items?.find((entry) => entry.id === openedEntryId);
  const openEntry = (entry) => setOpenedEntryId(entry.id);

  function reopenInForm(entry) {
    copyEntry(entry);
    setSection('entries');
  }

  return (
    <Screen
      title={t('reception.title')}
      actions={<StaffHeaderActions />}
      query={query}
      toolbar={
        <SegmentedControl
          options={Object.keys(queries).map((value) => ({
            value,
            label: joinDetails(t(`reception.sections.${value}`), counts[value]),
          }))}
          value={section}
          onChange={setSection}
        />
      }
    >
      {section === 'entries' && (
        <QueryList
          query={query}
          header={
            <>
              <LogForm {...logForm} />
              <SectionHeader title={t('reception.today.title')} />
            </>
          }
          renderItem={(entry) => <LogEntryRow entry={entry} onPress={() => openEntry(entry)} />}
          empty={{ icon: 'clipboard-text-outline', title: t('reception.today.empty') }}
          errorTitle={t('reception.today.error')}
        />
      )}
      {section === 'visitors' && <TodayVisitorList query={query} />}
      {section === 'mail' && <WaitingMailList query={query} today={today} onOpen={openEntry} />}
      {openedEntry && (
        <LogEntrySheet
          entry={openedEntry}
          today={today}
          onCopy={reopenInForm}
          onClose={() => setOpenedEntryId(null)}
        />
      )}
    </Screen>
  );
}
