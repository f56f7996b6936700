import { Refusal } from '@ilson/domain';

/**
 * Keeps a Socket.IO client connected between `open()` and `close()`.
 * @param onSignedOut called when the server no longer takes the token
 */
export function createConnection(socket, { onSignedOut, ackTimeoutMs = 10_000 }) {
  let isOpen = false;
  let nextAttempt;

  // Socket.IO retries by itself, except after the server has refused or dismissed it.
  function retryIfGivenUp() {
    if (!isOpen || socket.active) return;
    clearTimeout(nextAttempt);
    nextAttempt = setTimeout(() => socket.connect(), socket.io.reconnectionDelayMax());
  }

  socket.on('connect_error', ({ message }) =>
    message === 'signed_out' ? onSignedOut() : retryIfGivenUp(),
  );
  socket.on('disconnect', () => {
    // What shows "retry" must not leave later by itself.
    socket.sendBuffer = [];
    retryIfGivenUp();
  });

  function close() {
    isOpen = false;
    clearTimeout(nextAttempt);
    socket.sendBuffer = [];
    socket.disconnect();
  }

  /** Connects at once, in place of any earlier connection or wait. */
  function open() {
    close();
    isOpen = true;
    socket.connect();
  }

  return {
    open,
    close,
    isOpen: () => isOpen,
    isConnected: () => socket.connected,

    /** Returns the function that stops listening. */
    on(event, listener) {
      socket.on(event, listener);
      return () => socket.off(event, listener);
    },

    /** Resolves to the acknowledgement. Rejects with a `Refusal`: the server's, or `unreachable`. */
    async ask(event, payload) {
      if (!isOpen) throw new Refusal('unreachable');
      // While it connects, Socket.IO holds the event, and forgets it again at the timeout.
      const reply = await socket
        .timeout(ackTimeoutMs)
        .emitWithAck(event, payload)
        .catch(() => {
          // A line that stayed silent this long is dead, so the retry gets a new one.
          if (socket.connected) open();
          throw new Refusal('unreachable');
        });
      if (reply.error) throw new Refusal(reply.error);
      return reply;
    },
  };
}
