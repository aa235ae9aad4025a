const { expect, test: baseTest } = require('@playwright/test');
const { ACCOUNTS } = require('./accounts');
const { createApiClient } = require('./apiClient');
const { NOW, buildDatabaseUrl, runPython, startApiServer, startWebServer } = require('./servers');

const LOCALES = { en: 'en-US', pt: 'pt-BR' };

function signInThroughApi(server, accountName, language) {
  return server.client.post('/auth/login', ACCOUNTS[accountName], {
    headers: { 'Accept-Language': language },
  });
}

/** Returns what the app stores after a sign-in. */
function buildSignedInStorage({ member, ...tokens }) {
  return [
    { name: 'mezanino.tokens', value: JSON.stringify({ ...tokens, memberId: member.id }) },
    { name: 'mezanino.session', value: JSON.stringify({ member, hasExpired: false }) },
  ];
}

function collectConsoleProblems(page, problems) {
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    // A message without arguments is Chromium's own log of a failed request, not a console call.
    const isProblem = ['error', 'warning'].includes(message.type()) && message.args().length > 0;
    if (isProblem) problems.push(message.text());
  });
}

const test = baseTest.extend({
  webServer: [
    async ({}, provide) => {
      const webServer = await startWebServer();
      await provide(webServer);
      webServer.stop();
    },
    { scope: 'worker' },
  ],

  seededServer: [
    async ({}, provide, { parallelIndex }) => {
      const databaseUrl = buildDatabaseUrl(parallelIndex);
      await runPython(['-m', 'dev', 'reset', '--now', NOW], databaseUrl);
      const server = await startApiServer(databaseUrl);
      await server.client.put('/dev/snapshot');
      await provide(server);
      server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  /** The worker's server, restored to the sample office at NOW. */
  server: async ({ seededServer }, provide) => {
    const { client } = seededServer;
    const server = {
      ...seededServer,
      setClock: (now) => client.put('/dev/clock', { now }),
      setFault: (mode) => client.put('/dev/fault', { mode }),
      runJobs: () => client.post('/dev/jobs/run'),
    };
    await client.post('/dev/snapshot/restore');
    await server.setClock(NOW);
    await server.setFault(null);
    await provide(server);
  },

  /** `createClient('staff')` resolves with an API client of that account, valid for 15 minutes. */
  createClient: async ({ server }, provide) => {
    await provide(async (accountName, { language = 'en' } = {}) => {
      const { accessToken, member } = await signInThroughApi(server, accountName, language);
      const client = createApiClient(server.url, { Authorization: `Bearer ${accessToken}` });
      return Object.assign(client, { member });
    });
  },

  /**
   * `openApp('member', '/bookings')` opens the app in a new browser context, signed in unless the
   * account is null. A console error or warning in any of its pages fails the test.
   */
  openApp: async ({ browser, server, webServer }, provide) => {
    const contexts = [];
    const consoleProblems = [];
    await provide(async (accountName, path = '/', options = {}) => {
      const { language = 'en', apiUrl = server.url, beforeLoad } = options;
      const localStorage = accountName
        ? buildSignedInStorage(await signInThroughApi(server, accountName, language))
        : [];
      const context = await browser.newContext({
        baseURL: webServer.url,
        locale: LOCALES[language],
        reducedMotion: 'reduce',
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: { cookies: [], origins: [{ origin: webServer.url, localStorage }] },
      });
      contexts.push(context);
      await context.addInitScript((url) => (window.MEZANINO_API_URL = url), apiUrl);
      const page = await context.newPage();
      collectConsoleProblems(page, consoleProblems);
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

module.exports = { expect, test };
