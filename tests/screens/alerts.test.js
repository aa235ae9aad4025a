import { screen } from '@testing-library/react-native';
import { AlertsScreen } from '../../src/screens/frontDesk/AlertsScreen';
import { MessagesScreen } from '../../src/screens/frontDesk/MessagesScreen';
import { buildPage, buildTimestamp, NOW } from '../factories/account';
import { buildAlert, buildMessage, buildNotice, buildVisitorAlert } from '../factories/frontDesk';
import { fillField, pressControl, renderScreen, settleRequests } from '../support/renderScreen';
import { refuseWith } from '../support/services';
import { advanceTime } from '../support/time';

describe('AlertsScreen', () => {
  const renderAlerts = (alerts, { responses, params } = {}) =>
    renderScreen(AlertsScreen, {
      params,
      responses: {
        'GET /alerts': buildPage(alerts),
        'GET /notices': buildPage([buildNotice({ isUnread: true })]),
        'GET /me/unread': { alerts: alerts.length, notices: 1 },
        'POST /alerts/alert-1/read': {},
        ...responses,
      },
    });

  it('shows the empty state to a member without alerts', async () => {
    await renderAlerts([]);

    expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  });

  it.each([
    [null, 1],
    [NOW, 0],
  ])('on a tap on an alert with readAt=%s, sends %i read requests', async (readAt, count) => {
    const { server } = await renderAlerts([buildAlert({ readAt })]);

    await pressControl(/Cartório Central called/);

    expect(server.getRequests('POST /alerts/alert-1/read')).toHaveLength(count);
  });

  it('marks a notice read when it is tapped', async () => {
    const { server } = await renderAlerts([]);
    await pressControl('Notices · 1', 'tab');

    await pressControl(/Tax reform/);

    expect(server.getRequests('POST /notices/notice-1/read')).toHaveLength(1);
  });

  it.each([
    ['frontDesk', 'POST /alerts/read'],
    ['notices', 'POST /notices/read'],
  ])('marks all of the section %s read', async (section, route) => {
    const { server } = await renderAlerts([buildAlert()], { params: { section } });

    await pressControl('Mark all read');

    expect(server.getRequests(route)).toHaveLength(1);
  });

  it('does not offer to mark all read when the list failed to load', async () => {
    await renderAlerts([buildAlert()], { responses: { 'GET /alerts': refuseWith(500) } });

    expect(screen.getByText('Front desk · 1')).toBeOnTheScreen();
    expect(screen.queryByText('Mark all read')).toBeNull();
  });

  it('replies to a visitor with one tap', async () => {
    const route = 'POST /alerts/alert-1/reply';
    const { server } = await renderAlerts([buildVisitorAlert()], { responses: { [route]: {} } });

    await pressControl('5 minutes');

    expect(server.getRequests(route)[0].body).toEqual({ reply: 'fiveMinutes' });
  });

  it('disables the other replies while one is pending', async () => {
    const responses = { 'POST /alerts/alert-1/reply': () => new Promise(() => {}) };
    await renderAlerts([buildVisitorAlert()], { responses });

    await pressControl('On my way');

    expect(screen.getByRole('button', { name: 'Not available' })).toBeDisabled();
  });

  it('shows why a reply failed', async () => {
    const responses = { 'POST /alerts/alert-1/reply': refuseWith(409) };
    await renderAlerts([buildVisitorAlert()], { responses });

    await pressControl('On my way');

    expect(screen.getByText('Refused by the server.')).toBeOnTheScreen();
  });

  it('disables the replies when offline', async () => {
    const { goOffline } = await renderAlerts([buildVisitorAlert()]);

    await goOffline();

    expect(screen.getByRole('button', { name: 'On my way' })).toBeDisabled();
  });

  it('offers no reply to a visitor after replyUntil', async () => {
    await renderAlerts([buildVisitorAlert({ replyUntil: buildTimestamp('09:40') })]);

    expect(screen.getByText('Paulo Lima came to see you')).toBeOnTheScreen();
    expect(screen.queryByText('On my way')).toBeNull();
  });

  it('shows the photo of a mail alert', async () => {
    const bytes = Uint8Array.from({ length: 20_000 }, (_, index) => index);
    const sendPhoto = () => [200, bytes.buffer, { 'content-type': 'image/jpeg' }];
    await renderAlerts([buildAlert({ kind: 'mail', hasPhoto: true })], {
      responses: { 'GET /alerts/alert-1/photo': sendPhoto },
    });

    await pressControl(/Mail from/);

    expect(screen.getByLabelText('Photo of the mail')).toHaveProp('source', {
      uri: `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`,
    });
  });

  it('polls for new alerts every 30 seconds', async () => {
    const { server } = await renderAlerts([]);
    server.setResponse('GET /alerts', buildPage([buildAlert()]));

    await advanceTime(30_000);
    await settleRequests();

    expect(screen.getByText('Cartório Central called')).toBeOnTheScreen();
  });
});

describe('MessagesScreen', () => {
  const listMessages = ({ params }) => [200, buildPage(params.q ? [] : [buildMessage()])];
  const renderMessages = () =>
    renderScreen(MessagesScreen, { responses: { 'GET /messages': listMessages } });

  it('calls the sender back', async () => {
    const { services } = await renderMessages();

    await pressControl('Call (11) 3000-0199');

    expect(services.links.openUrl).toHaveBeenCalledWith('tel:1130000199');
  });

  it('searches on the server', async () => {
    const { server } = await renderMessages();

    await fillField('Search messages', ' 10% ');

    expect(server.getRequests('GET /messages').at(-1).params.q).toBe('10%');
    expect(screen.getByText('No message matches this search')).toBeOnTheScreen();
  });
});
