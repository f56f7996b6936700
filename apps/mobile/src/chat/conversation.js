import { isFinalRefusal } from '@ilson/domain';
import { censor, cursorOf, hasGap, hideWhere, isRestored, merge, replace } from './merge.js';
import { createReadMarker } from './readMarker.js';
import { createStore } from './store.js';
import { takeTurns } from './turns.js';

const PAGE_SIZE = 40;

// A device that has missed more than this starts again from the latest page.
const CATCH_UP_LIMIT = 100;

const NOTHING_HELD = { messages: [], readSeqs: {} };

/**
 * One thread as this device knows it: `{messages, readSeqs, error, olderPage}`, where `readSeqs`
 * maps each member to their read marker and `olderPage` is `idle`, `loading` or `failed`.
 */
export function createConversation(threadId, options) {
  const { userId, connection, server, pages, onMessages, retryPauseMs = 3000 } = options;
  const store = createStore({
    ...NOTHING_HELD,
    ...pages.load(threadId),
    error: null,
    olderPage: 'idle',
  });
  const held = () => store.get().messages;

  // Fetches take turns, so that an old reply can never undo a newer one.
  const inTurn = takeTurns();
  // Hidden since the last catch-up began: a reply still on its way may carry their content.
  const justHidden = new Set();
  let nextCatchUp = null;
  let retryTimer;
  let watchers = 0;

  function update(changes = {}) {
    const next = { ...store.get(), ...changes };
    next.messages = hideWhere(next.messages, ({ id }) => justHidden.has(id));
    store.set(next);
    pages.save(threadId, { messages: next.messages.slice(-PAGE_SIZE), readSeqs: next.readSeqs });
  }

  function noteRead(readerId, upTo) {
    const { readSeqs } = store.get();
    if (upTo > (readSeqs[readerId] ?? 0)) update({ readSeqs: { ...readSeqs, [readerId]: upTo } });
  }

  const marker = createReadMarker({
    connection,
    threadId,
    retryPauseMs,
    stored: () => store.get().readSeqs[userId] ?? 0,
    onStored: (upTo) => noteRead(userId, upTo),
  });

  const fetchPage = (query) => server.fetchMessages(threadId, { limit: PAGE_SIZE, ...query });

  /** Fetches what follows the cursor, and returns the function that adds it to a list. */
  async function fetchMissed() {
    const cursor = cursorOf(held());
    if (cursor > 0) {
      const { id } = held().find(({ seq }) => seq === cursor);
      // The overlap of one shows whether this is still the same history. A backup may be restored.
      const { items, hasMore } = await fetchPage({ after: cursor - 1, limit: CATCH_UP_LIMIT });
      if (items[0]?.id !== id) {
        marker.forget();
        update(NOTHING_HELD);
      } else if (!hasMore) return (messages) => merge(messages, items);
    }
    const { items } = await fetchPage();
    return (messages) => merge(items, messages);
  }

  async function fetchRestored(thread) {
    for (const { seq } of held().filter((message) => isRestored(message, thread))) {
      const { items } = await fetchPage({ after: seq - 1, limit: 1 });
      update({ messages: replace(held(), items[0]) });
    }
  }

  async function runCatchUp() {
    nextCatchUp = null;
    justHidden.clear();
    clearTimeout(retryTimer);
    try {
      const [thread, addMissed] = await Promise.all([server.fetchThread(threadId), fetchMissed()]);
      const messages = censor(addMissed(held()), thread);
      update({ messages, error: null });
      onMessages(messages);
      noteRead(thread.customerId, thread.customerReadSeq);
      noteRead(thread.proId, thread.proReadSeq);
      await fetchRestored(thread);
    } catch (error) {
      if (isFinalRefusal(error.code)) return update({ ...NOTHING_HELD, error });
      store.set({ ...store.get(), error });
      // Without a connection, the next one brings the next try.
      if (connection.isConnected()) retryTimer = setTimeout(catchUp, retryPauseMs);
    }
  }

  /** Brings an open room up to date. A closed one waits until it is opened. */
  function catchUp() {
    if (watchers > 0) nextCatchUp ??= inTurn(runCatchUp);
    return nextCatchUp;
  }

  return {
    get: store.get,
    subscribe: store.subscribe,
    catchUp,
    noteRead,

    /** Keeps the conversation whole and current until the returned function is called. */
    watch() {
      watchers += 1;
      catchUp();
      return () => {
        watchers -= 1;
        if (watchers > 0) return;
        clearTimeout(retryTimer);
        store.set({ ...store.get(), messages: held().slice(-PAGE_SIZE) });
      };
    },

    reconnected() {
      marker.report();
      catchUp();
    },

    /** Takes a message from an event or an acknowledgement. */
    receive(message) {
      const messages = merge(held(), [message]);
      if (messages !== held()) update({ messages });
      if (hasGap(messages)) catchUp();
    },

    hiddenChanged({ id, hidden }) {
      if (hidden) justHidden.add(id);
      update();
      catchUp();
    },

    noteThread(thread) {
      const messages = censor(held(), thread);
      if (messages === held()) return;
      update({ messages });
      catchUp();
    },

    /** The user has seen everything up to the cursor. The server hears now, or on reconnecting. */
    markRead() {
      const readSeq = store.get().readSeqs[userId] ?? 0;
      const unread = held().filter(({ seq }) => seq > readSeq);
      const isAllOwn =
        unread[0]?.seq === readSeq + 1 && unread.every((at) => at.senderId === userId);
      if (!isAllOwn) marker.moveTo(cursorOf(held()));
    },

    async loadOlder() {
      if (store.get().olderPage === 'loading' || !(held()[0]?.seq > 1)) return;
      store.set({ ...store.get(), olderPage: 'loading' });
      await inTurn(async () => {
        const { items } = await fetchPage({ before: held()[0].seq });
        update({ messages: merge(held(), items), olderPage: 'idle' });
        onMessages(items);
      }).catch(() => store.set({ ...store.get(), olderPage: 'failed' }));
    },
  };
}
