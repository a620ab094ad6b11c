import { findItems } from '../../database/items.js';
import { deleteSite, updateSite } from '../../database/sites.js';
import { t } from '../../i18n/index.js';
import { prepareForOffline } from '../../jobs/catchUp.js';
import { checkUncheckedSites, checkAllFeeds } from '../../jobs/feeds/checkFeeds.js';
import { followSite } from '../../jobs/feeds/follow.js';
import { noticeShown, readerClosed, shellChanged } from '../shell.js';
import { command } from './command.js';

const fetchAhead = command(({ app }) => prepareForOffline(app));

export const refresh = command(async ({ app, dispatch }) => {
  dispatch(shellChanged({ isRefreshing: true }));
  try {
    await checkAllFeeds(app);
  } finally {
    dispatch(shellChanged({ isRefreshing: false }));
  }
  dispatch(letGoOfRemovedPosts());
  dispatch(fetchAhead());
});

export const checkNewSites = command(async ({ app, dispatch }) => {
  await checkUncheckedSites(app);
  dispatch(fetchAhead());
});

export const follow = command(async ({ app, dispatch }, feed) => {
  const site = await followSite(app, feed);
  dispatch(noticeShown(t('notice.following', site)));
  dispatch(checkNewSites());
});

export const unfollow = command(async ({ app, dispatch }, site) => {
  await deleteSite(app.db, site.id);
  dispatch(noticeShown(t('notice.unfollowed', site)));

  await dispatch(letGoOfRemovedPosts());
});

const letGoOfRemovedPosts = command(async ({ app, player, dispatch, getState }) => {
  const { playback, shell } = getState();
  const inUse = [playback.item?.id, shell.reader.id, ...playback.upNext.map(({ id }) => id)];
  const kept = (await findItems(app.db, inUse)).map(({ id }) => id);
  const gone = inUse.filter((id) => id && !kept.includes(id));
  if (gone.includes(getState().shell.reader.id)) dispatch(readerClosed());
  await player.remove(gone);
});

export const changeSite = command(({ app }, id, fields) => updateSite(app.db, id, fields));
