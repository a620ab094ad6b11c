// Writes what the app's legal screens show, from PRIVACY.md, TERMS.md and the dependencies.
import { readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { collectNotices } from './legal/notices.js';

const OUTPUT = 'src/data/legal.json';

/** Reads Markdown that has only headings and plain paragraphs. */
function readSections(path) {
  const [[, ...opening], ...sections] = readFileSync(path, 'utf8')
    .split(/^## /m)
    .map((section) => section.trim().split('\n\n'));
  return [
    { paragraphs: opening },
    ...sections.map(([heading, ...paragraphs]) => ({ heading, paragraphs })),
  ];
}

const legal = {
  privacy: readSections('PRIVACY.md'),
  terms: readSections('TERMS.md'),
  notices: collectNotices(),
};
const style = { ...(await resolveConfig(OUTPUT)), filepath: OUTPUT };
writeFileSync(OUTPUT, await format(JSON.stringify(legal), style));
