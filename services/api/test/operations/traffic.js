// Customers who post, chat and hire without pause, and a check of what they were told was saved.
import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import sharp from 'sharp';

const CUSTOMERS_AT_ONCE = 4;
const PROGRESS = ['open', 'in_progress', 'completed'];

/** One deal, noting in `record` each write as it is acknowledged. */
async function makeDeal(server, pros, record, acknowledged) {
  const customer = await server.customer();
  const socket = await customer.connect();
  const note = (facts) => {
    Object.assign(record, facts);
    acknowledged();
  };
  note({ customer });
  note({ photoKey: await customer.upload() });
  const request = await customer.postRequest({ photoKeys: [record.photoKey] });
  note({ status: 'open' });
  for (const pro of pros) note({ quotes: [...record.quotes, await pro.accept(request)] });
  const [quote] = record.quotes;
  for (const body of ['안녕하세요', '내일 가능할까요?']) {
    const { id } = await socket.say(quote.threadId, body);
    assert.ok(id);
    note({ messageIds: [...record.messageIds, id] });
  }
  note({ status: (await customer.hire(quote)).status });
  note({ status: (await customer.post(`/requests/${request.id}/complete`)).status });
  socket.socket.close();
}

/** @returns `{afterWrites(count), soFar(), stop()}` */
export function startTraffic(server, pros) {
  const records = [];
  const writes = new EventEmitter();
  let isStopped = false;

  async function keepDealing() {
    while (!isStopped) {
      const record = { quotes: [], messageIds: [] };
      records.push(record);
      await makeDeal(server, pros, record, () => writes.emit('write')).catch((error) => {
        // Once it is told to stop, the server may be gone.
        if (!isStopped) throw error;
      });
    }
  }
  const dealing = Promise.all(Array.from({ length: CUSTOMERS_AT_ONCE }, keepDealing));
  const soFar = () => records.filter(({ customer }) => customer).map((record) => ({ ...record }));

  return {
    soFar,
    async afterWrites(count) {
      for (let seen = 0; seen < count; seen++) await Promise.race([once(writes, 'write'), dealing]);
    },
    stop() {
      isStopped = true;
      return dealing.then(soFar);
    },
  };
}

async function assertPhotoIsWhole(customer, key) {
  for (const size of ['full', 'thumb']) {
    const jpeg = await customer.get(`/media/${key}?size=${size}`);
    assert.equal((await sharp(jpeg).raw().toBuffer()).length, 64 * 48 * 3);
  }
}

const EVENTS_BY_QUOTE_STATUS = {
  active: ['quote_sent'],
  declined: ['quote_sent', 'other_hired'],
  hired: ['quote_sent', 'hired'],
};

/** A request, its quotes and their threads all tell one story. Resolves to the messages. */
async function assertNothingHalfDone(customer, { status, acceptances, acceptCount, photoKeys }) {
  assert.equal(acceptCount, acceptances.length);
  assert.deepEqual(
    acceptances.map((quote) => quote.status).sort(),
    status === 'open' ? acceptances.map(() => 'active') : ['declined', 'hired'],
  );
  await assertPhotoIsWhole(customer, photoKeys[0]);
  const messages = [];
  for (const quote of acceptances) {
    const { lastSeq } = await customer.get(`/threads/${quote.threadId}`);
    const { items } = await customer.get(`/threads/${quote.threadId}/messages`);
    assert.deepEqual(
      items.map(({ seq }) => seq),
      Array.from({ length: lastSeq }, (_, index) => index + 1),
    );
    const isDone = status === 'completed' && quote.status === 'hired';
    assert.deepEqual(items.map(({ event }) => event).filter(Boolean), [
      ...EVENTS_BY_QUOTE_STATUS[quote.status],
      ...(isDone ? ['completed'] : []),
    ]);
    messages.push(...items);
  }
  return messages;
}

/** Every acknowledged write is on `server`, and whatever else got there is whole. */
export async function assertAllKept(server, records) {
  for (const { photoKey, status, quotes, messageIds, ...record } of records) {
    const customer = server.as(record.customer);
    if (photoKey) await assertPhotoIsWhole(customer, photoKey);
    const [card] = [
      ...(await customer.get('/requests?tab=active')).items,
      ...(await customer.get('/requests?tab=completed')).items,
    ];
    assert.ok(PROGRESS.indexOf(card?.status) >= PROGRESS.indexOf(status), `${status} was lost`);
    if (!card) continue;
    const request = await customer.get(`/requests/${card.id}`);
    const messages = await assertNothingHalfDone(customer, request);
    const kept = new Set([...request.acceptances, ...messages].map(({ id }) => id));
    for (const id of [...quotes.map((quote) => quote.id), ...messageIds]) assert.ok(kept.has(id));
  }
}
