import { MAX_FEED_ENTRIES } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { hostOf, isMediaType, resolveAddress } from '../../text/addresses.js';
import { parseDate } from '../../text/parseDate.js';
import { mapInSteps } from '../../text/steps.js';
import { readAuthor, readIcon, readImage } from './credits.js';
import {
  fieldsOf,
  findField,
  readAttribute,
  readBody,
  readTitle,
  readValue,
  sampleOf,
} from './fields.js';
import { keepNewest } from './newest.js';
import { parseXml } from './xmlTree.js';

// RSS 2.0, RSS 1.0 and Atom borrow each other's fields, so one list of names serves them all.
const ROOT = /^(?:\w+:)?(?:rss|feed|rdf)$/;
const TITLES = ['title', 'dc:title', 'atom:title'];
const GUIDS = ['guid', 'id'];
const FULL_BODIES = ['content:encoded', 'content', 'atom:content', 'a10:content'];
const SUMMARIES = ['description', 'summary', 'dc:description', 'atom:summary', 'itunes:summary'];
const EPISODE_FIELD = /^(?:itunes:(?:duration|episode|season)|yt:videoid)/;
const DATES = [
  ...['pubdate', 'published', 'atom:published', 'issued', 'dcterms:issued', 'dc:date'],
  ...['created', 'dcterms:created'],
  ...['updated', 'atom:updated', 'a10:updated', 'modified', 'dcterms:modified'],
];

export function* parseXmlFeed(xml, feedUrl) {
  const root = findRoot(yield* parseXml(xml, keepNewerHalf));
  if (!root) throw new AppError('notAFeed');
  if (!root.isClosed) throw new AppError('feedCutShort');
  if (root.name.endsWith(':feed')) dropPrefix(root, root.name.slice(0, -'feed'.length));
  const channel =
    root.name === 'feed' ? root : root.children.find(({ name }) => name === 'channel');
  if (!channel) throw new AppError('notAFeed');

  const base = baseOf(channel, channel === root ? feedUrl : baseOf(root, feedUrl));
  const homeUrl = readLink(channel, base);
  // RSS is often served from another host than the site that its relative links belong to.
  const isAway =
    !base || (channel !== root && base === feedUrl && homeUrl && hostOf(homeUrl) !== hostOf(base));
  // In Atom, the feed's author wrote every entry that names no other.
  const author = channel === root ? readAuthor(root, fieldsOf(root)) : null;
  const entries = yield* keepNewest(findEntries(root, []), MAX_FEED_ENTRIES, dateOf);
  return {
    title: readTitle(findField(fieldsOf(channel), TITLES)),
    homeUrl,
    icon: readIcon(channel, base),
    entries: yield* mapInSteps(entries, (entry) =>
      readEntry(entry, isAway ? homeUrl : base, author),
    ),
  };
}

const dateOf = (element) => readDate(fieldsOf(element));

const isEntry = ({ name }) => name === 'item' || name === 'entry';

function* keepNewerHalf(children) {
  const entries = children.filter(isEntry);
  const newer = yield* keepNewest(entries, Math.ceil(entries.length / 2), dateOf);
  return children.filter((child) => !isEntry(child)).concat(newer);
}

// A server's warnings, printed above the feed, can leave tags open around it.
function findRoot(element) {
  if (ROOT.test(element.name)) return element;
  if (element.name === 'html') return undefined;
  return element.children.map(findRoot).find(Boolean);
}

function dropPrefix(element, prefix) {
  if (element.name.startsWith(prefix)) element.name = element.name.slice(prefix.length);
  for (const child of element.children) dropPrefix(child, prefix);
}

// An entry that is never closed holds the ones after it.
function findEntries(parent, found) {
  parent.children.forEach((child) => {
    if (isEntry(child)) found.push(child);
    if (child.children.length > 0) findEntries(child, found);
  });
  return found;
}

function readEntry(entry, feedBase, feedAuthor) {
  const fields = fieldsOf(entry);
  const attachments = entry.children.filter(isAttachment);
  const guidField = findField(fields, GUIDS);
  const guid = readValue(guidField) || readAttribute(entry, 'rdf:about') || null;
  const guidIsLink = guidField?.attributes.ispermalink !== 'false';
  const full = findField(fields, FULL_BODIES);
  const summary = findField(fields, SUMMARIES);
  const base = baseOf(entry, feedBase);
  return {
    guid,
    url: readLink(entry, base) ?? (guidIsLink ? resolveAddress(guid) : null),
    title: readTitle(findField(fields, TITLES)),
    publishedAt: readDate(fields),
    author: readAuthor(entry, fields) ?? feedAuthor,
    image: readImage(attachments, base),
    isEpisode: attachments.some(({ name }) => EPISODE_FIELD.test(name)),
    hasMedia: attachments.some(isMedia),
    // RSS has one field for both, but Atom's summary is never the post.
    hasOnlySummary: !full && summary?.name === 'summary',
    bodySample: sampleOf((full ?? summary)?.source ?? ''),
    readMarkup: () => readLongestBody(full, summary),
  };
}

function readLongestBody(full, summary) {
  const isStub = summary?.source.length > 2 * full?.source.length;
  return (!isStub && readBody(full)) || readBody(summary);
}

function readDate(fields) {
  for (const name of DATES) {
    const date = parseDate(readValue(fields.get(name)));
    if (date) return date;
  }
  return null;
}

// Atom lists replies, enclosures and other renderings as links too. No rel means "alternate".
function readLink(parent, base) {
  let other = null;
  for (const link of parent.children) {
    if (link.name !== 'link' && link.name !== 'atom:link') continue;
    const { rel = 'alternate', type = 'html' } = link.attributes;
    if (rel !== 'alternate') continue;
    const url = resolveAddress(readAttribute(link, 'href') ?? readValue(link), baseOf(link, base));
    if (url && link.name === 'link' && type.includes('html')) return url;
    other ??= url;
  }
  return other;
}

function baseOf(element, outerBase) {
  return resolveAddress(readAttribute(element, 'xml:base'), outerBase) ?? outerBase;
}

const isAttachment = ({ source, attributes }) => !source || 'url' in attributes;

function isMedia({ name, attributes }) {
  const isEnclosure = name === 'enclosure' || attributes.rel === 'enclosure';
  return name === 'yt:videoid' || (isEnclosure && isMediaType(attributes.type));
}
