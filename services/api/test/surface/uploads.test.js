import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { LIMITS } from '@ilson/domain';
import { makeJpeg, uploadForm } from '../cast.js';
import { startServer } from '../harness.js';

const PART_HEAD = '--b\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

/** An upload that sends `beginning` and then stalls, as on a lost signal. */
function stallUpload(server, { token }, beginning) {
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  });
  upload.on('error', () => {}).write(beginning);
  return upload;
}

for (const [when, beginning] of [
  ['before its file', '--'],
  ['inside its file', `${PART_HEAD}half`],
]) {
  test(
    `a user has 12 uploads at once, and one cut off ${when} frees its place`,
    { timeout: 60_000 },
    async (t) => {
      const server = await startServer();
      const [user, other] = [await server.customer(), await server.customer()];
      const jpeg = await makeJpeg();
      const statusFor = async (who) => (await who.call('POST', '/media', uploadForm(jpeg))).status;

      // One of thirteen is refused, which shows that the rest have all arrived.
      const stalled = Array.from({ length: 13 }, () => stallUpload(server, user, beginning));
      const cutAll = () => stalled.forEach((upload) => upload.destroy());
      t.after(() => (cutAll(), server.stop()));
      await new Promise((resolve) => stalled.forEach((upload) => upload.on('response', resolve)));
      assert.equal(await statusFor(user), 429);
      assert.equal(await statusFor(other), 201);

      cutAll();
      while ((await statusFor(user)) !== 201) await pause(20, null, { signal: t.signal });
    },
  );
}

test('a large upload that is refused early is read to its end', { timeout: 60_000 }, async (t) => {
  const server = await startServer();
  t.after(() => server.stop());
  const [user, suspended] = [await server.customer(), await server.customer()];
  await server.suspend(suspended);
  await writeFile(path.join(server.settings.dataDir, 'photos'), 'in the way of the folder');
  const form = `${PART_HEAD}${'x'.repeat(LIMITS.photoBytes)}\r\n--b--\r\n`;

  for (const [sender, status] of [
    [suspended, 403],
    [user, 503],
  ]) {
    const upload = stallUpload(server, sender, form).end();
    // A browser shows no reply before it has finished sending.
    const [[reply]] = await Promise.all([once(upload, 'response'), once(upload, 'finish')]);
    assert.equal(reply.resume().statusCode, status);
  }
});
