import { screen } from '@testing-library/react-native';
import { HomeCheckInPanel } from '../../src/features/checkins/HomeCheckInPanel';
import { usePendingSessionCount } from '../../src/features/checkins/hooks';
import { AttendanceScreen } from '../../src/screens/checkins/AttendanceScreen';
import { CheckInHistoryScreen } from '../../src/screens/checkins/CheckInHistoryScreen';
import { CheckInScreen } from '../../src/screens/checkins/CheckInScreen';
import { SessionCorrectionScreen } from '../../src/screens/checkins/SessionCorrectionScreen';
import { SessionReviewScreen } from '../../src/screens/checkins/SessionReviewScreen';
import { Text } from '../../src/shared/ui';
import { ADMIN, buildMember, buildPage, buildTimestamp, STAFF } from '../factories/account';
import {
  buildCheckInStatus,
  buildClosedSession,
  buildOpenSession,
  buildSessionCost,
} from '../factories/checkins';
import { fillField, pressControl, renderScreen, settleRequests } from '../support/renderScreen';
import { refuseWith } from '../support/services';
import { advanceTime } from '../support/time';

const CHECKED_IN_STATUS = buildCheckInStatus({ session: buildOpenSession() });
const FLAGGED_SESSION = buildClosedSession({ isAutoClosed: true, isFlagged: true });
const COUNTS = { presentCount: 5, unconfirmedCount: 2, flaggedCount: 1 };

describe('CheckInScreen', () => {
  const renderCheckIn = (status, responses) =>
    renderScreen(CheckInScreen, { responses: { 'GET /sessions/current': status, ...responses } });

  it("shows the elapsed time by the server's clock when the phone's clock is wrong", async () => {
    jest.setSystemTime(new Date('2031-06-01T03:00:00Z'));

    await renderCheckIn(CHECKED_IN_STATUS);

    expect(screen.getByRole('timer')).toHaveTextContent('1:07:00');
  });

  it('counts the time during which timers were suspended', async () => {
    await renderCheckIn(CHECKED_IN_STATUS);

    jest.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);
    await advanceTime(500);

    expect(screen.getByRole('timer')).toHaveTextContent('3:07:00');
  });

  it('loads the next quote when the current one expires', async () => {
    const quote = buildSessionCost({ expiresAt: '2027-01-12T09:41:02-03:00' });
    const { server } = await renderCheckIn({ ...CHECKED_IN_STATUS, quote });
    const nextQuote = { ...CHECKED_IN_STATUS.quote, priceCents: 1000 };
    server.setResponse('GET /sessions/current', { ...CHECKED_IN_STATUS, quote: nextQuote });

    await advanceTime(2000);
    await settleRequests();

    expect(screen.getByText('R$ 10,00')).toBeOnTheScreen();
  });

  it('shows the duration, the hours deducted and the pay-per-use amount at check-out', async () => {
    const { server } = await renderCheckIn(CHECKED_IN_STATUS, {
      'POST /sessions/checkout': buildClosedSession(),
    });
    server.setResponse('GET /sessions/current', buildCheckInStatus());

    await pressControl('Check out');

    for (const text of ['1 h 07', '1 h', 'R$ 5,00']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('does not check out on the second tap of a double tap', async () => {
    const { server } = await renderCheckIn(buildCheckInStatus(), {
      'POST /sessions/checkin': buildOpenSession(),
    });
    server.setResponse('GET /sessions/current', CHECKED_IN_STATUS);

    await pressControl('Check in');
    await pressControl('Check out');

    expect(server.getRequests('POST /sessions/checkout')).toEqual([]);
  });

  it('retries a failed check-in with the same Idempotency-Key', async () => {
    const { server } = await renderCheckIn(buildCheckInStatus(), {
      'POST /sessions/checkin': refuseWith(503),
    });
    await pressControl('Check in');
    await advanceTime(1000);

    await pressControl('Try again');

    const [first, second] = server.getRequests('POST /sessions/checkin');
    expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
  });

  it('refuses to check in offline, with a message', async () => {
    const { goOffline } = await renderCheckIn(buildCheckInStatus());

    await goOffline();

    expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
    expect(screen.getByText('Connect to the internet to check in or out.')).toBeOnTheScreen();
  });
});

describe('HomeCheckInPanel', () => {
  it.each([
    ['no session', 'Check in', null],
    ['an open session', 'Check out', buildOpenSession()],
    ['an expired session', 'Check in', buildOpenSession({ autoCloseAt: buildTimestamp('09:00') })],
  ])('with %s opens Check-in from "%s"', async (_description, label, session) => {
    const { getNavigations } = await renderScreen(() => <HomeCheckInPanel session={session} />);

    await pressControl(label);

    expect(getNavigations()).toEqual([{ name: 'CheckIn' }]);
  });
});

describe('CheckInHistoryScreen', () => {
  it.each([
    ['member', 0],
    ['staff', 1],
  ])('gives role %s %i correction buttons on an automatic check-out', async (role, buttonCount) => {
    await renderScreen(CheckInHistoryScreen, {
      member: buildMember({ role }),
      responses: { 'GET /sessions': buildPage([FLAGGED_SESSION]) },
    });

    await pressControl(/08:34–09:41/);

    expect(screen.getByText('Checked out automatically')).toBeOnTheScreen();
    expect(screen.queryAllByText('Correct check-out')).toHaveLength(buttonCount);
  });
});

describe('AttendanceScreen', () => {
  const renderAttendance = (responses) =>
    renderScreen(AttendanceScreen, {
      member: STAFF,
      responses: {
        'GET /sessions/counts': COUNTS,
        'GET /sessions/attendance': ({ params }) => [
          200,
          buildPage([params.group === 'present' ? buildOpenSession() : FLAGGED_SESSION]),
        ],
        ...responses,
      },
    });

  it('counts unconfirmed and flagged sessions in the tab badge', async () => {
    const Badge = () => <Text>{usePendingSessionCount()}</Text>;

    await renderScreen(Badge, { member: STAFF, responses: { 'GET /sessions/counts': COUNTS } });

    expect(screen.getByText('3')).toBeOnTheScreen();
  });

  it('confirms a check-in with one tap', async () => {
    await renderAttendance({ 'POST /sessions/session-1/confirm': buildOpenSession() });

    await pressControl('Confirm');

    expect(screen.getByText('Check-in confirmed')).toBeOnTheScreen();
  });

  it('accepts a flagged session', async () => {
    await renderAttendance({ 'POST /sessions/session-1/accept': buildClosedSession() });
    await pressControl('Review · 1', 'tab');

    await pressControl('Accept');

    expect(screen.getByText('Check-out accepted')).toBeOnTheScreen();
  });

  it("shows the cost before a member's check-out", async () => {
    await renderAttendance({ 'GET /sessions/current': CHECKED_IN_STATUS });

    await pressControl('Check out');

    expect(screen.getByText('R$ 5,00')).toBeOnTheScreen();
  });

  it('checks a member out', async () => {
    const { server } = await renderAttendance({ 'GET /sessions/current': CHECKED_IN_STATUS });
    await pressControl('Check out');

    await pressControl('Check Ana out');

    expect(server.getRequests('POST /sessions/checkout')[0].body).toEqual({ memberId: 'member-1' });
  });

  it('checks in a member found by search', async () => {
    const { server } = await renderAttendance({
      'GET /members': buildPage([buildMember({ id: 'member-2', name: 'Caio Reis' })]),
      'GET /sessions/current': buildCheckInStatus(),
    });
    await pressControl('Check a member in');
    await fillField('Name, company or e-mail', 'caio');
    await pressControl(/Caio Reis/);

    await pressControl('Check Caio in');

    expect(server.getRequests('POST /sessions/checkin')[0].body).toEqual({ memberId: 'member-2' });
  });
});

describe('SessionCorrectionScreen', () => {
  it.each([
    ['21', '10', '2027-01-11T21:10:42-03:00'],
    ['23', '59', '2027-01-11T23:59:00-03:00'],
    ['00', '00', '2027-01-12T00:00:00-03:00'],
  ])('sends hour %s and minute %s as %s', async (hour, minute, expectedOutAt) => {
    const times = { inAt: '2027-01-11T21:10:42-03:00', outAt: buildTimestamp('00:00') };
    const { server } = await renderScreen(SessionCorrectionScreen, {
      member: STAFF,
      params: { sessionId: 'session-1' },
      responses: {
        'GET /sessions/session-1': { ...FLAGGED_SESSION, ...times },
        'GET /sessions/session-1/quote': buildSessionCost({ creditedCents: 0, returnedMinutes: 0 }),
      },
    });
    await pressControl(/^Hour:/);
    await pressControl(hour, 'radio');
    await pressControl(/^Minute:/);
    await pressControl(minute, 'radio');

    await pressControl('Save correction');

    expect(server.getRequests('PATCH /sessions/session-1')[0].body.outAt).toBe(expectedOutAt);
  });
});

describe('SessionReviewScreen', () => {
  it('lists the flagged sessions', async () => {
    const { server } = await renderScreen(SessionReviewScreen, {
      member: ADMIN,
      responses: { 'GET /sessions/attendance': buildPage([FLAGGED_SESSION]) },
    });

    expect(server.getRequests('GET /sessions/attendance')[0].params.group).toBe('flagged');
    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });
});
