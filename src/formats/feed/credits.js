import { resolveAddress } from '../../text/addresses.js';
import { tidyName } from '../../text/words.js';
import { fieldsOf, findField, readAttribute, readTitle, readValue } from './fields.js';

const AUTHORS = ['dc:creator', 'author', 'atom:author'];
const ATOM_NAME = /<(?:\w+:)?name>(.{0,300}?)<\/(?:\w+:)?name>/s;
// RSS writes an author as "jo@example.com (Jo March)".
const MAIL_ADDRESS = /^\S+@\S+\s*\((.*)\)$|(?<!\S)\S+@\S+\.\S+/;

/** The names of an entry's or feed's authors, or null. */
export function readAuthor({ children }, fields) {
  const first = findField(fields, AUTHORS);
  if (!first) return null;
  const names = children
    .filter(({ name }) => name === first.name)
    .map((author) =>
      readTitle({ ...author, source: ATOM_NAME.exec(author.source)?.[1] ?? author.source }),
    )
    .map((name) => tidyName(name).replace(MAIL_ADDRESS, '$1').trim());
  return tidyName(names.filter(Boolean).join(', ')) || null;
}

/** The address of the picture among an entry's `attachments`, or null. */
export function readImage(attachments, base) {
  if (attachments.length === 0) return null;
  const elements = attachments.flatMap((each) =>
    each.name === 'media:group' ? each.children : each,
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
    findField(fieldsOf(channel), ['icon', 'webfeeds:icon']) ??
    (image && findField(fieldsOf(image), ['url']));
  return resolveAddress(readValue(field), base);
}
