export async function readQueue(db) {
  const { currentId, isStarted, upNextIds } = await db.first('SELECT * FROM playQueue');
  return { currentId, isStarted: isStarted === 1, upNextIds: JSON.parse(upNextIds) };
}

export function writeQueue(db, { currentId, isStarted, upNextIds }) {
  return db.run('UPDATE playQueue SET currentId = ?, isStarted = ?, upNextIds = ?', [
    currentId,
    isStarted,
    JSON.stringify(upNextIds),
  ]);
}
