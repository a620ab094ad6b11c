import { ItemKind } from '../../config/itemKinds.js';
import { MIN_FULL_POST_WORDS } from '../../config/limits.js';
import { Outcome } from '../../config/outcomes.js';
import { describeContent } from '../../database/contents.js';
import { readMarkup } from '../../formats/article/readMarkup.js';
import { t } from '../../i18n/index.js';
import { idOfAddress } from '../../rules/identity.js';
import { looksCutOff, promisesMore } from '../../rules/summaries.js';
import { isMediaAddress, mayFollowLink } from '../../text/addresses.js';
import { EMPTY_CONTENT } from '../../text/content.js';
import { fingerprint } from '../../text/fingerprint.js';
import { isEnglish } from '../../text/language.js';
import { excerpt, tidyName } from '../../text/words.js';

const BORROWED_TITLE_LENGTH = 70;

/** An entry's body as content, with what the feed says about it. */
export function readEntryContent(
  { readMarkup: markupOf, url, author, publishedAt, image },
  homeUrl,
) {
  const content = readMarkup(markupOf(), url ?? homeUrl);
  return { ...content, author, publishedAt, image: image ?? content.image };
}

/** A feed entry as an item, or null when there is nothing in it to read. */
export function toPost({ log }, { entry, key }, { site, isLinkShared }) {
  const url = entry.url && mayFollowLink(entry.url, site.feedUrl) ? entry.url : null;
  let content = EMPTY_CONTENT;
  try {
    content = readEntryContent(entry, site.homeUrl);
  } catch (error) {
    // A body past our limits costs its own text, never the feed.
    log.error(`reading a post of ${site.feedUrl}`, error);
  }
  const { wordCount, excerpt: opening } = describeContent(content);
  const isShort = wordCount < MIN_FULL_POST_WORDS;
  const isMedia = entry.hasMedia || (url && isMediaAddress(url));
  if ((isMedia && isShort) || (!url && wordCount === 0)) return null;

  const isNote = !url || (isLinkShared(url) && wordCount > 0);
  const isIncomplete = isShort
    ? looksCutOff(content, { ...entry, wordCount })
    : promisesMore(content.text);
  const mayHaveMore = !isNote && (isShort || isIncomplete);
  const noteId = fingerprint(`${site.id} ${key}`);
  return {
    id: isNote ? noteId : idOfAddress(url),
    noteId,
    kind: isNote ? ItemKind.NOTE : ItemKind.POST,
    url,
    title: tidyName(entry.title) || excerpt(opening, BORROWED_TITLE_LENGTH) || t('item.untitled'),
    siteName: site.title,
    excerpt: opening,
    outcome: mayHaveMore ? Outcome.PENDING : judgeLanguage(content),
    content: { ...content, isIncomplete: mayHaveMore && isIncomplete },
  };
}

const judgeLanguage = ({ text }) => (isEnglish(text) ? Outcome.OK : Outcome.NON_ENGLISH);
