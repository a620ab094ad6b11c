import { POST_LIFETIME } from '../../config/limits.js';
import { writeDeletions } from '../../database/deletions.js';
import { listForMuting, setMutedListings } from '../../database/listings.js';
import { deleteMutedWord, insertMutedWords, listMutedWords } from '../../database/mutedWords.js';
import { createMuteTest } from '../../rules/muting.js';
import { atomic } from '../atomic.js';

async function listMutedBy(db, words) {
  const isMuted = createMuteTest(words);
  return words.length === 0
    ? []
    : (await listForMuting(db)).filter((post) => isMuted(post, post.siteId));
}

/** The posts now in Latest that muting `word` would hide. */
export async function previewMuting({ db, clock }, word) {
  const isShown = ({ isMuted, isPassed, listedAt }) =>
    !isMuted && !isPassed && listedAt > clock.now() - POST_LIFETIME;
  return (await listMutedBy(db, [word])).filter(isShown);
}

/** Brings every post in line with the muted words. */
export async function applyMuting({ db }) {
  const muted = await listMutedBy(db, await listMutedWords(db));
  await setMutedListings(
    db,
    muted.map(({ sequence }) => sequence),
  );
}

export const muteWord = atomic(async (app, word) => {
  await insertMutedWords(app.db, [{ ...word, addedAt: app.clock.now() }]);
  await applyMuting(app);
});

export const unmuteWord = atomic(async (app, id) => {
  await deleteMutedWord(app.db, id);
  await writeDeletions(app.db, [{ key: id, deletedAt: app.clock.now() }]);
  await applyMuting(app);
});
