import { client, nullIfMissing } from '../api/client';

export const fetchMyVerification = () => client.get('/verifications/me').catch(nullIfMissing);

export const postVerification = (verification) => client.post('/verifications', verification);
