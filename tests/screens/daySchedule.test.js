import { screen } from '@testing-library/react-native';
import { DayScheduleScreen } from '../../src/screens/reservations/DayScheduleScreen';
import { buildPage, STAFF } from '../factories/account';
import { buildInterval, buildReservation } from '../factories/reservations';
import { pressControl, renderScreen } from '../support/renderScreen';

describe('DayScheduleScreen', () => {
  it('marks only the booking in progress', async () => {
    const reservations = [
      buildReservation({
        id: 'first',
        memberName: 'Caio Reis',
        ...buildInterval('09:00', '10:00'),
      }),
      buildReservation({ id: 'second', memberName: 'Ana Souza' }),
    ];

    await renderScreen(DayScheduleScreen, {
      member: STAFF,
      responses: { 'GET /day-schedule': buildPage(reservations) },
    });

    expect(screen.getByRole('button', { name: /Now/ })).toHaveTextContent(/Caio Reis/);
  });

  it('loads a day beyond the current week from the calendar', async () => {
    const { server } = await renderScreen(DayScheduleScreen, { member: STAFF });
    await pressControl('Choose a date');

    await pressControl('28 January 2027', 'radio');

    expect(server.getRequests('GET /day-schedule').at(-1).params.date).toBe('2027-01-28');
  });
});
