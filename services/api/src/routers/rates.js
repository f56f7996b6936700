import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import { HOUR_MS, Refusal } from '@ilson/domain';

const MINUTE_MS = 60_000;
const TRACKED_CALLERS = 50_000;

/**
 * How often one user, or one address before sign-in, may call one process. A route that names a
 * rate has that allowance to itself; all others share `general`.
 */
export const RATES = {
  general: { max: 1200, timeWindow: MINUTE_MS },
  // Many phones share one carrier address, and each asks /health whether it is online.
  anonymous: { max: 6000, timeWindow: MINUTE_MS },
  signIn: { max: 600, timeWindow: 10 * MINUTE_MS },
  upload: { max: 200, timeWindow: HOUR_MS },
  post: { max: 200, timeWindow: HOUR_MS },
  complaint: { max: 60, timeWindow: HOUR_MS },
  handshake: { max: 300, timeWindow: MINUTE_MS },
  message: { max: 100, timeWindow: 10_000 },
  readMarker: { max: 300, timeWindow: 10_000 },
};

/** One IPv6 subscriber has a whole /64. */
export const addressOf = (request) => normalizeIP(request.ip ?? '', 64);

const NO_COUNT_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

export async function limitRates(app, { rateLimitScale }) {
  function rateLimitFor(name) {
    const { max, timeWindow } = RATES[name];
    return { max: Math.ceil(max * rateLimitScale), timeWindow, cache: TRACKED_CALLERS };
  }
  app.decorate('rateLimitFor', rateLimitFor);
  await app.register(fastifyRateLimit, {
    ...rateLimitFor('general'),
    keyGenerator: (request) => request.user?.id ?? addressOf(request),
    addHeadersOnExceeding: NO_COUNT_HEADERS,
    errorResponseBuilder: () => new Refusal('too_often'),
  });
}

/** The same limiter for the socket. @returns `(user)`, which refuses beyond the rate */
export function createEventLimit(app, name) {
  const count = app.createRateLimit(app.rateLimitFor(name));
  return async (user) => {
    const { isExceeded } = await count({ user, routeOptions: {} });
    if (isExceeded) throw new Refusal('too_often');
  };
}

/** Wraps a handler so that one user has at most `max` calls under way. */
export function limitSimultaneous(max, handler) {
  const underWay = new Map();
  return async (request) => {
    const { id } = request.user;
    const calls = underWay.get(id) ?? new Set();
    if (calls.size >= max) throw new Refusal('too_often', { retryAfter: 1 });
    underWay.set(id, calls.add(request));
    try {
      return await handler(request);
    } finally {
      calls.delete(request);
      if (calls.size === 0) underWay.delete(id);
    }
  };
}
