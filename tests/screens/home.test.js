import { screen } from '@testing-library/react-native';
import { HomeScreen } from '../../src/screens/home/HomeScreen';
import { buildHome } from '../factories/home';
import { buildReservation } from '../factories/reservations';
import { renderScreen } from '../support/renderScreen';
import { refuseWith } from '../support/services';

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
