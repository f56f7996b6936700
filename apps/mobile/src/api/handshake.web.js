// A browser cannot set a header on a WebSocket.
export const handshakeWith = (token) => ({ auth: { token } });
