import { writeDeletions } from '../../database/deletions.js';
import { deletePassage, insertPassages, listPassages } from '../../database/passages.js';
import { writePassages } from '../../formats/passagesFile.js';
import { t } from '../../i18n/index.js';
import { isSaved } from '../../rules/status.js';
import { textIn } from '../../text/content.js';
import { fingerprint } from '../../text/fingerprint.js';
import { atomic } from '../atomic.js';
import { loadItem } from '../content.js';
import { saveItems } from './status.js';

/** Keeps a `range` of an item's text. A post is saved, so that its passage doesn't expire. */
export const keepPassage = atomic(async (app, itemId, { start, end }) => {
  const item = await loadItem(app, itemId);
  const text = textIn(item.content, { start, end });
  if (!isSaved(item)) await saveItems(app, [item.id]);
  const id = fingerprint(`${item.id} ${start} ${text}`);
  await insertPassages(app.db, [
    { id, itemId: item.id, start, end, text, keptAt: app.clock.now() },
  ]);
});

export const removePassage = atomic(async ({ db, clock }, id) => {
  await deletePassage(db, id);
  await writeDeletions(db, [{ key: id, deletedAt: clock.now() }]);
});

export async function sharePassages({ db, files }) {
  const markdown = writePassages(t('passages.title'), await listPassages(db));
  await files.share('earleaf-passages.md', 'text/markdown', (write) => write(markdown));
}
