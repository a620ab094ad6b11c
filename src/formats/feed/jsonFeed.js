import { MAX_FEED_ENTRIES } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { isMediaType, resolveAddress } from '../../text/addresses.js';
import { parseDate } from '../../text/parseDate.js';
import { mapInSteps } from '../../text/steps.js';
import { plainTextAsMarkup, sampleOf, tidyTitle } from './fields.js';
import { keepNewest } from './newest.js';

const asText = (value) =>
  typeof value === 'string' || typeof value === 'number' ? `${value}` : '';

export function* parseJsonFeed(json, feedUrl) {
  const feed = parseJson(json);
  if (!asText(feed.version).includes('jsonfeed') || !Array.isArray(feed.items)) {
    throw new AppError('notAFeed');
  }
  const listed = feed.items.filter((item) => item && typeof item === 'object');
  const items = yield* keepNewest(listed, MAX_FEED_ENTRIES, readDate);
  return {
    title: tidyTitle(asText(feed.title)),
    homeUrl: resolveAddress(asText(feed.home_page_url), feedUrl),
    icon: resolveAddress(asText(feed.icon) || asText(feed.favicon), feedUrl),
    entries: yield* mapInSteps(items, (item) => readItem(item, feed, feedUrl)),
  };
}

function parseJson(json) {
  try {
    return JSON.parse(json);
  } catch (cause) {
    const isCutShort = json.includes('jsonfeed') && !json.endsWith('}');
    throw new AppError(isCutShort ? 'feedCutShort' : 'notAFeed', {}, { cause });
  }
}

const readDate = (item) =>
  parseDate(asText(item.date_published)) ?? parseDate(asText(item.date_modified));

function readAuthor({ authors, author }) {
  const names = [authors ?? author].flat().map((person) => asText(person?.name));
  return tidyTitle(names.filter(Boolean).join(', ')) || null;
}

function readItem(item, feed, feedUrl) {
  const body = asText(item.content_html) || asText(item.content_text);
  const link = asText(item.url) || asText(item.external_url);
  return {
    guid: asText(item.id) || null,
    url: resolveAddress(link, feedUrl) ?? resolveAddress(asText(item.id)),
    title: tidyTitle(asText(item.title)),
    publishedAt: readDate(item),
    author: readAuthor(item) ?? readAuthor(feed),
    image: resolveAddress(asText(item.image) || asText(item.banner_image), feedUrl),
    hasOnlySummary: !body,
    bodySample: sampleOf(body || asText(item.summary)),
    linkedUrl: resolveAddress(asText(item.external_url), feedUrl),
    hasMedia: [item.attachments].flat().some((file) => isMediaType(asText(file?.mime_type))),
    readMarkup: () =>
      asText(item.content_html) ||
      plainTextAsMarkup(asText(item.content_text) || asText(item.summary)),
  };
}
