import pLimit from 'p-limit';

const STORAGE_KEY = 'writesToRedo';

const asText = (value) => (ArrayBuffer.isView(value) ? new TextDecoder().decode(value) : value);

/**
 * Lets the player use the database during an import or a restore, by joining that transaction. Its
 * writes would go with a rollback or a kill, so they are also noted outside, and then made again.
 * The notes are JSON, so any bytes that the player's writes bind must be UTF-8 text.
 */
export async function createPlayerAccess(connection, direct, { prefsStorage, log }) {
  // The long transactions that are open or queued, in order.
  let sharing = [];
  let writes = JSON.parse((await prefsStorage.getItem(STORAGE_KEY)) ?? '[]');

  function note(list) {
    writes = list;
    return prefsStorage
      .setItem(STORAGE_KEY, JSON.stringify(writes))
      .catch(log.caught('noting a write'));
  }

  async function redo() {
    for (const [sql, params] of writes)
      await direct.run(sql, params).catch(log.caught('redoing a write'));
  }

  const forget = () => writes.length > 0 && note([]);

  const joined = {
    ...direct,
    transaction: (work) => work(joined),
    async run(sql, params) {
      const changes = await direct.run(sql, params);
      note([...writes, [sql, params?.map(asText) ?? []]]);
      return changes;
    },
  };

  /** Makes the task that runs `work` through `inTransaction`, with the player let in. */
  function share(inTransaction, work) {
    let markOpen;
    const shared = { opened: new Promise((resolve) => (markOpen = resolve)), inTurn: pLimit(1) };
    sharing.push(shared);
    async function close() {
      sharing = sharing.filter((other) => other !== shared);
      markOpen();
      await shared.inTurn(() => {});
    }
    return async () => {
      try {
        return await inTransaction((inside) => {
          markOpen();
          return work(inside).finally(close);
        });
      } catch (error) {
        await close().then(redo);
        throw error;
      } finally {
        await forget();
      }
    };
  }

  const route =
    (method) =>
    (...args) => {
      const { opened, inTurn } = sharing[0] ?? {};
      return opened
        ? inTurn(() => opened.then(() => joined[method](...args)))
        : connection[method](...args);
    };

  await redo().then(forget);
  const methods = ['all', 'first', 'run', 'transaction'].map((method) => [method, route(method)]);
  return { share, connection: { ...connection, ...Object.fromEntries(methods) } };
}
