import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDay, formatDuration, getTimeOfDay, joinDetails } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeNow, useOfficeToday } from '../../shared/state/clock';
import { Avatar, ListRow, Row, RowCard, Text, WriteButton, WriteFeedback } from '../../shared/ui';
import { useAcceptSessionMutation, useConfirmSessionMutation } from './api';
import { formatElapsedTime, formatSessionCost, formatSessionTimes } from './sessionLabels';

function AttendanceCard({ session, note, write, children, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <RowCard
      gap="md"
      row={
        <ListRow
          leading={<Avatar name={session.memberName} />}
          title={session.memberName}
          onPress={() => navigation.navigate('Member', { memberId: session.memberId })}
          {...rowProps}
        />
      }
    >
      {Boolean(note) && <Text>{note}</Text>}
      {write.error && <WriteFeedback write={write} />}
      <Row gap="sm" isWrapping>
        {children}
      </Row>
    </RowCard>
  );
}

/** Its accessibility hint names the member, because every card has the same buttons. */
function CardButton({ session, label, ...buttonProps }) {
  return (
    <WriteButton
      isCompact
      isFlexible
      label={label}
      accessibilityHint={session.memberName}
      {...buttonProps}
    />
  );
}

/** @param {{ session: import('../../shared/api').Schemas['MemberSessionRead'] }} props */
export function PresentSessionCard({ session, onCheckOut }) {
  const { t } = useTranslation();
  const now = useOfficeNow();
  const confirmation = useWrite(useConfirmSessionMutation(), {
    successMessage: t('checkins.staff.confirmed'),
  });
  return (
    <AttendanceCard
      session={session}
      write={confirmation}
      subtitle={t('checkins.staff.since', { time: getTimeOfDay(session.inAt) })}
      value={formatElapsedTime(session, now)}
      badge={session.isConfirmed && { label: t('checkins.states.confirmed'), tone: 'green' }}
    >
      <CardButton
        session={session}
        variant="tonal"
        label={t('checkins.checkOut')}
        onPress={() =>
          onCheckOut({ id: session.memberId, name: session.memberName, isCheckedIn: true })
        }
      />
      {!session.isConfirmed && (
        <CardButton
          session={session}
          write={confirmation}
          icon="check"
          label={t('checkins.staff.confirm')}
          onPress={() => confirmation.submit({ id: session.id })}
        />
      )}
    </AttendanceCard>
  );
}

/** @param {{ session: import('../../shared/api').Schemas['MemberSessionRead'] }} props */
export function FlaggedSessionCard({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useOfficeToday();
  const acceptance = useWrite(useAcceptSessionMutation(), {
    successMessage: t('checkins.staff.accepted'),
  });
  return (
    <AttendanceCard
      session={session}
      write={acceptance}
      subtitle={joinDetails(formatDay(session.inAt, today), formatSessionTimes(session))}
      value={formatDuration(session.minutes)}
      note={formatSessionCost(session)}
    >
      <CardButton
        session={session}
        variant="tonal"
        label={t('checkins.staff.correct')}
        onPress={() => navigation.navigate('SessionCorrection', { sessionId: session.id })}
      />
      <CardButton
        session={session}
        write={acceptance}
        icon="check"
        label={t('checkins.staff.accept')}
        onPress={() => acceptance.submit({ id: session.id })}
      />
    </AttendanceCard>
  );
}
