// `npm run check:bundles`: exports the production iOS and Android bundles and checks what they hold.
const assert = require('node:assert');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const accounts = require('../accounts.json');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dist');
const MAX_BUNDLE_BYTES = 7_000_000;
// Four weights of Inter, and MaterialCommunityIcons.
const EXPECTED_FONT_COUNT = 5;

function readOutput(relativePath) {
  return fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function exportBundles() {
  const args = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
  // React Native ships no Hermes compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { API_URL: 'https://api.example.com', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(platform, { bundle: bundlePath, assets }) {
  const bundle = readOutput(bundlePath);
  const { sources } = JSON.parse(readOutput(`${bundlePath}.map`));
  const fontCount = assets.filter(({ ext }) => ['ttf', 'otf'].includes(ext)).length;
  console.log(`${platform}: ${bundle.length} bytes, ${sources.length} modules, ${fontCount} fonts`);

  assert(sources.includes('/App.js'), 'source paths are not relative to the repository root');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|tests|e2e)\//.test(source)),
    [],
  );
  for (const { email, password } of accounts) {
    assert(!bundle.includes(email) && !bundle.includes(password), `bundle holds login ${email}`);
  }
  assert(bundle.length < MAX_BUNDLE_BYTES, `bundle exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  assert.equal(fontCount, EXPECTED_FONT_COUNT);
}

exportBundles();
const { fileMetadata } = JSON.parse(readOutput('metadata.json'));
for (const platform of ['ios', 'android']) checkBundle(platform, fileMetadata[platform]);
