import { statusAt } from './lifecycle.js';

const byPrice = (a, b) => (a.priceKrw ?? Infinity) - (b.priceKrw ?? Infinity) || 0;
const byRating = (a, b) =>
  (b.pro.ratingAvg ?? 0) - (a.pro.ratingAvg ?? 0) || b.pro.reviewCount - a.pro.reviewCount;

const ORDERS = {
  price: (a, b) => byPrice(a, b) || byRating(a, b),
  rating: (a, b) => byRating(a, b) || byPrice(a, b),
};

export const QUOTE_ORDERS = Object.keys(ORDERS);

/** Quotes (each with its `pro`) in one of `QUOTE_ORDERS`. No price and no rating come last. */
export const sortQuotes = (quotes, order) => [...quotes].sort(ORDERS[order]);

/** The price to mark as lowest, or null unless some quote is dearer. */
export function lowestPrice(quotes) {
  const prices = new Set(quotes.map((quote) => quote.priceKrw).filter((price) => price !== null));
  return prices.size > 1 ? Math.min(...prices) : null;
}

/** Sorts cost items by whether all of the quotes include them, only some, or none. */
export function compareCostItems(costItems, quotes) {
  const groups = { inAll: [], inSome: [], inNone: [] };
  for (const item of costItems) {
    const count = quotes.filter(({ includes }) => includes.includes(item.key)).length;
    groups[count === 0 ? 'inNone' : count === quotes.length ? 'inAll' : 'inSome'].push(item);
  }
  return groups;
}

/** A quote may only tick the cost items of its request's subcategory. */
export const includesProblems = (includes, { costItems }) =>
  includes.every((key) => costItems.some((item) => item.key === key))
    ? {}
    : { includes: 'unknown_option' };

const HIRED_OUTCOMES = { in_progress: 'hired', completed: 'completed', cancelled: 'job_cancelled' };

/** One word for how a quote stands: `waiting`, what became of its job, or its `endReason`. */
export function quoteOutcome(quote, request, now) {
  if (quote.status === 'hired') return HIRED_OUTCOMES[request.status];
  if (quote.status !== 'active') return quote.endReason;
  return statusAt(request, now) === 'expired' ? 'expired' : 'waiting';
}
