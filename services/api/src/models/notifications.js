import { sql } from 'kysely';
import { placeholdersFor, query, queryOne, rowLimit } from '../database/statement.js';

/** All messages of a thread share one row for each side. */
export const messageNotificationId = (threadId, mode) => `${threadId}-${mode}`;

/** A notification saved again under its id is unread again, and moves to the top. */
export const saveNotification = query((db) => {
  const renewed = { ...placeholdersFor(['position', 'createdAt']), read: sql.lit(false) };
  const about = ['id', 'userId', 'type', 'subjectId', 'mode', 'actorId', 'subcategoryId'];
  return db
    .insertInto('notifications')
    .values({ ...placeholdersFor(about), ...renewed })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(renewed));
});

// Names are read afresh, so that a deleted account's name is gone from here too.
const actorName = sql`case mode
  when 'pro' then (select display_name from users where users.id = actor_id)
  else (select business_name from pro_profiles where pro_profiles.user_id = actor_id)
end`;

export const listNotifications = query((db, $) =>
  db
    .selectFrom('notifications')
    .selectAll()
    .select(actorName.as('actorName'))
    .where('userId', '=', $.userId)
    .where('position', '<', $.before)
    .orderBy('position', 'desc')
    .limit(rowLimit),
);

export const countUnreadNotifications = queryOne((db, $) =>
  db
    .selectFrom('notifications')
    .select(sql`count(*)`.as('count'))
    .where('userId', '=', $.userId)
    .where(sql`not read`),
);

const markUnreadAsRead = (db, $) =>
  db
    .updateTable('notifications')
    .set({ read: sql.lit(true) })
    .where('userId', '=', $.userId)
    .where(sql`not read`);

export const markAllRead = query(markUnreadAsRead);

export const markRead = query((db, $, { list }) =>
  markUnreadAsRead(db, $).where('id', 'in', list($.ids)),
);

export const markOneRead = query((db, $) =>
  db
    .updateTable('notifications')
    .set({ read: sql.lit(true) })
    .where('id', '=', $.id),
);

export const saveDevice = query((db, $) => {
  const owner = placeholdersFor(['userId', 'platform', 'updatedAt']);
  return db
    .insertInto('devices')
    .values({ token: $.token, ...owner })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(owner));
});
