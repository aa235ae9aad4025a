const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const serveHandler = require('serve-handler');
const { startDevServer } = require('../../dev/scripts/devServer');
const { spawnPython } = require('../../dev/scripts/python');
const { createApiClient } = require('./apiClient');

/** A Tuesday morning. The sample office is seeded relative to it. */
const NOW = '2027-01-12T09:41:00-03:00';

async function listenOnFreePort(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

async function findFreePort() {
  const server = http.createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

function buildDatabaseUrl(suffix) {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///mezanino_dev');
  url.pathname += `_e2e_${suffix}`;
  return url.href;
}

async function runPython(args, databaseUrl) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  const python = spawnPython(args, { env, stdio: ['ignore', 'ignore', 'inherit'] });
  const [exitCode] = await once(python, 'exit');
  if (exitCode !== 0) throw new Error(`python ${args.join(' ')} failed with exitCode=${exitCode}`);
}

/** Starts the dev entry point with its clock at NOW. Jobs run only through /dev/jobs/run. */
async function startApiServer(databaseUrl) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const { server, isReady } = startDevServer(['--no-schedule', '--now', NOW], {
    API_HOST: '127.0.0.1',
    API_PORT: String(port),
    DATABASE_POOL_SIZE: '4',
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
  });
  if (!(await isReady)) throw new Error(`the API server exited with exitCode=${server.exitCode}`);
  return { url, client: createApiClient(url), stop: () => server.kill() };
}

/** Serves the output of `npm run build:preview`. */
async function startWebServer() {
  const options = {
    public: path.resolve(__dirname, '../../dev/dist'),
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = http.createServer((request, response) => serveHandler(request, response, options));
  return { url: `http://127.0.0.1:${await listenOnFreePort(server)}`, stop: () => server.close() };
}

module.exports = { NOW, buildDatabaseUrl, runPython, startApiServer, startWebServer };
