import { decodeValue, tidyText } from './blocks.js';
import { readAttributes } from './readAttributes.js';

// A lazy picture's `src` is a placeholder, so it comes last.
const LAZY_SOURCES = ['data-src', 'data-lazy-src', 'data-original', 'data-lazy', 'data-url'];
const SOURCE_SETS = ['data-srcset', 'data-lazy-srcset', 'srcset'];
const CANDIDATE = /[\s,]*(\S*[^\s,])(?:\s+([\d.]+)([wx]))?/g;
const LONGEST_ADDRESS = 4000;
// Enough for a phone's screen.
const WANTED_WIDTH = 1000;
const LARGEST_ICON = 100;
const THINNEST_PICTURE = 20;
const LONGEST_ALT = 500;

const DECORATION_NAME = /avatar|emoji|smiley|(?:^|[\s_-])(?:icon|author|badge|spinner)(?![a-z])/i;
const DECORATION_ADDRESS =
  /avatar|\/(?:emojis?|icons?|smilies|~[rf]f?)\/|\/(?:pixel|beacon|track(?:ing)?|open|stat|tr|collect|[\w-]*(?:spacer|blank|placeholder|spinner|transparent|1x1))(?:\.\w+|\/)?(?:\?|$)/i;
const FORMULA_NAME = /(?:^|[\s_-])(?:math|latex|tex|equation)(?![a-z])/i;

export const isFormulaPicture = ({ alt, class: names }) =>
  Boolean(alt && names) && FORMULA_NAME.test(names);

/** The attributes of the picture in a <noscript> or a drawing, if there is one. */
export function pictureInside(markup) {
  const match = /<(?:img|(?:svg:)?image)(?=\s)/i.exec(markup.slice(0, LONGEST_ADDRESS));
  if (!match) return null;
  const { attributes } = readAttributes(markup, match.index + match[0].length);
  return { src: attributes['xlink:href'] ?? attributes.href, ...attributes };
}

/** A picture as a part of the content, or null if it has no address or only decorates the page. */
export function toPicturePart({ attributes, style }, { isWhole, resolvePicture }) {
  const width = pixels(attributes.width);
  const height = pixels(attributes.height);
  const written = sourceOf(attributes, isWhole);
  if (!written) return null;
  if (!isWhole && (style.isClutter || isIcon(attributes) || isDecoration(written))) return null;
  const src = resolvePicture(decodeValue(written).trim());
  if (!src) return null;
  const alt = tidyText(attributes.alt?.slice(0, LONGEST_ALT) ?? '');
  return { type: 'image', text: '', src, alt, ...(width > 0 && height > 0 && { width, height }) };
}

const pixels = (written) =>
  /^\d{1,5}(?:\.\d+)?(?:px)?$/.test(written) ? Math.round(parseFloat(written)) : undefined;

const isAddress = (written) => Boolean(written) && !written.startsWith('data:');

function sourceOf(attributes, isWhole) {
  const { src, source } = attributes;
  if (isWhole && src) return src;
  const firstOf = (names) => names.map((name) => attributes[name]).find(isAddress);
  const set = firstOf(SOURCE_SETS);
  const single = (set && bestOf(set)) || firstOf(LAZY_SOURCES) || (isAddress(src) && src);
  return single || (isAddress(source) && bestOf(source));
}

// The smallest that is wide enough, or else the widest.
function bestOf(sourceSet) {
  let best = null;
  for (const match of sourceSet.slice(0, 2 * LONGEST_ADDRESS).matchAll(CANDIDATE)) {
    const width = (match[2] ?? 1) * (match[3] === 'w' ? 1 : WANTED_WIDTH / 2);
    const isBetter =
      best?.width >= WANTED_WIDTH
        ? width >= WANTED_WIDTH && width < best.width
        : width > best?.width;
    if (!best || isBetter) best = { address: match[1], width };
  }
  return best?.address;
}

/** Whether a picture's size or class marks it as an icon, an avatar, a rule or a tracker. */
export function isIcon(attributes) {
  const { class: names = '', style = '' } = attributes;
  const width = pixels(attributes.width);
  const height = pixels(attributes.height);
  if (width < THINNEST_PICTURE || height < THINNEST_PICTURE) return true;
  if ((width ?? height) <= LARGEST_ICON && (height ?? width) <= LARGEST_ICON) return true;
  return /(?:^|[\s;])(?:width|height) ?: ?\d\d?px/.test(style) || DECORATION_NAME.test(names);
}

const isDecoration = (address) =>
  address.length > LONGEST_ADDRESS || DECORATION_ADDRESS.test(address);
