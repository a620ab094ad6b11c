import { openDatabaseAsync } from 'expo-sqlite';

/**
 * Sqlite
 * `open()` resolves to a connection with expo-sqlite's execAsync, runAsync, getAllAsync,
 * getFirstAsync and closeAsync.
 */
export function createSqlite() {
  return { open: () => openDatabaseAsync('earleaf.db') };
}
