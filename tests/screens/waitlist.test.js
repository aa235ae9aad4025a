import { screen } from '@testing-library/react-native';
import { ReservationsScreen } from '../../src/screens/reservations/ReservationsScreen';
import { RoomsScreen } from '../../src/screens/reservations/RoomsScreen';
import { buildPage } from '../factories/account';
import { buildAvailability, buildRoom, SLOT } from '../factories/reservations';
import { pressControl, renderScreen } from '../support/renderScreen';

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
