// Every kind of caller, around a request that two professionals have quoted on.
import { verificationBody } from '../cast.js';

export const QUOTE_TERMS = {
  pro: { note: 'note-of-the-pro', priceKrw: 7_654_321 },
  rival: { note: 'note-of-the-rival', priceKrw: 1_234_567 },
};
export const CHAT_TEXT = 'words-between-owner-and-pro';

export async function setStage(server) {
  const operator = await server.operator();
  const callers = {
    signedOut: server.anonymous,
    stranger: await server.customer(),
    distantPro: await server.pro({ regionCodes: ['26'] }),
    unverifiedPro: await server.pro({ verified: false }),
    // Matches the request, and has not quoted.
    idlePro: await server.pro(),
    rival: await server.pro(),
    pro: await server.pro(),
    owner: await server.customer(),
    operator,
  };
  const { owner, pro, rival, unverifiedPro } = callers;
  const [ownerDevice, photoKey] = [await owner.connect(), await owner.upload()];

  /** A new request, `quoted` on by `pro` and `rival`, or `hired`, `completed` or `reviewed`. */
  async function makeDeal(stage) {
    const request = await owner.postRequest({ photoKeys: [photoKey] });
    const quote = await pro.accept(request, QUOTE_TERMS.pro);
    await rival.accept(request, QUOTE_TERMS.rival);
    const made = { request, quote };
    if (stage === 'quoted') return made;
    await owner.hire(quote);
    if (stage === 'hired') return made;
    await owner.post(`/requests/${request.id}/complete`);
    if (stage === 'completed') return made;
    const review = { stars: 5, text: '꼼꼼하게 잘해 주셨어요.' };
    return { ...made, review: await owner.post(`/requests/${request.id}/review`, review) };
  }

  const standing = await makeDeal('quoted');
  await ownerDevice.say(standing.quote.threadId, CHAT_TEXT);
  await makeDeal('reviewed');

  /** Keeps the owner under the limit of open requests. */
  async function makeRoom() {
    for (const { id } of (await owner.get('/requests')).items) {
      if (id !== standing.request.id) await owner.post(`/requests/${id}/cancel`);
    }
  }

  return {
    server,
    ...callers,
    callers,
    photoKey,
    makeRoom,

    /** The deal for calls that change nothing. */
    standing,

    deal: (stage) => makeRoom().then(() => makeDeal(stage)),

    async applicant() {
      const user = await server.pro({ verified: false });
      return user.post('/verifications', await verificationBody(user));
    },

    /** Leaves `unverifiedPro` free to submit again. */
    async rejectSubmission() {
      const { body } = await unverifiedPro.call('GET', '/verifications/me');
      if (body.status !== 'pending') return;
      await operator.post(`/operator/verifications/${body.id}/reject`, { reason: '흐립니다.' });
    },
  };
}
