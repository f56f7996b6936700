import { client } from '../api/client';

export const fetchProReviews = (userId, params) =>
  client.get(`/pros/${encodeURIComponent(userId)}/reviews`, { params });

export const postReview = (requestId, review) =>
  client.post(`/requests/${requestId}/review`, review);

export const patchReview = (id, review) => client.patch(`/reviews/${id}`, review);
