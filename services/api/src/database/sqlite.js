import { Refusal } from '@ilson/domain';
import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { sqliteDialect as dialect } from './dialects.js';
import { migrate } from './migrate.js';
import { rowReader } from './rows.js';

const MAX_WRITES_PER_COMMIT = 256;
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
 * Writes that arrive together run one after another inside one transaction, a savepoint each, and
 * so share one sync of the disk. None of them is answered, not even refused, before that commit.
 */
function createWriteQueue({ command, transaction }) {
  const waiting = [];
  let draining = null;

  async function attempt({ work, resolve, reject }, tx) {
    command('savepoint write');
    try {
      const result = await work(tx);
      command('release write');
      return () => resolve(result);
    } catch (error) {
      // A fault of the disk may have ended the transaction, and the other writes with it.
      if (error.code === 'database_unavailable') throw error;
      command('rollback to write');
      command('release write');
      return () => reject(error);
    }
  }

  async function commitTogether(writes) {
    const answers = [];
    try {
      await transaction('begin immediate', async (tx) => {
        for (const write of writes) answers.push(await attempt(write, tx));
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of writes) reject(error);
    }
  }

  async function drain() {
    while (waiting.length > 0) {
      await new Promise(setImmediate);
      await commitTogether(waiting.splice(0, MAX_WRITES_PER_COMMIT));
    }
    draining = null;
  }

  const write = (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      draining ??= drain();
    });

  return { write, drained: () => draining };
}

export async function openSqlite(file) {
  const writer = connect(file);
  await writer.transaction('begin immediate', () =>
    migrate(new SqliteDialect({ database: writer.handle }), dialect),
  );
  const { write, drained } = createWriteQueue(writer);

  // Readers have a connection of their own, so they never see what is not yet committed.
  const reader = connect(file);
  let lastRead = Promise.resolve();

  function read(work) {
    const result = lastRead.then(() => reader.transaction('begin', work));
    lastRead = result.catch(() => {});
    return result;
  }

  async function close() {
    await Promise.all([drained(), lastRead]);
    reader.handle.close();
    writer.handle.close();
  }

  return { dialect, execute: reader.execute, read, write, close };
}
