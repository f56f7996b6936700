import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareCostItems, lowestPrice, quoteOutcome, sortQuotes } from './quotes.js';
import { averageRating } from './reviews.js';

const quote = (id, priceKrw, ratingAvg) => ({ id, priceKrw, pro: { ratingAvg, reviewCount: 1 } });
const quotes = [
  quote('a', null, 5),
  quote('b', 300, null),
  quote('c', 200, 4),
  quote('d', null, 3),
];

test('quotes without a price or a rating sort last', () => {
  const order = (by) =>
    sortQuotes(quotes, by)
      .map(({ id }) => id)
      .join('');
  assert.equal(order('price'), 'cbad');
  assert.equal(order('rating'), 'acdb');
});

test('a price is the lowest only beside a dearer one', () => {
  assert.equal(lowestPrice(quotes), 200);
  assert.equal(lowestPrice(quotes.slice(0, 2)), null);
});

test('a quote stops waiting at the instant its request expires, and a hired one follows its job', () => {
  const request = { status: 'open', expiresAt: 1000 };
  assert.equal(quoteOutcome({ status: 'active' }, request, 999), 'waiting');
  assert.equal(quoteOutcome({ status: 'active' }, request, 1000), 'expired');
  assert.equal(quoteOutcome({ status: 'hired' }, { status: 'cancelled' }, 0), 'job_cancelled');
  assert.equal(
    quoteOutcome({ status: 'declined', endReason: 'other_hired' }, request, 0),
    'other_hired',
  );
});

test('cost items are told apart by who includes them', () => {
  const [vat, ladder, parking] = ['vat', 'ladder', 'parking'].map((key) => ({ key }));
  const offers = [{ includes: ['vat'] }, { includes: ['ladder', 'vat'] }];
  assert.deepEqual(compareCostItems([vat, ladder, parking], offers), {
    inAll: [vat],
    inSome: [ladder],
    inNone: [parking],
  });
});

test('ratings round half up exactly', () => {
  assert.equal(averageRating(87, 20), 4.4);
  assert.equal(averageRating(13, 3), 4.3);
  assert.equal(averageRating(0, 0), null);
});
