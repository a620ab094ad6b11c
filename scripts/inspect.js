// Shows what the app makes of a file or an address. docs/formats.md describes the output.
import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { addressInspectors } from './inspect/addresses.js';
import { fileInspectors } from './inspect/files.js';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    url: { type: 'string' },
    'content-type': { type: 'string' },
    spoken: { type: 'boolean' },
  },
});
const [kind, ...inputs] = positionals;
const options = { url: values.url, contentType: values['content-type'], isSpoken: values.spoken };

if (!Object.hasOwn({ ...fileInspectors, ...addressInspectors }, kind) || inputs.length === 0) {
  const kinds = (inspectors) => `npm run -s inspect -- ${Object.keys(inspectors).join('|')}`;
  console.error(`Usage: ${kinds(fileInspectors)} FILE... [--url U] [--content-type T] [--spoken]`);
  console.error(`       ${kinds(addressInspectors)} URL... [--spoken]`);
  process.exit(2);
}

async function inspect(input) {
  if (kind in addressInspectors) return addressInspectors[kind](input, options);
  const bytes = new Uint8Array(await readFile(resolve(process.env.INIT_CWD ?? '', input)));
  return fileInspectors[kind](bytes, { ...options, name: basename(input) });
}

for (const input of inputs) {
  try {
    console.log(JSON.stringify(await inspect(input)));
  } catch (error) {
    // Anything but a refusal or a missing file is a fault of ours, and deserves its stack.
    if (error.name !== 'AppError' && !error.syscall) throw error;
    console.log(JSON.stringify({ error: error.message }));
    process.exitCode = 1;
  }
}
