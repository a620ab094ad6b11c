import { DOUBLE_TAP } from '../../config/limits.js';
import { findItems } from '../../database/items.js';
import { t } from '../../i18n/index.js';
import { prepareForOffline } from '../../jobs/catchUp.js';
import { checkAllFeeds, checkUncheckedSites } from '../../jobs/feeds/checkFeeds.js';
import * as editing from '../../jobs/feeds/editSite.js';
import { followSite, unfollowSite } from '../../jobs/feeds/follow.js';
import * as muting from '../../jobs/feeds/muting.js';
import { fitFolderName } from '../../jobs/library/folders.js';
import { entriesOf } from '../../player/playback.js';
import { isSaved } from '../../rules/status.js';
import { noticeShown, overlayOpened } from '../shell.js';
import { command, during, request } from './command.js';
import { offerUndo, tidyUp } from './undo.js';

const fetchAhead = command(({ app }) => prepareForOffline(app));

/** Takes out of the queue those of `entries` that are neither saved nor in any feed. */
const unqueueUnlisted = command(async ({ app, player, dispatch }, entries) => {
  const items = await findItems(
    app.db,
    entries.map(({ id }) => id),
  );
  const unlisted = items.filter((item) => !isSaved(item) && item.listedAt === null);
  if (unlisted.length > 0) await player.remove(unlisted.map(({ id }) => id));
  await dispatch(tidyUp());
});

export const refresh = command(async ({ app, player, dispatch }, options) => {
  await during(dispatch, 'checkingFeeds', () => checkAllFeeds(app, options));
  await dispatch(unqueueUnlisted(player.getState().upNext.filter(({ isByHand }) => !isByHand)));
  dispatch(fetchAhead());
});

export const checkNewSites = command(async ({ app, dispatch }) => {
  await during(dispatch, 'checkingFeeds', () => checkUncheckedSites(app));
  dispatch(fetchAhead());
});

export const follow = command(async ({ app, dispatch }, feed) => {
  const site = await followSite(app, feed);
  dispatch(noticeShown(t('notice.following', site)));
  dispatch(checkNewSites());
});

/** Does nothing for the second tap of a double tap on Follow. */
export const askToUnfollow = command(({ app, dispatch }, site) => {
  const isJustFollowed = Math.abs(app.clock.now() - site.followedAt) < DOUBLE_TAP;
  if (!isJustFollowed) dispatch(overlayOpened('unfollow', { site }));
});

export const unfollow = command(async ({ app, player, dispatch }, site) => {
  const entries = entriesOf(player.getState());
  const queued = await findItems(
    app.db,
    entries.map(({ id }) => id),
  );
  await unfollowSite(app, site.id);
  dispatch(noticeShown(t('notice.unfollowed', site)));
  await dispatch(unqueueUnlisted(queued.filter(({ listedAt }) => listedAt !== null)));
});

export const changeSite = command(({ app }, id, fields) => editing.changeSite(app, id, fields));
export const renameSite = request(({ app }, id, name) => editing.renameSite(app, id, name));
export const groupSite = request(({ app }, id, name) =>
  editing.changeSite(app, id, { groupName: fitFolderName(name) || null }),
);

export const changeAddress = request(async ({ app, dispatch }, id, address) => {
  await editing.changeAddress(app, id, address);
  dispatch(checkNewSites());
});

export const muteWord = command(async ({ app, player }, word) => {
  const hidden = (await muting.previewMuting(app, word)).map(({ itemId }) => itemId);
  await muting.muteWord(app, word);
  const queued = player
    .getState()
    .upNext.filter(({ id, isByHand }) => !isByHand && hidden.includes(id));
  if (queued.length > 0) await player.remove(queued.map(({ id }) => id));
});

export const unmuteWord = command(async ({ app, dispatch }, mutedWord) => {
  await muting.unmuteWord(app, mutedWord.id);
  dispatch(offerUndo(t('notice.unmuted', mutedWord), { mutedWord }));
});
