const fs = require('node:fs');
const path = require('node:path');
const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('./support/fixtures');
const { getSheet } = require('./support/locators');
const { SCENES, openScene, waitForRender } = require('./support/scenes');
const { SCREENS_BY_ACCOUNT, SIGNED_OUT_SCREENS, openScreens } = require('./support/screens');

const ROUTE_DIRECTORY = path.resolve(__dirname, '../src/navigation/routes');
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const SCREEN_GROUPS = [
  { accountName: null, screens: SIGNED_OUT_SCREENS },
  ...Object.entries(SCREENS_BY_ACCOUNT).map(([accountName, { lists, others }]) => ({
    accountName,
    screens: { ...lists, ...others },
  })),
];
// One scene for each kind of shared sheet.
const SHEET_SCENE_NAMES = {
  calendar: 'rooms-calendar',
  'option list': 'profile-theme',
  'option grid': 'booking-form-start-time',
  form: 'office-room-equipment',
  'refused confirmation': 'office-room-deletion-refused',
};

function readRouteNames() {
  return fs.readdirSync(ROUTE_DIRECTORY).flatMap((fileName) => {
    const source = fs.readFileSync(path.join(ROUTE_DIRECTORY, fileName), 'utf8');
    return source.match(/(?<=\bname: ')\w+/g) ?? [];
  });
}

/** A theme changes only colours, so the dark one needs only the contrast rule. */
async function findViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitForRender(page);
  // The app has no frames, and the default mode opens a second page for each analysis.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  if (colorScheme === 'dark') axe.withRules('color-contrast');
  else axe.withTags(WCAG_TAGS);
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

async function expectNoViolations(page, label) {
  for (const colorScheme of ['light', 'dark']) {
    expect.soft(await findViolations(page, colorScheme), `${label}, ${colorScheme}`).toEqual([]);
  }
}

test('the accessibility check visits every route', () => {
  const visitedRouteNames = SCREEN_GROUPS.flatMap(({ screens }) => Object.keys(screens));

  expect(new Set(visitedRouteNames)).toEqual(new Set(readRouteNames()));
});

for (const { accountName, screens } of SCREEN_GROUPS) {
  test(`the ${accountName ?? 'signed-out'} screens meet WCAG 2.1 AA in both themes`, async ({
    openApp,
    createClient,
  }) => {
    test.slow();
    const app = await openScreens({ openApp, createClient }, accountName, screens);

    for (const routeName of Object.keys(screens)) {
      await app.showScreen(routeName);
      await app.waitForNetworkIdle();
      await expectNoViolations(app.page, routeName);
    }
  });
}

for (const [sheetKind, sceneName] of Object.entries(SHEET_SCENE_NAMES)) {
  test(`the ${sheetKind} sheet meets WCAG 2.1 AA in both themes`, async ({
    openApp,
    createClient,
    server,
  }) => {
    const scene = SCENES.find(({ name }) => name === sceneName);

    const page = await openScene(scene, { language: 'en', openApp, createClient, server });

    await expect(getSheet(page)).toBeVisible();
    await expectNoViolations(page, sceneName);
  });
}
