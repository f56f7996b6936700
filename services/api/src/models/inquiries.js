import { inserter, query, rowLimit } from '../database/statement.js';
import { personAs } from './users.js';

export const insertInquiry = inserter('supportInquiries');

export const listInquiries = query((db, $) =>
  db
    .selectFrom('supportInquiries as inquiries')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('inquiries')
    .select(personAs('user', 'users'))
    .where('inquiries.id', '<', $.before)
    .orderBy('inquiries.id', 'desc')
    .limit(rowLimit),
);
