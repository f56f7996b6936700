import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@ilson/domain';
import { assertHas, assertRefused, idsOf } from './client.js';
import { describeApi } from './harness.js';

describeApi('the passing of time', (server) => {
  const runJobsThrice = () => Promise.all([1, 2, 3].map(() => server.services.housekeeping.run()));

  test('expiry holds from its instant, and recording it changes no answer', async () => {
    const { customer, pro, request, quote, threadId } = await server.deal();
    const late = await server.pro();
    const url = `/requests/${request.id}`;
    server.clock.advance(14 * DAY_MS - 1);
    await runJobsThrice();
    assert.deepEqual(await late.feedIds(), [request.id]);

    server.clock.advance(1);
    async function assertExpired() {
      const detail = await customer.get(url);
      assertHas(detail, { status: 'expired', closedAt: request.expiresAt, acceptCount: 1 });
      assertHas(detail.acceptances[0], { status: 'declined', endReason: 'expired' });
      const { items, counts } = await customer.get('/requests?tab=cancelled');
      assert.deepEqual([idsOf(items), counts.open, counts.cancelled], [[request.id], 0, 1]);
      assert.deepEqual(await late.feedIds(), []);
      await assertRefused(late.get(url), 'request_expired');
      await assertRefused(late.accept(request), 'request_expired');
      await assertRefused(customer.hire(quote), 'request_expired');
      await assertRefused(customer.post(`${url}/cancel`), 'request_expired');
    }
    await assertExpired();
    await runJobsThrice();
    await assertExpired();

    const events = (await pro.messages(threadId)).map(({ event }) => event);
    assert.deepEqual(events, ['quote_sent', 'expired']);
    assert.deepEqual(await pro.toldAbout(request.id), ['expired']);
    assert.deepEqual(await customer.toldAbout(request.id), ['expired', 'quote_sent']);
  });

  test('expired requests free the limit of ten, and sink among the jobs', async () => {
    const { customer, pro, quote: older } = await server.deal();
    const today = new Date(server.clock.now()).toISOString().slice(0, 10);
    const forToday = () => customer.postRequest({ scheduleType: 'date', dateFrom: today });
    const newer = await pro.accept(await forToday());
    for (let open = 2; open < 10; open++) await forToday();
    await assertRefused(customer.postRequest(), 'open_request_limit');
    server.clock.advance(DAY_MS);
    await customer.postRequest();
    assert.deepEqual(idsOf((await pro.get('/jobs')).items), [older.id, newer.id]);
  });

  test('a job under way never expires, and its threads close 30 days after it ends', async () => {
    const { customer, request, quote } = await server.deal();
    const lost = await (await server.pro()).accept(request);
    const threadIds = [quote.threadId, lost.threadId];
    await customer.hire(quote);
    server.clock.advance(50 * DAY_MS);
    await runJobsThrice();
    await customer.post(`/requests/${request.id}/complete`);

    const socket = await customer.connect();
    server.clock.advance(30 * DAY_MS - 1);
    await runJobsThrice();
    for (const id of threadIds) assert.ok((await socket.say(id, '마지막 인사')).id);
    server.clock.advance(1);
    for (const id of threadIds) {
      assert.equal((await socket.say(id, '늦은 인사')).error, 'thread_closed');
      assertHas(await customer.get(`/threads/${id}`), {
        closed: true,
        closedReason: 'time_passed',
      });
    }
    await runJobsThrice();
    const closed = (await socket.heard('thread.closed')).map(({ threadId }) => threadId);
    assert.deepEqual(closed.sort(), threadIds.sort());
  });

  test('an expired request’s threads close 30 days after its expiry, not its recording', async () => {
    const { customer, threadId } = await server.deal();
    server.clock.advance((14 + 30) * DAY_MS - 1);
    await runJobsThrice();
    assert.equal((await customer.get(`/threads/${threadId}`)).closed, false);
    server.clock.advance(1);
    assert.equal((await customer.get(`/threads/${threadId}`)).closed, true);
  });
});
