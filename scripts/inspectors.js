import { markupToText } from '../src/formats/article/markupToText.js';
import { readPage } from '../src/formats/article/readPage.js';
import { parseFeed } from '../src/formats/feed/parseFeed.js';
import { readPdf } from '../src/formats/pdf/readPdf.js';
import { readImport } from '../src/formats/readImport.js';
import { decodeText } from '../src/text/decoding.js';
import { splitSentences } from '../src/text/sentences.js';

const isoDate = (time) => (time === null ? null : new Date(time).toISOString());

/** For each kind of file, a function from its bytes to what the app reads in them. */
export const inspectors = {
  feed(bytes, { url, contentType }) {
    const { title, entries } = parseFeed(decodeText(bytes, contentType), url);
    const items = entries.map((entry) => ({
      title: entry.title,
      url: entry.url,
      publishedAt: isoDate(entry.publishedAt),
      text: markupToText(entry.readMarkup()),
    }));
    return { title, items };
  },

  page(bytes, { url, contentType }) {
    const { state, title, text, feeds } = readPage(decodeText(bytes, contentType), url);
    return { state, title, text, feeds };
  },

  async pdf(bytes) {
    const { state, title, text } = await readPdf(bytes);
    return { state, title, text };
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
