import { resolveAddress } from '../../text/addresses.js';
import { tidyName } from '../../text/words.js';
import { findField, readAttribute, readTitle, readValue } from './fields.js';

const AUTHORS = ['dc:creator', 'author', 'atom:author'];
const ATOM_NAME = /<(?:\w+:)?name>(.{0,300}?)<\/(?:\w+:)?name>/s;
// RSS writes an author as "jo@example.com (Jo March)".
const MAIL_ADDRESS = /^\S+@\S+\s*\((.*)\)$|(?<!\S)\S+@\S+\.\S+/;

/** The names of an entry's or feed's authors, or null. */
export function readAuthor({ children }) {
  for (const tag of AUTHORS) {
    const names = children
      .filter(({ name }) => name === tag)
      .map((author) =>
        readTitle({ ...author, source: ATOM_NAME.exec(author.source)?.[1] ?? author.source }),
      )
      .map((name) => tidyName(name).replace(MAIL_ADDRESS, '$1').trim())
      .filter(Boolean);
    if (names.length > 0) return tidyName(names.join(', '));
  }
  return null;
}

/** The address of the picture that an entry comes with, or null. */
export function readImage({ children }, base) {
  const elements = children.flatMap((child) =>
    child.name === 'media:group' ? child.children : child,
  );
  const picture =
    elements.find(isPicture) ?? elements.find(({ name }) => name === 'media:thumbnail');
  return picture
    ? resolveAddress(readAttribute(picture, 'url') ?? readAttribute(picture, 'href'), base)
    : null;
}

function isPicture({ name, attributes: { rel, type = '', medium, url = '' } }) {
  const isAttached = name === 'enclosure' || name === 'media:content' || rel === 'enclosure';
  // WordPress attaches the author's avatar to every post.
  return (
    isAttached && (medium === 'image' || type.startsWith('image/')) && !url.includes('/avatar/')
  );
}

/** The address of a feed's own icon, or null. */
export function readIcon(channel, base) {
  const image = channel.children.find(({ name }) => name === 'image');
  const field =
    findField(channel, ['icon', 'webfeeds:icon']) ?? (image && findField(image, ['url']));
  return resolveAddress(readValue(field), base);
}
