import { ItemKind } from '../../src/config/itemKinds.js';
import { Outcome } from '../../src/config/outcomes.js';
import { insertItems } from '../../src/database/items.js';
import { listPosts } from '../../src/database/listings.js';
import { listSaves } from '../../src/database/saves.js';
import { loadItem } from '../../src/jobs/content.js';
import { checkAllFeeds } from '../../src/jobs/feeds/checkFeeds.js';
import { followSite } from '../../src/jobs/feeds/follow.js';
import { recordPlace } from '../../src/jobs/progress.js';
import { contentOf, daysAgo, prose } from './content.js';

export const titlesOf = (items) => items.map(({ title }) => title);
export const titled = (...titles) => titles.map((title) => ({ title }));
export const numbered = (prefix, count) =>
  Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`);

/** Publishes a feed, follows it and checks it. Returns the site, with the feed's `entries`. */
export async function followFeed(app, title, posts, options) {
  const { feedUrl, entries } = app.web.publish(title, posts, options);
  const site = await followSite(app, { feedUrl });
  await checkAllFeeds(app);
  return { ...site, entries };
}

/** Saves articles, oldest first, whose ids are their titles. With `text: ''` they are unfetched. */
export function saveArticles(app, titles, { text = prose(200), ...fields } = {}) {
  const content = text && {
    outcome: Outcome.OK,
    content: contentOf(text),
  };
  const articles = titles.map((title, index) => ({
    id: title,
    kind: ItemKind.LINK,
    url: `https://saves.example/${title}`,
    title,
    siteName: 'Saves',
    savedAt: daysAgo(100) + index,
    ...content,
    ...fields,
  }));
  return insertItems(app.db, articles);
}

/** Stores a place as the player would. With no `position`, the item is heard to its end. */
export async function listenUpTo(app, id, position) {
  await recordPlace(app, await loadItem(app, id), position ?? 0, {
    isFinished: position === undefined,
  });
}

async function listAll(list, { db, clock }, options) {
  const items = [];
  let page = { next: null };
  do {
    page = await list(db, { ...options, now: clock.now(), after: page.next });
    items.push(...page.items);
  } while (page.next);
  return items;
}

export const latest = (app) => listAll(listPosts, app);
export const library = (app, options) => listAll(listSaves, app, options);
