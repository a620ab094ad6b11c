import { readPage } from '../../support/documents.js';
import { HEADLINE, PAGE_URL, STORY, TITLE, paragraphs } from './pages.js';

const meta = (property, content) => `<meta property="${property}" content="${content}">`;
const SITE = meta('og:site_name', 'Quay &amp; Co');

test.each([
  [
    'a declared site after it',
    `${SITE}<title>${TITLE} - Quay &amp; Co</title>`,
    TITLE,
    'Quay & Co',
  ],
  [
    'a declared site before it',
    `${SITE}<title>Quay &amp; Co | ${TITLE}</title>`,
    TITLE,
    'Quay & Co',
  ],
  ["the host's name after it", `<title>${TITLE} – The Harbour</title>`, TITLE, 'The Harbour'],
  ['more than the headline', `<title>${TITLE} - News - Quay</title>${HEADLINE}`, TITLE, ''],
  ['a dash of its own', '<title>Ferries - a history</title>', 'Ferries - a history', ''],
  ['only the site in it', `${SITE}<title>Quay &amp; Co</title>${HEADLINE}`, TITLE, 'Quay & Co'],
  ['a form for sharing', `<title>Latest</title>${meta('og:title', TITLE)}`, TITLE, ''],
  ["an icon's title before it", `<svg><title>Search</title></svg>${HEADLINE}`, TITLE, ''],
  [
    'a plain line that repeats it',
    '<title>Is it back?</title><p><b>Is it back?</b></p>',
    'Is it back?',
    '',
  ],
])('a title with %s', (_, markup, title, siteName) => {
  expect(readPage(markup + paragraphs(), PAGE_URL)).toMatchObject({ title, siteName, text: STORY });
});
