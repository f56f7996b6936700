import { cleanText, isFinalRefusal, Refusal } from '@ilson/domain';
import { createOutboxFile } from './outboxFile.js';
import { createStore } from './store.js';
import { takeTurns } from './turns.js';

const isSending = ({ status }) => status === 'sending';
const isWaiting = ({ status }) => status === 'waiting';
const isAmong = (list, entry) => list.some(({ clientId }) => clientId === entry.clientId);

/**
 * The messages that the server has yet to acknowledge, oldest first. An entry is
 * `{clientId, threadId, type, body | photoId, queuedAt, status, error}`, and its status one of:
 * - `sending`: on its way, or next in line.
 * - `waiting`: it may or may not have arrived. It shows "retry" and waits for the tap.
 * - `refused`: the server said no for good. `error` says why.
 */
export function createOutbox({ userId, connection, storage, photos, newId, onDelivered }) {
  const store = createStore([]);
  const file = createOutboxFile(storage);
  const inTurn = takeTurns();
  const busyThreads = new Set();

  // An entry is stored before it is first sent. If a later write fails, the worst that
  // follows is one more "retry" after a restart, which the server answers without delivering.
  function commit(revise) {
    store.set(revise(store.get()));
    file.edit(revise).catch(() => {});
  }

  const inThread = (threadId) => store.get().filter((entry) => entry.threadId === threadId);

  function change(entries, changes) {
    commit((all) =>
      all.map((entry) => (isAmong(entries, entry) ? { ...entry, ...changes } : entry)),
    );
  }

  function remove(isGone) {
    const gone = store.get().filter(isGone);
    if (gone.length === 0) return;
    commit((all) => all.filter((entry) => !isAmong(gone, entry)));
    // A copy that cannot be deleted now goes at sign-out.
    gone.forEach(({ photoId }) => photoId && photos.remove(photoId).catch(() => {}));
  }

  async function upload(entry) {
    if (!connection.isOpen()) throw new Refusal('unreachable');
    const uri = await photos.uriOf(entry.photoId);
    if (!uri) throw new Refusal('photo_not_found');
    const { key } = await photos.upload(uri);
    change([entry], { imageKey: key });
    return key;
  }

  async function deliver(entry) {
    const { clientId, threadId, type, body } = entry;
    const content =
      type === 'text' ? { body } : { imageKey: entry.imageKey ?? (await upload(entry)) };
    const outgoing = { clientId, threadId, type, ...content };
    const { id, seq, sentAt } = await connection.ask('message.send', outgoing);
    const blank = { body: null, imageKey: null, event: null, params: null, hidden: false };
    onDelivered({ ...blank, ...outgoing, id, seq, sentAt, senderId: userId });
    remove((other) => other.clientId === clientId);
  }

  function fail(entry, { code = 'server_error' }) {
    // The server clears away old uploads, so one that waited long goes up again.
    if (code === 'photo_not_found' && entry.imageKey) return change([entry], { imageKey: null });
    if (isFinalRefusal(code)) return change([entry], { status: 'refused', error: code });
    const queue = inThread(entry.threadId).filter(isSending);
    // If it was seen to arrive meanwhile, only its acknowledgement was lost.
    if (queue[0]?.clientId === entry.clientId) change(queue, { status: 'waiting', error: code });
  }

  /** Sends a thread's messages one at a time, so that none can overtake another. */
  async function drain(threadId) {
    if (busyThreads.has(threadId)) return;
    busyThreads.add(threadId);
    for (let entry; (entry = inThread(threadId).find(isSending));) {
      await deliver(entry).catch((error) => fail(entry, error));
    }
    busyThreads.delete(threadId);
  }

  /** Resolves once the message is safe on the device, and rejects if it could not be stored. */
  const enqueue = (threadId, describe) =>
    inTurn(async () => {
      const queuedAt = new Date().toISOString();
      const entry = { clientId: newId(), threadId, ...(await describe()), queuedAt };
      await file.edit((all) => [...all, entry]);
      const ahead = inThread(threadId).find(isWaiting);
      const status = ahead ? 'waiting' : 'sending';
      store.set([...store.get(), { ...entry, status, error: ahead?.error ?? null }]);
      drain(threadId);
    });

  return {
    get: store.get,
    subscribe: store.subscribe,

    /** Reads back what the last run left unsent. None of it leaves without a tap. */
    restore: () =>
      inTurn(async () => {
        const entries = await file.read();
        store.set(
          entries.map((at) => (at.status === 'refused' ? at : { ...at, status: 'waiting' })),
        );
      }),

    sendText: (threadId, text) =>
      enqueue(threadId, () => ({ type: 'text', body: cleanText(text) })),

    sendPhoto: (threadId, uri) =>
      enqueue(threadId, async () => ({ type: 'image', photoId: await photos.keep(uri) })),

    retry(threadId) {
      change(inThread(threadId).filter(isWaiting), { status: 'sending', error: null });
      drain(threadId);
    },

    discard: (clientId) => remove((entry) => entry.clientId === clientId && !isSending(entry)),

    /** Drops the entries that turn out to be among these messages. */
    settle(messages) {
      const own = messages.filter(({ senderId }) => senderId === userId);
      remove((entry) => isAmong(own, entry));
    },
  };
}
