import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

/**
 * Opens and migrates the database that the settings name.
 *
 * The result is a connection for single queries, with:
 * - `read(work)`: runs `work(tx)` on one snapshot.
 * - `write(work)`: runs `work(tx)` atomically, and resolves once that is on disk. `work` may run
 *   again after a deadlock.
 * - `close()`
 *
 * `work` must wait for nothing but queries on its `tx`: other transactions are waiting for it.
 */
export async function openDatabase({ databaseUrl, dataDir }) {
  if (databaseUrl) return openPostgres(databaseUrl);
  await mkdir(dataDir, { recursive: true });
  return openSqlite(join(dataDir, 'ilson.sqlite'));
}
