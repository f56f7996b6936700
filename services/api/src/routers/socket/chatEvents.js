import { clientId, messageInput, readMarkerInput, Refusal } from '@ilson/domain';
import { toRefusal } from '../errors.js';
import { checkInput } from '../input.js';
import { createEventLimit } from '../rates.js';

/** @returns `(socket)`, which starts answering that socket's events */
export function createChatEvents(app, { clock, track }) {
  const { chat } = app.services;
  const EVENTS = {
    'message.send': {
      input: messageInput,
      limit: createEventLimit(app, 'message'),
      run: chat.send,
    },
    'message.read': {
      input: readMarkerInput,
      limit: createEventLimit(app, 'readMarker'),
      run: chat.markRead,
    },
  };

  function refuse(socket, payload, error) {
    const { code, details } = toRefusal(error, app.log.child({ reqId: socket.id }));
    const refusal = {
      clientId: clientId.safeParse(payload?.clientId).data ?? null,
      error: code,
      ...details,
    };
    socket.emit('error', refusal);
    return refusal;
  }

  return (socket) => {
    const { user } = socket.data;
    // One socket's events take effect in the order in which they were sent.
    let lastTurn = Promise.resolve();

    async function answer({ input, limit, run }, payload) {
      await limit(user);
      if (user.sessionExpiresAt <= clock.now()) throw new Refusal('signed_out');
      const checked = checkInput(input, payload);
      const turn = lastTurn.then(() => run(user, checked));
      lastTurn = turn.catch(() => {});
      return turn;
    }

    for (const [name, event] of Object.entries(EVENTS)) {
      socket.on(name, async (...parts) => {
        const acknowledge = typeof parts.at(-1) === 'function' ? parts.pop() : null;
        const [payload] = parts;
        const reply = await track(answer(event, payload)).catch((error) =>
          refuse(socket, payload, error),
        );
        acknowledge?.(reply ?? {});
      });
    }
  };
}
