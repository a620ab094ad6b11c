// Shows what the app makes of a file: npm run -s inspect -- KIND FILE... [--url U] [--content-type T]
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { inspectors } from './inspectors.js';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { url: { type: 'string' }, 'content-type': { type: 'string' } },
});
const [kind, ...files] = positionals;

if (!Object.hasOwn(inspectors, kind) || files.length === 0) {
  const kinds = Object.keys(inspectors).join('|');
  console.error(`Usage: npm run -s inspect -- ${kinds} FILE... [--url U] [--content-type T]`);
  process.exit(2);
}

for (const file of files) {
  try {
    const bytes = new Uint8Array(await readFile(resolve(process.env.INIT_CWD ?? '', file)));
    const options = { url: values.url, contentType: values['content-type'] };
    console.log(JSON.stringify(await inspectors[kind](bytes, options)));
  } catch (error) {
    // Anything but a refusal or a missing file is a fault of ours, and deserves its stack.
    if (error.name !== 'AppError' && !error.syscall) throw error;
    console.log(JSON.stringify({ error: error.message }));
    process.exitCode = 1;
  }
}
