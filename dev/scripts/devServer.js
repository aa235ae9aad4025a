const { spawnPython } = require('./python');

const READY_TEXT = 'Mezanino API on port';

/** Starts the dev entry point. `isReady` resolves to true once it listens, or false if it exits. */
function startDevServer(args = [], env = {}) {
  const server = spawnPython(['-m', 'dev', 'serve', ...args], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const isReady = new Promise((resolve) => {
    server.stdout.on('data', (output) => output.includes(READY_TEXT) && resolve(true));
    server.on('exit', () => resolve(false));
  });
  return { server, isReady };
}

module.exports = { startDevServer };
