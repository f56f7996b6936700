import assert from 'node:assert/strict';
import { request } from 'node:http';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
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
