import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { MEGABYTE } from '../../src/config/limits.js';
import { epubFile } from '../support/epubFile.js';
import { pdfFile } from '../support/pdfFile.js';
import { newScratchPath } from '../support/scratch.js';
import { claimingSize, zip } from '../support/zipFile.js';

const megabytesOf = (text, megabytes) => text.repeat((megabytes * MEGABYTE) / text.length);
const feedOf = (content) => `<rss><channel>${content}</channel></rss>`;

// The caps are far above what linear work needs, and far below what anything worse would.
function inspectUnderCaps(kind, content) {
  const path = newScratchPath();
  writeFileSync(path, content);
  const command = ['--max-old-space-size=512', 'scripts/inspect.js', kind, path];
  const { stdout, signal } = spawnSync(process.execPath, command, {
    timeout: 60_000,
    maxBuffer: 100 * MEGABYTE,
  });
  expect(signal).toBeNull();
  return JSON.parse(stdout);
}

test.each([
  ['feed', '20 MB', () => feedOf(megabytesOf('<item/>', 21))],
  ['feed', 'too deeply', () => feedOf(megabytesOf('<a>', 10))],
  ['feed', 'more parts than', () => feedOf(megabytesOf('<a/>', 19))],
  ['page', '10 MB', () => megabytesOf('<p>Words.</p>', 11)],
  ['page', 'too deeply', () => megabytesOf('<div>', 9)],
  ['pdf', '100 MB', () => `%PDF-1.7\n${megabytesOf(' ', 101)}`],
  ['pdf', '2000-page', () => pdfFile({ pages: Array(2001).fill('Words.') })],
  ['import', '200,000 rows', () => `url\n${'https://a.example/\n'.repeat(200_001)}`],
  [
    'import',
    '200,000 rows',
    () => JSON.stringify(Array(200_001).fill({ url: 'https://a.example/' })),
  ],
  ['import', '100 MB', () => claimingSize(zip({ 'a.csv': 'url' }), 199 * MEGABYTE)],
  ['file', '6 MB', () => megabytesOf('Words. ', 7)],
  ['file', '200,000 lines', () => 'Words.\n'.repeat(200_001)],
  ['file', '50,000 paragraphs', () => 'Words.\n\n'.repeat(50_001)],
  ['file', '2 MB', () => megabytesOf('Some **words**. ', 3)],
  ['file', '50,000 lines', () => '# Words\n'.repeat(50_001)],
  ['file', 'too deeply', () => `# Words\n${'>'.repeat(50_000)}`],
  ['file', '50 MB', () => Buffer.concat([epubFile({ pages: {} }), Buffer.alloc(50 * MEGABYTE)])],
  ['file', '10 MB', () => epubFile({ pages: { one: megabytesOf('<p>Words.</p>', 11) } })],
  ['file', '75,000 paragraphs', () => epubFile({ pages: { one: '<p>A</p>'.repeat(75_001) } })],
])('a %s past a limit is refused with "%s"', (kind, words, make) => {
  expect(inspectUnderCaps(kind, make()).error).toContain(words);
});

test.each([
  ['fields that are never closed', megabytesOf('<item><title>A</item>', 2)],
  ['CDATA that is never closed', `${megabytesOf('<item><title><![CDATA[A</title></item>', 2)}]]>`],
  ['tags that are never finished', `<item><title>${megabytesOf('<title ', 4)}</b></title></item>`],
  [
    'one endless gap',
    `<item><description>a${megabytesOf(' ', 4)}b</description><link ${megabytesOf(' ', 4)}/></item>`,
  ],
  ['stray closing tags', '<a>'.repeat(400) + megabytesOf('</b>', 2)],
])('a feed of %s is read in step with its size', (_, content) => {
  expect(inspectUnderCaps('feed', feedOf(content))).toHaveProperty('items');
});
