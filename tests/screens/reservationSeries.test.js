import { screen } from '@testing-library/react-native';
import { ReservationFormScreen } from '../../src/screens/reservations/ReservationFormScreen';
import { ReservationsScreen } from '../../src/screens/reservations/ReservationsScreen';
import { buildPage } from '../factories/account';
import {
  buildAvailability,
  buildInterval,
  buildQuote,
  buildReservation,
  SLOT,
} from '../factories/reservations';
import { pressControl, renderScreen } from '../support/renderScreen';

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
