import { sql } from 'kysely';
import { query, rowLimit } from '../database/statement.js';

const EXCERPT_LENGTH = 80;
const LISTING_COLUMNS = ['requestId', 'customerId', 'dateFrom', 'dateTo', 'expiresAt'];

export const addListings = query((db, $, { list }) =>
  db
    .insertInto('listings')
    .columns(['channel', ...LISTING_COLUMNS])
    .expression(
      db
        .selectFrom(list($.channels).as('channels'))
        .select(['value', ...LISTING_COLUMNS.map((column) => $[column].as(column))]),
    ),
);

export const removeListings = query((db, $, { list }) =>
  db
    .deleteFrom('listings')
    .where('channel', 'in', list($.channels))
    .where('requestId', '=', $.requestId),
);

// The offset makes PostgreSQL look each row up, not read all that the pro has ever done.
const isNotIn = (table, proId) => sql`not exists (
  select 1 from ${sql.table(table)} as own
  where own.pro_id = ${proId} and own.request_id = listings.request_id
  limit 1 offset 0
)`;

/** The newest requests on `channels`. The work depends on the page's size, not on the tables'. */
export const listFeed = query((db, $, { firstAcross }) => {
  const candidates = db
    .selectFrom('listings')
    .select('requestId')
    .where('requestId', '<', $.before)
    .where('expiresAt', '>', $.now)
    .where('customerId', '!=', $.proId)
    .where(sql`(date_from is null or (date_from <= ${$.dateTo} and date_to >= ${$.dateFrom}))`)
    .where(isNotIn('dismissals', $.proId))
    .where(isNotIn('acceptances', $.proId));
  const page = firstAcross({
    select: candidates,
    column: 'channel',
    values: $.channels,
    order: 'requestId',
    limit: rowLimit,
  });
  return db
    .selectFrom('requests')
    .select(['id', 'acceptCount'])
    .where('id', 'in', page)
    .orderBy('id', 'desc');
});

/** What feed cards show of these requests. */
export const listCardContents = query((db, $, { list }) =>
  db
    .selectFrom('requests')
    .select([
      'id',
      'customerId',
      'subcategoryId',
      'regionCode',
      'scheduleType',
      'dateFrom',
      'dateTo',
      'timeSlot',
      'acceptCount',
      'conditions',
      sql`substr(description, 1, ${sql.lit(EXCERPT_LENGTH)})`.as('description'),
      'photoKeys',
      'createdAt',
      'expiresAt',
    ])
    .where('id', 'in', list($.ids)),
);

export const addDismissal = query((db, $) =>
  db
    .insertInto('dismissals')
    .values({ proId: $.proId, requestId: $.requestId })
    .onConflict((conflict) => conflict.doNothing()),
);

export const removeDismissal = query((db, $) =>
  db.deleteFrom('dismissals').where('proId', '=', $.proId).where('requestId', '=', $.requestId),
);
