import { screen } from '@testing-library/react-native';
import { RoomBlockFormScreen } from '../../src/screens/reservations/RoomBlockFormScreen';
import { RoomBlocksScreen } from '../../src/screens/reservations/RoomBlocksScreen';
import { buildPage, buildTimestamp } from '../factories/account';
import { buildAvailability, buildInterval, buildRoom, SLOT } from '../factories/reservations';
import { fillField, pressControl, renderScreen } from '../support/renderScreen';
import { refuseWith } from '../support/services';

describe('room blocks', () => {
  const refuseEnd = refuseWith(422, { fields: { end: 'Too early.' } });
  const renderBlockForm = (response, rooms) =>
    renderScreen(RoomBlockFormScreen, {
      responses: { 'GET /availability': buildAvailability(rooms), 'POST /room-blocks': response },
    });

  it('shows both days of a block that spans days', async () => {
    const interval = { start: buildTimestamp('14:00'), end: buildTimestamp('20:00', '2027-01-15') };
    const block = { id: 'block-1', roomName: 'Ipê', reason: '', ...interval };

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

  it('links a conflict to the schedule of its day', async () => {
    const { getNavigations } = await renderBlockForm({}, [buildRoom({ takenSlots: [SLOT] })]);

    await pressControl(/Part of this time is taken/);

    expect(getNavigations()).toEqual([{ name: 'DaySchedule', params: { day: '2027-01-12' } }]);
  });

  it('shows the refusal of its end', async () => {
    await renderBlockForm(refuseEnd);

    await pressControl('Block room');

    expect(screen.getByText('Too early.')).toBeVisible();
  });

  it('sends the form again after its end was refused', async () => {
    const { server } = await renderBlockForm(refuseEnd);
    await pressControl('Block room');

    await pressControl('Block room');

    expect(server.getRequests('POST /room-blocks')).toHaveLength(2);
  });
});
