import { fingerprint } from '../text/fingerprint.js';
import { collapseSpaces, escapeForRegExp, searchForm } from '../text/words.js';

/** A muted word or phrase. With no `siteId`, it is muted on every site. */
export function toMutedWord(typed, siteId = null) {
  const phrase = collapseSpaces(typed);
  return { id: fingerprint(`muted ${siteId} ${searchForm(phrase)}`), phrase, siteId };
}

/** Makes `isMuted(post, siteId)`: whether its title, author or summary has one of the `words`, whole. */
export function createMuteTest(words) {
  const rules = words.map(({ phrase, siteId }) => {
    const written = escapeForRegExp(searchForm(phrase)).replace(/[ -]/g, String.raw`[\s-]`);
    return {
      siteId,
      pattern: new RegExp(String.raw`(?<![\p{L}\p{N}])${written}(?![\p{L}\p{N}])`, 'u'),
    };
  });
  return ({ title, author, excerpt }, siteId) => {
    const applying = rules.filter((rule) => (rule.siteId ?? siteId) === siteId);
    const text = applying.length > 0 && searchForm(`${title} | ${author ?? ''} | ${excerpt}`);
    return applying.some(({ pattern }) => pattern.test(text));
  };
}
