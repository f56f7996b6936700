import { client } from '../api/client';

const threadPath = (id) => `/threads/${encodeURIComponent(id)}`;

export const fetchThreads = (params) => client.get('/threads', { params });

export const fetchThread = (id) => client.get(threadPath(id));

export const fetchMessages = (id, params) => client.get(`${threadPath(id)}/messages`, { params });
