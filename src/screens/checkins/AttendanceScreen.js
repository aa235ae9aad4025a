import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttendancePages, useGetSessionCountsQuery } from '../../features/checkins/api';
import { FlaggedSessionCard, PresentSessionCard } from '../../features/checkins/AttendanceCards';
import { MemberCheckInSheet } from '../../features/checkins/MemberCheckInSheet';
import { formatSessionTimes } from '../../features/checkins/sessionLabels';
import { SessionRow } from '../../features/checkins/SessionRow';
import { SessionSheet } from '../../features/checkins/SessionSheet';
import { DayScheduleLink } from '../../features/daySchedule/DayScheduleLink';
import { StaffHeaderActions } from '../../features/staff/StaffHeaderActions';
import { combineRefetch } from '../../shared/api/combineRefetch';
import { joinDetails } from '../../shared/format';
import { useEnumParam } from '../../shared/hooks/useEnumParam';
import {
  ActionBar,
  Avatar,
  QueryList,
  Screen,
  SegmentedControl,
  WriteButton,
} from '../../shared/ui';

const GROUPS = ['present', 'departed', 'flagged'];
const EMPTY_ICONS = {
  present: 'account-clock-outline',
  departed: 'logout',
  flagged: 'check-circle-outline',
};

export function AttendanceScreen() {
  const { t } = useTranslation();
  const [group, setGroup] = useEnumParam('group', GROUPS);
  const [checkInSheetProps, setCheckInSheetProps] = useState(null);
  const [selectedSession, setSelectedSession] = useState(null);
  const countsQuery = useGetSessionCountsQuery();
  const query = combineRefetch(useAttendancePages({ group }), countsQuery);
  const counts = {
    present: countsQuery.data?.presentCount,
    flagged: countsQuery.data?.flaggedCount,
  };

  function renderSession(session) {
    if (group === 'flagged') return <FlaggedSessionCard key={session.id} session={session} />;
    if (group === 'present') {
      return (
        <PresentSessionCard
          key={session.id}
          session={session}
          onCheckOut={(member) => setCheckInSheetProps({ member })}
        />
      );
    }
    return (
      <SessionRow
        session={session}
        leading={<Avatar name={session.memberName} />}
        title={session.memberName}
        subtitle={formatSessionTimes(session)}
        onSelect={setSelectedSession}
      />
    );
  }

  return (
    <Screen
      title={t('checkins.staff.title')}
      actions={<StaffHeaderActions />}
      query={query}
      toolbar={
        <SegmentedControl
          options={GROUPS.map((value) => ({
            value,
            label: joinDetails(t(`checkins.groups.${value}.label`), counts[value]),
          }))}
          value={group}
          onChange={setGroup}
        />
      }
      footer={
        <ActionBar offlineMessage={t('checkins.offline')}>
          <WriteButton
            icon="account-plus-outline"
            label={t('checkins.staff.checkMemberIn')}
            onPress={() => setCheckInSheetProps({})}
          />
        </ActionBar>
      }
    >
      <QueryList
        key={group}
        query={query}
        header={group === 'present' && <DayScheduleLink />}
        isCard={() => group !== 'departed'}
        getSectionTitle={() => group === 'flagged' && t('checkins.staff.flaggedHeading')}
        renderItem={renderSession}
        empty={{
          icon: EMPTY_ICONS[group],
          title: t(`checkins.groups.${group}.emptyTitle`),
          message: t(`checkins.groups.${group}.emptyMessage`),
        }}
        errorTitle={t('checkins.listError')}
      />
      {checkInSheetProps && (
        <MemberCheckInSheet {...checkInSheetProps} onClose={() => setCheckInSheetProps(null)} />
      )}
      {selectedSession && (
        <SessionSheet
          title={selectedSession.memberName}
          session={selectedSession}
          onClose={() => setSelectedSession(null)}
        />
      )}
    </Screen>
  );
}
