const { getSheet, pressButton } = require('../support/locators');
const { NOW } = require('../support/servers');

const buildSectionPath = (section) => `/admin/office/edit?section=${section}`;

function closeOfficeToday(path) {
  return async ({ createClient }) => {
    const client = await createClient('admin');
    await client.patch('/office', { closedDates: [NOW.slice(0, 10), '2027-02-09'] });
    return path;
  };
}

module.exports = [
  {
    name: 'office-rooms',
    path: '/admin/rooms',
    queryPath: '/rooms',
    emptyResponse: { items: [], nextCursor: null },
  },
  { name: 'office-room-form', path: '/admin/room' },
  {
    name: 'office-room-equipment',
    path: '/admin/room',
    prepare: ({ page, t }) => pressButton(page, t('roomAdmin.equipment.other')),
  },
  {
    name: 'office-room-deletion-refused',
    path: '/admin/rooms',
    async prepare({ page, t }) {
      await pressButton(page, /^Ipê/);
      await pressButton(page, t('roomAdmin.deletion.action'));
      await pressButton(getSheet(page), t('roomAdmin.deletion.action'));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'office-room-bookings',
    async path({ createClient }) {
      const { items } = await (await createClient('admin')).get('/rooms');
      return `/admin/rooms/${items[0].id}/bookings`;
    },
    queryPath: /^\/rooms\/.+\/reservations$/,
    emptyResponse: { items: [], nextCursor: null },
  },
  { name: 'office-settings', path: '/admin/office', queryPath: '/office' },
  ...['details', 'prices', 'pix', 'contact'].map((section) => ({
    name: `office-${section}`,
    path: buildSectionPath(section),
  })),
  {
    name: 'office-hours',
    path: buildSectionPath('hours'),
    prepare: ({ page }) => page.getByText('08:00–20:00').first().click(),
  },
  { name: 'office-closed-dates', path: closeOfficeToday(buildSectionPath('closedDates')) },
  { name: 'office-closed-dates-empty', path: buildSectionPath('closedDates') },
  {
    name: 'office-affected',
    path: closeOfficeToday('/admin/office/bookings'),
    queryPath: '/office/affected-reservations',
    emptyResponse: { items: [], nextCursor: null },
  },
].map((scene) => ({ ...scene, account: 'admin' }));
