import { ItemKind } from '../../config/itemKinds.js';
import { formatOfFile } from '../../formats/documents.js';
import { t } from '../../i18n/index.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { spokenText } from '../../text/content.js';
import { fingerprint } from '../../text/fingerprint.js';
import { tidyName } from '../../text/words.js';
import { saveNewItem } from './save.js';

// Most files end with an index of their parts, which tells them apart.
const IDENTIFYING_BYTES = 4096;

/** Keeps a file, saves its text and returns the item's id. The same file twice is one item. */
export async function addFile(app, file, format, onProgress) {
  refuseIfLarger(file.size, format.maxBytes);
  const bytes = await file.read();
  const { outcome, title, content } = await format.read(bytes, { onProgress });
  const id = fingerprint(
    `${bytes.length} ${bytes.subarray(-IDENTIFYING_BYTES)} ${spokenText(content)}`,
  );
  const fileName = `${id}.${format.extension}`;
  await app.files.keep(fileName, bytes);
  return saveNewItem(app, {
    ...{ id, fileName, outcome, content },
    kind: ItemKind.FILE,
    title: tidyName(title || file.name.replace(/\.\w+$/, '')) || t('item.untitled'),
    siteName: t(`item.${format.extension}Site`),
  });
}

export const openKeptFile = ({ files }, fileName) =>
  files.open(fileName, formatOfFile(fileName).type);
