// A thread is closed once it has a `closedReason`, and from `closesAt` on even before it has one.
import { MODES } from '@ilson/domain';
import { sql } from 'kysely';
import { inserter, nested, query, queryOne, rowLimit, updater } from '../database/statement.js';
import { MESSAGE_COLUMNS } from './messages.js';
import { withProCard } from './pros.js';
import { QUOTE_COLUMNS } from './quotes.js';
import { isReviewed, SUMMARY_COLUMNS } from './requests.js';
import { personAs } from './users.js';

export const insertThread = inserter('threads');

export const updateThread = updater('threads');

export const lockThread = queryOne((db, $, { lock }) =>
  db.selectFrom('threads').selectAll().where('id', '=', $.id).$call(lock('threads')),
);

const joinQuote = (join) =>
  join
    .onRef('acceptances.requestId', '=', 'threads.requestId')
    .onRef('acceptances.proId', '=', 'threads.proId');

/** Who is in a thread, and whether its quote's note is hidden. */
export const findMembers = queryOne((db, $) =>
  db
    .selectFrom('threads')
    .innerJoin('acceptances', joinQuote)
    .select(['threads.requestId', 'customerId', 'threads.proId', 'noteHidden'])
    .where('threads.id', '=', $.id),
);

const selectInFull = (db) =>
  db
    .selectFrom('threads')
    .innerJoin('requests', 'requests.id', 'threads.requestId')
    .innerJoin('acceptances', joinQuote)
    .innerJoin('messages', 'messages.id', 'threads.lastMessageId')
    .innerJoin('users', 'users.id', 'threads.customerId')
    .$call(withProCard('threads.proId'))
    .selectAll('threads')
    .select([
      ...nested('request', 'requests', SUMMARY_COLUMNS),
      isReviewed.as('request:reviewed'),
      ...nested('quote', 'acceptances', QUOTE_COLUMNS),
      ...nested('lastMessage', 'messages', MESSAGE_COLUMNS),
      ...personAs('customer', 'users'),
    ]);

export const findThread = queryOne((db, $) => selectInFull(db).where('threads.id', '=', $.id));

const perSide = (declare) => Object.fromEntries(MODES.map((side) => [side, declare(side)]));

/** `listThreads.customer` and `listThreads.pro`, by newest message. */
export const listThreads = perSide((side) =>
  query((db, $) =>
    selectInFull(db)
      .where(`threads.${side}Id`, '=', $.userId)
      .where('lastMessageId', '<', $.before)
      .orderBy('lastMessageId', 'desc')
      .limit(rowLimit),
  ),
);

export const countUnreadMessages = queryOne((db, $) =>
  db.selectNoFrom(
    MODES.map((side) =>
      db
        .selectFrom('threads')
        .select(sql`coalesce(sum(${sql.ref(`${side}Unread`)}), 0)`.as('count'))
        .where(`${side}Id`, '=', $.userId)
        .as(side),
    ),
  ),
);

const closeThreadsWhere = (condition) =>
  query((db, $) =>
    db
      .updateTable('threads')
      .set({ closedReason: $.closedReason })
      .where('closedReason', 'is', null)
      .where(condition($))
      .returning(['id', 'customerId', 'proId']),
  );

export const closeThread = closeThreadsWhere(($) => sql`id = ${$.id}`);

export const closeThreadsOfUser = closeThreadsWhere(
  ($) => sql`id in (
    select id from threads where customer_id = ${$.userId}
    union all select id from threads where pro_id = ${$.userId}
  )`,
);

export const listDueThreads = query((db, $) =>
  db
    .selectFrom('threads')
    .select('id')
    .where('closedReason', 'is', null)
    .where('closesAt', '<=', $.now)
    .limit(rowLimit),
);

export const scheduleClosing = query((db, $, { list }) =>
  db.updateTable('threads').set({ closesAt: $.closesAt }).where('id', 'in', list($.ids)),
);
