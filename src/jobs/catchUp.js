import { ItemKind } from '../config/itemKinds.js';
import { listWantingText } from '../database/items.js';
import { needsFetch } from '../rules/fullText.js';
import { checkAllFeeds } from './feeds/checkFeeds.js';
import { fetchTexts } from './fullText.js';
import { discardUnused } from './library/discardUnused.js';
import { preparePicks } from './picks.js';
import { listNewPosts } from './queues.js';

// A post that points elsewhere is fetched only when it is opened or queued.
const isOnOwnSite = ({ kind }) => kind === ItemKind.POST;

/** Checks the feeds and gets ready to play offline. The background task runs this. */
export async function catchUp(app) {
  await Promise.all([checkAllFeeds(app), preparePicks(app), fetchWantedTexts(app)]);
  await discardUnused(app);
  await prepareForOffline(app);
}

/** Fetches the text of what was saved by hand. */
export async function fetchWantedTexts(app) {
  await fetchTexts(app, await listWantingText(app.db));
}

/** Fetches the text of the picks and of the first posts that Play would reach, and no more. */
export async function prepareForOffline(app) {
  await preparePicks(app);
  const posts = (await listNewPosts(app)).filter(isOnOwnSite).filter(needsFetch);
  await fetchTexts(
    app,
    posts.map(({ id }) => id),
  );
}
