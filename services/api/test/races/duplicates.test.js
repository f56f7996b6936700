import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newPhone, requestBody } from '../cast.js';
import { describeRaces, eventsIn, tally } from './race.js';

const COPIES = 8;

describeRaces('the same thing many times at once', (server) => {
  /** Makes `call(client, index)` as one user, half of them through each server. */
  const atOnce = (user, call, count = COPIES) =>
    Array.from({ length: count }, (_, at) => call(at % 2 ? user : server.viaTwin(user), at));

  async function postRepeatedly(user, url, body) {
    const replies = await Promise.all(atOnce(user, (client) => client.post(url, body)));
    assert.equal(new Set(replies.map(({ id }) => id)).size, 1);
    return replies[0];
  }

  test('post, accept, hire and complete each happen once', async () => {
    const [customer, pro] = [await server.customer(), await server.pro()];
    const { id } = await postRepeatedly(customer, '/requests', requestBody({ clientId: 'post' }));
    const url = `/requests/${id}`;
    const quote = await postRepeatedly(pro, `${url}/acceptances`, { clientId: 'a', note: '견적' });
    await postRepeatedly(customer, `${url}/hire`, { acceptanceId: quote.id, revision: 1 });
    await postRepeatedly(customer, `${url}/complete`);

    assert.equal(await eventsIn(pro, quote.threadId), 'quote_sent hired completed');
    assert.equal((await pro.get('/me/pro-profile')).completedCount, 1);
  });

  test('fifteen posts leave ten open requests', async () => {
    const customer = await server.customer();
    const posts = atOnce(customer, (client) => client.post('/requests', requestBody()), 15);
    assert.deepEqual(await tally(posts), { ok: 10, '409 open_request_limit': 5 });
    assert.equal((await customer.get('/requests')).counts.open, 10);
  });

  test('each job gets one review, and the rating counts them all', async () => {
    const pro = await server.pro();
    const deals = await Promise.all([1, 2, 3].map(() => server.deal('completed', { pro })));
    const reviews = deals.flatMap(({ customer, request }, at) =>
      atOnce(customer, (client) =>
        client.post(`/requests/${request.id}/review`, {
          stars: 3 + at,
          text: '꼼꼼하게 잘해 주셨어요.',
        }),
      ),
    );
    assert.deepEqual(await tally(reviews), { ok: 3, '409 already_reviewed': 3 * (COPIES - 1) });
    const { ratingAvg, reviewCount, completedCount } = await pro.get('/me/pro-profile');
    assert.deepEqual([ratingAvg, reviewCount, completedCount], [4, 3, 3]);
  });

  test('each reporter counts once, three hide the target, and one decision stands', async () => {
    const { customer, request } = await server.deal();
    const isHidden = async () => (await customer.get(`/requests/${request.id}`)).hidden;
    const reporters = await Promise.all([1, 2, 3].map(() => server.customer()));
    const report = { targetType: 'request', targetId: request.id, reason: 'spam' };
    const reports = reporters.flatMap((user) =>
      atOnce(user, (client) => client.post('/reports', report), 2),
    );
    assert.deepEqual(await tally(reports), { ok: 3, '409 already_reported': 3 });
    assert.equal(await isHidden(), true);

    const operator = await server.operator();
    const [{ id }] = (await operator.get('/operator/reports')).items;
    const decisions = atOnce(operator, (client, at) =>
      client.post(`/operator/reports/${id}/resolve`, { action: at % 2 ? 'hide' : 'dismiss' }),
    );
    assert.deepEqual(await tally(decisions), { ok: 1, '409 already_decided': COPIES - 1 });
    assert.equal(await isHidden(), (await Promise.any(decisions)).status === 'actioned');
  });

  test('users who report each other are all heard, though their locks cross', async () => {
    const users = await Promise.all(Array.from({ length: COPIES }, () => server.customer()));
    const reports = users.map((user, at) => user.report('user', users.at(-1 - at).id));
    assert.deepEqual(await tally(reports), { ok: COPIES });
  });

  test('messages from four devices are stored once each, with no gap in seq', async () => {
    const { customer, pro, threadId } = await server.deal();
    const devices = await Promise.all(
      [customer, pro].flatMap((user) => atOnce(user, (client) => client.connect(), 2)),
    );
    const clientIds = Array.from({ length: 10 }, (_, at) => `message-${at}`);
    const acknowledgements = await Promise.all(
      devices.map((device) =>
        Promise.all(clientIds.map((clientId) => device.say(threadId, clientId, { clientId }))),
      ),
    );
    assert.deepEqual(acknowledgements[0], acknowledgements[1]);
    assert.deepEqual(acknowledgements[2], acknowledgements[3]);

    const { items } = await pro.get(`/threads/${threadId}/messages?limit=100`);
    assert.deepEqual(
      items.map(({ seq }) => seq),
      Array.from({ length: 21 }, (_, at) => at + 1),
    );
    for (const { id } of [customer, pro]) {
      const sent = items.filter(({ senderId, type }) => senderId === id && type === 'text');
      assert.deepEqual(
        sent.map(({ body }) => body),
        clientIds,
      );
    }
    assert.equal((await pro.get(`/threads/${threadId}`)).unreadCount, 10);
  });

  test('a sign-in code works once', async () => {
    const phone = newPhone();
    await server.anonymous.post('/auth/sms/request', { phone });
    const tries = atOnce(server.anonymous, (client) =>
      client.post('/auth/sms/verify', { phone, code: '000000' }),
    );
    assert.deepEqual(await tally(tries), { ok: 1, '400 code_expired': COPIES - 1 });
  });
});
