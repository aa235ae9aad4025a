// `npm run screenshots`: writes screenshots/<language>-<theme>-<width>/<scene>.png.
const { test } = require('./support/fixtures');
const { SCENES, openScene, waitForRender } = require('./support/scenes');

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

for (const scene of SCENES) {
  for (const language of ['en', 'pt']) {
    test(`${scene.name} @${language}`, async ({ openApp, createClient, server }) => {
      const page = await openScene(scene, { language, openApp, createClient, server });
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await waitForRender(page);
          const directory = `screenshots/${language}-${colorScheme}-${viewport.width}`;
          await page.screenshot({ path: `${directory}/${scene.name}.png`, animations: 'disabled' });
        }
      }
    });
  }
}
