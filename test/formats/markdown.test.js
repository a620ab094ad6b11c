import { prose } from '../support/content.js';
import { expectResultOrRefusal } from '../support/damage.js';
import { bytesOf, outlineOf, readFile } from '../support/readFile.js';

const read = (text) => readFile('md', text, { url: 'https://example.com/notes/tides.md' });

const NOTES = `---
title: "Tides: a guide"
authors:
  - Ann Alder
date: 2025-03-04T10:00:00Z
---

# Tides: A Guide

The tide goes *out* twice[^1] a
day. See the [table](table.html).

## Kit

- Boots
  1. Left

> Mind the mud.

\`\`\`js
wait();
\`\`\`

![A chart](chart.png)

[^1]: Nearly twice.
`;

test.each(['\n', '\r\n'])('reads front matter and structure with %j', async (lineEnd) => {
  const document = await read(NOTES.replaceAll('\n', lineEnd));
  expect(document).toMatchObject({
    state: 'ok',
    title: 'Tides: a guide',
    author: 'Ann Alder',
    publishedAt: '2025-03-04T10:00:00.000Z',
    image: 'https://example.com/notes/chart.png',
  });
  expect(outlineOf(document)).toEqual([
    'paragraph: The tide goes out twice a day. See the table.',
    'heading: Kit',
    'item: Boots',
    'item: Left',
    'quote: Mind the mud.',
    'code: wait();',
    'image: ',
    'note: Nearly twice.',
  ]);
  expect(document.content.ranges[1].href).toBe('https://example.com/notes/table.html');
});

test.each([
  ['# Salt &amp; *sand*\n\nWords.', 'Salt & sand'],
  ["+++\ntitle = 'Tides'\n+++\nWords.", 'Tides'],
  ['Words.\n\n# Later', ''],
])('the title of %j is %j', async (text, title) => {
  expect((await read(text)).title).toBe(title);
});

test('with no blank lines, a line that ends a sentence ends its paragraph', async () => {
  expect((await read('The tide is **out**.\nThe boats sit\nin the mud.')).text).toBe(
    'The tide is out.\n\nThe boats sit in the mud.',
  );
});

test('in a long text, code and tables stay unspoken and links find their definitions', async () => {
  const code = `\`\`\`\n${'wait();\n\n# again\n'.repeat(2000)}\`\`\``;
  const table = `| Day | Tide |\n| --- | --- |\n${'| Monday | Low |\n'.repeat(2000)}`;
  const picture = `![](data:image/png;base64,${'AbCd'.repeat(10_000)})`;
  const parts = [
    'See [this][Chart].',
    code,
    table,
    picture,
    prose(3000),
    '[chart]: https://example.org/',
  ];
  const { text, content } = await read(parts.join('\n\n'));
  expect(text).toBe(`See this.\n\n${prose(3000)}`);
  expect(content.ranges[0].href).toBe('https://example.org/');
});

test('gives a result or a refusal however it is damaged', () =>
  expectResultOrRefusal(bytesOf(NOTES), read));
