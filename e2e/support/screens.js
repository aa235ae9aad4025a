const { expect } = require('@playwright/test');
const { trackNetwork } = require('./network');
const { buildReservationPath } = require('./reservations');

/** Returns a path builder that puts the id of the first item of `listUrl` into `pathPattern`. */
function createItemPathBuilder(pathPattern, listUrl) {
  return async (client) => pathPattern.replace(':id', (await client.get(listUrl)).items[0].id);
}

const createMemberPathBuilder = (pathPattern) =>
  createItemPathBuilder(pathPattern, '/members?q=Ana+Souza');

/** The path of each route, or a function that builds it with the account's API client. */
const SCREENS_BY_ACCOUNT = {
  member: {
    lists: {
      Home: '/',
      Rooms: '/rooms',
      Reservations: '/bookings',
      CheckInHistory: '/check-in/history',
      Hours: '/hours',
      Package: createItemPathBuilder('/hours/:id', '/packages'),
      Order: '/order',
      Orders: '/orders',
      Print: '/print',
      Alerts: '/alerts',
      Messages: '/messages',
      Visitors: '/visitors',
      Billing: '/billing',
    },
    others: {
      ReservationForm: (client) => buildReservationPath(client, 'Ipê', '10:00', '11:00'),
      CalendarFeed: '/calendar',
      CheckIn: '/check-in',
      VisitorForm: '/visitors/form',
      Invoice: createItemPathBuilder('/invoices/:id', '/invoices?state=overdue'),
      Profile: '/profile',
      ProfileForm: '/profile/edit',
      PasswordChange: '/profile/password',
      Privacy: '/privacy',
    },
  },
  staff: {
    lists: {
      Log: '/log',
      OrderQueue: '/order-queue',
      PrintQueue: '/print-queue',
      CheckIns: '/check-ins',
      Notices: '/notices',
      MemberSearch: '/members',
      Invoices: createMemberPathBuilder('/invoices?memberId=:id&memberName=Ana'),
      Statement: createMemberPathBuilder('/statement?memberId=:id&memberName=Ana'),
      DaySchedule: '/schedule',
      RoomBlocks: '/room-blocks',
    },
    others: {
      Member: createMemberPathBuilder('/members/:id'),
      ChargeForm: '/charge',
      SessionCorrection: createItemPathBuilder(
        '/check-ins/:id/correct',
        '/sessions/attendance?group=flagged',
      ),
      NoticeForm: '/notices/form',
      RoomBlockForm: '/room-blocks/new',
    },
  },
  admin: {
    lists: {
      AdminMembers: '/admin/members',
      AdminCompanies: '/admin/companies',
      AdminInvoices: '/admin/invoices',
      AdminPackages: '/admin/packages',
      AdminItems: '/admin/items',
      AdminRooms: '/admin/rooms',
      RoomReservations: createItemPathBuilder('/admin/rooms/:id/bookings', '/rooms'),
      DeletionRequests: '/admin/deletions',
      SessionReview: '/admin/check-outs',
      AuditLog: '/admin/audit-log',
    },
    others: {
      Admin: '/admin',
      Reports: '/admin/reports',
      MonthClose: '/admin/month-close',
      MemberForm: '/admin/member',
      MemberImport: '/admin/import',
      MemberDeletion: createMemberPathBuilder('/admin/deletions/:id'),
      CompanyForm: '/admin/company',
      InvoiceForm: createMemberPathBuilder('/admin/invoice?memberId=:id&memberName=Ana'),
      SlipForm: createItemPathBuilder('/admin/slip/:id', '/invoices?awaitingSlip=true'),
      PackageForm: '/admin/packages/form',
      ItemForm: '/admin/item',
      RoomForm: '/admin/room',
      OfficeSettings: '/admin/office',
      OfficeForm: '/admin/office/edit?section=hours',
      // The result of a change to the opening hours, which is never cached.
      AffectedReservations: '/admin/office/bookings',
    },
  },
};

const SIGNED_OUT_SCREENS = { SignIn: '/', PasswordReset: '/reset' };

/**
 * Opens the app once. `showScreen(routeName)` then opens a screen of `screens` through the
 * browser's history, which is several times faster than a page load.
 */
async function openScreens({ openApp, createClient }, accountName, screens, beforeLoad) {
  const client = accountName && (await createClient(accountName));
  const paths = {};
  for (const [routeName, path] of Object.entries(screens)) {
    paths[routeName] = typeof path === 'function' ? await path(client) : path;
  }
  let waitForNetworkIdle;
  const page = await openApp(accountName, '/', {
    async beforeLoad(newPage) {
      waitForNetworkIdle = trackNetwork(newPage);
      await beforeLoad?.(newPage);
    },
  });
  await page.getByRole('heading').first().waitFor();

  async function showScreen(routeName) {
    await page.evaluate((path) => {
      history.pushState(null, '', path);
      dispatchEvent(new PopStateEvent('popstate'));
    }, paths[routeName]);
    // React Navigation then writes its own history state, URL and title for the screen it shows.
    await page.waitForFunction(() => history.state);
    expect(new URL(page.url()).pathname).toBe(paths[routeName].split('?')[0]);
    await expect(page).toHaveTitle(new RegExp(`^(${routeName}|Tabs)$`));
  }
  return { page, showScreen, waitForNetworkIdle };
}

module.exports = { SCREENS_BY_ACCOUNT, SIGNED_OUT_SCREENS, openScreens };
