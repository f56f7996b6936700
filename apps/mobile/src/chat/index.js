import { createConversation } from './conversation.js';
import { createOutbox } from './outbox.js';

/**
 * One account's chat on one device. It knows nothing of React or the phone: see docs/chat.md.
 * @param parts.connection from `createConnection`
 * @param parts.server `{fetchThread(id), fetchMessages(id, query)}`
 * @param parts.storage `{get(key), set(key, value)}`, durable
 * @param parts.pages `{load(threadId), save(threadId, page)}`, a cache that may forget
 * @param parts.photos `{keep(uri), uriOf(id), remove(id), upload(uri)}`
 * @param parts.newId makes a `clientId`
 */
export function createChat(parts) {
  const { connection, pages } = parts;
  const conversations = new Map();

  const outbox = createOutbox({
    ...parts,
    onDelivered: (message) => conversation(message.threadId).receive(message),
  });

  function conversation(threadId) {
    if (!conversations.has(threadId)) {
      const options = { ...parts, onMessages: outbox.settle };
      conversations.set(threadId, createConversation(threadId, options));
    }
    return conversations.get(threadId);
  }

  /** A conversation that this device has never opened has nothing to keep up to date. */
  const ifSeen = (threadId) =>
    conversations.has(threadId) || pages.load(threadId) ? conversation(threadId) : null;

  connection.on('connect', () => conversations.forEach((each) => each.reconnected()));
  connection.on('message.new', (message) => {
    ifSeen(message.threadId)?.receive(message);
    outbox.settle([message]);
  });
  connection.on('message.read', ({ threadId, userId, upTo }) =>
    ifSeen(threadId)?.noteRead(userId, upTo),
  );
  connection.on('message.hidden', (change) => ifSeen(change.threadId)?.hiddenChanged(change));

  return {
    outbox,
    conversation,
    catchUp: () => conversations.forEach((each) => each.catchUp()),

    /** Lets a fetched chat list take hidden messages out of rooms that are not open. */
    noteThreads: (threads) => threads.forEach((thread) => ifSeen(thread.id)?.noteThread(thread)),
  };
}
