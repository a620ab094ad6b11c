// A few days are kept, because flying west can bring yesterday back.
const DAYS_KEPT = 4;

/** `{ articleIds, failedTries }` for a local day. */
export async function readPicks(db, date) {
  const row = await db.first('SELECT * FROM dailyPicks WHERE date = ?', [date]);
  return { articleIds: JSON.parse(row?.articleIds ?? '[]'), failedTries: row?.failedTries ?? 0 };
}

export async function writePicks(db, date, { articleIds, failedTries }) {
  await db.run(
    `DELETE FROM dailyPicks
     WHERE date NOT IN (SELECT date FROM dailyPicks ORDER BY date DESC LIMIT ${DAYS_KEPT})`,
  );
  await db.run('INSERT OR REPLACE INTO dailyPicks VALUES (?, ?, ?)', [
    date,
    JSON.stringify(articleIds),
    failedTries,
  ]);
}
