// Every route of the server: a valid call to it, and what each kind of caller gets for that call.
//
// `gets` maps callers of stage.js to OK or to a refusal, with `others` for the rest. A signed-out
// caller gets `signed_out` unless named. `call(stage)` resolves to `{params, query, body}`.
import { randomUUID } from 'node:crypto';
import {
  makeJpeg,
  MAPO,
  MOVE_IN_CLEANING,
  newPhone,
  profileBody,
  requestBody,
  uploadForm,
  verificationBody,
} from '../cast.js';

export const OK = undefined;

const PUBLIC = { signedOut: OK, others: OK };
const SIGNED_IN = { others: OK };
const OPERATORS = { operator: OK, others: 'operator_only' };
const MEMBERS = { owner: OK, pro: OK, others: 'not_found' };

const allPros = (answer) =>
  Object.fromEntries(
    ['pro', 'rival', 'idlePro', 'unverifiedPro', 'distantPro'].map((name) => [name, answer]),
  );
const matchingPros = (answer) => ({
  ...allPros(answer),
  distantPro: 'not_found',
  others: 'not_found',
});

const READERS = { ...matchingPros(OK), owner: OK };
const ONLY_THE_OWNER = { ...matchingPros('forbidden'), owner: OK };
const ONLY_ITS_PRO = { pro: OK, owner: 'forbidden', others: 'not_found' };

const REVIEW = { stars: 4, text: '약속한 시간에 와 주셨어요.' };
const TERMS = { note: '견적 드립니다.', priceKrw: 200_000, includes: [] };

const withBody = (body) => () => ({ body });

const onRequest =
  (stage, body) =>
  async ({ deal }) => ({
    params: { id: (await deal(stage)).request.id },
    body,
  });
const onQuote =
  (body) =>
  async ({ deal }) => ({ params: { id: (await deal('quoted')).quote.id }, body });
const onThread = ({ standing }) => ({ params: { id: standing.quote.threadId } });
const onPro = ({ pro }) => ({ params: { userId: pro.id } });
const onApplicant =
  (body) =>
  async ({ applicant }) => ({ params: { id: (await applicant()).id }, body });

const dismissal = {
  gets: { ...matchingPros(OK), owner: 'own_request' },
  call: ({ standing }) => ({ params: { requestId: standing.request.id } }),
};

export const ROUTES = {
  'GET /health': { gets: PUBLIC },
  'GET /categories': { gets: PUBLIC },
  'GET /regions': { gets: PUBLIC },
  'GET /openapi.json': { gets: PUBLIC },

  'POST /auth/sms/request': { gets: PUBLIC, call: () => ({ body: { phone: newPhone() } }) },
  'POST /auth/sms/verify': {
    gets: PUBLIC,
    worksOnce: true,
    async call({ signedOut }) {
      const phone = newPhone();
      await signedOut.post('/auth/sms/request', { phone });
      return { body: { phone, code: '000000' } };
    },
  },

  'GET /me': { gets: SIGNED_IN },
  'PATCH /me': {
    gets: SIGNED_IN,
    call: withBody({ displayName: '새 이름', lastMode: 'customer', alerts: { feed: false } }),
  },
  'GET /me/badges': { gets: SIGNED_IN },
  'GET /notifications': { gets: SIGNED_IN },
  'POST /notifications/read': { gets: SIGNED_IN, call: withBody({ ids: ['none'] }) },
  'POST /devices': { gets: SIGNED_IN, call: withBody({ token: 'phone-1', platform: 'ios' }) },
  'POST /support-inquiries': { gets: SIGNED_IN, call: withBody({ subject: '문의', body: '내용' }) },

  'GET /me/pro-profile': { gets: { ...allPros(OK), others: 'not_found' } },
  'GET /pros/count': {
    gets: SIGNED_IN,
    call: () => ({ query: { subcategoryId: MOVE_IN_CLEANING, regionCode: MAPO } }),
  },
  'GET /pros/:userId': { gets: SIGNED_IN, call: onPro },
  'GET /pros/:userId/reviews': { gets: SIGNED_IN, call: onPro },
  'POST /verifications': {
    gets: { ...allPros('already_verified'), unverifiedPro: OK, others: 'profile_required' },
    async call({ unverifiedPro, rejectSubmission }) {
      await rejectSubmission();
      return { body: await verificationBody(unverifiedPro) };
    },
  },
  'GET /verifications/me': { gets: { ...allPros(OK), others: 'not_found' } },

  'POST /media': { gets: SIGNED_IN, call: async () => ({ body: uploadForm(await makeJpeg()) }) },
  'GET /media/:key': {
    gets: { ...READERS, operator: OK },
    call: ({ photoKey }) => ({ params: { key: photoKey } }),
  },

  'POST /requests': {
    gets: { owner: OK, others: 'photo_not_found' },
    async call({ makeRoom, photoKey }) {
      await makeRoom();
      const schedule = { scheduleType: 'range', dateFrom: '2030-03-10', dateTo: '2030-03-12' };
      return { body: requestBody({ ...schedule, clientId: randomUUID(), photoKeys: [photoKey] }) };
    },
  },
  'GET /requests': { gets: SIGNED_IN },
  'GET /requests/:id': {
    gets: READERS,
    call: ({ standing }) => ({ params: { id: standing.request.id } }),
  },
  'POST /requests/:id/hire': {
    gets: ONLY_THE_OWNER,
    async call({ deal }) {
      const { request, quote } = await deal('quoted');
      return { params: { id: request.id }, body: { acceptanceId: quote.id, revision: 1 } };
    },
  },
  'POST /requests/:id/ask-complete': {
    gets: { ...matchingPros('not_found'), pro: OK, rival: 'quote_declined', owner: 'forbidden' },
    call: onRequest('hired'),
  },
  'POST /requests/:id/complete': { gets: ONLY_THE_OWNER, call: onRequest('hired') },
  'POST /requests/:id/cancel': { gets: ONLY_THE_OWNER, call: onRequest('quoted') },
  'POST /requests/:id/review': { gets: ONLY_THE_OWNER, call: onRequest('completed', REVIEW) },
  'PATCH /reviews/:id': {
    gets: { owner: OK, others: 'not_found' },
    call: async ({ deal }) => ({
      params: { id: (await deal('reviewed')).review.id },
      body: REVIEW,
    }),
  },

  'GET /feed': { gets: { ...allPros(OK), others: 'profile_required' } },
  'PUT /feed/dismissed/:requestId': dismissal,
  'DELETE /feed/dismissed/:requestId': dismissal,

  'POST /requests/:id/acceptances': {
    gets: {
      ...matchingPros('already_accepted'),
      idlePro: OK,
      unverifiedPro: 'verification_required',
      owner: 'own_request',
    },
    call: onRequest('quoted', TERMS),
  },
  'PATCH /acceptances/:id': { gets: ONLY_ITS_PRO, call: onQuote(TERMS) },
  'POST /acceptances/:id/withdraw': { gets: ONLY_ITS_PRO, call: onQuote() },
  'POST /acceptances/:id/decline': {
    gets: { owner: OK, pro: 'forbidden', others: 'not_found' },
    call: onQuote(),
  },
  'GET /jobs': { gets: SIGNED_IN },

  'GET /threads': { gets: SIGNED_IN },
  'GET /threads/:id': { gets: MEMBERS, call: onThread },
  'GET /threads/:id/messages': { gets: MEMBERS, call: onThread },

  'POST /reports': {
    gets: { owner: 'own_case', others: OK },
    async call({ owner, makeRoom }) {
      await makeRoom();
      const { id } = await owner.postRequest();
      return {
        body: { targetType: 'request', targetId: id, reason: 'spam', detail: '광고입니다.' },
      };
    },
  },

  'GET /operator/verifications': { gets: OPERATORS },
  'POST /operator/verifications/:id/approve': { gets: OPERATORS, call: onApplicant() },
  'POST /operator/verifications/:id/reject': {
    gets: OPERATORS,
    call: onApplicant({ reason: '사진이 흐립니다.' }),
  },
  'GET /operator/reports': { gets: OPERATORS },
  'POST /operator/reports/:id/resolve': {
    gets: OPERATORS,
    async call({ server, stranger }) {
      const { id } = await stranger.report('user', (await server.customer()).id);
      return { params: { id }, body: { action: 'suspend' } };
    },
  },
  'GET /operator/users': { gets: OPERATORS },
  'POST /operator/users/:id/reinstate': {
    gets: OPERATORS,
    call: ({ stranger }) => ({ params: { id: stranger.id } }),
  },
  'GET /operator/inquiries': { gets: OPERATORS },

  // These change who the callers are, so they come last.
  'PUT /me/pro-profile': { gets: SIGNED_IN, call: withBody(profileBody()) },
  'POST /auth/sign-out': { gets: SIGNED_IN, endsSignIn: true },
  'DELETE /me': { gets: SIGNED_IN, endsSignIn: true },
};

export function answerFor(caller, { gets }) {
  if (caller in gets) return gets[caller];
  return caller === 'signedOut' ? 'signed_out' : gets.others;
}

/** `['GET', '/pros/abc?limit=5']`, from a route's signature and a call. */
export function methodAndUrl(signature, { params, query }) {
  const [method, pattern] = signature.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  return [method, query ? `${path}?${new URLSearchParams(query)}` : path];
}
