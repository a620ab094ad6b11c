import { findArticlesAt, retitleArticle, updateArticle } from '../../database/articles.js';
import { findPostsAt } from '../../database/posts.js';
import { obstacleOf } from '../../rules/fullText.js';
import { storyKey } from '../../rules/identity.js';
import { addressKey } from '../../text/addresses.js';
import { storeContent } from '../fullText.js';

/** A post whose link is already in the Library becomes that same item, so it is heard only once. */
export async function joinWithLibrary(db, posts) {
  const urlKeys = posts.map(({ urlKey }) => urlKey);
  const taken = new Set((await findPostsAt(db, urlKeys)).map(({ id }) => id));
  const saves = (await findArticlesAt(db, urlKeys)).filter(({ id }) => !taken.has(id));
  const unclaimed = new Map(
    saves.map((save) => [save.kind === 'web' ? addressKey(save.url) : storyKey(save), save]),
  );
  const joined = [];
  for (const post of posts) {
    // Different posts can share a link, so a saved post must have the same title too.
    const key = unclaimed.has(post.urlKey) ? post.urlKey : storyKey(post);
    const save = unclaimed.get(key) ?? saves.find(({ id }) => id === post.id);
    unclaimed.delete(key);
    joined.push(save ? await join(db, post, save) : post);
  }
  return joined;
}

// The save's own text stays. If it has none to play, the feed's takes its place.
async function join(db, post, save) {
  const takesFeedText = obstacleOf(save) && post.text;
  const { fetchState, readState, wordCount, textLength, text } = takesFeedText ? post : save;
  const content = { fetchState, readState, wordCount, textLength, text };
  if (takesFeedText) {
    await storeContent(db, save.id, content);
    await updateArticle(db, save.id, { kind: 'savedPost' });
    await retitleArticle(db, { ...save, title: post.title });
  }
  return { ...post, ...content, id: save.id };
}
