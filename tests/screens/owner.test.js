import { screen } from '@testing-library/react-native';
import { AdminScreen } from '../../src/screens/admin/AdminScreen';
import { AuditLogScreen } from '../../src/screens/admin/AuditLogScreen';
import { ReportsScreen } from '../../src/screens/admin/ReportsScreen';
import { DeletionRequestsScreen } from '../../src/screens/privacy/DeletionRequestsScreen';
import { MemberDeletionScreen } from '../../src/screens/privacy/MemberDeletionScreen';
import { PrivacyScreen } from '../../src/screens/privacy/PrivacyScreen';
import { ADMIN, buildMember, buildPage, NOW } from '../factories/account';
import { buildOverview, buildReport } from '../factories/reports';
import { pressControl, renderScreen } from '../support/renderScreen';

function renderAsAdmin(Screen, responses, params) {
  return renderScreen(Screen, {
    member: ADMIN,
    responses,
    params,
  });
}

describe('AdminScreen', () => {
  const renderOverview = (values) =>
    renderAsAdmin(AdminScreen, { 'GET /reports/overview': buildOverview(values) });

  it('opens the month that is ready to invoice', async () => {
    const { getNavigations } = await renderOverview({
      uninvoiced: { invoiceCount: 41, totalCents: 3187050 },
    });

    await pressControl(/December is ready to invoice/);

    expect(getNavigations()).toEqual([{ name: 'MonthClose', params: { month: '2026-12' } }]);
  });

  it.each([
    [0, 1],
    [4, 0],
  ])('with %i rooms, shows the first steps %i times', async (roomCount, expectedCount) => {
    await renderOverview({ counts: { roomCount } });

    expect(screen.queryAllByText('First steps')).toHaveLength(expectedCount);
  });

  it('warns when scheduled jobs have stopped', async () => {
    await renderOverview({ jobs: { isStopped: true, lastRunAt: null } });

    expect(screen.getByText('Automatic tasks have stopped')).toBeVisible();
  });
});

describe('ReportsScreen', () => {
  beforeEach(() => renderAsAdmin(ReportsScreen, { 'GET /reports': buildReport() }));

  it("describes each month's column to a screen reader", () => {
    expect(screen.getByLabelText('January 2027: R$ 18.420,00')).toHaveTextContent(/18,4/);
  });

  it('names the busiest hour', () => {
    expect(screen.getByText('Busiest at 14:00, with 60% of the rooms booked')).toBeVisible();
  });
});

describe('AuditLogScreen', () => {
  it('keeps the entry of a deleted account readable', async () => {
    const entry = { id: '1', description: 'Voided an invoice', actorName: null, createdAt: NOW };

    await renderAsAdmin(AuditLogScreen, { 'GET /audit-log': buildPage([entry]) });

    expect(screen.getByText('Deleted account')).toBeVisible();
  });
});

describe('PrivacyScreen', () => {
  it('shares the export as one file', async () => {
    const { services } = await renderScreen(PrivacyScreen, {
      responses: { 'GET /me/export': new ArrayBuffer(2) },
    });

    await pressControl('Download my data');

    expect(services.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'mezanino-my-data.json' }),
    );
  });

  it('requests deletion only after a confirmation', async () => {
    const { server } = await renderScreen(PrivacyScreen, {
      responses: { 'POST /me/delete-request': buildMember() },
    });

    await pressControl('Request deletion');
    await pressControl('Request deletion');

    expect(server.getRequests('POST /me/delete-request')).toHaveLength(1);
  });

  it('offers to withdraw a pending request', async () => {
    await renderScreen(PrivacyScreen, { member: buildMember({ deletionRequested: true }) });

    expect(screen.getByRole('button', { name: 'Withdraw request' })).toBeEnabled();
  });
});

describe('DeletionRequestsScreen', () => {
  it("opens a member's request", async () => {
    const { getNavigations } = await renderAsAdmin(DeletionRequestsScreen, {
      'GET /deletion-requests': buildPage([buildMember()]),
    });

    await pressControl(/Ana Souza/);

    expect(getNavigations()).toEqual([
      { name: 'MemberDeletion', params: { memberId: 'member-1' } },
    ]);
  });
});

describe('MemberDeletionScreen', () => {
  it.each([
    [[{ kind: 'open_session', message: 'An open check-in' }], 0],
    [[], 1],
  ])('with blockers %j, has %i Delete buttons', async (blockers, expectedCount) => {
    const responses = { 'GET /members/member-1/deletion': { member: buildMember(), blockers } };

    await renderAsAdmin(MemberDeletionScreen, responses, { memberId: 'member-1' });

    expect(screen.queryAllByRole('button', { name: 'Delete permanently' })).toHaveLength(
      expectedCount,
    );
  });
});
