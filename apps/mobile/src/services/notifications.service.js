import { client } from '../api/client';

export const fetchNotifications = (params) => client.get('/notifications', { params });

/** Without `ids`, all of them. */
export const markNotificationsRead = (ids) => client.post('/notifications/read', { ids });

export const registerDevice = (device) => client.post('/devices', device);
