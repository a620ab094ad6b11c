// Pages that leave a script to draw their text often carry that text elsewhere.
import { parseJson } from './declarations.js';

const BODY_KEY = /body|content|html|text|rendered/i;
const LEAST_LENGTH = 600;
const MOST_VALUES = 20_000;
const MOST_SCRIPTS = 20;

/** What a page shows to a browser without scripts. */
export function noscriptMarkup(declarations) {
  return declarations
    .filter(({ name }) => name === 'noscript')
    .map(({ text }) => `<div>${text}</div>`)
    .join('');
}

/** The article in a page's JSON-LD or page data, as markup. `isOwnTitle` tells it from other posts. */
export function dataMarkup(declarations, isOwnTitle) {
  const waiting = declarations
    .filter(({ name, attributes }) => name === 'script' && attributes.type?.endsWith('json'))
    .slice(0, MOST_SCRIPTS)
    .map(({ text }) => ({ value: parseJson(text), isOwn: null }));
  let best = '';
  for (const { value, isOwn: isOuterOwn } of waiting) {
    if (!value) continue;
    const title = value.headline ?? value.title?.rendered ?? value.title;
    const isOwn = typeof title === 'string' ? isOwnTitle(title) : isOuterOwn;
    for (const key of Object.keys(value).slice(0, MOST_VALUES)) {
      const inner = value[key];
      if (typeof inner === 'object' && waiting.length < MOST_VALUES)
        waiting.push({ value: inner, isOwn });
      if (typeof inner !== 'string' || inner.length < Math.max(LEAST_LENGTH, best.length)) continue;
      if (isOwn ? BODY_KEY.test(key) : isOwn === null && key === 'articleBody') best = inner;
    }
  }
  return asMarkup(best);
}

function asMarkup(text) {
  if (/<(?:p|br|div)\b/i.test(text)) return text;
  // Entities are often left in this text, so only its brackets are escaped.
  return text.replaceAll('<', '&lt;').replaceAll('\n', '<p>');
}
