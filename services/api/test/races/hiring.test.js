import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { DAY_MS, seoulDay } from '@ilson/domain';
import { describeRaces, eventsIn, race, tally } from './race.js';

const times = (count, make) => Array.from({ length: count }, (_, at) => make(at));

describeRaces('simultaneous moves on a request', (server) => {
  let pros;
  before(async () => (pros = await Promise.all(times(50, () => server.pro()))));

  /** A request that expires at midnight, with `quoteCount` quotes of ₩100,000. */
  async function quoted(quoteCount) {
    const customer = await server.customer();
    const dateFrom = seoulDay(server.clock.now());
    const request = await customer.postRequest({ scheduleType: 'date', dateFrom });
    const quotes = [];
    for (const pro of pros.slice(0, quoteCount)) {
      quotes.push(await pro.accept(request, { priceKrw: 100_000 }));
    }

    /** The request's status and count, then each quote's status, price and system messages. */
    async function outcome() {
      const { status, acceptCount, acceptances, hiredProId } = await customer.get(url);
      assert.equal(hiredProId, acceptances.find((q) => q.status === 'hired')?.proId ?? null);
      const lines = acceptances.map(
        async (q) => `${q.status} ${q.priceKrw}: ${await eventsIn(customer, q.threadId)}`,
      );
      return [`${status} ${acceptCount}`, ...(await Promise.all(lines))];
    }

    const url = `/requests/${request.id}`;
    return { customer, request, url, quotes, outcome };
  }

  const hireAgainst = (quoteCount, second, endings) => () =>
    race(
      server,
      async () => {
        const deal = await quoted(quoteCount);
        const first = () => deal.customer.hire(deal.quotes[0]);
        return { ...deal, first, second: () => second(deal) };
      },
      endings,
    );

  function expire({ request }) {
    server.clock.set(request.expiresAt);
    return server.twin.services.housekeeping.run();
  }

  const HIRED = ['in_progress 1', 'hired 100000: quote_sent hired'];
  const EXPIRED = ['expired 1', 'declined 100000: quote_sent expired'];

  test('fifty accepts leave exactly five', async () => {
    const { customer, request, url } = await quoted(0);
    const accepts = pros.map((pro, at) =>
      (at % 2 ? pro : server.viaTwin(pro)).post(`${url}/acceptances`, { note: '견적입니다.' }),
    );
    assert.deepEqual(await tally(accepts), { ok: 5, '409 request_full': 45 });

    const { acceptCount, acceptances } = await customer.get(url);
    assert.deepEqual([acceptCount, acceptances.length], [5, 5]);
    assert.equal((await customer.get('/threads')).items.length, 5);
    assert.equal((await customer.get('/notifications')).items.length, 5);
    const loser = pros.find(({ id }) => !acceptances.some(({ proId }) => proId === id));
    assert.equal((await loser.feedIds()).includes(request.id), false);
  });

  test('a slot that is freed during a rush is filled at most once', async () => {
    const { customer, request, url, quotes } = await quoted(5);
    const [answers] = await Promise.all([
      tally(pros.slice(5, 20).map((pro) => pro.accept(request))),
      server.viaTwin(pros[0]).post(`/acceptances/${quotes[0].id}/withdraw`),
    ]);
    const { ok: taken = 0, ...refusals } = answers;
    assert.ok(taken <= 1);
    assert.deepEqual(refusals, { '409 request_full': 15 - taken });
    assert.equal((await customer.get(url)).acceptCount, 4 + taken);
    assert.equal((await pros[20].feedIds()).includes(request.id), taken === 0);
  });

  test(
    'two hires',
    hireAgainst(
      2,
      ({ customer, url, quotes }) =>
        server.viaTwin(customer).post(`${url}/hire`, { acceptanceId: quotes[1].id, revision: 1 }),
      {
        inOrder: [
          'ok',
          '409 request_in_progress',
          'in_progress 2',
          'hired 100000: quote_sent hired',
          'declined 100000: quote_sent other_hired',
        ],
        reversed: [
          '409 request_in_progress',
          'ok',
          'in_progress 2',
          'declined 100000: quote_sent other_hired',
          'hired 100000: quote_sent hired',
        ],
      },
    ),
  );

  test(
    'hire against cancel',
    hireAgainst(1, ({ customer, url }) => server.viaTwin(customer).post(`${url}/cancel`), {
      // A job under way may be cancelled, so in this order both succeed.
      inOrder: ['ok', 'ok', 'cancelled 1', 'hired 100000: quote_sent hired cancelled'],
      reversed: [
        '409 request_cancelled',
        'ok',
        'cancelled 1',
        'declined 100000: quote_sent cancelled',
      ],
    }),
  );

  test(
    'hire against withdraw',
    hireAgainst(
      1,
      ({ quotes }) => server.viaTwin(pros[0]).post(`/acceptances/${quotes[0].id}/withdraw`),
      {
        inOrder: ['ok', '409 request_in_progress', ...HIRED],
        reversed: [
          '409 quote_withdrawn',
          'ok',
          'open 0',
          'withdrawn 100000: quote_sent quote_withdrawn',
        ],
      },
    ),
  );

  test(
    'hire against a revised price',
    hireAgainst(
      1,
      ({ quotes }) =>
        server.viaTwin(pros[0]).patch(`/acceptances/${quotes[0].id}`, { priceKrw: 900_000 }),
      {
        inOrder: ['ok', '409 request_in_progress', ...HIRED],
        reversed: ['409 quote_changed', 'ok', 'open 1', 'active 900000: quote_sent quote_revised'],
      },
    ),
  );

  test(
    'hire against expiry',
    hireAgainst(1, expire, {
      inOrder: ['ok', 'ok', ...HIRED],
      reversed: ['409 request_expired', 'ok', ...EXPIRED],
    }),
  );

  test('accept against expiry', () =>
    race(
      server,
      async () => {
        const deal = await quoted(0);
        const first = () => pros[0].accept(deal.request, { priceKrw: 100_000 });
        return { ...deal, first, second: () => expire(deal) };
      },
      { inOrder: ['ok', 'ok', ...EXPIRED], reversed: ['409 request_expired', 'ok', 'expired 0'] },
    ));

  test('the background job of two servers does each thing once', async () => {
    const runBoth = () =>
      Promise.all([server, server.twin].map(({ services }) => services.housekeeping.run()));
    // More than one of the job's batches.
    const deals = await Promise.all(times(25, () => quoted(1)));
    const [{ customer, quotes }] = deals;
    const photoKey = await customer.upload();

    server.clock.advance(DAY_MS);
    await runBoth();
    for (const deal of deals) {
      assert.deepEqual(await deal.outcome(), EXPIRED);
      const { items } = await deal.customer.get('/notifications');
      assert.deepEqual(items.map(({ type }) => type).sort(), ['expired', 'quote_sent']);
    }

    const closings = [];
    for (const { services } of [server, server.twin]) {
      services.events.on('committed', (events) =>
        closings.push(...events.filter(({ name }) => name === 'thread.closed')),
      );
    }
    server.clock.advance(30 * DAY_MS);
    await runBoth();
    const isOurs = ({ payload }) => payload.threadId === quotes[0].threadId;
    assert.equal(closings.filter(isOurs).length, 1);
    assert.equal((await customer.call('GET', `/media/${photoKey}`)).status, 404);
  });
});
