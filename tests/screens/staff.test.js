import { screen } from '@testing-library/react-native';
import { StaffHeaderActions } from '../../src/features/staff/StaffHeaderActions';
import { MemberScreen } from '../../src/screens/staff/MemberScreen';
import { MemberSearchScreen } from '../../src/screens/staff/MemberSearchScreen';
import { buildMember, buildPage } from '../factories/account';
import { pressControl, renderScreen } from '../support/renderScreen';

function renderAs(role, Screen, targetMember = buildMember()) {
  return renderScreen(Screen, {
    member: buildMember({ id: 'staff-1', role }),
    params: { memberId: 'member-1' },
    responses: {
      'GET /members': buildPage([targetMember]),
      'GET /members/member-1': targetMember,
      'GET /packages': buildPage([]),
      'GET /reservations': buildPage([]),
    },
  });
}

describe('StaffHeaderActions', () => {
  it.each([
    ['staff', 0],
    ['admin', 1],
  ])('gives role %s %i Admin buttons', async (role, buttonCount) => {
    await renderAs(role, StaffHeaderActions);

    expect(screen.queryAllByRole('button', { name: 'Admin' })).toHaveLength(buttonCount);
  });
});

describe('MemberSearchScreen', () => {
  it('opens the page of the selected member', async () => {
    const { getNavigations } = await renderAs('staff', MemberSearchScreen);

    await pressControl(/Ana Souza/);

    expect(getNavigations()).toEqual([{ name: 'Member', params: { memberId: 'member-1' } }]);
  });
});

describe('MemberScreen', () => {
  it.each([
    ['Book', 'Rooms'],
    ['Order', 'Order'],
    ['Print', 'Print'],
    ['Charge', 'ChargeForm'],
    ['See usage', 'Hours'],
    ['See all', 'Reservations'],
    ['Statement', 'Statement'],
    ['Invoices', 'Invoices'],
    ['Add package', 'PackageForm'],
  ])('passes the member from "%s" to route %s', async (label, name) => {
    const { getNavigations } = await renderAs('admin', MemberScreen);

    await pressControl(label);

    const params = { memberId: 'member-1', memberName: 'Ana Souza' };
    expect(getNavigations()).toEqual([{ name, params }]);
  });

  it('offers staff no admin action', async () => {
    await renderAs('staff', MemberScreen);

    expect(screen.queryByRole('button', { name: /Add package|Edit member/ })).toBeNull();
  });

  it('offers no new service for a deactivated member', async () => {
    await renderAs('admin', MemberScreen, buildMember({ active: false }));

    expect(screen.getByText('Deactivated')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Check in|Book|Add package)$/ })).toBeNull();
  });

  it('escapes the e-mail address in its link', async () => {
    const targetMember = buildMember({ email: 'ana?cc=x@example.com' });
    const { services } = await renderAs('staff', MemberScreen, targetMember);

    await pressControl(/E-mail/);

    expect(services.links.openUrl).toHaveBeenCalledWith('mailto:ana%3Fcc%3Dx@example.com');
  });
});
