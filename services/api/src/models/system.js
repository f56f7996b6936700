import { sql } from 'kysely';
import { queryOne } from '../database/statement.js';

export const ping = queryOne((db) => db.selectFrom('secrets').select('name').limit(sql.lit(1)));

/** Stores `secret` unless `name` has one already, and resolves to the one that is kept. */
export const keepSecret = queryOne((db, $) =>
  db
    .insertInto('secrets')
    .values({ name: $.name, secret: $.secret })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: $.name }))
    .returning('secret'),
);
