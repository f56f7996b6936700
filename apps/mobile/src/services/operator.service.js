import { client } from '../api/client';

const QUEUE_PATHS = {
  verifications: '/operator/verifications',
  reports: '/operator/reports',
  suspended: '/operator/users?status=suspended',
  inquiries: '/operator/inquiries',
};

export const fetchQueue = (queue, params) => client.get(QUEUE_PATHS[queue], { params });

const resolveReport = (action) => (id) =>
  client.post(`/operator/reports/${id}/resolve`, { action });

/** Each takes the id of an item in its queue. */
export const decisions = {
  approve: (id) => client.post(`/operator/verifications/${id}/approve`),
  reject: (id, rejection) => client.post(`/operator/verifications/${id}/reject`, rejection),
  hide: resolveReport('hide'),
  suspend: resolveReport('suspend'),
  dismiss: resolveReport('dismiss'),
  reinstate: (id) => client.post(`/operator/users/${id}/reinstate`),
};
