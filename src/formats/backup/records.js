import { ItemKind } from '../../config/itemKinds.js';
import { Outcome } from '../../config/outcomes.js';
import { BLOCK_TYPES, RANGE_TYPES } from '../../text/content.js';
import {
  address,
  anyObject,
  flag,
  fraction,
  listOf,
  matching,
  oneOf,
  optional,
  shape,
  text,
  time,
  whole,
  withDefault,
} from './fieldReaders.js';

// These fields are the format: no others are written or read. A field with a default may be
// missing, and so every field that a later version adds must have one.

export const id = matching(/^[\w-]+$/);
const fileName = matching(/^[\w-]+\.[a-z]+$/);
const base64 = matching(/^[A-Za-z\d+/]*={0,2}$/);
const day = matching(/^\d{4}-\d\d-\d\d$/);
const no = withDefault(flag, false);
const zero = withDefault(whole, 0);
const span = { start: whole, end: whole };
const omissible = (read) => withDefault(read, undefined);

const block = shape({
  type: oneOf(BLOCK_TYPES),
  ...span,
  isSpoken: flag,
  level: omissible(whole),
  number: omissible(whole),
  hasHeader: omissible(flag),
  src: omissible(text),
  alt: omissible(text),
  width: omissible(whole),
  height: omissible(whole),
});

// As text/packedContent.js packs it.
const content = shape({
  text,
  blocks: listOf((each) => (Array.isArray(each) ? [whole(each[0]), whole(each[1])] : block(each))),
  ranges: listOf(shape({ type: oneOf(RANGE_TYPES), ...span, href: omissible(address) })),
  sections: optional(listOf(shape({ title: text, level: whole, start: whole }))),
  author: optional(text),
  publishedAt: optional(time),
  image: optional(text),
  isIncomplete: no,
  linkedFrom: optional(whole),
  isPlain: no,
});

export const RECORDS = {
  prefs: shape({ prefs: anyObject }),
  deletion: shape({ key: id, deletedAt: whole }),
  folder: shape({ name: text, key: optional(id), changedAt: zero }),
  site: shape({
    id: optional(id),
    feedUrl: address,
    login: optional(base64),
    homeUrl: address,
    title: text,
    topic: optional(text),
    playFirst: no,
    saveEvery: no,
    isLeftOut: no,
    groupName: optional(text),
    changedAt: zero,
    followedAt: optional(whole),
    lastSuccessAt: optional(whole),
    newestPostAt: optional(time),
    seenEntries: listOf(text),
  }),
  mutedWord: shape({ id, phrase: text, siteId: optional(id), addedAt: zero }),
  icon: shape({ host: text, src: address }),
  item: shape({
    id,
    kind: oneOf(Object.values(ItemKind)),
    url: optional(address),
    fileName: optional(fileName),
    title: text,
    isTitleProvisional: no,
    siteName: text,
    outcome: withDefault(oneOf(Object.values(Outcome)), Outcome.PENDING),
    wantsText: no,
    savedAt: optional(time),
    folder: optional(text),
    isPassed: no,
    isHeard: no,
    isDropped: no,
    isDeleted: no,
    snoozedUntil: optional(whole),
    changedAt: zero,
    position: zero,
    progress: withDefault(fraction, 0),
    placedAt: zero,
    readingPosition: zero,
    author: optional(text),
    tags: optional(text),
    passages: listOf(shape({ id, ...span, text, keptAt: zero })),
    aliases: listOf(text),
    listings: listOf(shape({ siteId: id, listedAt: time })),
    content: optional(content),
  }),
  // A kept file comes in parts, in order.
  file: shape({ fileName, base64, isLast: no }),
  picks: shape({ date: day, itemIds: listOf(id) }),
  queue: shape({
    entries: listOf(shape({ id, isByHand: no })),
    playedOn: optional(day),
  }),
};
