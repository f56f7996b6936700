import { sql } from 'kysely';
import {
  nested,
  placeholdersFor,
  query,
  queryOne,
  rowLimit,
  updater,
} from '../database/statement.js';

/** The public side of the joined user `table`, as `row[name]`. */
export const personAs = (name, table, more = []) =>
  nested(name, table, ['id', 'displayName', 'photoKey', ...more]);

/** Users, with the little of the pro profile that most actions need. */
const selectUsers = (db) =>
  db
    .selectFrom('users')
    .leftJoin('proProfiles', 'proProfiles.userId', 'users.id')
    .selectAll('users')
    .select(['businessName', sql`pro_profiles.user_id is not null`.as('isPro')]);

export const findUser = queryOne((db, $) => selectUsers(db).where('users.id', '=', $.id));

export const lockUser = queryOne((db, $, { lock }) =>
  selectUsers(db).where('users.id', '=', $.id).$call(lock('users')),
);

export const lockUserByPhone = queryOne((db, $, { lock }) =>
  selectUsers(db).where('phone', '=', $.phone).$call(lock('users')),
);

/** Locks as `lockUser` does, and reads only what acting takes. */
export const lockActor = queryOne((db, $, { lock }) =>
  db
    .selectFrom('users')
    .leftJoin('proProfiles', 'proProfiles.userId', 'users.id')
    .select(['id', 'status', 'displayName', 'photoKey', 'businessName'])
    .where('id', '=', $.id)
    .$call(lock('users')),
);

/** Resolves to null when the number has an account already. */
export const insertUser = queryOne((db) =>
  db
    .insertInto('users')
    .values(
      placeholdersFor(['id', 'phone', 'lastMode', 'isAdmin', 'status', 'alerts', 'createdAt']),
    )
    .onConflict((conflict) => conflict.column('phone').doNothing())
    .returning('id'),
);

export const updateUser = updater('users');

export const listSuspendedUsers = query((db, $) =>
  db
    .selectFrom('users')
    .select(['id', 'displayName', 'photoKey', 'status'])
    .where(sql`status = 'suspended'`)
    .where('id', '<', $.before)
    .orderBy('id', 'desc')
    .limit(rowLimit),
);

export const findSuspendedNumber = queryOne((db, $) =>
  db.selectFrom('suspendedNumbers').selectAll().where('phoneHash', '=', $.phoneHash),
);

export const addSuspendedNumber = query((db, $) =>
  db
    .insertInto('suspendedNumbers')
    .values({ phoneHash: $.phoneHash })
    .onConflict((conflict) => conflict.doNothing()),
);

export const removeSuspendedNumber = query((db, $) =>
  db.deleteFrom('suspendedNumbers').where('phoneHash', '=', $.phoneHash),
);

const ERASED_WITH_ACCOUNT = [
  ['sessions', 'userId'],
  ['devices', 'userId'],
  ['notifications', 'userId'],
  ['verifications', 'userId'],
  ['dismissals', 'proId'],
].map(([table, column]) => query((db, $) => db.deleteFrom(table).where(column, '=', $.id)));

/** Deletes the rows that concern nobody but this user. */
export async function erasePrivateRows(tx, user) {
  for (const erase of ERASED_WITH_ACCOUNT) await erase(tx, user);
}
