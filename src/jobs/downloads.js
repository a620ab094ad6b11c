import pLimit from 'p-limit';
import { DOWNLOADS_AT_ONCE } from '../config/limits.js';
import { endDownload, findWaitingDownload } from '../database/downloads.js';
import { needsFetch, obstacleOf } from '../rules/fullText.js';
import { pictureOf } from '../rules/pictures.js';
import { loadItem } from './content.js';
import { fetchText } from './fullText.js';
import { loadPicture } from './pictures.js';
import { isConnected } from './signal.js';

/** Fetches the text and pictures of what waits to be downloaded, for as long as there is a connection. */
export function runDownloads(app, pictureSetting) {
  return app.once('downloads', async () => {
    const taken = new Set();
    const inTurn = pLimit(1);

    async function takeNext() {
      const id = (await isConnected(app)) && (await findWaitingDownload(app.db, [...taken]));
      taken.add(id || '');
      return id;
    }

    async function work() {
      for (let id = await inTurn(takeNext); id; id = await inTurn(takeNext)) {
        const isWhole = await download(app, id, pictureSetting);
        // What the connection interrupted stays waiting.
        if (isWhole || (await isConnected(app))) await endDownload(app.db, id, !isWhole);
        taken.delete(id);
      }
    }

    await Promise.all(Array.from({ length: DOWNLOADS_AT_ONCE }, work));
  });
}

async function download(app, id, setting) {
  await fetchText(app, id);
  const item = await loadItem(app, id);
  if (!item || obstacleOf(item) || (item.isIncomplete && needsFetch(item))) return false;
  let isWhole = true;
  const sources = new Set([item.image, ...item.content.blocks.map(({ src }) => src)]);
  for (const src of [...sources].filter((each) => /^https?:/.test(each))) {
    await loadPicture(app, pictureOf(item, src), { setting }).catch((error) => {
      app.log.error(`downloading ${src}`, error);
      isWhole &&= error.code === 'tooLarge';
    });
  }
  return isWhole;
}
