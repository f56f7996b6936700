import { sql } from 'kysely';
import { inserter, placeholdersFor, query, queryOne } from '../database/statement.js';

export const insertSession = inserter('sessions');

export const findUserBySession = queryOne((db, $) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'status', 'isAdmin', 'tokenHash', 'expiresAt as sessionExpiresAt'])
    .where('tokenHash', '=', $.tokenHash)
    .where('expiresAt', '>', $.now),
);

export const deleteSession = query((db, $) =>
  db.deleteFrom('sessions').where('tokenHash', '=', $.tokenHash),
);

/** A number has one code at a time. */
export const saveCode = query((db) => {
  const code = { ...placeholdersFor(['codeHash', 'expiresAt']), tries: 0 };
  return db
    .insertInto('signInCodes')
    .values({ ...placeholdersFor(['phone']), ...code })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet(code));
});

/** Uses up one try. Resolves to null when there is no live code with a try left. */
export const spendTry = queryOne((db, $) =>
  db
    .updateTable('signInCodes')
    .set({ tries: sql`tries + 1` })
    .where('phone', '=', $.phone)
    .where('tries', '<', $.maxTries)
    .where('expiresAt', '>', $.now)
    .returning('codeHash'),
);

export const deleteCode = query((db, $) =>
  db.deleteFrom('signInCodes').where('phone', '=', $.phone),
);

/** Counts one more use of `key`, in a fresh window if the last has ended. */
export const countUse = queryOne((db, $) => {
  const inWindow = sql`rate_counters.expires_at > ${$.now}`;
  return db
    .insertInto('rateCounters')
    .values({ key: $.key, count: 1, expiresAt: $.expiresAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${inWindow} then rate_counters.count + 1 else 1 end`,
        expiresAt: sql`case when ${inWindow} then rate_counters.expires_at else ${$.expiresAt} end`,
      }),
    )
    .returning(['count', 'expiresAt']);
});

export const resetUses = query((db, $) => db.deleteFrom('rateCounters').where('key', '=', $.key));

/** One query for each table whose rows are useless once expired. */
export const EXPIRED_ROW_SWEEPS = ['sessions', 'signInCodes', 'rateCounters'].map((table) =>
  query((db, $) => db.deleteFrom(table).where('expiresAt', '<=', $.now)),
);
