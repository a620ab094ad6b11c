// Exports both phone bundles from index.js, and fails if anything but the app is in them.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const OUTPUT = 'build/phone';

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

execSync(
  `npm run -s expo -- export -p ios -p android --source-maps --output-dir ${OUTPUT} ${bytecode}`,
  { stdio: 'inherit' },
);

for (const platform of ['ios', 'android']) {
  const folder = `${OUTPUT}/_expo/static/js/${platform}`;
  const map = readdirSync(folder).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${folder}/${map}`, 'utf8'));
  const ours = sources.filter((source) => !source.includes('node_modules'));

  assert(
    ours.some((source) => source.endsWith('src/device/speech.js')),
    'The real adapters are missing.',
  );
  assert.deepEqual(
    ours.filter((source) => /(^|\/)(dev|test|bench)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${ours.length} of our modules, none from dev/ or test/`);
}
