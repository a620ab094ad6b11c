import { openDatabaseAsync } from 'expo-sqlite';
import { keepPrepared } from './preparedStatements.js';

/**
 * Sqlite
 * `open()` resolves to a connection with expo-sqlite's execAsync, runAsync, getAllAsync and closeAsync.
 */
export function createSqlite() {
  return { open: () => openDatabaseAsync('earleaf.db').then(keepPrepared) };
}
