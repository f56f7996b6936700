import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { buildApp } from '../../src/app.js';
import { readSettings } from '../../src/settings.js';
import { createStorage } from '../harness.js';

const SCRIPT = '_expo/static/js/web/index-0123abcd.js';

/** A server whose web build is `files`. @returns `get(url, headers)` */
async function serveBuild(t, files) {
  const { env, remove } = await createStorage('sqlite');
  const webDir = path.join(env.DATA_DIR, 'dist');
  for (const [name, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(webDir, name)), { recursive: true });
    await writeFile(path.join(webDir, name), content);
  }
  const settings = { ...readSettings({ ...env, LOG_LEVEL: 'error' }), webDir };
  const app = await buildApp({ settings });
  t.after(() => app.close().then(remove));
  return (url, headers) => app.inject({ url, headers });
}

test('every screen gets the page, which is never cached', async (t) => {
  const get = await serveBuild(t, { 'index.html': 'the page' });
  assert.equal((await get('/')).headers.location, '/app/');
  for (const url of ['/app/', '/app/requests/1f', '/app/new/cleaning.deep', '/app/chat?x=1.js']) {
    const { statusCode, body, headers } = await get(url);
    assert.deepEqual([statusCode, body, headers['cache-control']], [200, 'the page', 'no-cache']);
    assert.match(headers['content-security-policy'], /default-src 'self'/);
  }
});

test('hashed files are cached for good, in the best encoding that the browser takes', async (t) => {
  const get = await serveBuild(t, {
    'index.html': 'the page',
    [SCRIPT]: 'plain',
    [`${SCRIPT}.br`]: 'br',
    [`${SCRIPT}.gz`]: 'gzip',
  });
  const choices = { 'gzip, deflate, br': 'br', gzip: 'gzip', identity: undefined };
  for (const [accepted, encoding] of Object.entries(choices)) {
    const { body, headers } = await get(`/app/${SCRIPT}`, { 'accept-encoding': accepted });
    assert.deepEqual([body, headers['content-encoding']], [encoding ?? 'plain', encoding]);
    assert.match(headers['content-type'], /javascript/);
    assert.match(headers['cache-control'], /immutable/);
    assert.match(headers.vary, /accept-encoding/i);
  }
});

test('a file that is not in the build is refused, not answered with the page', async (t) => {
  const get = await serveBuild(t, { 'index.html': 'the page' });
  assert.equal((await get(`/app/${SCRIPT}`)).statusCode, 404);
  for (const name of ['..%2f..%2filson.sqlite', '%00', '%E0']) {
    const { statusCode } = await get(`/app/assets/${name}`);
    assert.ok(statusCode >= 400 && statusCode < 500, `${name} gave ${statusCode}`);
  }
});

test('without a build the API works, and the page says how to make one', async (t) => {
  const get = await serveBuild(t, {});
  assert.equal((await get('/health')).statusCode, 200);
  assert.match((await get('/app/')).body, /npm run build/);
});
