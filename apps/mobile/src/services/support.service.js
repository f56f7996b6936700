import { client } from '../api/client';

export const postReport = (report) => client.post('/reports', report);

export const postInquiry = (inquiry) => client.post('/support-inquiries', inquiry);
