// A bad network between the app and the server, on 127.0.0.1.
import { once } from 'node:events';
import net from 'node:net';

/** The length of the server's WebSocket frame that starts `bytes`, or Infinity if it cannot tell yet. */
function frameLength(bytes) {
  if (bytes.length < 2) return Infinity;
  const size = bytes[1] & 0x7f;
  if (size < 126) return 2 + size;
  return bytes.length < 4 ? Infinity : 4 + bytes.readUInt16BE(2);
}

/** Socket.IO's packet 43 is an acknowledgement, and 42 an event. */
function kindOf(frame) {
  const text = frame.toString('utf8', frame[1] === 126 ? 4 : 2);
  if (/^43\d+\[\{"clientId"/.test(text)) return 'ack';
  return /^42\["([\w.]+)"/.exec(text)?.[1];
}

/** Returns `take(chunk)`, which gives the handshake and then whole frames. */
function splitFrames() {
  let rest = Buffer.alloc(0);
  let isHandshake = true;
  const nextLength = () => (isHandshake ? rest.indexOf('\r\n\r\n') + 4 : frameLength(rest));
  return function* take(chunk) {
    rest = Buffer.concat([rest, chunk]);
    for (let length; (length = nextLength()) <= rest.length; isHandshake = false) {
      yield rest.subarray(0, length);
      rest = rest.subarray(length);
    }
  };
}

/**
 * Set `drops(kind)` to lose socket frames from the server: `ack`, or an event by its name.
 * Set `holdReply()` to a function whose promise delays each HTTP reply.
 */
export async function startProxy(serverUrl) {
  const links = new Set();
  const proxy = { drops: () => false, holdReply: () => {} };

  const listener = net.createServer({ noDelay: true }, (app) => {
    const server = net.connect({ host: '127.0.0.1', port: new URL(serverUrl).port, noDelay: true });
    let delivered = Promise.resolve();
    let take = null;
    const cut = () => {
      links.delete(cut);
      app.destroy();
      server.destroy();
    };
    links.add(cut);
    app.on('error', cut).on('close', cut).pipe(server);
    server.on('error', cut).on('close', () => delivered.then(cut));
    server.on('data', (chunk) => {
      if (chunk.toString('latin1', 0, 12) === 'HTTP/1.1 101') take = splitFrames();
      if (take) {
        for (const frame of take(chunk)) if (!proxy.drops(kindOf(frame))) app.write(frame);
      } else {
        delivered = delivered.then(() => proxy.holdReply()).then(() => app.write(chunk));
      }
    });
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${listener.address().port}`,
    cutAll: () => links.forEach((cut) => cut()),
    stop() {
      listener.close();
      proxy.cutAll();
    },
  });
}
