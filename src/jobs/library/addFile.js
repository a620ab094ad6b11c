import { ItemKind } from '../../config/itemKinds.js';
import { BORROWED_TITLE_LENGTH } from '../../config/limits.js';
import { Outcome } from '../../config/outcomes.js';
import { detectFormat, formatOfFile } from '../../formats/documents.js';
import { t } from '../../i18n/index.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { fingerprint } from '../../text/fingerprint.js';
import { excerpt, tidyName } from '../../text/words.js';
import { atomic } from '../atomic.js';
import { loadItem, replaceContent } from '../content.js';
import { withYielding } from '../yielding.js';
import { saveNewItem } from './save.js';

// Most files end with an index of their parts, which tells them apart.
const IDENTIFYING_BYTES = 4096;
const IDENTIFYING_LENGTH = 50_000;

async function readAsItem(bytes, format, onProgress) {
  const { outcome, title, siteName, content } = await format.read(bytes, { onProgress });
  return {
    id: fingerprint(
      `${bytes.length} ${bytes.subarray(-IDENTIFYING_BYTES)} ${content.text.slice(0, IDENTIFYING_LENGTH)}`,
    ),
    kind: format.isBook ? ItemKind.BOOK : ItemKind.FILE,
    title: tidyName(title),
    siteName: siteName || t(`item.${format.extension}Site`),
    // What the listener chose to add is read, however short.
    outcome: outcome === Outcome.TOO_SHORT && content.text ? Outcome.OK : outcome,
    content: { ...content, isIncomplete: content.isIncomplete || outcome === Outcome.PAYWALL },
  };
}

/** Keeps a file, saves its text and returns the item's id. The same file twice is one item. */
export async function addFile(app, file, format, onProgress) {
  refuseIfLarger(file.size, format.maxBytes);
  const bytes = await file.read();
  const item = await readAsItem(bytes, format, onProgress);
  const fileName = `${item.id}.${format.extension}`;
  await app.files.keep(fileName, bytes);
  const title = item.title || tidyName(file.name.replace(/\.\w+$/, '')) || t('item.untitled');
  return saveNewItem(app, { ...item, fileName, title });
}

/** Saves pasted or shared text, and returns the item's id. */
export async function addText(app, text) {
  const bytes = new TextEncoder().encode(text);
  const format = detectFormat(bytes, { contentType: 'text/plain' }) ?? formatOfFile('.txt');
  refuseIfLarger(bytes.length, format.maxBytes);
  const item = await readAsItem(bytes, format, withYielding(app.clock));
  const title = item.title || excerpt(item.content.text, BORROWED_TITLE_LENGTH);
  return saveNewItem(app, { ...item, title, siteName: t('item.pastedSite') });
}

/** Gives a file that was added before structure was kept its structure. */
export async function readFileAgain(app, { id, fileName }) {
  const file = await app.files.find(fileName);
  const read =
    file && (await readAsItem(await file.read(), formatOfFile(fileName), withYielding(app.clock)));
  if (read?.outcome === Outcome.OK) await replaceIfThere(app, id, read.content);
}

const replaceIfThere = atomic(async (app, id, content) => {
  const item = await loadItem(app, id);
  if (item) await replaceContent(app, item, content);
});

export const openKeptFile = ({ files }, fileName) =>
  files.open(fileName, formatOfFile(fileName).type);
