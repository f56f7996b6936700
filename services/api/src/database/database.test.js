import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createStorage, DATABASES } from '../../test/harness.js';
import { readSettings } from '../settings.js';
import { openDatabase } from './index.js';
import { inserter, query } from './statement.js';

const insert = inserter('secrets');
const add = (tx, name) => insert(tx, { name, secret: '' });

const selectNames = query((db, $) =>
  db.selectFrom('secrets').select('name').where('name', 'like', $.pattern).orderBy('name'),
);
const namesLike = async (connection, pattern) =>
  (await selectNames(connection, { pattern })).map(({ name }) => name);

for (const kind of DATABASES) {
  describe(`transactions (${kind})`, () => {
    let storage;
    let database;
    before(async () => {
      storage = await createStorage(kind);
      database = await openDatabase(readSettings(storage.env));
    });
    after(() => database.close().then(storage.remove));

    test('a write that fails is undone, and takes no simultaneous write with it', async () => {
      const outcomes = await Promise.allSettled([
        database.write((tx) => add(tx, 'a1')),
        database.write((tx) => add(tx, 'a2').then(() => Promise.reject(new Error('refused')))),
        database.write((tx) => add(tx, 'a3').then(() => add(tx, 'a3'))),
        database.write((tx) => add(tx, 'a4')),
      ]);
      assert.deepEqual(
        outcomes.map(({ status }) => status),
        ['fulfilled', 'rejected', 'rejected', 'fulfilled'],
      );
      assert.deepEqual(await namesLike(database, 'a%'), ['a1', 'a4']);
    });

    test('readers see a write when it is answered, and not before', async () => {
      await database.write(async (tx) => {
        await add(tx, 'b1');
        assert.deepEqual(await namesLike(database, 'b%'), []);
      });
      assert.deepEqual(await namesLike(database, 'b%'), ['b1']);
    });

    test('a read keeps one snapshot', async () => {
      await database.read(async (tx) => {
        assert.deepEqual(await namesLike(tx, 'c%'), []);
        await database.write((writing) => add(writing, 'c1'));
        assert.deepEqual(await namesLike(tx, 'c%'), []);
      });
    });

    test('a missing value is an error, not a null', async () => {
      await assert.rejects(selectNames(database, {}), /needs a value for "pattern"/);
    });
  });
}
