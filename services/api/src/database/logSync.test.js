import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { open, stat } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createStorage } from '../../test/harness.js';
import { readSettings } from '../settings.js';
import { openDatabase } from './index.js';
import { inserter, query } from './statement.js';

const insert = inserter('secrets');
const selectNames = query((db) => db.selectFrom('secrets').select('name').orderBy('name'));

/** Gives a promise more turns of the event loop than a batch takes. */
async function hasSettled(promise) {
  let isSettled = false;
  promise.then(() => (isSettled = true));
  for (let turn = 0; turn < 20; turn++) await nextTurn();
  return isSettled;
}

/** A real SQLite database. Each sync waits for the test: `nextSync()` gives `{file, finish}`. */
async function openOnSlowDisk(t) {
  const storage = await createStorage('sqlite');
  const settings = readSettings(storage.env);
  const database = await openDatabase(settings);
  t.after(() => database.close().then(storage.remove));
  const logFile = path.join(settings.dataDir, 'ilson.sqlite-wal');
  const sample = await open(logFile);
  await sample.close();
  const disk = new EventEmitter();
  t.mock.method(Object.getPrototypeOf(sample), 'datasync', function () {
    return new Promise((finish) => disk.emit('sync', { file: this, finish }));
  });
  return {
    database,
    logFile,
    add: (name) => database.write((tx) => insert(tx, { name, secret: '' })),
    nextSync: async () => (await once(disk, 'sync'))[0],
  };
}

test('a write, and a read that saw it, wait until the log is synced', async (t) => {
  const { database, logFile, add, nextSync } = await openOnSlowDisk(t);
  const writing = add('a');
  const sync = await nextSync();
  assert.equal((await sync.file.stat()).ino, (await stat(logFile)).ino);
  const reading = selectNames(database);
  assert.deepEqual([await hasSettled(writing), await hasSettled(reading)], [false, false]);
  sync.finish();
  await writing;
  assert.deepEqual(await reading, [{ name: 'a' }]);
});

test('writes that commit during a sync wait for the next, and share it', async (t) => {
  const { add, nextSync } = await openOnSlowDisk(t);
  const first = add('a');
  const firstSync = await nextSync();
  const second = add('b');
  await hasSettled(second);
  const third = add('c');
  await hasSettled(third);

  firstSync.finish();
  const [secondSync] = await Promise.all([nextSync(), first]);
  assert.deepEqual([await hasSettled(second), await hasSettled(third)], [false, false]);
  secondSync.finish();
  await Promise.all([second, third]);
});
