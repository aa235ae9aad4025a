import { screen } from '@testing-library/react-native';
import { DayScheduleScreen } from '../../src/screens/reservations/DayScheduleScreen';
import { buildMember, buildPage } from '../factories/account';
import { buildInterval, buildReservation } from '../factories/reservations';
import { renderScreen } from '../support/renderScreen';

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
      member: buildMember({ role: 'staff' }),
      responses: { 'GET /day-schedule': buildPage(reservations) },
    });

    expect(screen.getByRole('button', { name: /Now/ })).toHaveTextContent(/Caio Reis/);
  });
});
