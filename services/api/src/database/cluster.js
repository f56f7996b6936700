// Passes events between the processes that share one PostgreSQL, with Socket.IO's adapter.
import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from './postgres.js';

// NOTIFY takes fewer than 8,000 bytes. Larger payloads go through a table.
const MAX_NOTIFY_BYTES = 7900;

const NEVER = new Promise(() => {});

/**
 * The adapter's pool, watched for what the adapter leaves undone: it neither gives back its
 * listening client when the server goes away, nor says when it listens or has finished sending.
 */
function createAdapterPool(databaseUrl, onListening) {
  // One client listens and one sends, which keeps the order.
  const pool = createPool(databaseUrl, { max: 2 });
  const unanswered = new Set();
  let listener = null;

  function release(client) {
    if (client !== listener || !client) return;
    listener = null;
    client.release(true);
  }

  async function connect() {
    // The adapter would retry a closed pool for ever.
    if (pool.ending) return NEVER;
    const client = (listener = await pool.connect());
    if (pool.ending) release(client);
    client.once('end', () => release(client));
    return {
      on: (event, handler) => client.on(event, handler),
      removeAllListeners: (event) => client.removeAllListeners(event),
      query: (listen) => client.query(listen).then(onListening),
      release: () => release(client),
    };
  }

  function query(...request) {
    const answer = pool.query(...request).finally(() => unanswered.delete(answer));
    unanswered.add(answer);
    return answer;
  }

  async function idle() {
    while (unanswered.size > 0) await Promise.allSettled(unanswered);
  }

  async function end() {
    await idle();
    release(listener);
    await pool.end();
  }

  return { connect, query, idle, end };
}

/**
 * Calls `onEvents` with what other processes share. Events are lost while the database is away,
 * so `onGap` is called afterwards, and must make this process's clients catch up.
 * @returns `{share(events), leave()}`, once this process is listening
 */
export async function joinCluster(databaseUrl, io, { onEvents, onGap, log }) {
  let pool;
  let waiting = [];
  let sending = null;
  let hasLostEvents = false;

  function errorHandler(error) {
    hasLostEvents = true;
    log.warn({ err: error }, 'Events did not pass between processes');
  }

  await new Promise((resolve) => {
    pool = createAdapterPool(databaseUrl, () => resolve(onGap()));
    io.adapter(createAdapter(pool, { payloadThreshold: MAX_NOTIFY_BYTES, errorHandler }));
  });
  io.on('events', onEvents);
  io.on('gap', onGap);

  /** What is committed while one NOTIFY is under way goes together in the next. */
  async function sendWaiting() {
    while (waiting.length > 0) {
      if (hasLostEvents) io.serverSideEmit('gap');
      io.serverSideEmit('events', waiting);
      hasLostEvents = false;
      waiting = [];
      await pool.idle();
    }
    sending = null;
  }

  return {
    share(events) {
      waiting.push(...events);
      sending ??= sendWaiting();
    },

    async leave() {
      await sending;
      io.sockets.adapter.close();
      await pool.end();
    },
  };
}
