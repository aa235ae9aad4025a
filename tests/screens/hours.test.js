import { screen } from '@testing-library/react-native';
import { formatHours, parseHoursToMinutes } from '../../src/features/packages/hoursInput';
import { AdminPackagesScreen } from '../../src/screens/hours/AdminPackagesScreen';
import { HoursScreen } from '../../src/screens/hours/HoursScreen';
import { PackageFormScreen } from '../../src/screens/hours/PackageFormScreen';
import { PackageScreen } from '../../src/screens/hours/PackageScreen';
import { ADMIN, buildOffice, buildPage, STAFF } from '../factories/account';
import { buildPackage, buildPackageUsage } from '../factories/packages';
import { fillField, pressControl, renderScreen } from '../support/renderScreen';
import { refuseWith } from '../support/services';

describe('HoursScreen', () => {
  const renderHours = (packagesResponse, usage = buildPackageUsage()) =>
    renderScreen(HoursScreen, {
      responses: {
        'GET /office': buildOffice({ receptionPhone: '(11) 3000-0000' }),
        'GET /packages': packagesResponse,
        'GET /packages/usages': buildPage([usage]),
      },
    });

  it('shows the balance, expiry, warning and usage of a package', async () => {
    await renderHours(buildPage([buildPackage()]));

    expect(screen.getByRole('button', { name: /20 h package/ })).toHaveTextContent(
      /Low hours.*1 h 45 left.*18 h 15 of 20 h used.*Valid until 31 Jan/,
    );
    expect(screen.getByText('Today · 08:00–09:07')).toBeOnTheScreen();
  });

  it.each([
    ['no packages', []],
    ['only an expired package', [buildPackage({ state: 'expired' })]],
  ])('shows "No package" and no balance for %s', async (_description, packages) => {
    await renderHours(buildPage(packages));

    expect(screen.getByText('No package')).toBeOnTheScreen();
    expect(screen.queryByText(/left$/)).toBeNull();
  });

  it.each([
    [['low'], 1],
    [['expired'], 1],
    [['low', 'active'], 0],
  ])('with package states %j has %i buttons to buy hours', async (states, expectedCount) => {
    await renderHours(buildPage(states.map((state) => buildPackage({ id: state, state }))));

    expect(screen.queryAllByText('Call to buy hours')).toHaveLength(expectedCount);
  });

  it.each([
    ['booked', 'Booked'],
    ['changed', 'Booked'],
    ['cancelled', 'Cancelled'],
  ])('marks the hours of a %s reservation as "%s"', async (reservationState, expectedText) => {
    const usage = buildPackageUsage({ kind: 'reservation', reservationState });

    await renderHours(buildPage([buildPackage()]), usage);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows an error instead of "No package" when loading fails', async () => {
    await renderHours(refuseWith(500));

    expect(screen.getByText('We could not load the packages')).toBeOnTheScreen();
    expect(screen.queryByText('No package')).toBeNull();
  });

  it('shows earlier packages on request', async () => {
    await renderHours(
      buildPage(['1', '2', '3'].map((id) => buildPackage({ id, state: 'expired' }))),
    );

    await pressControl('Show earlier packages');

    expect(screen.getAllByText('Expired')).toHaveLength(3);
  });
});

describe('PackageScreen', () => {
  const renderPackage = (member) =>
    renderScreen(PackageScreen, {
      member,
      params: { packageId: 'package-1' },
      responses: {
        'GET /packages/package-1': buildPackage(),
        'GET /packages/usages': buildPage([]),
      },
    });

  it('requests the usage of this package only', async () => {
    const { server } = await renderPackage();

    expect(server.getRequests('GET /packages/usages')[0].params.packageId).toBe('package-1');
  });

  it('offers staff no change to a package', async () => {
    await renderPackage(STAFF);

    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  });

  it('refuses to delete a used package, with the reason', async () => {
    await renderPackage(ADMIN);

    await pressControl('Delete');

    expect(screen.getByText(/18 h 15 of it has been used/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete package' })).toBeNull();
  });
});

describe('AdminPackagesScreen', () => {
  it('requests the selected filter and search text', async () => {
    const { server } = await renderScreen(AdminPackagesScreen, {
      member: ADMIN,
      responses: { 'GET /packages/all': buildPage([buildPackage()]) },
    });

    await pressControl('Running low', 'radio');
    await fillField('Name, company or e-mail', 'ana ');

    const { params } = server.getRequests('GET /packages/all').at(-1);
    expect(params).toMatchObject({ filter: 'low', q: 'ana' });
  });
});

describe('PackageFormScreen', () => {
  const renderForm = (params, responses) =>
    renderScreen(PackageFormScreen, { member: ADMIN, params, responses });

  it('sends minutes, cents and the last valid day', async () => {
    const { server } = await renderForm({ memberId: 'member-1', memberName: 'Ana Souza' });
    await fillField('Hours', '7,5');
    await fillField('Price', '588,30');
    await pressControl('60 days', 'radio');

    await pressControl('Add package');

    expect(server.getRequests('POST /packages')[0].body).toEqual({
      memberId: 'member-1',
      totalMinutes: 450,
      priceCents: 58830,
      validUntil: '2027-03-13',
    });
  });

  it('requires a member when the route names none', async () => {
    await renderForm();

    await pressControl('Add package');

    expect(screen.getByText('Choose a member.')).toBeOnTheScreen();
  });

  it('sends only the changed terms', async () => {
    const { server } = await renderForm(
      { packageId: 'package-1' },
      { 'GET /packages/package-1': buildPackage() },
    );
    await fillField('Hours', '30');

    await pressControl('Save changes');

    expect(server.getRequests('PATCH /packages/package-1')[0].body).toEqual({ totalMinutes: 1800 });
  });
});

describe('hours input', () => {
  it('restores every whole minute after formatting', () => {
    const minuteCounts = Array.from({ length: 120 }, (_, index) => index + 1);

    expect(minuteCounts.map(formatHours).map(parseHoursToMinutes)).toEqual(minuteCounts);
  });

  it.each(['', '-1', '1.000', '1e3', '7h30'])('rejects "%s"', (text) => {
    expect(parseHoursToMinutes(text)).toBeNull();
  });
});
