import { screen } from '@testing-library/react-native';
import { VisitorFormScreen } from '../../src/screens/visitors/VisitorFormScreen';
import { VisitorsScreen } from '../../src/screens/visitors/VisitorsScreen';
import { buildPage, buildTimestamp, STAFF } from '../factories/account';
import { buildVisitor } from '../factories/frontDesk';
import { fillField, pressControl, renderScreen } from '../support/renderScreen';

describe('VisitorsScreen', () => {
  it('cancels a visit only after the confirmation', async () => {
    const route = 'DELETE /visitors/visitor-1';
    const { server } = await renderScreen(VisitorsScreen, {
      responses: { 'GET /visitors': buildPage([buildVisitor()]), [route]: buildVisitor() },
    });
    await pressControl(/Paulo Lima/);
    await pressControl('Cancel visit');
    expect(server.getRequests(route)).toHaveLength(0);

    await pressControl('Cancel visit');

    expect(server.getRequests(route)).toHaveLength(1);
  });
});

describe('VisitorFormScreen', () => {
  it("announces a visitor for a booking's start", async () => {
    const expectedAt = buildTimestamp('15:30', '2027-01-14');
    const { server } = await renderScreen(VisitorFormScreen, {
      params: { expectedAt },
      responses: { 'POST /visitors': buildVisitor() },
    });
    await fillField('Who is coming', 'Paulo Lima');

    await pressControl('Tell reception');

    const [{ body }] = server.getRequests('POST /visitors');
    expect(body).toEqual({ name: 'Paulo Lima', note: '', expectedAt });
  });

  it('lets staff save a visitor for the target member', async () => {
    const { server } = await renderScreen(VisitorFormScreen, {
      member: STAFF,
      params: { memberId: 'member-2', memberName: 'Caio', expectedAt: buildTimestamp('15:30') },
      responses: { 'POST /visitors': buildVisitor() },
    });
    await fillField('Who is coming', 'Paulo Lima');

    await pressControl('Save');

    expect(server.getRequests('POST /visitors')[0].body.memberId).toBe('member-2');
  });

  it('requires a name and a time', async () => {
    await renderScreen(VisitorFormScreen);

    await pressControl('Tell reception');

    expect(screen.getAllByText('This is required.')).toHaveLength(2);
  });

  it('offers no time that has passed today', async () => {
    await renderScreen(VisitorFormScreen);

    await pressControl('Time: Choose a time');

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent('10:00');
  });

  it('moves a visit to another time', async () => {
    const route = 'PATCH /visitors/visitor-1';
    const { server } = await renderScreen(VisitorFormScreen, {
      params: { visitorId: 'visitor-1' },
      responses: { 'GET /visitors/visitor-1': buildVisitor(), [route]: buildVisitor() },
    });
    await pressControl('Time: 14:00');
    await pressControl('16:30', 'radio');

    await pressControl('Save changes');

    expect(server.getRequests(route)[0].body).toEqual({ expectedAt: buildTimestamp('16:30') });
  });
});
