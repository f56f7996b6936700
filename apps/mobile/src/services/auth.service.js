import { bearer, client } from '../api/client';

export const requestCode = (phone) => client.post('/auth/sms/request', { phone });

export const verifyCode = (attempt) => client.post('/auth/sms/verify', attempt);

/** Names its token, because the device has forgotten it by the time the call leaves. */
export const revokeToken = (token) =>
  client.post('/auth/sign-out', undefined, { headers: { Authorization: bearer(token) } });
