import { fileOf } from '../../dev/standIns/files.js';
import { readImport } from '../../src/formats/readImport.js';
import { examineFile } from '../../src/jobs/transfer/examineFile.js';
import { addressKey } from '../../src/text/addresses.js';

export const textFile = (text) => fileOf('file', new TextEncoder().encode(text));

/** What readImport finds in `bytes`, with the `content` of each article whose text is there. */
export async function readWholeImport(bytes, options) {
  const { forEachText, ...found } = await readImport(fileOf('file', bytes), options);
  const articles = found.articles.batches.flatMap((unpack) => unpack());
  const byAddress = new Map(articles.map((article) => [addressKey(article.url), article]));
  await forEachText?.(async (texts) => {
    for (const { url, readContent } of texts) {
      const article = byAddress.get(addressKey(url));
      if (article) article.content ??= await readContent();
    }
  });
  return { ...found, articles };
}

export async function importText(app, text) {
  return (await examineFile(app, textFile(text))).store();
}

/** The text that `share(app)` hands to the share sheet. */
export async function sharedText(app, share) {
  await share(app);
  return app.files.shared;
}

/** A Pocket export of that many saves, in no order of date, across 200 hosts. */
export function pocketExport(rows, path = 'story') {
  const lines = Array.from({ length: rows }, (_, index) => {
    const url = `https://site${index % 200}.example/${path}/${index}`;
    const savedAt = 1_400_000_000 + ((index * 7919) % rows) * 600;
    return `"Notes on harbours, part ${index}",${url},${savedAt},,${index % 3 === 2 ? 'archive' : 'unread'}`;
  });
  return ['title,url,time_added,tags,status', ...lines].join('\n');
}
