// `npm run dev`: starts the API, then Expo, which keeps the terminal. When one exits, both stop.
const { spawn } = require('node:child_process');
const { startDevServer } = require('./devServer');
const { forwardSignals } = require('./python');

async function main() {
  const { server, isReady } = startDevServer();
  server.stdout.pipe(process.stdout);
  forwardSignals(server);
  if (!(await isReady)) process.exit(1);

  const expoArgs = [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)];
  // Not in the app config, which Metro caches in the web bundle across runs.
  const env = { ...process.env, EXPO_PUBLIC_API_PORT: process.env.API_PORT ?? '8000' };
  const expo = spawn(process.execPath, expoArgs, { env, stdio: 'inherit' });
  forwardSignals(expo);
  for (const child of [server, expo]) {
    child.on('exit', (exitCode) => {
      process.exitCode ||= exitCode ?? 0;
      server.kill();
      expo.kill();
    });
  }
}

main();
