import { MAX_NESTING } from '../../../src/config/limits.js';
import { t } from '../../../src/i18n/index.js';
import { expectResultOrRefusal } from '../../support/damage.js';
import { article, bytesOf, read, refusalOf, savedTextOf } from './importing.js';

const SAVED = '2023-11-14T22:13:20Z';
const url = 'https://example.com/owls';
const title = 'Owls';
const tags = ['birds', 'night'];
const readJson = (value) => read(JSON.stringify(value, null, 2));

const WALLABAG = {
  is_archived: 1,
  tags,
  title,
  url,
  content: '<p>Owls hunt at night.</p>',
  created_at: '2023-11-14T23:13:20+0100',
  published_by: ['Ann Alder'],
};

test.each([
  [
    'wallabag',
    [WALLABAG],
    { isArchived: true, tags, author: 'Ann Alder', content: expect.any(Object) },
  ],
  [
    'Pinboard',
    [
      {
        href: url,
        description: title,
        extended: 'A note',
        time: SAVED,
        toread: 'yes',
        tags: 'birds night',
      },
    ],
    { tags },
  ],
  [
    'Pinboard’s read links',
    [{ href: url, description: title, time: SAVED, toread: 'no' }],
    { isArchived: true },
  ],
  [
    'Omnivore',
    [
      {
        slug: 'owls',
        title,
        description: 'About',
        author: null,
        url,
        state: 'Active',
        labels: tags,
        savedAt: SAVED,
      },
    ],
    { tags },
  ],
  [
    'a list inside an object',
    {
      url: 'https://app.example/',
      saves: [{ url, title, addedAt: 1700000000, readAt: 1700000001, tags: [{ label: 'birds' }] }],
    },
    { isArchived: true, tags: ['birds'] },
  ],
  [
    'a link one level down',
    { bookmarks: [{ title, createdAt: 1700000000, content: { type: 'link', url } }] },
    {},
  ],
  [
    'folders',
    {
      children: [{ title: 'Birds', children: [{ title, uri: url, dateAdded: 1700000000000000 }] }],
    },
    { folder: 'Birds' },
  ],
  ['one save', { url, title, time: SAVED }, {}],
])('reads %s', async (_, value, rest) => {
  expect(await readJson(value)).toEqual({
    feeds: [],
    articles: [article('owls', title, SAVED, rest)],
    duplicates: 0,
    failed: [],
  });
});

test('reads an object on each line', async () => {
  expect((await read(`{"url":"${url}"}\n{"url":"${url}/2"}\n`)).articles).toHaveLength(2);
});

test('keeps markup and plain text, but not wallabag’s notice of failure', async () => {
  const texts = [
    '<p>Owls &amp; wrens.</p>',
    'Owls hunt.\nWrens sing.',
    "wallabag can't retrieve contents for this article.",
    '',
  ];
  const { articles } = await readJson(
    texts.map((content, index) => ({ url: `${url}/${index}`, content })),
  );
  expect(articles.map(savedTextOf)).toEqual([
    'Owls & wrens.',
    'Owls hunt.\n\nWrens sing.',
    undefined,
    undefined,
  ]);
});

test('lists the entries it can’t use', async () => {
  expect(
    (await readJson([{ title: 'Note' }, null, { title: 'Blank', url: null }, { url }])).failed,
  ).toEqual([
    { row: 1, value: 'Note', reason: t('import.noAddress') },
    { row: 2, value: 'Blank', reason: t('import.noAddress') },
  ]);
});

test('in a long list whose inner objects start like the saves, each keeps its own text', async () => {
  const saves = Array.from({ length: 2000 }, (_, id) => ({
    id,
    url: `${url}/${id}`,
    content: `Owl number ${id} said {"id"}.`,
    tags: [{ id: 1, label: 'birds' }],
  }));
  expect((await read(JSON.stringify(saves))).articles.map(savedTextOf)).toEqual(
    saves.map(({ content }) => content),
  );
});

test('refuses nesting past the limit', async () => {
  const depth = MAX_NESTING + 2;
  expect((await refusalOf(`${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`)).code).toBe('tooDeep');
});

test('gives a result or a refusal however it is damaged', () =>
  expectResultOrRefusal(bytesOf(JSON.stringify([WALLABAG, WALLABAG])), read));
