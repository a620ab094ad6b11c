import { ItemKind } from '../../config/itemKinds.js';
import { BORROWED_TITLE_LENGTH, MIN_FULL_POST_WORDS } from '../../config/limits.js';
import { Outcome } from '../../config/outcomes.js';
import { describeContent } from '../../database/contents.js';
import { readMarkupSteps } from '../../formats/article/readMarkup.js';
import { withoutTrailer } from '../../formats/feed/aggregators.js';
import { t } from '../../i18n/index.js';
import { surveyFeed } from '../../rules/feedSurvey.js';
import { idOfAddress } from '../../rules/identity.js';
import { looksCutOff, promisesMore } from '../../rules/summaries.js';
import { hostOf, mayFollowLink } from '../../text/addresses.js';
import { EMPTY_CONTENT } from '../../text/content.js';
import { fingerprint } from '../../text/fingerprint.js';
import { judgeLanguage } from '../../text/language.js';
import { excerpt, tidyName } from '../../text/words.js';

/** An entry's body as `{ content, isAggregated, linkedUrl }`. */
export function* readEntry(entry, homeUrl) {
  const { url, author, publishedAt, image } = entry;
  const { markup, isAggregated, linkedUrl } = withoutTrailer(entry.readMarkup());
  const content = yield* readMarkupSteps(markup, url ?? homeUrl);
  return {
    content: Object.assign(content, { author, publishedAt, image: image ?? content.image }),
    isAggregated,
    linkedUrl: linkedUrl ?? entry.linkedUrl,
  };
}

function* readEntryOrNothing({ log }, entry, site) {
  try {
    return yield* readEntry(entry, site.homeUrl);
  } catch (error) {
    // A body past our limits costs its own text, never the feed.
    log.error(`reading a post of ${site.feedUrl}`, error);
    return { content: EMPTY_CONTENT };
  }
}

/** A feed entry as an item, or null when there is nothing in it to read. `survey` is its feed's. */
export function* toPost(app, { entry, key }, site, survey) {
  yield 0;
  const { content, isAggregated, linkedUrl } = yield* readEntryOrNothing(app, entry, site);
  const link = linkedUrl ?? entry.url;
  const url = link && mayFollowLink(link, site.feedUrl) ? link : null;
  const summary = describeContent(content);
  const { wordCount } = summary;
  const isShort = wordCount < MIN_FULL_POST_WORDS;
  if ((isShort && survey.isRecording(entry, url)) || (!url && wordCount === 0)) return null;

  const noteId = fingerprint(`${site.id} ${key}`);
  const title =
    tidyName(entry.title) || excerpt(summary.excerpt, BORROWED_TITLE_LENGTH) || t('item.untitled');
  const note = {
    id: noteId,
    noteId,
    kind: ItemKind.NOTE,
    url,
    title,
    siteName: site.title,
    content,
    ...summary,
  };
  const isOffSite = url && (isAggregated ? wordCount === 0 : survey.isOffSite(url));

  // An aggregator's entry is the article that it points to. A link blog's comes before that article.
  if (isOffSite && wordCount === 0) {
    const article = { ...EMPTY_CONTENT, image: content.image };
    return {
      ...note,
      ...describeContent(article),
      id: idOfAddress(url),
      kind: ItemKind.LINK,
      siteName: hostOf(url),
      outcome: Outcome.PENDING,
      content: article,
    };
  }
  if (isOffSite) return { ...note, outcome: Outcome.PENDING };
  if (!url || isAggregated || (survey.isShared(url) && wordCount > 0))
    return { ...note, outcome: judgeLanguage(content.text) };

  const isIncomplete = isShort
    ? looksCutOff(content, { ...entry, wordCount })
    : promisesMore(content.text);
  // A whole note with no title has no page of its own, only a place on a page of many.
  const mayHaveMore = isIncomplete || (isShort && (entry.title !== '' || wordCount === 0));
  return Object.assign(note, {
    id: idOfAddress(url),
    kind: ItemKind.POST,
    outcome: mayHaveMore ? Outcome.PENDING : judgeLanguage(content.text),
    isIncomplete,
    content: isIncomplete ? { ...content, isIncomplete } : content,
  });
}

/** Whether a feed is a podcast's or a video channel's, with nothing to read. */
export function* hasOnlyEpisodes(app, site, entries) {
  const survey = yield* surveyFeed(site, entries);
  for (const entry of entries) {
    if (!survey.isRecording(entry, entry.url) || (yield* toPost(app, { entry }, site, survey)))
      return false;
  }
  return entries.length > 0;
}
