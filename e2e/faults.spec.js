const { errors } = require('../src/shared/i18n/locales/en/common.json');
const { expect, test } = require('./support/fixtures');
const { SCREENS_BY_ACCOUNT, openScreens } = require('./support/screens');
const { NOW } = require('./support/servers');

const IMMEDIATE_FAULT_MODES = ['unreachable', 'client_error', 'server_error'];
// Offline, Home's Book tile says "Needs internet" in place of the number of free rooms.
const FREE_ROOM_COUNT_PATTERN = /^\d+ rooms? free$/;

/** Keeps relative times, such as "5 min ago", the same throughout a test. */
function freezeClock(page) {
  return page.clock.setFixedTime(NOW);
}

async function readTextLines(page) {
  const text = await page.locator('body').innerText();
  return text.split('\n').filter((line) => !FREE_ROOM_COUNT_PATTERN.test(line));
}

function getBanner(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

for (const [accountName, { lists }] of Object.entries(SCREENS_BY_ACCOUNT)) {
  test(`the ${accountName} lists keep their cached data under each fault`, async ({
    openApp,
    createClient,
    server,
  }) => {
    test.slow();
    const app = await openScreens({ openApp, createClient }, accountName, lists, freezeClock);
    const { page } = app;
    const linesByRouteName = {};
    for (const routeName of Object.keys(lists)) {
      await app.showScreen(routeName);
      await app.waitForNetworkIdle();
      linesByRouteName[routeName] = await readTextLines(page);
    }

    async function expectCachedLists(bannerText) {
      for (const [routeName, expectedLines] of Object.entries(linesByRouteName)) {
        await app.showScreen(routeName);
        if (bannerText) await expect(getBanner(page, bannerText), routeName).toBeVisible();
        await expect
          .poll(() => readTextLines(page), routeName)
          .toEqual(expect.arrayContaining(expectedLines));
      }
    }

    for (const mode of IMMEDIATE_FAULT_MODES) {
      await test.step(mode, async () => {
        await server.setFault(mode);
        await expectCachedLists(errors.stale);
      });
    }
    await test.step('timeout', async () => {
      await server.setFault('timeout');
      // A request takes 10 s to time out, so only the last list waits for its banner.
      await expectCachedLists();
      await getBanner(page, `${errors.stale} ${errors.timeout}`).waitFor();
      const expectedLines = Object.values(linesByRouteName).at(-1);
      expect(await readTextLines(page)).toEqual(expect.arrayContaining(expectedLines));
    });
    await test.step('offline', async () => {
      await page.context().setOffline(true);
      await server.setFault(null);
      await expectCachedLists(/^Offline$/);
    });
  });
}
