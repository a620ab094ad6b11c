// What a page says about itself outside its text: <meta>, <link> and JSON-LD.
import { resolveAddress } from '../../text/addresses.js';
import { tidyName } from '../../text/words.js';
import { decodeValue, tidyText } from '../markup/blocks.js';

const ARTICLE_TYPE = /Article|Posting|Report|Recipe|HowTo$|^Blog$/i;
const PAGE_TYPE = /Page|^Review$/;
const MOST_JSON = 1_000_000;
const MOST_ENTITIES = 2000;
const LONGEST_VALUE = 2000;

/** A name or a title as written, fit to show. Anything but a string gives ''. */
export const tidyValue = (written) =>
  typeof written === 'string' ? tidyName(tidyText(written.slice(0, LONGEST_VALUE))) : '';

/** A script's JSON, or null. Sites often leave line breaks inside its strings. */
export function parseJson(text) {
  if (text.length > MOST_JSON) return null;
  try {
    return JSON.parse(text.replaceAll('\n', ' ').replaceAll('\r', ' ').replaceAll('\t', ' '));
  } catch {
    return null;
  }
}

/**
 * Gives `meta` (contents as written, by lower-case name), `links`, `tabTitle`, the `baseUrl`, and
 * from JSON-LD all `entities` and the `subjects`: those that describe this page, articles first.
 */
export function readDeclarations(declarations, url) {
  const meta = new Map();
  const links = [];
  let entities = [];
  let jsonLength = 0;
  let tabTitle;
  let base;
  for (const { name, attributes, text } of declarations) {
    if (name === 'meta' && attributes.content) {
      const keys = [
        attributes.property,
        attributes.name,
        attributes.itemprop,
        attributes['http-equiv'],
      ];
      keys.forEach((key) => {
        if (key && !meta.has(key.toLowerCase())) meta.set(key.toLowerCase(), attributes.content);
      });
    } else if (name === 'link' && attributes.href && attributes.rel) links.push(attributes);
    else if (name === 'base') base ??= attributes.href;
    else if (name === 'title') tabTitle ??= text;
    else if (attributes.type === 'application/ld+json' && (jsonLength += text.length) < MOST_JSON) {
      entities = entities.concat(entitiesIn(parseJson(text)));
    }
  }
  const ofType = (pattern) =>
    entities.filter((entity) => typesOf(entity).some((type) => pattern.test(type)));
  const subjects = [...ofType(ARTICLE_TYPE), ...ofType(PAGE_TYPE)];
  const baseUrl = resolveAddress(decodeValue(base), url) ?? url;
  return { meta, links, tabTitle: tidyValue(tabTitle), baseUrl, entities, subjects };
}

const typesOf = (entity) => [entity['@type']].flat().filter((type) => typeof type === 'string');

function entitiesIn(json) {
  return [json]
    .flat()
    .flatMap((entity) => entity?.['@graph'] ?? entity)
    .slice(0, MOST_ENTITIES)
    .flatMap((entity) => [entity, entity?.mainEntity])
    .filter((entity) => entity?.['@type']);
}

export function findLeadPicture({ meta, subjects, baseUrl }) {
  const [stated] = [subjects[0]?.image].flat();
  const written = [meta.get('og:image'), meta.get('twitter:image'), stated?.url ?? stated].find(
    (each) => typeof each === 'string' && !/(?:logo|favicon)[^/]{0,20}$|\.svg$/i.test(each),
  );
  return resolveAddress(decodeValue(written), baseUrl);
}

/** Phones can't show an SVG icon, and may not show an ICO. */
export function findIcon({ links, baseUrl }) {
  function meritOf({ rel, href, type, sizes }) {
    const isTouch = /apple-touch/i.test(rel);
    const size = Math.min(parseInt(sizes, 10) || (isTouch ? 180 : 16), 180);
    return (
      (isTouch || /png|jpe?g|webp/i.test(`${type} ${href}`) ? 1000 : 0) + size + Number(isTouch)
    );
  }
  const icons = links
    .filter(({ rel }) => /(?:^|\s|touch-)icon/i.test(rel))
    .filter(({ href, type }) => !/svg/i.test(type) && !/\.svg(?:[?#]|$)/i.test(href))
    .sort((one, other) => meritOf(other) - meritOf(one));
  for (const { href } of icons) {
    const address = resolveAddress(decodeValue(href), baseUrl);
    if (address) return address;
  }
  return null;
}
