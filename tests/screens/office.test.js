import { screen } from '@testing-library/react-native';
import { AdminRoomsScreen } from '../../src/screens/office/AdminRoomsScreen';
import { AffectedReservationsScreen } from '../../src/screens/office/AffectedReservationsScreen';
import { OfficeFormScreen } from '../../src/screens/office/OfficeFormScreen';
import { OfficeSettingsScreen } from '../../src/screens/office/OfficeSettingsScreen';
import { RoomFormScreen } from '../../src/screens/office/RoomFormScreen';
import { RoomReservationsScreen } from '../../src/screens/office/RoomReservationsScreen';
import { buildOffice, buildPage } from '../factories/account';
import { buildReservation, buildRoom } from '../factories/reservations';
import { fillField, pressControl, renderScreen } from '../support/renderScreen';
import { refuseWith } from '../support/services';

const AFFECTED_RESERVATION = buildReservation({ memberName: 'Ana Souza' });

describe('AdminRoomsScreen', () => {
  it('labels an archived room', async () => {
    const responses = { 'GET /rooms': buildPage([buildRoom({ active: false })]) };

    await renderScreen(AdminRoomsScreen, { responses });

    expect(screen.getByText('Archived')).toBeVisible();
  });
});

describe('RoomFormScreen', () => {
  it.each([
    ['Meeting room', ['tv', 'projector', 'conferencing']],
    ['Executive', []],
  ])('creates a room of type %s with its default equipment', async (typeLabel, equipment) => {
    const responses = { 'POST /rooms': buildRoom() };
    const { server } = await renderScreen(RoomFormScreen, { responses });
    await fillField('Name', 'Cedro');
    await pressControl(typeLabel, 'radio');
    await fillField('Capacity', '6');
    await fillField('Price per hour', 'R$ 1.234,56');

    await pressControl('Save');

    const [{ body }] = server.getRequests('POST /rooms');
    expect(body).toMatchObject({ capacity: 6, hourlyPrice: 123456, equipment });
  });

  it('says that a deleted room with history was archived', async () => {
    await renderScreen(RoomFormScreen, {
      params: { roomId: 'room-1' },
      responses: {
        'GET /rooms/room-1': buildRoom(),
        'DELETE /rooms/room-1': buildRoom({ isArchived: true }),
      },
    });
    await pressControl('Delete room');

    await pressControl('Delete room');

    expect(screen.getByText('Room archived, with its history')).toBeVisible();
  });

  it('links a refused deletion to the reservations that prevent it', async () => {
    const refusal = { code: 'room_has_future_reservations', message: 'It has future bookings.' };
    const { getNavigations } = await renderScreen(RoomFormScreen, {
      params: { roomId: 'room-1' },
      responses: {
        'GET /rooms/room-1': buildRoom(),
        'DELETE /rooms/room-1': refuseWith(409, refusal),
      },
    });
    await pressControl('Delete room');
    await pressControl('Delete room');

    await pressControl('See bookings');

    expect(getNavigations()).toEqual([{ name: 'RoomReservations', params: { roomId: 'room-1' } }]);
  });
});

describe('RoomReservationsScreen', () => {
  it('names the member of each upcoming reservation', async () => {
    const responses = { 'GET /rooms/room-1/reservations': buildPage([AFFECTED_RESERVATION]) };

    await renderScreen(RoomReservationsScreen, { params: { roomId: 'room-1' }, responses });

    expect(screen.getByText('Ana Souza')).toBeVisible();
  });
});

describe('OfficeSettingsScreen', () => {
  it('groups consecutive weekdays that have the same hours', async () => {
    const saturday = { weekday: 5, opensAt: '09:00', closesAt: '13:00' };
    const openingHours = [...buildOffice().openingHours.slice(0, 5), saturday];
    const responses = { 'GET /office': buildOffice({ openingHours }) };

    await renderScreen(OfficeSettingsScreen, { responses });

    expect(screen.getByText('Mon–Fri 08:00–20:00\nSat 09:00–13:00')).toBeVisible();
  });
});

describe('OfficeFormScreen', () => {
  async function renderSection(section, values) {
    const office = buildOffice({ affectedReservations: [], ...values });
    const { server, getNavigations } = await renderScreen(OfficeFormScreen, {
      params: { section },
      responses: { 'GET /office': office, 'PATCH /office': office },
    });
    return { getNavigations, getSavedBody: () => server.getRequests('PATCH /office')[0].body };
  }

  it('sends only the changed price, in cents', async () => {
    const { getSavedBody } = await renderSection('prices');
    await fillField('Colour page', '5.50');

    await pressControl('Save');

    expect(getSavedBody()).toEqual({ colorPagePriceCents: 550 });
  });

  it('copies the hours of a weekday to the open days only', async () => {
    const openingHours = buildOffice().openingHours.slice(0, 2);
    const { getSavedBody } = await renderSection('hours', { openingHours });
    await pressControl(/Monday/);
    await pressControl('Closes: 20:00');
    await pressControl('18:30', 'radio');
    await pressControl('Copy to every open day');

    await pressControl('Save');

    expect(getSavedBody().openingHours).toEqual([
      { weekday: 0, opensAt: '08:00', closesAt: '18:30' },
      { weekday: 1, opensAt: '08:00', closesAt: '18:30' },
    ]);
  });

  it('keeps past closed dates when an upcoming one is removed', async () => {
    const closedDates = ['2026-12-25', '2027-01-25'];
    const { getSavedBody } = await renderSection('closedDates', { closedDates });
    await pressControl('Remove 25 January 2027');

    await pressControl('Save');

    expect(getSavedBody()).toEqual({ closedDates: ['2026-12-25'] });
  });

  it('opens the affected reservations after a date is closed', async () => {
    const affectedReservations = [AFFECTED_RESERVATION];
    const { getNavigations } = await renderSection('closedDates', { affectedReservations });
    await pressControl('Add a date');
    await pressControl('12 January 2027', 'radio');

    await pressControl('Save');

    expect(getNavigations()).toEqual([{ name: 'AffectedReservations' }]);
  });
});

describe('AffectedReservationsScreen', () => {
  it("opens the reservation among its member's", async () => {
    const responses = { 'GET /office/affected-reservations': buildPage([AFFECTED_RESERVATION]) };
    const { getNavigations } = await renderScreen(AffectedReservationsScreen, { responses });

    await pressControl(/Ana Souza/);

    const params = {
      memberId: 'member-1',
      memberName: 'Ana Souza',
      reservationId: AFFECTED_RESERVATION.id,
    };
    expect(getNavigations()).toEqual([{ name: 'Reservations', params }]);
  });
});
