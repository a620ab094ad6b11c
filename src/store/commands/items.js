import { findItem } from '../../database/items.js';
import { AppError } from '../../i18n/AppError.js';
import { t } from '../../i18n/index.js';
import { fetchWantedTexts } from '../../jobs/catchUp.js';
import * as fullText from '../../jobs/fullText.js';
import { addText, openKeptFile } from '../../jobs/library/addFile.js';
import * as folders from '../../jobs/library/folders.js';
import * as saves from '../../jobs/library/save.js';
import * as picks from '../../jobs/picks.js';
import { noticeShown } from '../shell.js';
import { command, during, request } from './command.js';

export const updatePicks = command(async ({ app, dispatch }) => {
  await during(dispatch, 'choosingPicks', () => picks.preparePicks(app));
  await fetchWantedTexts(app);
});

export const retryPicks = command(({ app, dispatch }) =>
  during(dispatch, 'choosingPicks', () => picks.retryPicks(app)),
);

export const fetchText = command(({ app }, id, options) => fullText.fetchText(app, id, options));

export const fetchTextAgain = command(async ({ app, dispatch }, id) => {
  if (!(await app.network.isOnline())) throw new AppError('offline');
  dispatch(noticeShown(t('reader.fetching')));
  const before = await findItem(app.db, id);
  const after = await fullText.fetchText(app, id, { isAsked: true });
  dispatch(
    noticeShown(t(after?.revision > before?.revision ? 'notice.fetched' : 'notice.notFetched')),
  );
});

/** Tells the listener, and gets the new save ready to play offline. */
export const announceSave = () => (dispatch) => {
  dispatch(noticeShown(t('notice.saved')));
  dispatch(updatePicks());
};

export const saveLink = command(async ({ app, dispatch }, url, page) => {
  await saves.saveLink(app, url, page);
  dispatch(announceSave());
});

export const saveText = command(async ({ app, navigation, dispatch }, text) => {
  navigation.navigate('Reader', { id: await addText(app, text) });
  dispatch(announceSave());
});

export const renameItem = request(({ app }, id, title) => saves.renameItem(app, id, title));

export const openOriginal = command(({ app }, { url, fileName }) =>
  url ? app.links.open(url) : openKeptFile(app, fileName),
);

export const nameFolder = request(({ app }, name, id) => folders.nameFolder(app, name, id));
export const removeFolder = command(({ app }, id) => folders.removeFolder(app, id));
