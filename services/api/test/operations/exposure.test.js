import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newPhone } from '../cast.js';
import { startServer } from '../harness.js';
import { createDeployment } from './processes.js';

const FROM_ELSEWHERE = [
  { host: 'ilson.example' },
  { host: 'localhost.ilson.example:4000' },
  { origin: 'https://other.example' },
  { origin: 'null' },
  { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'image' },
  { 'x-forwarded-for': '192.0.2.7' },
  { forwarded: 'for=192.0.2.7' },
  { 'x-real-ip': '192.0.2.7' },
];

const FROM_THIS_COMPUTER = [
  { host: 'localhost:4000' },
  { host: '[::1]:4000' },
  { origin: 'http://localhost:8081', 'sec-fetch-site': 'cross-site' },
  { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'document' },
];

async function serverFor(t, options) {
  const server = await startServer(options);
  t.after(server.stop);
  return server;
}

test('while 000000 signs in, only this computer is served, over HTTP and the socket', async (t) => {
  const server = await serverFor(t);
  const customer = await server.customer();
  // Injected, since `fetch` will not send a Host of the caller's choosing.
  const get = (url, headers) =>
    server.app.inject({ url, headers: { authorization: `Bearer ${customer.token}`, ...headers } });
  const connect = (extraHeaders) =>
    customer.connect({ extraHeaders, auth: { token: customer.token } });

  for (const headers of FROM_ELSEWHERE) {
    for (const url of ['/me', '/health', '/app/']) {
      const { statusCode, body } = await get(url, headers);
      assert.deepEqual(
        [statusCode, JSON.parse(body)],
        [403, { error: 'local_only' }],
        JSON.stringify(headers),
      );
    }
    await assert.rejects(connect(headers));
  }
  for (const headers of FROM_THIS_COMPUTER) {
    assert.equal((await get('/me', headers)).statusCode, 200);
    await connect(headers);
  }
});

test("a proxy's word on the caller's address counts only under TRUST_PROXY", async (t) => {
  async function statusesOfTwoCallers(TRUST_PROXY) {
    const { anonymous } = await serverFor(t, {
      // The scale allows each address one call.
      env: {
        TRUST_PROXY,
        RATE_LIMIT_SCALE: '0.000001',
        SMS_GATEWAY_URL: 'http://127.0.0.1/unused',
      },
      gateways: { smsSender: { isLocal: false, send: async () => {} } },
    });
    const statuses = [];
    for (const address of ['192.0.2.1', '192.0.2.2']) {
      const headers = { 'x-forwarded-for': address };
      const body = { phone: newPhone() };
      statuses.push((await anonymous.call('POST', '/auth/sms/request', body, headers)).status);
    }
    return statuses;
  }
  assert.deepEqual(await statusesOfTwoCallers('loopback'), [200, 200]);
  assert.deepEqual(await statusesOfTwoCallers('off'), [200, 429]);
});

test('answers, refusals and photos all carry the security headers', async (t) => {
  const customer = await (await serverFor(t)).customer();
  for (const url of ['/health', '/me', '/nowhere', `/media/${await customer.upload()}`]) {
    const { headers } = await customer.call('GET', url);
    assert.equal(headers['x-content-type-options'], 'nosniff', url);
    assert.match(headers['content-security-policy'], /frame-ancestors 'none'/);
    assert.match(headers['strict-transport-security'], /max-age=\d+/);
    assert.equal(headers['referrer-policy'], 'no-referrer');
  }
});

test('the log has request ids, and no token or whole phone number', async (t) => {
  const server = await (await createDeployment(t, { env: { LOG_LEVEL: 'trace' } })).serve();
  const { customer, pro, threadId } = await server.deal('hired');
  await (await pro.connect()).say(threadId, `제 번호는 ${pro.phone}입니다`);
  const careless = `/requests/${customer.phone}?token=${customer.token}`;
  const { headers } = await customer.call('GET', careless);

  const { stdout, stderr } = await server.stop();
  const lines = (stdout + stderr).split('\n');
  assert.ok(stdout.includes(`"reqId":"${headers['x-request-id']}"`));
  for (const { token, phone } of [customer, pro]) {
    for (const secret of [token, phone.slice(3)])
      assert.deepEqual(
        lines.filter((line) => line.includes(secret)),
        [],
      );
  }
});

test('calls that succeed leave nothing in the log', async (t) => {
  const server = await (await createDeployment(t)).serve();
  const pro = await server.pro();
  for (const url of ['/me', '/feed', '/categories', `/media/${await pro.upload()}`])
    await pro.get(url);
  assert.doesNotMatch((await server.stop()).stdout, /reqId/);
});
