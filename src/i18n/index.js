import english from './english.js';

/** The words for `key`, with each {placeholder} filled in from `values`. */
export function t(key, values) {
  return english[key].replace(/\{(\w+)\}/g, (_, name) => values[name]);
}
