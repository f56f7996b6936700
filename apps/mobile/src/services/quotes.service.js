import { client } from '../api/client';

export const accept = (requestId, quote) =>
  client.post(`/requests/${requestId}/acceptances`, quote);

export const revise = (id, changes) => client.patch(`/acceptances/${id}`, changes);

export const withdraw = (id) => client.post(`/acceptances/${id}/withdraw`);

export const decline = (id) => client.post(`/acceptances/${id}/decline`);

export const fetchJobs = (params) => client.get('/jobs', { params });
