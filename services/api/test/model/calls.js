// How each action of rules.js is asked of the real server.
import { profileBody } from '../cast.js';

export const profileFields = ({ services, regions }) => ({
  subcategoryIds: services,
  regionCodes: regions,
});

function scheduleOf({ from, to }) {
  if (from === null) return { scheduleType: 'flexible' };
  if (from === to) return { scheduleType: 'date', dateFrom: from };
  return { scheduleType: 'range', dateFrom: from, dateTo: to };
}

export const callsTo = (server) => ({
  post: ({ user, service, region, ...dates }) =>
    user.api.postRequest({ subcategoryId: service, regionCode: region, ...scheduleOf(dates) }),

  accept: ({ user, request, price, clientId }) =>
    user.api.accept(request, { priceKrw: price, clientId }),

  revise: ({ user, quote, price }) =>
    user.api.patch(`/acceptances/${quote.id}`, { priceKrw: price }),

  withdraw: ({ user, quote }) => user.api.post(`/acceptances/${quote.id}/withdraw`),

  decline: ({ user, quote }) => user.api.post(`/acceptances/${quote.id}/decline`),

  hire: ({ user, request, quote, revision }) =>
    user.api.hire({ id: quote.id, requestId: request.id, revision }),

  complete: ({ user, request }) => user.api.post(`/requests/${request.id}/complete`),

  cancel: ({ user, request }) => user.api.post(`/requests/${request.id}/cancel`),

  async say({ user, quote }) {
    user.device ??= await user.api.connect();
    const body = await user.device.say(quote.threadId, '안녕하세요');
    if (body.error) throw Object.assign(new Error(body.error), { body });
  },

  dismiss: ({ user, request, undo }) =>
    user.api[undo ? 'delete' : 'put'](`/feed/dismissed/${request.id}`),

  changeProfile: ({ user, profile }) =>
    user.api.put('/me/pro-profile', profileBody(profileFields(profile))),

  async hide({ request }) {
    const reporters = await Promise.all([1, 2, 3].map(() => server.customer()));
    for (const reporter of reporters) await reporter.report('request', request.id);
  },

  restore: ({ request }) => server.moderate('request', request.id, 'dismiss'),

  suspend: ({ user }) => server.suspend(user.api),

  reinstate: async ({ user }) =>
    (await server.operator()).post(`/operator/users/${user.api.id}/reinstate`),

  deleteAccount: ({ user }) => user.api.delete('/me'),

  passTime: async ({ until }) => server.clock.set(until),
});
