import { MAX_NESTING } from '../../../src/config/limits.js';
import { expectResultOrRefusal } from '../../support/damage.js';
import { article, bytesOf, read, refusalOf } from './importing.js';

const SAVED = '2023-11-14T22:13:20Z';
const bookmarks = (body) => `<!DOCTYPE NETSCAPE-Bookmark-file-1>\n<H1>Lesezeichen</H1>\n${body}`;
const BROWSER = bookmarks(`<DL><p>
  <DT><A HREF="place:sort=8">Most Visited</A>
  <DT><H3 PERSONAL_TOOLBAR_FOLDER="true">Leiste</H3>
  <DL><p>
    <DT><A HREF="https://example.com/a?b=1&copy=2&amp;d=3" ADD_DATE="1700000000">Q &amp; A</A>
    <DD>See <a href="https://example.org/aside">this</a> too
    <DT><H3>Birds</H3>
    <DL><p>
      <DT><H3 FOLDED>Night</H3>
      <DL><p><DT><A ADD_DATE=1700000000000000 HREF='https://example.com/owls'><b>Owls</b></A></DL><p>
      <DT><A HREF="https://example.com/wrens">Wrens</A>
    </DL><p>
  </DL><p>
  <!-- <DT><A HREF="https://example.com/hidden">Hidden</A> -->
  <DT><A HREF="https://example.com/done" TAGS="a>b,linkding:archived">Done</A>
</DL><p>`);

test('reads a browser’s bookmarks into their innermost folders', async () => {
  expect(await read(BROWSER)).toMatchObject({
    articles: [
      article('a?b=1&copy=2&d=3', 'Q & A', SAVED),
      article('owls', 'Owls', SAVED, { folder: 'Night' }),
      article('wrens', 'Wrens', null, { folder: 'Birds' }),
      article('done', 'Done', null, { isArchived: true, tags: ['a>b'] }),
    ],
    failed: [],
  });
});

test('Safari’s root and Reading List are no folders', async () => {
  const file = bookmarks(`<DT><A HREF="https://example.com/a">A</A>
    <DT><H3 id="com.apple.ReadingList">Leseliste</H3><DL><DT><A HREF="https://example.com/b">B</A></DL>`);
  expect((await read(file)).articles).toEqual([article('a', 'A'), article('b', 'B')]);
});

test('reads Pocket’s two lists', async () => {
  const file = `<html><title>Pocket Export</title>
    <h1>Unread</h1><ul><li><a href="https://example.com/a" time_added="1700000000">https://example.com/a</a></li></ul>
    <h1>Read Archive</h1><ul><li><a href="https://example.com/b" time_added="1700000000">B</a></li></ul>`;
  expect((await read(file)).articles).toEqual([
    article('a', '', SAVED),
    article('b', 'B', SAVED, { isArchived: true }),
  ]);
});

test('reads Instapaper’s folders, past titles that weren’t escaped', async () => {
  const file = `<html><title>Instapaper: Export</title>
    <h1>Starred</h1><ol><li><a href="https://example.com/a">Using <script> and <!-- well</a></ol>
    <h1>Birds</h1><ol><li><a href="https://example.com/b">B</a></ol>`;
  expect((await read(file)).articles).toEqual([
    article('a', 'Using <script> and <!-- well'),
    article('b', 'B', null, { folder: 'Birds' }),
  ]);
});

test('a link with an unclosed quote fails alone', async () => {
  const { articles, failed } = await read(
    bookmarks(`<DT><A HREF="https://example.com/a ADD_DATE="1700000000">A</A>
      <DT><A HREF="https://example.com/b">B</A>
      <DT><A HREF="https://example.com/cu`),
  );
  expect(articles).toEqual([article('b', 'B')]);
  expect(failed).toMatchObject([{ row: 1 }, { row: 3 }]);
});

test('only folders count as nesting', async () => {
  const link = '<DT><A HREF="https://example.com/a">A</A><p>';
  expect((await read(bookmarks(link.repeat(MAX_NESTING + 1)))).duplicates).toBe(MAX_NESTING);
  expect((await refusalOf(bookmarks('<DL>'.repeat(MAX_NESTING + 1) + link))).code).toBe('tooDeep');
});

test('gives a result or a refusal however it is damaged', () =>
  expectResultOrRefusal(bytesOf(BROWSER), read));
