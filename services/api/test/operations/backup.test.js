import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { createDeployment } from './processes.js';
import { assertAllKept, startTraffic } from './traffic.js';

test('a backup taken under load restores to a working copy', async (t) => {
  const [original, shelf, copy] = await Promise.all([1, 2, 3].map(() => createDeployment(t)));
  const folder = path.join(shelf.dataDir, '백업 1');
  const server = await original.serve();
  const traffic = startTraffic(server, [await server.pro(), await server.pro()]);
  await traffic.afterWrites(50);

  const beforeBackup = traffic.soFar();
  assert.equal((await original.ilson(['backup', folder])).code, 0);
  const everything = await traffic.stop();

  assert.equal((await copy.ilson(['restore', folder])).code, 0);
  const restored = await copy.serve();
  await assertAllKept(restored, beforeBackup);

  // What was written while the backup ran may be missing from it, but never in part.
  const partlyKnown = [];
  for (const { customer } of everything) {
    const { status } = await restored.as(customer).call('GET', '/me');
    if (status === 200) partlyKnown.push({ customer, quotes: [], messageIds: [] });
  }
  await assertAllKept(restored, partlyKnown);
  await restored.deal('completed');

  for (const refused of [original.ilson(['backup', folder]), copy.ilson(['restore', folder])]) {
    assert.match((await refused).stderr, /is not empty/);
  }
});
