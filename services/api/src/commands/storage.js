import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rmdir } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import { SetupError } from '../settings.js';
import { explainFailure } from './failures.js';

const CONNECT_TIMEOUT_MS = 10_000;

export const databaseIn = (folder) => path.join(folder, 'ilson.sqlite');

export function requireDatabase(dataDir) {
  if (existsSync(databaseIn(dataDir))) return;
  throw new SetupError(`There is no database in ${dataDir}. Set DATA_DIR as it is for the server.`);
}

/** Makes the folder, private to this user, and proves that it can be written to. */
export async function prepareDataDir(dataDir) {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await rmdir(await mkdtemp(path.join(dataDir, '.probe-')));
  } catch (error) {
    const line = explainFailure({ code: error.code, path: dataDir });
    throw new SetupError(`${line} Set DATA_DIR to a folder that this user can write to.`);
  }
}

async function reachPostgres(connectionString) {
  try {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
    await client.connect();
    await client.end();
  } catch (error) {
    throw new SetupError(`Cannot connect to DATABASE_URL: ${error.message || error.code}.`);
  }
}

/** Finds trouble with the folder or the database now, while it can still be said in one line. */
export async function checkStorage({ dataDir, databaseUrl }) {
  await prepareDataDir(dataDir);
  if (databaseUrl) await reachPostgres(databaseUrl);
}
