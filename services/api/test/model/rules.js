// The marketplace's rules once more, as plainly as they can be put. Nothing here comes from the
// domain package or the server, so a mistake in either shows as a difference.
//
// world    {now, users, requests}
// user     {name, status, verified, profile, dismissed, notifications}
// request  {name, customer, service, region, from, to, expiresAt, closedAt, status, hidden, quotes}
// quote    {pro, status, price, revision, ended, events, unread}

export const DAY = 86_400_000;

const PARENT_REGION = { 11440: '11', 11680: '11', 41135: '41130', 41130: '41' };

const liesIn = (region, area) =>
  region === area || (region in PARENT_REGION && liesIn(PARENT_REGION[region], area));

export const matches = ({ profile }, { service, region }) =>
  profile !== null &&
  profile.services.includes(service) &&
  profile.regions.some((area) => liesIn(region, area));

export const quoteOf = (pro, request) => request.quotes.find((quote) => quote.pro === pro);

const quotesThatAre = (status, request) => request.quotes.filter((q) => q.status === status);

export const acceptCount = (request) =>
  request.finalCount ?? quotesThatAre('active', request).length;

export const isThreadClosed = (world, request, quote) =>
  quote.ended ||
  [request.customer, quote.pro].some((user) => user.status === 'deleted') ||
  (request.closedAt !== null && world.now >= request.closedAt + 30 * DAY);

export const feedOf = (world, pro, { categoryId, dateFrom = '0', dateTo = '9' } = {}) =>
  world.requests
    .filter((request) => request.status === 'open' && matches(pro, request))
    .filter(({ customer }) => customer !== pro && customer.status === 'active')
    .filter((request) => !request.hidden && acceptCount(request) < 5)
    .filter((request) => !quoteOf(pro, request) && !pro.dismissed.has(request))
    .filter(({ service }) => !categoryId || `${service}.`.startsWith(`${categoryId}.`))
    .filter(({ from, to }) => from === null || (from <= dateTo && to >= dateFrom))
    .reverse();

const notify = (user, type, request) => user.notifications.push(`${type} ${request.name}`);

function addMessage(request, quote, author) {
  if (author !== request.customer) quote.unread.customer++;
  if (author !== quote.pro) quote.unread.pro++;
}

function record(request, quote, event, { by = null, tell }) {
  quote.events.push(event);
  addMessage(request, quote, by);
  notify(tell, event, request);
}

const byPro = (request, quote, event) =>
  record(request, quote, event, { by: quote.pro, tell: request.customer });

const byCustomer = (request, quote, event) =>
  record(request, quote, event, { by: request.customer, tell: quote.pro });

function close(request, status, closedAt, by) {
  request.finalCount = acceptCount(request);
  Object.assign(request, { status, closedAt });
  for (const quote of [...quotesThatAre('active', request), ...quotesThatAre('hired', request)]) {
    if (quote.status === 'active') quote.status = 'declined';
    record(request, quote, status, { by, tell: quote.pro });
  }
}

function removePro(world, pro) {
  for (const request of world.requests) {
    const quote = quoteOf(pro, request);
    const isWorking = quote?.status === 'hired' && request.status === 'in_progress';
    if (!isWorking && quote?.status !== 'active') continue;
    if (!isWorking) Object.assign(quote, { status: 'withdrawn', ended: true, removed: true });
    record(request, quote, 'pro_unavailable', { tell: request.customer });
  }
}

const isSuspended = (user) => user.status === 'suspended' && 'suspended';
const isNot = (statuses, { status }) => !statuses.includes(status) && `request_${status}`;
const isHidden = (request) => request.hidden && 'request_hidden';
const isNotThe = (status, quote) =>
  quote.status !== status && (quote.removed ? 'pro_unavailable' : `quote_${quote.status}`);
const isStranger = (user, request) =>
  user !== request.customer && !quoteOf(user, request) && !matches(user, request);

const cannotChangeQuote = (user, request, quote) => [
  isSuspended(user),
  isNot(['open'], request),
  isNotThe('active', quote),
];

/**
 * Each action has `reasons`, of which the server must give one if any is true, and otherwise the
 * `effect`. An action that `isRepeat` succeeds and changes nothing.
 */
export const RULES = {
  post: {
    reasons: (world, { user }) => [
      isSuspended(user),
      world.requests.filter((r) => r.customer === user && r.status === 'open').length >= 10 &&
        'open_request_limit',
    ],
    effect(world, { user, service, region, from, to }, { id }) {
      const lastDayEnds = to ? Date.parse(`${to}T00:00+09:00`) + DAY : Infinity;
      world.requests.push({
        id,
        name: `request ${world.requests.length}`,
        customer: user,
        service,
        region,
        from,
        to,
        status: 'open',
        hidden: false,
        quotes: [],
        expiresAt: Math.min(world.now + 14 * DAY, lastDayEnds),
        closedAt: null,
      });
    },
  },

  accept: {
    isRepeat: (world, { user, request, clientId }) => quoteOf(user, request)?.clientId === clientId,
    reasons(world, { user, request }) {
      if (isStranger(user, request)) return ['not_found'];
      if (user === request.customer) return ['own_request'];
      const earlier = quoteOf(user, request);
      return [
        isSuspended(user),
        isNot(['open'], request),
        isHidden(request),
        earlier && (earlier.status === 'active' ? 'already_accepted' : `quote_${earlier.status}`),
        acceptCount(request) >= 5 && 'request_full',
        !user.verified && 'verification_required',
        request.customer.status === 'suspended' && 'customer_unavailable',
      ];
    },
    effect(world, { user, request, price, clientId }, { id, threadId }) {
      const quote = {
        id,
        threadId,
        clientId,
        number: world.requests.flatMap(({ quotes }) => quotes).length,
        pro: user,
        status: 'active',
        price,
        revision: 1,
        ended: false,
        events: [],
        unread: { customer: 0, pro: 0 },
      };
      request.quotes.push(quote);
      byPro(request, quote, 'quote_sent');
    },
  },

  revise: {
    reasons: (world, { user, request, quote }) => cannotChangeQuote(user, request, quote),
    effect(world, { request, quote, price }) {
      if (price === quote.price) return;
      Object.assign(quote, { price, revision: quote.revision + 1 });
      byPro(request, quote, 'quote_revised');
    },
  },

  withdraw: {
    reasons: (world, { user, request, quote }) => cannotChangeQuote(user, request, quote),
    effect(world, { request, quote }) {
      Object.assign(quote, { status: 'withdrawn', ended: true });
      byPro(request, quote, 'quote_withdrawn');
    },
  },

  decline: {
    reasons: (world, { user, request, quote }) => cannotChangeQuote(user, request, quote),
    effect(world, { request, quote }) {
      Object.assign(quote, { status: 'declined', ended: true });
      byCustomer(request, quote, 'quote_declined');
    },
  },

  hire: {
    isRepeat: (world, { quote, revision }) =>
      quote.status === 'hired' && revision === quote.revision,
    reasons: (world, { user, request, quote, revision }) => [
      ...cannotChangeQuote(user, request, quote),
      isHidden(request),
      revision !== quote.revision && 'quote_changed',
    ],
    effect(world, { request, quote }) {
      Object.assign(request, { status: 'in_progress', finalCount: acceptCount(request) });
      for (const each of quotesThatAre('active', request)) {
        each.status = each === quote ? 'hired' : 'declined';
        byCustomer(request, each, each === quote ? 'hired' : 'other_hired');
      }
    },
  },

  complete: {
    isRepeat: (world, { request }) => request.status === 'completed',
    reasons: (world, { request }) => [isNot(['in_progress'], request)],
    effect: (world, { user, request }) => close(request, 'completed', world.now, user),
  },

  cancel: {
    isRepeat: (world, { request }) => request.status === 'cancelled',
    reasons: (world, { request }) => [isNot(['open', 'in_progress'], request)],
    effect: (world, { user, request }) => close(request, 'cancelled', world.now, user),
  },

  say: {
    reasons: (world, { user, request, quote }) => [
      isSuspended(user),
      isThreadClosed(world, request, quote) && 'thread_closed',
    ],
    effect(world, { user, request, quote }) {
      addMessage(request, quote, user);
      const { notifications } = user === quote.pro ? request.customer : quote.pro;
      const row = `message ${quote.threadId}`;
      if (!notifications.includes(row)) notifications.push(row);
    },
  },

  dismiss: {
    reasons: (world, { user, request }) => [
      isSuspended(user),
      isStranger(user, request) && 'not_found',
      user === request.customer && 'own_request',
    ],
    effect: (world, { user, request, undo }) => user.dismissed[undo ? 'delete' : 'add'](request),
  },

  changeProfile: {
    reasons: (world, { user }) => [isSuspended(user)],
    effect: (world, { user, profile }) => (user.profile = profile),
  },

  hide: { effect: (world, { request }) => (request.hidden = true) },

  restore: { effect: (world, { request }) => (request.hidden = false) },

  suspend: {
    effect(world, { user }) {
      if (user.status === 'active') removePro(world, user);
      user.status = 'suspended';
    },
  },

  reinstate: { effect: (world, { user }) => (user.status = 'active') },

  deleteAccount: {
    effect(world, { user }) {
      if (user.status === 'active') removePro(world, user);
      for (const request of world.requests) {
        const isLive = request.customer === user && request.closedAt === null;
        if (isLive) close(request, 'cancelled', world.now, user);
      }
      user.status = 'deleted';
    },
  },

  passTime: {
    effect(world, { until }) {
      world.now = until;
      for (const request of world.requests) {
        if (request.status !== 'open' || request.expiresAt > until) continue;
        close(request, 'expired', request.expiresAt, null);
        notify(request.customer, 'expired', request);
      }
    },
  },
};
