import { advanceListenState } from '../database/articles.js';
import { writePosition } from '../database/positions.js';
import { setPostStates } from '../database/posts.js';

/** Stores how far an item has been listened to. Nothing here takes Heard away. */
export function recordProgress(app, id, { position, isHeard }) {
  return app.db.transaction(async (db) => {
    await writePosition(db, id, position);
    if (isHeard) {
      await advanceListenState(db, id, ['unheard', 'partial', 'dropped'], 'heard');
      await setPostStates(db, [id], 'heard');
    } else if (position > 0) {
      await advanceListenState(db, id, ['unheard'], 'partial');
    }
  });
}
