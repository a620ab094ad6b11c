import { HEADLINE, paragraphs, read, readArticle } from './pages.js';

const TEASER = paragraphs(0, 1);
const WHOLE = paragraphs();
const NOTICE = '<div><h2>Subscribe to continue reading</h2></div>';
const data = (fields) => `<script type="application/ld+json">${JSON.stringify(fields)}</script>`;
const FLAG = data({ isAccessibleForFree: false });

test.each([
  'This post is for paid subscribers',
  'This post is for paying subscribers only',
  'The rest of this article is available to members.',
  'Keep reading with a 7-day free trial',
  'Create an account to read the full story.',
  'To continue reading, please log in.',
])('“%s” ends a teaser of any length', (notice) => {
  for (const teaser of [TEASER, WHOLE]) {
    expect(readArticle(`${teaser}<aside><h2>${notice}</h2></aside>`).state).toBe('paywall');
  }
});

test.each([
  ['a flagged teaser', TEASER, FLAG],
  ['a flagged page with no text', '', FLAG],
  ['a teaser in a locked tier', TEASER, '<meta property="article:content_tier" content="locked">'],
  [
    'a teaser above a gate',
    `${TEASER}<div class="paywall"><a href="/join">See plans</a></div>`,
    '',
  ],
  ['flagged text that trails off', `${WHOLE}<p>And then the…</p>`, FLAG],
  ['a fraction of the stated words', WHOLE, data({ isAccessibleForFree: 'False', wordCount: 900 })],
])('%s is a paywall', (_, inside, head) => {
  expect(readArticle(inside, head).state).toBe('paywall');
});

test.each([
  ['a flag', WHOLE, FLAG],
  [
    'a story about paywalls',
    `${WHOLE}<p>Its paywall says “Subscribe to continue reading”.</p>`,
    '',
  ],
  ['a free newsletter', `${WHOLE}<aside>Subscribe to our free weekly letter.</aside>`, ''],
  ['a sign-in link', `${WHOLE}<div>Already a subscriber? Sign in</div>`, ''],
  ['a gate that holds the rest', `${TEASER}<div class="paywall">${WHOLE}</div>${NOTICE}`, FLAG],
  ['a notice before the rest', `${WHOLE}${NOTICE}${paragraphs(3)}`, ''],
  ['a notice after all the stated words', WHOLE + NOTICE, data({ wordCount: 205 })],
  ['a dialog', `${WHOLE}<div role="dialog">${NOTICE}</div>`, ''],
])('whole text with %s is readable', (_, inside, head) => {
  expect(readArticle(inside, head).state).toBe('ok');
});

test('a short, whole item on a site that has a paywall is only too short', () => {
  const menu = `<div class="paywall-login">Log in</div><ul>${'<li><a href="/">News</a>'.repeat(8)}</ul>`;
  expect(read(`${menu}<article>${HEADLINE}${TEASER}</article>`).state).toBe('tooShort');
});
