import { sql } from 'kysely';
import { inserter, query, queryOne, rowLimit, updater } from '../database/statement.js';
import { personAs } from './users.js';

/** What a chat room shows of a request. */
export const SUMMARY_COLUMNS = [
  'id',
  'customerId',
  'subcategoryId',
  'regionCode',
  'scheduleType',
  'dateFrom',
  'dateTo',
  'timeSlot',
  'status',
  'hiredProId',
  'acceptCount',
  'expiresAt',
  'hidden',
];

export const CARD_COLUMNS = [
  ...SUMMARY_COLUMNS,
  'conditions',
  'description',
  'photoKeys',
  'createdAt',
  'hiredAt',
  'closedAt',
];

export const isReviewed = sql`exists (select 1 from reviews where reviews.request_id = requests.id)`;

/** The domain's `statusAt`, in SQL. */
const statusAt = (now) =>
  sql`case when status = 'open' and expires_at <= ${now} then 'expired' else status end`;

const selectWithCustomer = (db) =>
  db
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'customerId')
    .selectAll('requests')
    .select(personAs('customer', 'users'));

export const findRequest = queryOne((db, $) =>
  selectWithCustomer(db).where('requests.id', '=', $.id),
);

export const lockRequest = queryOne((db, $, { lock }) =>
  selectWithCustomer(db).where('requests.id', '=', $.id).$call(lock('requests')),
);

export const findPosted = queryOne((db, $) =>
  db
    .selectFrom('requests')
    .select('id')
    .where('customerId', '=', $.customerId)
    .where('clientId', '=', $.clientId),
);

export const insertRequest = inserter('requests');

export const updateRequest = updater('requests');

export const countOpenRequests = queryOne((db, $) =>
  db
    .selectFrom('requests')
    .select(sql`count(*)`.as('count'))
    .where('customerId', '=', $.customerId)
    .where(sql`status = 'open'`)
    .where('expiresAt', '>', $.now),
);

export const countRequestsByStatus = query((db, $) =>
  db
    .selectFrom('requests')
    .select([statusAt($.now).as('currentStatus'), sql`count(*)`.as('count')])
    .where('customerId', '=', $.customerId)
    .groupBy('currentStatus'),
);

export const listOwnRequests = query((db, $, { list }) => {
  const page = db
    .selectFrom('requests')
    .select('id')
    .where('customerId', '=', $.customerId)
    .where(statusAt($.now), 'in', list($.statuses))
    .where('id', '<', $.before)
    .orderBy('id', 'desc')
    .limit(rowLimit);
  return db
    .selectFrom('requests')
    .select([...CARD_COLUMNS, isReviewed.as('reviewed')])
    .where('id', 'in', page)
    .orderBy('id', 'desc');
});

export const listDueRequests = query((db, $) =>
  db
    .selectFrom('requests')
    .select('id')
    .where(sql`status = 'open'`)
    .where('expiresAt', '<=', $.now)
    .limit(rowLimit),
);

/** The unfinished requests in which a user has a part, on either side, in locking order. */
export const listLiveRequestsOf = query((db, $) =>
  db
    .selectFrom('requests')
    .select('id')
    .where('customerId', '=', $.id)
    .where(sql`status in ('open', 'in_progress')`)
    .union(
      db
        .selectFrom('acceptances')
        .select('requestId as id')
        .where('proId', '=', $.id)
        .where(sql`stage in ('quoted', 'working')`),
    )
    .orderBy('id'),
);

export const clearRequestPhotos = query((db, $) =>
  db.updateTable('requests').set({ photoKeys: '[]' }).where('customerId', '=', $.id),
);
