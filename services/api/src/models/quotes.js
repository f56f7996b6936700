// The API calls a quote an acceptance. Its `stage` says where it sits among the pro's jobs.
import { sql } from 'kysely';
import { inserter, nested, query, queryOne, rowLimit, updater } from '../database/statement.js';
import { withProCard } from './pros.js';
import { CARD_COLUMNS } from './requests.js';
import { REVIEW_COLUMNS } from './reviews.js';
import { personAs } from './users.js';

export const QUOTE_COLUMNS = [
  'id',
  'requestId',
  'proId',
  'threadId',
  'status',
  'endReason',
  'revision',
  'priceKrw',
  'includes',
  'note',
  'noteHidden',
  'createdAt',
  'updatedAt',
];

export const insertQuote = inserter('acceptances');

export const updateQuote = updater('acceptances');

export const findQuote = queryOne((db, $) =>
  db.selectFrom('acceptances').selectAll().where('id', '=', $.id),
);

export const findQuoteOfPro = queryOne((db, $) =>
  db
    .selectFrom('acceptances')
    .selectAll()
    .where('requestId', '=', $.requestId)
    .where('proId', '=', $.proId),
);

/** A request's quotes, oldest first, each with its `pro`. */
export const listQuotes = query((db, $) =>
  db
    .selectFrom('acceptances')
    .selectAll('acceptances')
    .$call(withProCard('acceptances.proId'))
    .where('requestId', '=', $.requestId)
    .orderBy('acceptances.id'),
);

export const listJobs = query((db, $) =>
  db
    .selectFrom('acceptances')
    .innerJoin('requests', 'requests.id', 'acceptances.requestId')
    .innerJoin('users', 'users.id', 'requests.customerId')
    .leftJoin('reviews', 'reviews.requestId', 'requests.id')
    .selectAll('acceptances')
    .select([
      ...nested('request', 'requests', CARD_COLUMNS),
      ...personAs('customer', 'users'),
      ...nested('review', 'reviews', REVIEW_COLUMNS),
    ])
    .where('acceptances.proId', '=', $.proId)
    .where('stage', '=', $.stage)
    .where('acceptances.id', '<', $.before)
    .orderBy('acceptances.id', 'desc')
    .limit(rowLimit),
);

export const countJobsByStage = query((db, $) =>
  db
    .selectFrom('acceptances')
    .select(['stage', sql`count(*)`.as('count')])
    .where('proId', '=', $.proId)
    .groupBy('stage'),
);

/** The requests on which this pro's quote waits, and whose time is up. */
export const listDueRequestsOfPro = query((db, $) =>
  db
    .selectFrom('acceptances')
    .innerJoin('requests', 'requests.id', 'requestId')
    .select('requests.id')
    .where('proId', '=', $.proId)
    .where(sql`stage = 'quoted'`)
    .where('expiresAt', '<=', $.now),
);
