import { Refusal } from '@ilson/domain';
import { createOutbox } from './outbox.js';

let lastId = 0;

function createDisk() {
  const disk = { entries: null, get: async () => disk.entries };
  return Object.assign(disk, { set: jest.fn(async (key, entries) => (disk.entries = entries)) });
}

const outboxOn = (storage, ask) =>
  createOutbox({
    userId: 'mina',
    storage,
    connection: { ask },
    newId: () => `c${++lastId}`,
    onDelivered() {},
  });

const settled = () => new Promise((resolve) => setTimeout(resolve));
const refusing = (code) => () => Promise.reject(new Refusal(code));

test('a message that cannot be stored is not sent, and its sender is told', async () => {
  const [disk, ask] = [createDisk(), jest.fn()];
  disk.set.mockRejectedValue(new Error('full'));
  const outbox = outboxOn(disk, ask);
  await expect(outbox.sendText('t1', '안녕하세요')).rejects.toThrow('full');
  expect([outbox.get(), ask.mock.calls]).toEqual([[], []]);
});

test('a thread sends one message at a time, and holds up no other thread', async () => {
  const ask = jest.fn(() => new Promise(() => {}));
  const outbox = outboxOn(createDisk(), ask);
  await Promise.all([
    outbox.sendText('t1', '하나'),
    outbox.sendText('t1', '둘'),
    outbox.sendText('t2', '셋'),
  ]);
  expect(ask.mock.calls.map(([, { body }]) => body)).toEqual(['하나', '셋']);
});

test('sending too fast is worth a retry, and a closed thread is not', async () => {
  const ask = jest.fn(refusing('too_often'));
  const outbox = outboxOn(createDisk(), ask);
  await outbox.sendText('t1', '하나');
  await settled();
  expect(outbox.get()).toMatchObject([{ status: 'waiting', error: 'too_often' }]);
  ask.mockImplementation(refusing('thread_closed'));
  outbox.retry('t1');
  await settled();
  expect(outbox.get()).toMatchObject([{ status: 'refused', error: 'thread_closed' }]);
});

test("two browser tabs do not erase each other's unsent messages", async () => {
  const disk = createDisk();
  const tabs = [1, 2].map(() => outboxOn(disk, refusing('unreachable')));
  for (const [index, tab] of tabs.entries()) {
    await tab.sendText('t1', `탭 ${index}`);
    await settled();
  }
  expect(disk.entries.map(({ body }) => body)).toEqual(['탭 0', '탭 1']);
});
