import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal } from '@ilson/domain';
import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import pLimit from 'p-limit';
import { checkpointInBackground } from './checkpoints.js';
import { sqliteDialect as dialect } from './dialects.js';
import { migrate } from './migrate.js';
import { rowReader } from './rows.js';

const MAX_BATCH_SIZE = 256;
const GATHERING = { maxTurns: 3, maxMs: 8 };
const PAGE_CACHE_KB = 48_000;
const STORAGE_FAULT = /^SQLITE_(BUSY|FULL|IOERR|READONLY|CANTOPEN)/;

function prepare(handle, text) {
  const statement = handle.prepare(text);
  if (!statement.reader) return (parameters) => (statement.run(parameters), []);
  const readRow = rowReader(statement.columns().map((column) => column.name));
  statement.raw();
  return (parameters) => statement.all(parameters).map(readRow);
}

function connect(file) {
  const handle = new Sqlite(file);
  handle.pragma('journal_mode = WAL');
  handle.pragma('synchronous = FULL');
  handle.pragma('temp_store = MEMORY');
  handle.pragma(`cache_size = -${PAGE_CACHE_KB}`);
  const prepared = new Map();

  function execute({ text }, parameters) {
    try {
      if (!prepared.has(text)) prepared.set(text, prepare(handle, text));
      return prepared.get(text)(parameters);
    } catch (error) {
      if (!STORAGE_FAULT.test(error.code)) throw error;
      throw Object.assign(new Refusal('database_unavailable'), { cause: error });
    }
  }

  const command = (text) => execute({ text }, []);

  async function transaction(begin, work) {
    command(begin);
    try {
      const result = await work({ dialect, execute });
      command('commit');
      return result;
    } finally {
      if (handle.inTransaction) command('rollback');
    }
  }

  return { handle, execute, command, transaction };
}

/**
 * Lets the work that arrives while `gather()` waits share one transaction.
 * @param runTogether takes the works, and resolves to their outcomes as `Promise.allSettled` does
 */
function createQueue(gather, runTogether) {
  const waiting = [];
  let draining = null;

  async function drain() {
    while (waiting.length > 0) {
      await gather();
      const batch = waiting.splice(0, MAX_BATCH_SIZE);
      try {
        const outcomes = await runTogether(batch.map(({ work }) => work));
        outcomes.forEach(({ status, value, reason }, at) =>
          status === 'fulfilled' ? batch[at].resolve(value) : batch[at].reject(reason),
        );
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    draining = null;
  }

  const add = (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      draining ??= drain();
    });

  return { add, drained: () => draining };
}

/** Waiting for the requests just behind halves the syncs. An idle turn takes microseconds. */
async function gatherWrites() {
  const deadline = performance.now() + GATHERING.maxMs;
  for (let turn = 0; turn < GATHERING.maxTurns && performance.now() < deadline; turn++) {
    await nextTurn();
  }
}

/**
 * Writes run one after another, a savepoint each, and share one sync of the disk. None of them is
 * answered, not even refused, before that commit.
 */
function writeTogether({ command, transaction }, works) {
  async function attempt(work, tx) {
    command('savepoint write');
    try {
      const value = await work(tx);
      command('release write');
      return { status: 'fulfilled', value };
    } catch (reason) {
      // A fault of the disk may have ended the transaction, and the other writes with it.
      if (reason.code === 'database_unavailable') throw reason;
      command('rollback to write');
      command('release write');
      return { status: 'rejected', reason };
    }
  }

  return transaction('begin immediate', async (tx) => {
    const outcomes = [];
    for (const work of works) outcomes.push(await attempt(work, tx));
    return outcomes;
  });
}

/** Reads share a snapshot, taken after the last of them arrived, and the file locks that it costs. */
const readTogether = ({ transaction }, works) =>
  transaction('begin', (tx) => Promise.allSettled(works.map(async (work) => work(tx))));

/**
 * Reads and writes take turns on one connection. A reader of its own would lose its whole page
 * cache at every commit.
 */
export async function openSqlite(file) {
  const connection = connect(file);
  const { handle } = connection;
  await connection.transaction('begin immediate', () =>
    migrate(new SqliteDialect({ database: handle }), dialect),
  );
  const checkpoints = checkpointInBackground(handle);
  const inTurn = pLimit(1);
  const reads = createQueue(nextTurn, (works) => inTurn(readTogether, connection, works));
  const writes = createQueue(gatherWrites, (works) =>
    inTurn(writeTogether, connection, works).finally(checkpoints.request),
  );

  return {
    dialect,
    execute: (statement, parameters) => reads.add((tx) => tx.execute(statement, parameters)),
    read: reads.add,
    write: writes.add,

    async close() {
      await Promise.all([reads.drained(), writes.drained()]);
      await checkpoints.stop();
      handle.close();
    },
  };
}
