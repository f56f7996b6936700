import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@ilson/domain';
import { assertHas, assertRefused, idsOf } from './client.js';
import { describeApi } from './harness.js';

const review = (user, request, stars, text = '약속대로 잘해 주셨어요.') =>
  user.post(`/requests/${request.id}/review`, { stars, text });

async function ratingOf(pro) {
  const { ratingAvg, reviewCount } = await pro.get(`/pros/${pro.id}`);
  return [ratingAvg, reviewCount];
}

describeApi('reviews', (server) => {
  test('the customer reviews a completed job, once', async () => {
    const { customer, pro, request } = await server.deal('hired');
    await assertRefused(review(customer, request, 4), 'request_in_progress');
    await customer.post(`/requests/${request.id}/complete`);
    await assertRefused(review(pro, request, 5), 'forbidden');
    await assertRefused(review(await server.customer(), request, 1), 'not_found');
    await assertRefused(review(customer, request, 6), 'too_big', 'stars');
    await assertRefused(review(customer, request, 4, '좋아요'), 'too_short', 'text');
    assert.deepEqual(await ratingOf(pro), [null, 0]);

    const written = await review(customer, request, 4);
    await assertRefused(review(customer, request, 5), 'already_reviewed');
    assert.deepEqual(await ratingOf(pro), [4, 1]);
    assert.deepEqual((await pro.get(`/requests/${request.id}`)).review, written);
    assert.equal((await pro.toldAbout(request.id))[0], 'review_received');
  });

  test('its author can edit it for seven days from its writing', async () => {
    const { customer, pro, request } = await server.deal('completed');
    const url = `/reviews/${(await review(customer, request, 5)).id}`;
    await assertRefused(pro.patch(url, { stars: 5 }), 'not_found');
    server.clock.advance(7 * DAY_MS - 1);
    assertHas(await customer.patch(url, { stars: 2 }), {
      stars: 2,
      text: '약속대로 잘해 주셨어요.',
    });
    assert.deepEqual(await ratingOf(pro), [2, 1]);
    server.clock.advance(1);
    await assertRefused(customer.patch(url, { stars: 3 }), 'review_locked');
  });

  test('the rating is the mean of the visible reviews', async () => {
    const people = { customer: await server.customer(), pro: await server.pro() };
    const { customer, pro } = people;
    const reviews = [];
    for (const stars of [5, 5, 5, 2]) {
      reviews.unshift(
        await review(customer, (await server.deal('completed', people)).request, stars),
      );
    }
    const listed = async () => idsOf(await pro.getAll(`/pros/${pro.id}/reviews`));
    assert.deepEqual([await ratingOf(pro), await listed()], [[4.3, 4], idsOf(reviews)]);

    const [harsh] = reviews;
    for (const user of [pro, await server.customer(), await server.customer()]) {
      await user.report('review', harsh.id);
    }
    assert.deepEqual([await ratingOf(pro), await listed()], [[5, 3], idsOf(reviews.slice(1))]);
    assert.equal((await pro.get('/jobs?tab=completed')).items[0].review, null);
    assert.equal((await customer.get(`/requests/${harsh.requestId}`)).review.hidden, true);
    await assertRefused(customer.patch(`/reviews/${harsh.id}`, { stars: 1 }), 'review_locked');

    await server.moderate('review', harsh.id, 'dismiss');
    assert.deepEqual(await ratingOf(pro), [4.3, 4]);
  });

  test('an operator does not judge a review of their own work', async () => {
    const { customer, pro, request } = await server.deal('completed');
    const { id } = await pro.report('review', (await review(customer, request, 1)).id);
    await server.services.auth.setOperator(pro.phone, true);
    for (const action of ['hide', 'suspend']) {
      await assertRefused(pro.post(`/operator/reports/${id}/resolve`, { action }), 'own_case');
    }
    assert.deepEqual([await ratingOf(pro), (await customer.get('/me')).status], [[1, 1], 'active']);
  });

  test('a report keeps the text that it was about', async () => {
    const { customer, pro, request } = await server.deal('completed');
    const { id } = await review(customer, request, 1, '처음에 쓴 심한 말입니다.');
    await pro.report('review', id);
    await customer.patch(`/reviews/${id}`, { text: '나중에 고친 고운 말입니다.' });
    const { items } = await (await server.operator()).get('/operator/reports');
    assert.equal(items.at(-1).snapshot.text, '처음에 쓴 심한 말입니다.');
  });
});
