import { Kysely, Migrator } from 'kysely';
import accounts from './migrations/001-accounts.js';
import marketplace from './migrations/002-marketplace.js';
import trust from './migrations/003-trust.js';
import chatList from './migrations/004-chat-list.js';

/** Each migration is a function from the dialect to its SQL statements. Only ever append. */
const MIGRATIONS = {
  '001-accounts': accounts,
  '002-marketplace': marketplace,
  '003-trust': trust,
  '004-chat-list': chatList,
};

/** Brings the schema up to date. Processes that start together take turns. */
export async function migrate(kyselyDialect, dialect) {
  const migrations = Object.entries(MIGRATIONS).map(([name, statementsFor]) => {
    const up = async (db) => {
      for (const statement of statementsFor(dialect)) await statement.execute(db);
    };
    return [name, { up }];
  });
  const { error } = await new Migrator({
    db: new Kysely({ dialect: kyselyDialect }),
    provider: { getMigrations: () => Object.fromEntries(migrations) },
  }).migrateToLatest();
  if (error) throw error;
}
