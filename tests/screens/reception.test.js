import { screen } from '@testing-library/react-native';
import { LogScreen } from '../../src/screens/frontDesk/LogScreen';
import { buildMember, buildPage, NOW, STAFF } from '../factories/account';
import { buildLogEntry, buildVisitor } from '../factories/frontDesk';
import { fillField, pressControl, renderScreen } from '../support/renderScreen';
import { refuseWith } from '../support/services';

describe('LogScreen', () => {
  const renderLog = (responses) =>
    renderScreen(LogScreen, {
      member: STAFF,
      responses: {
        'GET /members': buildPage([buildMember({ isCheckedIn: true })]),
        'GET /alerts/today': buildPage([]),
        'GET /alerts/mail': buildPage([buildLogEntry({ kind: 'mail' })], { totalCount: 1 }),
        'GET /visitors/today': buildPage([buildVisitor()], { pendingCount: 1 }),
        ...responses,
      },
    });

  async function fillEntry() {
    await fillField('Name, company or e-mail', 'ana');
    await pressControl(/Ana Souza/);
    await fillField('Who called', 'Dr. Nunes');
    await fillField('Details (optional)', 'Urgent');
  }

  it('logs a call', async () => {
    const { server } = await renderLog({ 'POST /alerts': buildLogEntry() });
    await fillEntry();

    await pressControl('Alert Ana');

    const [{ body }] = server.getRequests('POST /alerts');
    expect(body).toEqual({
      memberId: 'member-1',
      kind: 'call',
      from: 'Dr. Nunes',
      detail: 'Urgent',
    });
  });

  it('clears the form after an entry is logged', async () => {
    await renderLog({ 'POST /alerts': buildLogEntry() });
    await fillEntry();

    await pressControl('Alert Ana');

    expect(screen.getByLabelText('Who called')).toHaveDisplayValue('');
  });

  it('clears the error of a failed call once it is logged as a message', async () => {
    await renderLog({ 'POST /alerts': refuseWith(500), 'POST /messages': {} });
    await fillEntry();
    await pressControl('Alert Ana');
    await pressControl('Message', 'radio');
    await pressControl('Alert Ana');

    await pressControl('Call', 'radio');

    expect(screen.queryByText('Refused by the server.')).toBeNull();
  });

  it('keeps the typed text when a call turns into a message', async () => {
    const { server } = await renderLog({ 'POST /messages': {} });
    await fillEntry();
    await pressControl('Message', 'radio');
    await fillField('Number to call back (optional)', '11 3000-0199');

    await pressControl('Alert Ana');

    const [{ body }] = server.getRequests('POST /messages');
    expect(body).toMatchObject({ from: 'Dr. Nunes', phone: '11 3000-0199', body: 'Urgent' });
  });

  it('retries a failed entry with the same input and Idempotency-Key', async () => {
    const { server } = await renderLog({ 'POST /alerts': refuseWith(500) });
    await fillEntry();
    await pressControl('Alert Ana');

    await pressControl('Try again');

    const [firstRequest, secondRequest] = server.getRequests('POST /alerts');
    expect(secondRequest).toEqual(firstRequest);
  });

  it.each([
    ['Call', 1],
    ['Message', 2],
  ])('requires the member and, for a %s, %i text fields', async (entryType, fieldCount) => {
    await renderLog();
    await pressControl(entryType, 'radio');

    await pressControl('Send alert');

    expect(screen.getByText('Search for the member and tap their name.')).toBeOnTheScreen();
    expect(screen.getAllByText('This is required.')).toHaveLength(fieldCount);
  });

  it('stops requiring the details when a message turns into a call', async () => {
    await renderLog();
    await pressControl('Message', 'radio');
    await fillField('Who called', 'Dr. Nunes');
    await pressControl('Send alert');

    await pressControl('Call', 'radio');

    expect(screen.queryByText('This is required.')).toBeNull();
  });

  it('uploads the photo with a mail entry', async () => {
    const { server, services } = await renderLog({ 'POST /alerts/mail': buildLogEntry() });
    services.photos.pickPhoto.mockResolvedValue({ uri: 'file:///photo.jpg', formPart: 'photo' });
    await fillEntry();
    await pressControl('Mail', 'radio');
    await pressControl('Take photo');

    await pressControl('Alert Ana');

    const [{ body }] = server.getRequests('POST /alerts/mail');
    expect([body.getAll('from'), body.getAll('file')]).toEqual([['Dr. Nunes'], ['photo']]);
  });

  it("opens the phone's settings when the camera is denied", async () => {
    const { services } = await renderLog();
    services.photos.pickPhoto.mockRejectedValue({ code: 'camera_permission_denied' });
    await pressControl('Mail', 'radio');
    await pressControl('Take photo');

    await pressControl('Settings');

    expect(services.links.openSettings).toHaveBeenCalled();
  });

  it.each([
    [{}, 'Unread'],
    [{ readAt: NOW }, 'Read'],
    [{ kind: 'visitor', readAt: NOW, reply: 'onMyWay' }, 'On my way'],
    [{ kind: 'mail', readAt: NOW, collectedAt: NOW }, 'Collected'],
  ])('labels an entry with %j as %s', async (values, expectedLabel) => {
    await renderLog({ 'GET /alerts/today': buildPage([buildLogEntry(values)]) });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('refills the form with an entry withdrawn from the wrong member', async () => {
    const { server } = await renderLog({
      'GET /alerts/today': buildPage([buildLogEntry()]),
      'DELETE /alerts/alert-1': buildLogEntry(),
    });
    await pressControl(/Cartório Central/);
    await pressControl('Withdraw entry');
    await pressControl('It was for another member', 'switch');

    await pressControl('Withdraw entry');

    expect(server.getRequests('DELETE /alerts/alert-1')).toHaveLength(1);
    expect(screen.getByLabelText('Who called')).toHaveDisplayValue('Cartório Central');
  });

  it.each([
    ['Mail · 1', 'Mark collected', 'POST /alerts/alert-1/collection'],
    ['Visitors · 1', 'Arrived: alert Ana', 'POST /visitors/visitor-1/arrival'],
  ])('under %s, sends "%s" with one tap', async (sectionLabel, buttonLabel, route) => {
    const { server } = await renderLog({ [route]: {} });
    await pressControl(sectionLabel, 'tab');

    await pressControl(buttonLabel);

    expect(server.getRequests(route)).toHaveLength(1);
  });

  it.each([
    ['Mail · 1', 'Mark collected', 'POST /alerts/alert-1/collection', 'GET /alerts/mail'],
    [
      'Visitors · 1',
      'Arrived: alert Ana',
      'POST /visitors/visitor-1/arrival',
      'GET /visitors/today',
    ],
  ])('under %s, explains a lost race', async (sectionLabel, buttonLabel, route, listRoute) => {
    const { server } = await renderLog({ [route]: refuseWith(409) });
    await pressControl(sectionLabel, 'tab');
    server.setResponse(listRoute, buildPage([]));

    await pressControl(buttonLabel);

    expect(screen.getByText('Refused by the server.')).toBeOnTheScreen();
  });

  it("shows the member's note after the visitor has arrived", async () => {
    const visitor = buildVisitor({ arrivedAt: NOW, note: 'Take him to room Ipê' });
    await renderLog({ 'GET /visitors/today': buildPage([visitor]) });

    await pressControl('Visitors', 'tab');

    expect(screen.getByText(/Take him to room Ipê/)).toBeOnTheScreen();
  });

  it('keeps a draft while another section is open', async () => {
    await renderLog();
    await fillField('Who called', 'Dr. Nunes');
    await pressControl('Mail · 1', 'tab');

    await pressControl('New entry', 'tab');

    expect(screen.getByLabelText('Who called')).toHaveDisplayValue('Dr. Nunes');
  });
});
