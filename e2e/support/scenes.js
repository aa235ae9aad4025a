const fs = require('node:fs');
const path = require('node:path');
const { createInstance } = require('i18next');
const { trackNetwork } = require('./network');

const SCENE_DIRECTORY = path.resolve(__dirname, '../scenes');
const LOCALE_DIRECTORY = path.resolve(__dirname, '../../src/shared/i18n/locales');

/**
 * A scene is one screen in one state. Each file in e2e/scenes exports a list of them.
 * @typedef {object} Scene
 * @property {string} name
 * @property {'member' | 'newMember' | 'staff' | 'admin' | null} account
 * @property {string | ((fixtures: object) => Promise<string>)} path A function can also arrange data.
 * @property {(context: object) => Promise<void>} [prepare] Gets `page`, `t` and the fixtures.
 * @property {(page: object) => Promise<void>} [beforeLoad]
 * @property {string | RegExp} [queryPath] The main query: adds loading, error and offline scenes.
 * @property {object} [emptyResponse] The body of `queryPath` for an added empty scene.
 */

function expandStates(scene) {
  const states = scene.queryPath ? ['loading', 'error', 'offline'] : [];
  if (scene.emptyResponse) states.push('empty');
  return [scene, ...states.map((state) => ({ ...scene, state, name: `${scene.name}-${state}` }))];
}

const SCENES = fs
  .readdirSync(SCENE_DIRECTORY)
  .flatMap((fileName) => require(path.join(SCENE_DIRECTORY, fileName)))
  .flatMap(expandStates);

function createTranslator(language) {
  const directory = path.join(LOCALE_DIRECTORY, language);
  const fileNames = fs.readdirSync(directory).filter((name) => name.endsWith('.json'));
  const translation = Object.fromEntries(
    fileNames.map((name) => [path.basename(name, '.json'), require(path.join(directory, name))]),
  );
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
}

async function interceptQuery(page, { state, queryPath, emptyResponse }, apiUrl) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  const handleRoute = {
    loading: () => {},
    error: (route) => route.abort(),
    empty: (route) => route.fulfill({ headers, json: emptyResponse }),
  }[state];
  const matchesQuery = ({ origin, pathname }) =>
    origin === apiUrl && (queryPath.test?.(pathname) ?? pathname === queryPath);
  if (handleRoute) await page.route(matchesQuery, handleRoute);
}

async function openScene(scene, { language, ...fixtures }) {
  let waitForNetworkIdle;
  const scenePath = typeof scene.path === 'function' ? await scene.path(fixtures) : scene.path;
  const page = await fixtures.openApp(scene.account, scenePath, {
    language,
    async beforeLoad(newPage) {
      waitForNetworkIdle = trackNetwork(newPage, {
        ignoresPendingRequests: scene.state === 'loading',
      });
      await interceptQuery(newPage, scene, fixtures.server.url);
      await scene.beforeLoad?.(newPage);
    },
  });
  await page.addStyleTag({ content: '[data-testid="dev-menu"] { display: none; }' });
  await page.getByRole('heading').first().waitFor();
  await waitForNetworkIdle();
  await scene.prepare?.({ page, t: await createTranslator(language), ...fixtures });
  await waitForNetworkIdle();
  if (scene.state === 'offline') {
    await page.context().setOffline(true);
    await page.getByText('Offline', { exact: true }).filter({ visible: true }).waitFor();
  }
  await page.mouse.move(0, 0);
  return page;
}

/** Resolves after the page has rendered the result of a theme or viewport change. */
function waitForRender(page) {
  return page.evaluate(async () => {
    for (let frameCount = 0; frameCount < 6; frameCount += 1)
      await new Promise(requestAnimationFrame);
  });
}

module.exports = { SCENES, openScene, waitForRender };
