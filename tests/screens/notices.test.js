import { NoticeFormScreen } from '../../src/screens/notices/NoticeFormScreen';
import { NoticesScreen } from '../../src/screens/notices/NoticesScreen';
import { buildPage, STAFF } from '../factories/account';
import { buildNotice } from '../factories/frontDesk';
import { fillField, pressControl, renderScreen } from '../support/renderScreen';

describe('NoticesScreen', () => {
  it('withdraws a notice only after the confirmation', async () => {
    const route = 'DELETE /notices/notice-1';
    const { server } = await renderScreen(NoticesScreen, {
      member: STAFF,
      responses: { 'GET /notices': buildPage([buildNotice()]), [route]: buildNotice() },
    });
    await pressControl(/Tax reform/);
    await pressControl('Withdraw notice');
    expect(server.getRequests(route)).toHaveLength(0);

    await pressControl('Withdraw notice');

    expect(server.getRequests(route)).toHaveLength(1);
  });
});

describe('NoticeFormScreen', () => {
  const route = 'PATCH /notices/notice-1';
  const renderEditForm = () =>
    renderScreen(NoticeFormScreen, {
      member: STAFF,
      params: { noticeId: 'notice-1' },
      responses: { 'GET /notices/notice-1': buildNotice(), [route]: buildNotice() },
    });

  it('sends only the edited field', async () => {
    const { server } = await renderEditForm();
    await fillField('Title', 'Postponed');

    await pressControl('Save changes');

    expect(server.getRequests(route)[0].body).toEqual({ title: 'Postponed' });
  });

  it('removes the date', async () => {
    const { server } = await renderEditForm();
    await pressControl('Remove date');

    await pressControl('Save changes');

    expect(server.getRequests(route)[0].body.eventAt).toBeNull();
  });
});
