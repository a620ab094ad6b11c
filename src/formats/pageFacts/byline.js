import { parseDate } from '../../text/parseDate.js';
import { textOf } from '../markup/blocks.js';
import { isWithin } from '../markup/boxes.js';
import { textsOf } from './clues.js';
import { tidyValue } from './declarations.js';

const AUTHOR_KEYS = [
  'author',
  'article:author',
  'citation_author',
  'dc.creator',
  'dcterms.creator',
  'parsely-author',
  'sailthru.author',
];
const DATE_KEY =
  /publish(?!er)|pub.?date|publication.?date|^(?:dc\w*\.)?(?:date|created|issued)(?:\.\w+|created)?$/;
const BY =
  /^(?:.{0,40}?[\s|•·])??(?:(?:written|posted|published|words|story|article) )?(?:by|authors?:)[\s:]+/i;
const OTHER_HAND = /(?:review|edit|check|photo|image|illustrat|sponsor|power|trust|updat)\w* by/i;
const AFTER_NAME =
  /\s+(?:[|•·/–—-]|on|in|at|updated|published|posted|last|reviewed)(?:[\s:].*)?$|,? (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\w*\.? \d.*|[\s,]+\d.*|[\s,|•·]+$/i;
const NOT_A_NAME =
  /^(?:https?:|www\.|@|\W*$|(?:admin\w*|by|authors?|written|posted|published|about|view|read|see|more|all|follow|share|home|the author|meet|our|last|updated|originally)\b|(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec|mon|tue|wed|thu|fri|sat)(?:r?uary|ch|y|[eo]m?ber)?\.?$)|\bby$|:|\d{4}|\S@\S/i;
const MOST_NAME_WORDS = 8;
const WRITTEN_DATE =
  /\b(?:\d\d?(?:st|nd|rd|th)?(?: of)? [a-z]{3,9}\.?,? \d{4}|[a-z]{3,9}\.? \d\d?(?:st|nd|rd|th)?,? \d{4}|\d{4}-\d\d-\d\d|\d\d?[/.-]\d\d?[/.-](?:\d{4}|\d\d))\b/i;
const DATE_IN_ADDRESS = /\/((?:19|20)\d\d[/-]\d\d[/-]\d\d)[/-]/;
const REVISED = /updated|modified|reviewed|revised/i;
const LONGEST_BYLINE = 160;
// In blocks, either side of the headline.
const REACH_ABOVE = 5;
const REACH_BELOW = 15;

/** `{ author, publishedAt }`, from what the page declares or else shows near `top`, a block's index. */
export function findByline({ blocks, clues }, declared, { html, url, top }) {
  const lines = [
    ...blocks.slice(top, top + REACH_BELOW),
    ...blocks.slice(Math.max(0, top - REACH_ABOVE), top).reverse(),
  ]
    .filter(({ length, index }) => length <= LONGEST_BYLINE && index !== top)
    .map(textOf);
  const nearby = clues.filter(({ index }) => index >= top - REACH_ABOVE);
  const shown = { lines, clues: nearby, html, top };
  return {
    author: declaredAuthor(declared) || shownAuthor(shown) || null,
    publishedAt:
      declaredDate(declared) ?? shownDate(shown) ?? toDate(DATE_IN_ADDRESS.exec(url)?.[1]),
  };
}

function firstOf(items, read) {
  for (const item of items) {
    const value = read(item);
    if (value) return value;
  }
  return null;
}

function toName(written) {
  const name = tidyValue(written).replace(BY, '').replace(AFTER_NAME, '');
  return name.length < 2 || NOT_A_NAME.test(name) ? '' : name;
}

function toShownName(written) {
  const name = toName(written);
  return /^\p{Lu}/u.test(name) && name.split(' ').length <= MOST_NAME_WORDS ? name : '';
}

function declaredAuthor({ meta, subjects, entities }) {
  const nameOf = (person) => {
    const id = person?.['@id'];
    return toName(
      person?.name ?? (id && entities.find((each) => each['@id'] === id)?.name) ?? person,
    );
  };
  const namesIn = ({ author }) =>
    [...new Set([author].flat().slice(0, MOST_NAME_WORDS).map(nameOf))].filter(Boolean).join(', ');
  return firstOf(subjects, namesIn) || firstOf(AUTHOR_KEYS, (key) => toName(meta.get(key)));
}

const namesOf = ({ attributes }) => `${attributes.class} ${attributes.itemprop} ${attributes.rel}`;
const isInComments = (clue) =>
  isWithin(clue, ({ role, holdsMain }) => role === 'apart' && !holdsMain);

function shownAuthor({ lines, clues, html, top }) {
  const inClue = (clue) => {
    const isAuthor =
      /author|byline/i.test(namesOf(clue)) || clue.attributes.href?.includes('/author');
    if (!isAuthor || isInComments(clue)) return '';
    const texts = textsOf(clue, html);
    return OTHER_HAND.test(texts[0]) ? '' : firstOf(texts, toShownName);
  };
  const inLine = (line, index) => {
    if (/^(?:(?:written |posted )?by|authors?):?$/i.test(line))
      return toShownName(lines[index + 1]);
    const isByline = /(?:^|[\d|•·–-] ?|written |posted |published )(?:by|authors?:)[\s:]/i.test(
      line,
    );
    return isByline ? toShownName(line.split('\n').find((each) => BY.test(each))) : '';
  };
  return (
    firstOf(
      clues.filter(({ index }) => index < top + REACH_BELOW),
      inClue,
    ) ||
    lines.map(inLine).find(Boolean) ||
    firstOf(clues, inClue)
  );
}

const toDate = (written) => parseDate(tidyValue(written), 'monthFirst');

function declaredDate({ meta, subjects }) {
  return (
    firstOf(subjects, ({ datePublished, dateCreated }) => toDate(datePublished ?? dateCreated)) ??
    firstOf(meta.keys(), (key) => DATE_KEY.test(key) && toDate(meta.get(key)))
  );
}

function shownDate({ lines, clues, html, top }) {
  const inText = (text) => toDate(WRITTEN_DATE.exec(text)?.[0]);
  const inClue = (clue) => {
    const { name, attributes } = clue;
    if ((name !== 'time' && !/date|publish|posted/i.test(namesOf(clue))) || isInComments(clue))
      return null;
    return (
      toDate(attributes.datetime ?? attributes.content) ?? inText(textsOf(clue, html).join(' '))
    );
  };
  const first = clues.filter(
    (clue) => clue.index < top + REACH_BELOW && !REVISED.test(namesOf(clue)),
  );
  return (
    firstOf(first, inClue) ??
    firstOf(lines, (line) => inText(line.split(REVISED)[0])) ??
    firstOf(lines, inText) ??
    firstOf(
      clues.filter(({ name }) => name !== 'a'),
      inClue,
    )
  );
}
