import { ItemKind } from '../../src/config/itemKinds.js';
import { findSite } from '../../src/database/sites.js';
import { readPage } from '../../src/formats/article/readPage.js';
import { formatOfFile } from '../../src/formats/documents.js';
import { parseFeed } from '../../src/formats/feed/parseFeed.js';
import { t } from '../../src/i18n/index.js';
import { followSite } from '../../src/jobs/feeds/follow.js';
import { storeFeed } from '../../src/jobs/feeds/storeFeed.js';
import { saveLink, saveNewItem } from '../../src/jobs/library/save.js';
import { findDocumentFormat } from '../../src/jobs/transfer/examineFile.js';
import { refuseIfLarger } from '../../src/text/bytes.js';
import { spokenText } from '../../src/text/content.js';
import { decodeText } from '../../src/text/decoding.js';
import { splitSentences } from '../../src/text/sentences.js';
import { latest } from '../../test/support/seed.js';
import { readWholeImport } from '../../test/support/transfer.js';
import { describeDocument, describeFeed, isoDate } from './describe.js';
import { listenTo, openThrowawayApp, textsOf, withSpoken } from './throwawayApp.js';

// Never requested: the app that speaks a file is offline.
const NO_ADDRESS = 'https://example.com/saved';

async function speakSaved(save) {
  const app = await openThrowawayApp({ isOnline: false });
  return { spoken: textsOf(await listenTo(app, [await save(app)])) };
}

async function speakFeed(feed, items, feedUrl = NO_ADDRESS) {
  const app = await openThrowawayApp({ isOnline: false });
  const site = await findSite(app.db, (await followSite(app, { feedUrl })).id);
  // With no dates, none is too old to add.
  const entries = feed.entries.map((entry) => ({ ...entry, publishedAt: null }));
  await storeFeed(app, site, { feed: { ...feed, entries }, check: { confirmedAt: 0 } });
  const posts = await latest(app);
  const ids = items.map(({ url }) => posts[0]?.url === url && posts.shift().id);
  return withSpoken(app, items, ids);
}

async function inspectDocument(format, bytes, { name, url, contentType, isSpoken }) {
  refuseIfLarger(bytes.length, format.maxBytes);
  const document = await format.read(bytes, { url, contentType });
  const item = {
    ...document,
    id: 'file',
    kind: ItemKind.FILE,
    fileName: `file.${format.extension}`,
    title: document.title || name,
    siteName: document.siteName || t(`item.${format.extension}Site`),
  };
  return {
    ...describeDocument(document),
    ...(isSpoken && (await speakSaved((app) => saveNewItem(app, item)))),
  };
}

function describeArticle({ content, ...article }) {
  return {
    ...article,
    savedAt: isoDate(article.savedAt),
    text: content ? spokenText(content) : null,
  };
}

/** For each kind of file, a function from its bytes to what the app reads in them. */
export const fileInspectors = {
  async feed(bytes, { url, contentType, isSpoken }) {
    const feed = parseFeed(decodeText(bytes, contentType), url);
    const { items } = describeFeed(feed, url);
    return { title: feed.title, items, ...(isSpoken && (await speakFeed(feed, items, url))) };
  },

  async page(bytes, { url, contentType, isSpoken }) {
    const page = readPage(decodeText(bytes, contentType), url);
    const spoken = isSpoken && (await speakSaved((app) => saveLink(app, url ?? NO_ADDRESS, page)));
    return { ...describeDocument(page), siteName: page.siteName, feeds: page.feeds, ...spoken };
  },

  pdf: (bytes, options) => inspectDocument(formatOfFile('.pdf'), bytes, options),

  async file(bytes, options) {
    const format = findDocumentFormat(bytes, options);
    if (!format) return { kind: 'import', ...(await fileInspectors.import(bytes)) };
    return { kind: format.extension, ...(await inspectDocument(format, bytes, options)) };
  },

  async import(bytes) {
    const { feeds, articles, duplicates, failed } = await readWholeImport(bytes);
    return { feeds, articles: articles.map(describeArticle), duplicates, failed };
  },

  sentences(bytes, { contentType }) {
    return { sentences: splitSentences(decodeText(bytes, contentType)) };
  },
};
