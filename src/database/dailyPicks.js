// A few days are kept, because flying west can bring yesterday back.
const DAYS_KEPT = 4;

/** `{ itemIds, failedTries }` for a local day. */
export async function readPicks(db, date) {
  const row = await db.first('SELECT * FROM dailyPicks WHERE date = ?', [date]);
  return { itemIds: JSON.parse(row?.itemIds ?? '[]'), failedTries: row?.failedTries ?? 0 };
}

export async function writePicks(db, date, { itemIds, failedTries }) {
  await db.run(
    `DELETE FROM dailyPicks
     WHERE date NOT IN (SELECT date FROM dailyPicks ORDER BY date DESC LIMIT ${DAYS_KEPT})`,
  );
  await db.run('INSERT OR REPLACE INTO dailyPicks VALUES (?, ?, ?)', [
    date,
    JSON.stringify(itemIds),
    failedTries,
  ]);
}

export async function listPickDates(db) {
  return (await db.all('SELECT date FROM dailyPicks ORDER BY date')).map(({ date }) => date);
}
