import { screen } from '@testing-library/react-native';
import { ReservationFormScreen } from '../../src/screens/reservations/ReservationFormScreen';
import { ReservationsScreen } from '../../src/screens/reservations/ReservationsScreen';
import { RoomsScreen } from '../../src/screens/reservations/RoomsScreen';
import { buildOffice, buildPage, buildTimestamp, STAFF } from '../factories/account';
import {
  buildAvailability,
  buildInterval,
  buildQuote,
  buildReservation,
  buildRoom,
  SLOT,
} from '../factories/reservations';
import { fillField, pressControl, renderScreen } from '../support/renderScreen';
import { refuseWith } from '../support/services';

const TARGET_MEMBER = { memberId: 'member-2', memberName: 'Caio Reis' };

describe('RoomsScreen', () => {
  const renderRooms = (rooms, responses) =>
    renderScreen(RoomsScreen, {
      responses: { 'GET /availability': buildAvailability(rooms), ...responses },
    });

  it('opens the form for the free time before the next booking', async () => {
    const { getNavigations } = await renderRooms([
      buildRoom({ takenSlots: [buildInterval('10:30', '11:00')] }),
    ]);

    await pressControl('Ipê, 10:00, Free');

    expect(getNavigations()).toEqual([
      { name: 'ReservationForm', params: { roomId: 'room-1', ...buildInterval('10:00', '10:30') } },
    ]);
  });

  it("opens the details of the member's own booking", async () => {
    const ownSlot = { ...buildInterval('14:00', '15:00'), reservationId: 'reservation-1' };
    const { getNavigations } = await renderRooms([buildRoom({ ownSlots: [ownSlot] })]);

    await pressControl('Ipê, 14:00, Yours');

    expect(getNavigations()).toEqual([
      { name: 'Reservations', params: { reservationId: 'reservation-1' } },
    ]);
  });

  it('offers no slot that has started', async () => {
    await renderRooms();

    expect(screen.queryByText('09:30')).toBeNull();
  });

  it('filters rooms by type', async () => {
    await renderRooms([
      buildRoom(),
      buildRoom({ id: 'room-2', name: 'Jatobá', type: 'executive' }),
    ]);

    await pressControl('Executive', 'radio');

    expect(screen.getAllByText(/Ipê|Jatobá/)).toHaveLength(1);
  });

  it("opens on the next day once the server's clock is past closing", async () => {
    const office = buildOffice({ now: buildTimestamp('19:45') });

    const { server } = await renderRooms(undefined, { 'GET /office': office });

    expect(server.getRequests('GET /availability').at(-1).params.date).toBe('2027-01-13');
  });

  it.each([
    ['2027-02-03', '2027-02-03'],
    ['2027-01-11', '2027-01-12'],
    ['2027-02-30', '2027-01-12'],
    ['2028', '2027-01-12'],
  ])('with the parameter day=%s opens on %s', async (day, expectedDay) => {
    const { server } = await renderScreen(RoomsScreen, { params: { day } });

    expect(server.getRequests('GET /availability').at(-1).params.date).toBe(expectedDay);
  });
});

describe('ReservationFormScreen', () => {
  function renderForm(responses, params = SLOT) {
    return renderScreen(ReservationFormScreen, {
      member: params.memberId && STAFF,
      params,
      responses: {
        'GET /availability': buildAvailability(),
        'GET /reservations/quote': buildQuote(),
        ...responses,
      },
    });
  }

  const listIdempotencyKeys = (server) =>
    server.getRequests('POST /reservations').map(({ headers }) => headers['Idempotency-Key']);

  it('retries a failed quote from the footer', async () => {
    const { server } = await renderForm({ 'GET /reservations/quote': refuseWith(503) });
    server.setResponse('GET /reservations/quote', buildQuote());

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Confirm booking' })).toBeEnabled();
  });

  it('sends the quoted price with the booking', async () => {
    const { server } = await renderForm({ 'POST /reservations': buildReservation() });

    await pressControl('Confirm booking');

    expect(server.getRequests('POST /reservations')[0].body.expectedPriceCents).toBe(9000);
  });

  it.each([
    ['a member', {}, 'Uses 1 h from your 20 h package'],
    ['staff', TARGET_MEMBER, 'Uses 1 h from their 20 h package'],
  ])(
    'shows %s the package hours that the booking uses',
    async (_audience, params, expectedText) => {
      const quote = buildQuote({
        packageId: 'package-1',
        packageTotalMinutes: 1200,
        packageRemainingMinutes: 690,
      });

      await renderForm({ 'GET /reservations/quote': quote }, { ...SLOT, ...params });

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('says that a package does not cover the room', async () => {
    await renderForm({
      'GET /availability': buildAvailability([buildRoom({ packageEligible: false })]),
    });

    expect(screen.getByText(/Package hours do not cover this room/)).toBeVisible();
  });

  it.each([
    ['10:00', 'Up to 8 h'],
    ['14:00', 'Free until 20:00'],
  ])('shows the limit of a start at %s in a free room as "%s"', async (startTime, expectedText) => {
    await renderForm({}, { ...SLOT, start: buildTimestamp(startTime) });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it.each([
    ['14:30', /Taken/],
    ['15:00', /Available/],
  ])('describes another room that is taken from %s as %s', async (startTime, expectedText) => {
    const takenSlots = [buildInterval(startTime, '16:00')];
    const rooms = [buildRoom(), buildRoom({ id: 'room-2', name: 'Jatobá', takenSlots })];
    await renderForm({ 'GET /availability': buildAvailability(rooms) });

    await pressControl('Change');

    expect(screen.getByRole('radio', { name: /Jatobá/ })).toHaveTextContent(expectedText);
  });

  it.each([422, 500])('cannot confirm after the quote failed with %i', async (status) => {
    await renderForm({ 'GET /reservations/quote': refuseWith(status) });

    expect(screen.getAllByText('We could not check the cost')[0]).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Confirm booking', disabled: false })).toBeNull();
  });

  it('refreshes the timeline after "Slot just taken"', async () => {
    const { server } = await renderForm({ 'POST /reservations': refuseWith(409) });
    const room = buildRoom({ takenSlots: [buildInterval('14:00', '15:00')] });
    server.setResponse('GET /availability', buildAvailability([room]));

    await pressControl('Confirm booking');

    expect(screen.getByText(/This time is not free/)).toBeVisible();
  });

  it('clears a refusal when another time is selected', async () => {
    await renderForm({ 'POST /reservations': refuseWith(409, { message: 'Slot just taken' }) });
    await pressControl('Confirm booking');
    const refusal = screen.getByText('Slot just taken');

    await pressControl('30 min', 'radio');

    expect(refusal).not.toBeOnTheScreen();
  });

  it('does not report a day that failed to load as fully booked', async () => {
    const { server } = await renderForm();
    server.setResponse('GET /availability', refuseWith(500));
    await pressControl(/^Date:/);
    await pressControl('14 January 2027', 'radio');

    await pressControl(/^Start:/);

    expect(screen.getByText('The free times of this day have not loaded yet.')).toBeVisible();
  });

  it('offers one Try again when the booking and its refetches fail', async () => {
    const { server } = await renderForm({ 'POST /reservations': refuseWith(503) });
    server.setResponse('GET /availability', refuseWith(503));
    server.setResponse('GET /reservations/quote', refuseWith(503));

    await pressControl('Confirm booking');

    expect(screen.getAllByRole('button', { name: 'Try again' })).toHaveLength(1);
  });

  it('keeps the Idempotency-Key across a retry', async () => {
    const { server } = await renderForm({ 'POST /reservations': refuseWith(503) });
    await pressControl('Confirm booking');

    await pressControl('Try again');

    const [firstKey, secondKey] = listIdempotencyKeys(server);
    expect(secondKey).toBe(firstKey);
  });

  it('makes a new Idempotency-Key when the input changes', async () => {
    const { server } = await renderForm({ 'POST /reservations': refuseWith(503) });
    await pressControl('Confirm booking');
    await fillField('Title', 'Pitch');

    await pressControl('Try again');

    expect(new Set(listIdempotencyKeys(server)).size).toBe(2);
  });

  it('says beside the Confirm button that cancellation is not free', async () => {
    await renderForm({ 'GET /reservations/quote': buildQuote({ isCancellationFree: false }) });

    expect(screen.getByText(/No free cancellation/)).toBeVisible();
  });

  it('warns before a late change', async () => {
    const quote = buildQuote({ isCancellationFree: false, isLateChange: true });
    await renderForm(
      { 'GET /reservations/reservation-1': buildReservation(), 'GET /reservations/quote': quote },
      { reservationId: 'reservation-1' },
    );

    await pressControl('2 h', 'radio');

    expect(screen.getByText(/the new cost stays due even if you cancel/)).toBeVisible();
  });
});

describe('ReservationsScreen', () => {
  const renderList = (reservations, responses) =>
    renderScreen(ReservationsScreen, {
      responses: { 'GET /reservations': buildPage(reservations), ...responses },
    });

  async function openCancellation() {
    await pressControl(/Contract review/);
    await pressControl('Cancel booking');
  }

  it('shows the empty state', async () => {
    await renderList([]);

    expect(screen.getByText('No bookings yet — book a room')).toBeVisible();
  });

  it('disables the Book button when offline', async () => {
    const { goOffline } = await renderList([buildReservation()]);

    await goOffline();

    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  });

  it('opens a linked reservation that is not in the loaded list', async () => {
    await renderScreen(ReservationsScreen, {
      params: { reservationId: 'reservation-1' },
      responses: {
        'GET /reservations': buildPage([]),
        'GET /reservations/reservation-1': buildReservation({ state: 'completed' }),
      },
    });

    expect(screen.getByRole('heading', { name: 'Contract review' })).toBeVisible();
  });

  it.each([
    [buildTimestamp('12:00'), 'Free cancellation until 12:00 today'],
    [buildTimestamp('08:00', '2027-01-15'), 'Free cancellation until 08:00 on 15 Jan'],
    [buildTimestamp('09:00'), 'No free cancellation'],
    [null, 'No free cancellation'],
  ])('shows freeCancellationUntil=%s as "%s"', async (freeCancellationUntil, expectedText) => {
    await renderList([buildReservation({ freeCancellationUntil })]);

    await pressControl(/Contract review/);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it("opens the visitor form at the booking's start", async () => {
    const { getNavigations } = await renderList([buildReservation()]);
    await pressControl(/Contract review/);

    await pressControl('Expect a visitor');

    expect(getNavigations()).toEqual([
      { name: 'VisitorForm', params: { expectedAt: buildTimestamp('14:00') } },
    ]);
  });

  it('warns of the charge inside the two-hour window', async () => {
    await renderList([buildReservation({ freeCancellationUntil: buildTimestamp('09:00') })]);

    await openCancellation();

    expect(screen.getByText('The R$ 90,00 will still be charged.')).toBeVisible();
  });

  it('warns of a charge that began to apply while the sheet was open', async () => {
    const refusal = refuseWith(409, { code: 'cancellation_charge_applies' });
    await renderList([buildReservation()], { 'DELETE /reservations/reservation-1': refusal });
    await openCancellation();

    await pressControl('Cancel booking');

    expect(screen.getByText('The R$ 90,00 will still be charged.')).toBeVisible();
  });
});
