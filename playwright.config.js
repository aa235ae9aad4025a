const fs = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const EVERY_SCREEN_SPECS = ['accessibility.spec.js', 'faults.spec.js'];
const DISABLED_CHROMIUM_FEATURES = [
  // Each browser context would render these parts of Chromium's own UI, at about 2 s of CPU.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // The switch replaces Playwright's default, which turns these off.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync);
  if (!executablePath) throw new Error('Put chromium on PATH, or set CHROMIUM_PATH.');
  return executablePath;
}

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from the office's zone, so that a time shown in the phone's zone fails a test.
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`],
    },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.js', testIgnore: EVERY_SCREEN_SPECS },
    { name: 'screens', testMatch: EVERY_SCREEN_SPECS },
    { name: 'screenshots', testMatch: 'screenshots.js', use: { deviceScaleFactor: 2 } },
  ],
});
