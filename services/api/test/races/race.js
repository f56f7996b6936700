// Runs two actions against each other, on two servers of one deployment.
import assert from 'node:assert/strict';
import { after, before, describe } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { createClient } from '../client.js';
import { createClock, createStorage, DATABASES, startServer } from '../harness.js';

// How many round trips to the database the first action waits. Below zero, the second one waits.
const HANDICAPS = [0, 1, -1, 3, -3];

/** Like `describeApi`, with `server.twin`: a second server on the same database and clock. */
export function describeRaces(title, defineTests) {
  for (const database of DATABASES) {
    describe(`${title} (${database})`, () => {
      const server = {};
      let storage;
      before(async () => {
        storage = await createStorage(database);
        const options = { database, storage, clock: createClock() };
        Object.assign(server, await startServer(options), { twin: await startServer(options) });
        server.viaTwin = (user) => createClient(server.twin, user.token);
      });
      after(async () => {
        await Promise.all([server.stop(), server.twin.stop()]);
        await storage.remove();
      });
      defineTests(server);
    });
  }
}

/** `ok`, or the status and reason of the refusal, such as `409 request_full`. */
const answerTo = (call) =>
  call.then(
    () => 'ok',
    (error) => (error.status ? `${error.status} ${error.body.error}` : Promise.reject(error)),
  );

/** How many of the calls got each answer. */
export async function tally(calls) {
  const counts = {};
  for (const answer of await Promise.all(calls.map(answerTo))) {
    counts[answer] = (counts[answer] ?? 0) + 1;
  }
  return counts;
}

export async function eventsIn(user, threadId) {
  const { items } = await user.get(`/threads/${threadId}/messages?limit=100`);
  return items.map((message) => message.event).join(' ');
}

/**
 * Whatever the timing, two actions must end as one of their two orders does.
 * @param setUp resolves to fresh `{first, second, outcome}` functions for each round
 * @param endings `{inOrder, reversed}`, each the two answers followed by what `outcome` gives
 */
export async function race(server, setUp, { inOrder, reversed }) {
  async function round(play) {
    const { first, second, outcome } = await setUp();
    const answers = await play(
      () => answerTo(first()),
      () => answerTo(second()),
    );
    return [...answers, ...(await outcome())];
  }

  async function late(roundTrips, action) {
    for (let trip = 0; trip < roundTrips; trip++) await server.services.checkHealth();
    return action();
  }

  assert.deepEqual(await round(async (a, b) => [await a(), await b()]), inOrder);
  assert.deepEqual(await round(async (a, b) => [await b(), await a()].reverse()), reversed);
  for (const handicap of HANDICAPS) {
    const ending = await round((a, b) => Promise.all([late(handicap, a), late(-handicap, b)]));
    if (!isDeepStrictEqual(ending, reversed)) assert.deepEqual(ending, inOrder);
  }
}
