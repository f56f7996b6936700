import { io } from 'socket.io-client';
import { API_URL } from './address';
import { handshakeWith } from './handshake';

/** A socket that has yet to connect. It reconnects with a growing, jittered pause. */
export const createSocket = (token) =>
  io(API_URL, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: 5000,
    timeout: 10_000,
    ...handshakeWith(token),
  });
