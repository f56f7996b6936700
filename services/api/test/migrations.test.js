import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDatabase } from '../src/database/index.js';
import { query } from '../src/database/statement.js';
import { describeApi } from './harness.js';

/** Takes a database back to before a migration that only added `columns` to `table`. */
async function undo(settings, name, table, columns) {
  const database = await openDatabase(settings);
  for (const column of columns) {
    await database.write(query((db) => db.schema.alterTable(table).dropColumn(column)));
  }
  await database.write(query((db) => db.deleteFrom('kyselyMigration').where('name', '=', name)));
  await database.close();
}

describeApi('migrations', (server) => {
  test('threads from before 004-chat-list are listed as their deals stand', async () => {
    const pro = await server.pro();
    const deals = [];
    for (const stage of ['quoted', 'quoted', 'quoted', 'hired', 'completed']) {
      deals.push(await server.deal(stage, { pro }));
    }
    const [withdrawn, hidden, censored] = deals;
    await pro.patch(`/acceptances/${hidden.quote.id}`, { priceKrw: 1000 });
    await pro.post(`/acceptances/${withdrawn.quote.id}/withdraw`);
    await server.moderate('request', hidden.request.id, 'hide');
    await server.moderate('message', (await pro.messages(censored.threadId))[0].id, 'hide');
    const listed = await pro.getAll('/threads');
    assert.equal(
      new Set(listed.map((row) => JSON.stringify([row.request, row.acceptance]))).size,
      5,
    );

    await undo(server.settings, '004-chat-list', 'threads', [
      'requestStatus',
      'requestHidden',
      'requestExpiresAt',
      'quoteStatus',
      'quoteEndReason',
      'quoteNoteHidden',
      'quoteRevision',
      'quotePriceKrw',
    ]);
    await server.restart();
    assert.deepEqual(await pro.getAll('/threads'), listed);
  });
});
