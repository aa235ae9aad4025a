import { screen } from '@testing-library/react-native';
import { AdminScreen } from '../../src/screens/admin/AdminScreen';
import { AuditLogScreen } from '../../src/screens/admin/AuditLogScreen';
import { ReportsScreen } from '../../src/screens/admin/ReportsScreen';
import { ADMIN, buildPage, NOW } from '../factories/account';
import { buildOverview, buildReport } from '../factories/reports';
import { pressControl, renderScreen } from '../support/renderScreen';

function renderAsAdmin(Screen, responses) {
  return renderScreen(Screen, { member: ADMIN, responses });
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

  it("opens the room schedule from today's occupancy", async () => {
    const { getNavigations } = await renderOverview({ roomUsePercent: 64 });

    await pressControl(/64%/);

    expect(getNavigations()).toEqual([{ name: 'DaySchedule' }]);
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
