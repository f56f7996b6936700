import { bearer } from './client';

export const handshakeWith = (token) => ({ extraHeaders: { Authorization: bearer(token) } });
