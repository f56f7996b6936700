import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, seoulDay, shiftDay } from '@ilson/domain';
import { categories } from '../src/catalogue/index.js';
import { MAPO, requestBody, SEOUL } from './cast.js';
import { assertHas, assertRefused, idsOf } from './client.js';
import { describeApi } from './harness.js';

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(at)));

describeApi('posting a request', (server) => {
  const inDays = (days) => shiftDay(seoulDay(server.clock.now()), days);

  test('a new request is open, with no acceptances and fourteen days to run', async () => {
    const customer = await server.customer();
    const photoKeys = await times(3, () => customer.upload());
    const { status, body } = await customer.call('POST', '/requests', requestBody({ photoKeys }));
    assert.equal(status, 201);
    assertHas(body, { status: 'open', acceptCount: 0, acceptances: [], photoKeys, closedAt: null });
    assert.equal(Date.parse(body.expiresAt), server.clock.now() + 14 * DAY_MS);
    assert.deepEqual(await customer.get(`/requests/${body.id}`), body);
  });

  test('every subcategory takes a valid request', async () => {
    const customer = await server.customer();
    const subcategories = categories.filter(({ parentId }) => parentId);
    assert.ok(subcategories.length >= 142);
    for (const { id: subcategoryId, place } of subcategories) {
      const body = requestBody({ subcategoryId, regionCode: place === 'online' ? 'online' : MAPO });
      const posted = await customer.post('/requests', body);
      assert.deepEqual(posted.conditions, body.conditions, subcategoryId);
      await customer.post(`/requests/${posted.id}/cancel`);
    }
  });

  test('bad input is refused at its field, and nothing is stored', async () => {
    const customer = await server.customer();
    const { conditions } = requestBody({ subcategoryId: 'moving.home' });
    const moving = (answers) => ({
      subcategoryId: 'moving.home',
      conditions: { ...conditions, ...answers },
    });
    const range = (from, to) => ({
      scheduleType: 'range',
      dateFrom: inDays(from),
      dateTo: inDays(to),
    });
    const cases = [
      [{ description: '입주청소견적부탁해요'.normalize('NFD') }, 'too_short', 'description'],
      [{ description: '가'.repeat(1001) }, 'too_long', 'description'],
      [{ subcategoryId: 'cleaning' }, 'unknown_subcategory', 'subcategoryId'],
      [{ regionCode: SEOUL }, 'region_too_broad', 'regionCode'],
      [{ regionCode: '99999' }, 'unknown_region', 'regionCode'],
      [{ regionCode: 'online' }, 'online_not_offered', 'regionCode'],
      [{ scheduleType: 'date' }, 'required', 'dateFrom'],
      [range(-1, 2), 'date_in_past', 'dateFrom'],
      [range(3, 2), 'dates_reversed', 'dateTo'],
      [{ timeSlot: 'night' }, 'unknown_option', 'timeSlot'],
      [moving({ packing: 'teleport' }), 'unknown_option', 'conditions.packing'],
      [moving({ destination: null }), 'required', 'conditions.destination'],
      [moving({ area: 1e30 }), 'too_big', 'conditions.area'],
      [{ photoKeys: [await (await server.customer()).upload()] }, 'photo_not_found', 'photoKeys'],
      [{ photoKeys: await times(11, () => customer.upload()) }, 'too_many', 'photoKeys'],
    ];
    for (const [changes, error, field] of cases) {
      await assertRefused(customer.postRequest(changes), error, field);
    }
    assert.deepEqual((await customer.get('/requests')).items, []);
  });

  test('text is stored composed and clean, and otherwise as it was typed', async () => {
    const text = `<b>'; drop table requests; --</b> 청소 부탁해요 👨‍👩‍👧`;
    const customer = await server.customer();
    const { id } = await customer.postRequest({ description: ` ${text.normalize('NFD')}\0 ` });
    assert.equal((await customer.get(`/requests/${id}`)).description, text);
  });

  test('a double tap makes one request, and an edited repeat names the first', async () => {
    const customer = await server.customer();
    const replies = await times(5, () => customer.postRequest({ clientId: 'tap' }));
    for (const reply of replies) assert.deepEqual(reply, replies[0]);
    await assert.rejects(customer.postRequest({ clientId: 'tap', timeSlot: 'morning' }), {
      status: 409,
      body: { error: 'already_posted', id: replies[0].id },
    });
    assert.equal((await customer.get('/requests')).counts.open, 1);
    const anothers = await (await server.customer()).postRequest({ clientId: 'tap' });
    assert.notEqual(anothers.id, replies[0].id);
  });

  test('fifteen simultaneous posts leave ten open', async () => {
    const customer = await server.customer();
    const post = (at) => customer.call('POST', '/requests', requestBody({ clientId: `c${at}` }));
    const replies = await times(15, post);
    const refusals = replies.filter(({ status }) => status !== 201).map(({ body }) => body.error);
    assert.deepEqual(refusals, Array(5).fill('open_request_limit'));
    assert.equal((await customer.get('/requests')).counts.open, 10);

    const first = replies.findIndex(({ status }) => status === 201);
    assert.deepEqual((await post(first)).body, replies[first].body);
    await customer.post(`/requests/${replies[first].body.id}/cancel`);
    await customer.postRequest();
  });

  test('the tabs hold their statuses, newest first, with counts', async () => {
    const { customer, pro, request: done } = await server.deal('completed');
    const { request: hired } = await server.deal('hired', { customer, pro });
    const [older, cancelled, newer] = [
      await customer.postRequest(),
      await customer.postRequest(),
      await customer.postRequest(),
    ];
    await customer.post(`/requests/${cancelled.id}/cancel`);
    const tab = async (name) => idsOf(await customer.getAll(`/requests?tab=${name}`));
    assert.deepEqual(await tab('active'), idsOf([newer, older, hired]));
    assert.deepEqual(await tab('completed'), [done.id]);
    assert.deepEqual(await tab('cancelled'), [cancelled.id]);
    const { counts } = await customer.get('/requests');
    assert.deepEqual(counts, { active: 3, completed: 1, cancelled: 1, open: 2 });
  });

  test('days are Seoul’s, and a retry after midnight still gets its request', async () => {
    const customer = await server.customer();
    const post = (dateFrom, clientId) =>
      customer.postRequest({ scheduleType: 'date', dateFrom, clientId });
    server.clock.set('2030-04-01T00:30:00+09:00');
    await assertRefused(post('2030-03-31'), 'date_in_past', 'dateFrom');
    const today = await post('2030-04-01', 'late');
    assertHas(today, { dateTo: '2030-04-01', expiresAt: '2030-04-01T15:00:00.000Z' });
    server.clock.advance(DAY_MS);
    assertHas(await post('2030-04-01', 'late'), { id: today.id, status: 'expired' });
  });
});
