import { wordSet } from '../../text/words.js';

export const HEADINGS = wordSet('h1 h2 h3 h4 h5 h6');

export const BLOCKS = wordSet(`
  address article aside blockquote body caption center dd details dialog div dl dt fieldset
  figcaption figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr legend li main menu nav ol p pre
  section summary table tbody td tfoot th thead tr ul
`);

export const VOIDS = wordSet(`
  area base basefont br col embed frame hr img input link meta param source spacer track wbr
`);

/** What these hold is handed over as written, and not read as part of the page. */
export const RAW = wordSet('iframe math noembed noscript script style svg textarea title xmp');

/** What these hold is not part of an article's prose. */
export const CONTROLS = wordSet('audio button canvas datalist object rp rt select template video');

/** For each tag whose end may be left out, the tags that end it by starting. */
export const ENDED_BY = new Map([
  ['p', BLOCKS],
  ['li', wordSet('li')],
  ['tr', wordSet('tr tbody tfoot')],
  ['thead', wordSet('tbody tfoot')],
  ['caption', wordSet('tr thead tbody')],
  ...['dd', 'dt'].map((name) => [name, wordSet('dd dt')]),
  ...['td', 'th'].map((name) => [name, wordSet('td th tr tbody tfoot')]),
  ...[...HEADINGS].map((name) => [name, HEADINGS]),
]);
