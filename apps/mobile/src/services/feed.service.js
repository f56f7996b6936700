import { client } from '../api/client';

export const fetchFeed = (params) => client.get('/feed', { params });

export const dismiss = (requestId) => client.put(`/feed/dismissed/${requestId}`);

export const undoDismissal = (requestId) => client.delete(`/feed/dismissed/${requestId}`);
