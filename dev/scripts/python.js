// Runs the server's Python in server/: `node dev/scripts/python.js -m pytest`.
const { spawn } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

function getExecutablePath(name) {
  const relativePath = process.platform === 'win32' ? `Scripts/${name}.exe` : `bin/${name}`;
  return path.join(SERVER_DIRECTORY, '.venv', relativePath);
}

function spawnPython(args, options) {
  if (!fs.existsSync(getExecutablePath('mezanino'))) {
    console.error(
      "Install the server's packages first: python3 -m venv server/.venv && " +
        'server/.venv/bin/pip install -r server/requirements-dev.txt -e server',
    );
    process.exit(1);
  }
  return spawn(getExecutablePath('python'), args, {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
}

/** Passes termination signals on to `child`, so that this process outlives it. */
function forwardSignals(child) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill());
}

if (require.main === module) {
  const python = spawnPython(process.argv.slice(2));
  forwardSignals(python);
  python.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}

module.exports = { forwardSignals, spawnPython };
