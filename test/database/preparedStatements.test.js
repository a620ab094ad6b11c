import { keepPrepared } from '../../src/device/preparedStatements.js';
import { createNodeSqlite } from '../support/nodeSqlite.js';

const ECHO = 'SELECT ? AS value';

let sqlite, prepare;

beforeEach(async () => {
  const database = await createNodeSqlite().openDatabaseAsync();
  prepare = jest.spyOn(database, 'prepareAsync');
  sqlite = keepPrepared(database);
});

const echo = async (value) => (await sqlite.getAllAsync(ECHO, [value]))[0].value;
const timesPrepared = (wanted) => prepare.mock.calls.filter(([sql]) => sql === wanted).length;

test('a query is prepared once, however often it runs', async () => {
  expect([await echo(1), await echo(2), timesPrepared(ECHO)]).toEqual([1, 2, 1]);
});

test('two runs at once have a statement each, since one has only one cursor', async () => {
  await echo(0);
  expect(await Promise.all([echo(1), echo(2)])).toEqual([1, 2]);
  expect(timesPrepared(ECHO)).toBe(2);
});

test.each([
  ['has held a long text', () => echo('a'.repeat(200_000))],
  [
    'has long been unused',
    async () => {
      for (let count = 0; count < 100; count += 1) await sqlite.getAllAsync(`SELECT ${count}`, []);
    },
  ],
])('a statement that %s is let go', async (_, use) => {
  await echo(1);
  await use();
  expect([await echo(2), timesPrepared(ECHO)]).toEqual([2, 2]);
});

test('a failure is reported, and the same query then works', async () => {
  await sqlite.execAsync('CREATE TABLE tides (height NOT NULL)');
  const insert = (height) => sqlite.runAsync('INSERT INTO tides VALUES (?)', [height]);
  await expect(insert(null)).rejects.toThrow('NOT NULL');
  expect(await insert(3)).toEqual({ changes: 1 });
});
