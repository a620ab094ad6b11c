import { findArticlesAt, insertArticles } from '../../database/articles.js';
import { findItem } from '../../database/items.js';
import { findPostsAt, syncSavedStates } from '../../database/posts.js';
import { sampleArticles } from '../../data/samples.js';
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

/** Saves a link and returns its item's id. `page` is what looking it up found, if anything. */
export function saveLink(app, url, page) {
  return app.db.transaction(async (db) => {
    const urlKeys = [addressKey(url)];
    const [saved] = await findArticlesAt(db, urlKeys);
    if (saved) return saved.id;

    const posts = await findPostsAt(db, urlKeys);
    if (posts.length === 1) {
      await savePost({ ...app, db }, posts[0].id);
      return posts[0].id;
    }

    const article = toWebArticle(url, null, app.clock.now());
    await insertArticles(db, [article]);
    if (page && page.state !== 'noConnection') await storeDocument(db, article, page);
    return article.id;
  });
}

/** Copies a post to the Library, where it never expires. */
export function savePost(app, id) {
  return app.db.transaction(async (db) => {
    const post = await findItem(db, id);
    if (!post || post.isSaved) return;
    await insertArticles(db, [{ ...post, kind: 'savedPost', date: app.clock.now() }]);
    await syncSavedStates(db, [id]);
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
