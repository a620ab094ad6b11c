import { advanceListenState, updateArticle } from '../database/articles.js';
import { findItem } from '../database/items.js';
import { writePosition } from '../database/positions.js';
import { markPostHeard, setPostStates } from '../database/posts.js';
import { resumePosition } from '../rules/heard.js';

/** Reverses Heard or Drop. */
export function bringBack(app, id) {
  return app.db.transaction(async (db) => {
    const item = await findItem(db, id);
    const position = resumePosition(item);
    await writePosition(db, id, position);
    await updateArticle(db, id, { listenState: position > 0 ? 'partial' : 'unheard' });
    await setPostStates(db, [id], item.isSaved ? 'saved' : 'new');
  });
}

/** Stores how far an item has been listened to. Nothing here takes Heard away. */
export function recordProgress(app, id, { position, isHeard }) {
  return app.db.transaction(async (db) => {
    await writePosition(db, id, position);
    if (isHeard) {
      await advanceListenState(db, id, ['unheard', 'partial', 'dropped'], 'heard');
      await markPostHeard(db, id);
    } else if (position > 0) {
      await advanceListenState(db, id, ['unheard'], 'partial');
    }
  });
}
