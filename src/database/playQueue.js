/** `{ entries, isStarted, playedOn }`. An entry is `{ id, isByHand }`, and the first is loaded. */
export async function readQueue(db) {
  const { entries, isStarted, playedOn } = await db.first('SELECT * FROM playQueue');
  return { entries: JSON.parse(entries), isStarted: isStarted === 1, playedOn };
}

export function writeQueue(db, { entries, isStarted, playedOn }) {
  return db.run('UPDATE playQueue SET entries = ?, isStarted = ?, playedOn = ?', [
    JSON.stringify(entries),
    isStarted,
    playedOn,
  ]);
}
