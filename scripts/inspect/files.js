import { ItemKind } from '../../src/config/itemKinds.js';
import { readPage } from '../../src/formats/article/readPage.js';
import { parseFeed } from '../../src/formats/feed/parseFeed.js';
import { readPdf } from '../../src/formats/pdf/readPdf.js';
import { readImport } from '../../src/formats/readImport.js';
import { t } from '../../src/i18n/index.js';
import { followSite } from '../../src/jobs/feeds/follow.js';
import { storeFeed } from '../../src/jobs/feeds/storeFeed.js';
import { saveLink, saveNewItem } from '../../src/jobs/library/save.js';
import { decodeText } from '../../src/text/decoding.js';
import { splitSentences } from '../../src/text/sentences.js';
import { latest } from '../../test/support/seed.js';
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
  const site = await followSite(app, { feedUrl });
  // With no dates, none is too old to add.
  const entries = feed.entries.map((entry) => ({ ...entry, publishedAt: null }));
  await storeFeed(app, site.id, { ...feed, entries }, { confirmedAt: 0 });
  const posts = await latest(app);
  const ids = items.map(({ url }) => posts[0]?.url === url && posts.shift().id);
  return withSpoken(app, items, ids);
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

  async pdf(bytes, { name, isSpoken }) {
    const pdf = await readPdf(bytes);
    const item = {
      ...pdf,
      id: 'pdf',
      kind: ItemKind.FILE,
      title: pdf.title || name,
      siteName: t('item.pdfSite'),
    };
    return {
      ...describeDocument(pdf),
      ...(isSpoken && (await speakSaved((app) => saveNewItem(app, item)))),
    };
  },

  import(bytes) {
    const { feeds, articles, duplicates, failed } = readImport(bytes);
    const dated = articles.map((article) => ({ ...article, savedAt: isoDate(article.savedAt) }));
    return { feeds, articles: dated, duplicates, failed };
  },

  sentences(bytes, { contentType }) {
    return { sentences: splitSentences(decodeText(bytes, contentType)) };
  },
};
