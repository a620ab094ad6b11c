import { readdirSync, readFileSync } from 'node:fs';
import english from '../../src/i18n/english.js';

const source = readdirSync('src', { recursive: true })
  .filter((name) => name.endsWith('.js') && !name.includes('english'))
  .map((name) => readFileSync(`src/${name}`, 'utf8'))
  .join('\n');

test('every string and error that the code names is in the catalogue', () => {
  const sections = [...new Set(Object.keys(english).map((key) => key.split('.')[0]))];
  const quotedKeys = new RegExp(`(?<=')(?:${sections.join('|')})\\.\\w+(?=')`, 'g');
  const errors = source.match(/(?<=AppError\(')\w+/g).map((code) => `error.${code}`);
  expect([...source.match(quotedKeys), ...errors].filter((key) => !(key in english))).toEqual([]);
});
