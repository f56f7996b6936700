import { client } from '../api/client';

export const postRequest = (request) => client.post('/requests', request);

export const fetchMyRequests = (params) => client.get('/requests', { params });

export const fetchRequest = (id) => client.get(`/requests/${encodeURIComponent(id)}`);

export const hire = (id, choice) => client.post(`/requests/${id}/hire`, choice);

export const askToComplete = (id) => client.post(`/requests/${id}/ask-complete`);

export const complete = (id) => client.post(`/requests/${id}/complete`);

export const cancel = (id) => client.post(`/requests/${id}/cancel`);

export const fetchProCount = (params) => client.get('/pros/count', { params });
