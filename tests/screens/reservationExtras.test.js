import { screen } from '@testing-library/react-native';
import { HomeScreen } from '../../src/screens/home/HomeScreen';
import { CalendarFeedScreen } from '../../src/screens/reservations/CalendarFeedScreen';
import { ReservationFormScreen } from '../../src/screens/reservations/ReservationFormScreen';
import { ReservationsScreen } from '../../src/screens/reservations/ReservationsScreen';
import { RoomBlockFormScreen } from '../../src/screens/reservations/RoomBlockFormScreen';
import { RoomBlocksScreen } from '../../src/screens/reservations/RoomBlocksScreen';
import { RoomsScreen } from '../../src/screens/reservations/RoomsScreen';
import { buildPage, buildTimestamp } from '../factories/account';
import { buildHome } from '../factories/home';
import {
  buildAvailability,
  buildInterval,
  buildQuote,
  buildReservation,
  buildRoom,
} from '../factories/reservations';
import { fillField, pressControl, renderScreen, settleRequests } from '../support/renderScreen';
import { refuseWith } from '../support/services';
import { advanceTime } from '../support/time';

const SLOT = { roomId: 'room-1', ...buildInterval('14:00', '15:00') };

describe('weekly series', () => {
  async function renderSeriesForm(firstOccurrence) {
    const nextWeek = buildInterval('14:00', '15:00', '2027-01-19');
    const reservationCount = firstOccurrence.quote ? 1 : 0;
    const result = await renderScreen(ReservationFormScreen, {
      params: SLOT,
      responses: {
        'GET /availability': buildAvailability(),
        'GET /reservations/quote': buildQuote(),
        'GET /reservation-series/preview': {
          occurrences: [
            { ...SLOT, ...firstOccurrence },
            { ...nextWeek, quote: null, skipReason: 'closed' },
          ],
          reservationCount,
          packageMinutes: 0,
          priceCents: reservationCount * 9000,
        },
        'POST /reservation-series': { reservations: [buildReservation()] },
      },
    });
    await pressControl('Repeat weekly', 'switch');
    return result;
  }

  it('sends the previewed dates and costs without the skipped ones', async () => {
    const { server } = await renderSeriesForm({ quote: buildQuote(), skipReason: null });

    await pressControl('Confirm 1 booking');

    expect(server.getRequests('POST /reservation-series')[0].body.expectedOccurrences).toEqual([
      { start: SLOT.start, priceCents: 9000, packageId: null },
    ]);
  });

  it('cannot confirm when every date is skipped', async () => {
    await renderSeriesForm({ quote: null, skipReason: 'taken' });

    expect(screen.getByRole('button', { name: 'Confirm booking' })).toBeDisabled();
  });

  it('names the cost that stays due before cancelling the following bookings', async () => {
    await renderScreen(ReservationsScreen, {
      params: { reservationId: 'reservation-1' },
      responses: {
        'GET /reservations': buildPage([buildReservation({ seriesId: 'series-1' })]),
        'GET /reservations/reservation-1/following': {
          free: { reservationCount: 1, packageMinutes: 0, priceCents: 9000 },
          late: { reservationCount: 2, packageMinutes: 60, priceCents: 9000 },
        },
      },
    });
    await pressControl('Cancel booking');

    await pressControl('This and following', 'tab');

    expect(screen.getByText('Still charged: 1 h from package + R$ 90,00')).toBeVisible();
  });
});

describe('waitlist', () => {
  const renderEntry = (values) =>
    renderScreen(ReservationsScreen, {
      responses: {
        'GET /reservations': buildPage([]),
        'GET /waitlist': buildPage([{ id: 'entry-1', roomName: 'Ipê', ...SLOT, ...values }]),
        'DELETE /waitlist/entry-1': {},
      },
    });

  it('joins the waitlist from a taken slot', async () => {
    const availability = buildAvailability([buildRoom({ takenSlots: [SLOT] })]);
    const { server } = await renderScreen(RoomsScreen, {
      responses: { 'GET /availability': availability, 'POST /waitlist': {} },
    });
    await pressControl('Ipê, 14:00, Taken');

    await pressControl('Tell me if it frees up');

    expect(server.getRequests('POST /waitlist')[0].body).toEqual(SLOT);
  });

  it('opens the filled form from an entry that is free now', async () => {
    const { getNavigations } = await renderEntry({ isFree: true });
    await pressControl(/Free now/);

    await pressControl('Book this time');

    expect(getNavigations()).toEqual([{ name: 'ReservationForm', params: SLOT }]);
  });

  it('removes an entry', async () => {
    await renderEntry({ isFree: false });
    await pressControl(/Waiting/);

    await pressControl('Remove from waitlist');

    expect(screen.getByText('Removed from the waitlist')).toBeOnTheScreen();
  });
});

describe('extension', () => {
  it('books the offered slot at the latest quote', async () => {
    const slot = { roomId: 'room-1', ...buildInterval('10:00', '10:30'), title: 'Pitch' };
    const extensionOffer = { ...slot, roomName: 'Ipê', quote: buildQuote({ priceCents: 4000 }) };
    const { server } = await renderScreen(HomeScreen, {
      responses: {
        'GET /me/home': buildHome({ extensionOffer }),
        'GET /reservations/quote': buildQuote({ priceCents: 4500 }),
        'POST /reservations': buildReservation(),
      },
    });
    await pressControl(/Extend until 10:30/);

    await pressControl('Extend until 10:30');

    const [{ body }] = server.getRequests('POST /reservations');
    expect(body).toEqual({ ...slot, expectedPriceCents: 4500 });
  });

  it('refetches Home when a booking starts', async () => {
    const home = buildHome({
      todayReservations: [buildReservation(buildInterval('09:42', '11:00'))],
    });
    const { server } = await renderScreen(HomeScreen, { responses: { 'GET /me/home': home } });

    await advanceTime(75_000);
    await settleRequests();

    expect(server.getRequests('GET /me/home')).toHaveLength(2);
  });
});

describe('CalendarFeedScreen', () => {
  const url = 'https://office.example.com/calendar.ics?token=secret';
  const renderFeed = () =>
    renderScreen(CalendarFeedScreen, { responses: { 'GET /me/calendar-feed': { url } } });

  it('subscribes with a webcal address', async () => {
    const { services } = await renderFeed();

    await pressControl('Add to my calendar');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'webcal://office.example.com/calendar.ics?token=secret',
    );
  });

  it('names the consequence before revoking the link', async () => {
    const { server } = await renderFeed();

    await pressControl('Revoke link');

    expect(screen.getByText(/Calendars that use it stop updating/)).toBeVisible();
    expect(server.getRequests('DELETE /me/calendar-feed')).toEqual([]);
  });
});

describe('room blocks', () => {
  const renderBlockForm = (response) =>
    renderScreen(RoomBlockFormScreen, {
      responses: { 'GET /availability': buildAvailability(), 'POST /room-blocks': response },
    });

  it('shows both days of a block that spans days', async () => {
    const end = buildTimestamp('20:00', '2027-01-15');
    const block = { id: 'block-1', roomName: 'Ipê', reason: '', start: SLOT.start, end };

    await renderScreen(RoomBlocksScreen, { responses: { 'GET /room-blocks': buildPage([block]) } });

    expect(screen.getByText('Today, 14:00 – 15 Jan, 20:00')).toBeVisible();
  });

  it('blocks the rest of the day by default', async () => {
    const { server } = await renderBlockForm({});
    await fillField('Reason (optional)', 'Leak');

    await pressControl('Block room');

    const [{ body }] = server.getRequests('POST /room-blocks');
    expect(body).toEqual({ roomId: 'room-1', ...buildInterval('10:00', '20:00'), reason: 'Leak' });
  });

  it('sends the form again after its end was refused', async () => {
    const { server } = await renderBlockForm(refuseWith(422, { fields: { end: 'Too early.' } }));
    await pressControl('Block room');
    expect(screen.getByText('Too early.')).toBeVisible();

    await pressControl('Block room');

    expect(server.getRequests('POST /room-blocks')).toHaveLength(2);
  });
});
