import { screen } from '@testing-library/react-native';
import { HomeScreen } from '../../src/screens/home/HomeScreen';
import { buildHome } from '../factories/home';
import { buildInterval, buildQuote, buildReservation } from '../factories/reservations';
import { pressControl, renderScreen, settleRequests } from '../support/renderScreen';
import { refuseWith } from '../support/services';
import { advanceTime } from '../support/time';

const renderHome = (response) =>
  renderScreen(HomeScreen, { responses: { 'GET /me/home': response } });

describe('HomeScreen', () => {
  it('shows the hours left', async () => {
    await renderHome(buildHome({ hours: { remainingMinutes: 750, isLow: false } }));

    expect(screen.getByText('12 h 30')).toBeVisible();
  });

  it("lists today's bookings", async () => {
    await renderHome(buildHome({ todayReservations: [buildReservation()] }));

    expect(screen.getByText('Contract review')).toBeVisible();
  });

  it('shows no false "No package" when loading fails', async () => {
    await renderHome(refuseWith(500));

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
    expect(screen.queryByText('No package')).toBeNull();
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
