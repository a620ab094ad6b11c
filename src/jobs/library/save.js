import { sampleArticles } from '../../data/samples.js';
import { findArticlesAt, insertArticles } from '../../database/articles.js';
import { findItem, findItems } from '../../database/items.js';
import { findPostsAt, syncPostStates } from '../../database/posts.js';
import { t } from '../../i18n/index.js';
import { addressKey, hostOf } from '../../text/addresses.js';
import { fingerprint } from '../../text/fingerprint.js';
import { measure, tidyName } from '../../text/words.js';
import { storeDocument } from '../fullText.js';

/** A link as an article whose text is still to be fetched. */
export function toWebArticle(url, title, date) {
  const key = addressKey(url);
  const name = tidyName(title && title !== url ? title : key);
  return { id: fingerprint(key), kind: 'web', url, title: name, siteName: hostOf(url), date };
}

/**
 * Stores articles made by toWebArticle, and returns them as stored. A link to a post in Latest
 * becomes that post's copy, so that it is heard only once.
 */
export async function addLinks(db, links) {
  const found = await findPostsAt(
    db,
    links.map(({ url }) => addressKey(url)),
  );
  const postIds = found.map(({ id }) => id);
  const posts = new Map();
  for (const post of await findItems(db, postIds)) {
    // A link that several posts share is none of them.
    posts.set(addressKey(post.url), posts.has(addressKey(post.url)) ? null : post);
  }

  const articles = links.map((link) => {
    const post = posts.size > 0 && posts.get(addressKey(link.url));
    if (!post) return link;
    const listenState = link.listenState === 'heard' ? 'heard' : post.listenState;
    return { ...post, kind: 'savedPost', date: link.date, folderId: link.folderId, listenState };
  });
  await insertArticles(db, articles);
  await syncPostStates(db, postIds);
  return articles;
}

/** Saves a link and returns its item's id. `page` is what looking it up found, if anything. */
export function saveLink(app, url, page) {
  return app.db.transaction(async (db) => {
    const [saved] = await findArticlesAt(db, [addressKey(url)]);
    if (saved) return saved.id;

    const [article] = await addLinks(db, [toWebArticle(url, null, app.clock.now())]);
    const wasFetched = page && page.state !== 'noConnection';
    if (wasFetched && article.kind === 'web') await storeDocument(db, article, page);
    return article.id;
  });
}

/** Copies a post to the Library, where it never expires. */
export function savePost(app, id) {
  return app.db.transaction(async (db) => {
    const post = await findItem(db, id);
    if (!post || post.isSaved) return;
    await insertArticles(db, [{ ...post, kind: 'savedPost', date: app.clock.now() }]);
    await syncPostStates(db, [id]);
  });
}

export function addSamples(app) {
  const now = app.clock.now();
  const articles = sampleArticles.map(({ id, title, text }, index) => ({
    id,
    kind: 'sample',
    title,
    siteName: t('item.sampleSite'),
    date: now - sampleArticles.length + index,
    fetchState: 'full',
    readState: 'ok',
    ...measure(text),
  }));
  return app.db.transaction((db) => insertArticles(db, articles));
}
