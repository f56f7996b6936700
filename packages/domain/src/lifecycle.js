import { endOfSeoulDay, toMs } from './calendar.js';
import { LIMITS } from './limits.js';

export const REQUEST_STATUSES = ['open', 'in_progress', 'completed', 'cancelled', 'expired'];
export const QUOTE_STATUSES = ['active', 'hired', 'withdrawn', 'declined'];

/**
 * Everything that can happen to a request and its quotes (acceptances). The server enforces
 * this table and the app draws its buttons from it.
 *
 * - `by`: who acts. `system` is the clock, an operator or an account's deletion.
 * - `request`, `quote`: the statuses the move starts `from`, and the one it leads `to`.
 * - `event`: the system message that it leaves in the quote's thread, or in every thread still
 *   in play when it names no quote. The other side gets a notification of the same name.
 * - `otherQuotes`: how the remaining active quotes end.
 */
export const LIFECYCLE = {
  accept: {
    by: 'pro',
    request: { from: ['open'] },
    quote: { from: [], to: 'active' },
    event: 'quote_sent',
    needsVisibleRequest: true,
  },
  revise: {
    by: 'pro',
    request: { from: ['open'] },
    quote: { from: ['active'] },
    event: 'quote_revised',
  },
  withdraw: {
    by: 'pro',
    request: { from: ['open'] },
    quote: { from: ['active'], to: 'withdrawn', endReason: 'withdrawn' },
    event: 'quote_withdrawn',
    closesThread: true,
  },
  removePro: {
    by: 'system',
    request: { from: ['open'] },
    quote: { from: ['active'], to: 'withdrawn', endReason: 'pro_unavailable' },
    event: 'pro_unavailable',
    closesThread: true,
  },
  decline: {
    by: 'customer',
    request: { from: ['open'] },
    quote: { from: ['active'], to: 'declined', endReason: 'declined' },
    event: 'quote_declined',
    closesThread: true,
  },
  hire: {
    by: 'customer',
    request: { from: ['open'], to: 'in_progress' },
    quote: { from: ['active'], to: 'hired' },
    event: 'hired',
    otherQuotes: { to: 'declined', endReason: 'other_hired', event: 'other_hired' },
    needsVisibleRequest: true,
  },
  askToComplete: {
    by: 'pro',
    request: { from: ['in_progress'] },
    quote: { from: ['hired'] },
    event: 'completion_asked',
  },
  complete: {
    by: 'customer',
    request: { from: ['in_progress'], to: 'completed' },
    event: 'completed',
    allowedWhileSuspended: true,
  },
  cancel: {
    by: 'customer',
    request: { from: ['open', 'in_progress'], to: 'cancelled' },
    event: 'cancelled',
    otherQuotes: { to: 'declined', endReason: 'cancelled', event: 'cancelled' },
    allowedWhileSuspended: true,
  },
  expire: {
    by: 'system',
    request: { from: ['open'], to: 'expired' },
    event: 'expired',
    otherQuotes: { to: 'declined', endReason: 'expired', event: 'expired' },
  },
};

export const SYSTEM_EVENTS = [
  ...new Set(
    Object.values(LIFECYCLE).flatMap(({ event, otherQuotes }) => [
      event,
      otherQuotes?.event ?? event,
    ]),
  ),
];

/** The instant, in milliseconds, at which a request that nobody was hired for ends. */
export const expiryOf = ({ createdAt, dateTo }) =>
  Math.min(toMs(createdAt) + LIMITS.requestLifeMs, dateTo ? endOfSeoulDay(dateTo) : Infinity);

/** Expiry holds from its instant on, whether or not anything has recorded it yet. */
export const statusAt = (request, now) =>
  request.status === 'open' && toMs(request.expiresAt) <= now ? 'expired' : request.status;

export const isClosedStatus = (status) => status !== 'open' && status !== 'in_progress';

function quoteRefusal(move, { request, quote, verification }) {
  if (move.quote.to === 'active') {
    if (quote) return quote.status === 'active' ? 'already_accepted' : `quote_${quote.status}`;
    if (request.acceptCount >= LIMITS.activeQuotes) return 'request_full';
    return verification === 'approved' ? null : 'verification_required';
  }
  if (!quote) return 'not_found';
  if (move.quote.from.includes(quote.status)) return null;
  return quote.endReason === 'pro_unavailable' ? 'pro_unavailable' : `quote_${quote.status}`;
}

/**
 * Why `action` cannot happen now, as a refusal code, or null when it can.
 * @param situation `{role, request, quote?, now, suspended?, verification?}`, where `role` is the
 *   actor's side of this request and `quote` is the one acted on (for a pro, their own).
 */
export function whyNot(action, situation) {
  const move = LIFECYCLE[action];
  const { role, request, now, suspended } = situation;
  if (role !== move.by) return action === 'accept' ? 'own_request' : 'forbidden';
  if (suspended && !move.allowedWhileSuspended) return 'suspended';
  const status = action === 'expire' ? request.status : statusAt(request, now);
  if (!move.request.from.includes(status)) return `request_${status}`;
  if (move.needsVisibleRequest && request.hidden) return 'request_hidden';
  return move.quote ? quoteRefusal(move, situation) : null;
}

const hasEnded = (quote) => quote?.status === 'withdrawn' || quote?.status === 'declined';

/** The buttons to show in this situation. A quote that has ended offers none, not even its request's. */
export const availableActions = (situation) =>
  hasEnded(situation.quote)
    ? []
    : Object.keys(LIFECYCLE).filter((action) => whyNot(action, situation) === null);

/** The statuses under each tab of a customer's request list. */
export const REQUEST_TABS = {
  active: ['open', 'in_progress'],
  completed: ['completed'],
  cancelled: ['cancelled', 'expired'],
};

export const JOB_TABS = ['accepted', 'in_progress', 'completed'];
