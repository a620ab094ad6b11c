import { updateArticle } from '../../database/articles.js';
import { deleteFolder } from '../../database/folders.js';
import { findItem } from '../../database/items.js';
import { t } from '../../i18n/index.js';
import { prepareItem } from '../../jobs/fullText.js';
import { pdfFileName } from '../../jobs/library/addPdf.js';
import { nameFolder } from '../../jobs/library/folders.js';
import { saveLink, savePost } from '../../jobs/library/save.js';
import { preparePicks, retryPicks } from '../../jobs/picks.js';
import * as progress from '../../jobs/progress.js';
import { resumePosition } from '../../rules/heard.js';
import { noticeShown } from '../shell.js';
import { command, request } from './command.js';

export const updatePicks = command(({ app }) => preparePicks(app));

export const tryPicksAgain = command(({ app }) => retryPicks(app));

export const fetchText = command(({ app }, id) => prepareItem(app, id));

export const fetchTextAgain = command(({ app, player }, id) =>
  player.whileUnloaded(id, () => prepareItem(app, id, { retry: true })),
);

/** Tells the listener, and gets the new save ready to play offline. */
export const announceSave = (id) => (dispatch) => {
  dispatch(noticeShown(t('notice.saved')));
  dispatch(fetchText(id));
  dispatch(updatePicks());
};

export const keepLink = command(async ({ app, dispatch }, url, page) => {
  dispatch(announceSave(await saveLink(app, url, page)));
});

export const keepPost = command(async ({ app, dispatch }, id) => {
  await savePost(app, id);
  dispatch(announceSave(id));
});

export const endSnooze = command(async ({ app, dispatch }, id) => {
  await updateArticle(app.db, id, { snoozedUntil: null });
  dispatch(updatePicks());
});

export const markHeard = command(({ app, player }, id) =>
  Promise.all([
    player.remove([id]),
    progress.recordProgress(app, id, { position: 0, isHeard: true }),
  ]),
);

export const bringBack = command(async ({ app, player, dispatch }, id) => {
  const job = () => progress.bringBack(app, id);
  const keepsPlace = resumePosition(await findItem(app.db, id)) > 0;
  await (keepsPlace ? job() : player.whileUnloaded(id, job));
  dispatch(updatePicks());
});

export const moveItem = command(async ({ app, dispatch }, id, folder) => {
  await updateArticle(app.db, id, { folderId: folder?.id ?? null });
  dispatch(noticeShown(t('notice.moved', { folder: folder?.name ?? t('library.title') })));
});

export const openOriginal = command(({ app }, item) =>
  item.url ? app.links.open(item.url) : app.files.open(pdfFileName(item.id)),
);

export const saveFolder = request(({ app }, name, id) => nameFolder(app, name, id));
export const removeFolder = command(({ app }, id) => deleteFolder(app.db, id));
