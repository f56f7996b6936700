// A thread keeps a copy of how its request and quote stand, so that a list of chats joins neither.
import { sql } from 'kysely';

export default () => [
  sql`alter table threads add column request_status text not null default 'open'`,
  sql`alter table threads add column request_hidden boolean not null default false`,
  sql`alter table threads add column request_expires_at bigint not null default 0`,
  sql`alter table threads add column quote_status text not null default 'active'`,
  sql`alter table threads add column quote_end_reason text`,
  sql`alter table threads add column quote_note_hidden boolean not null default false`,
  sql`alter table threads add column quote_revision integer not null default 1`,
  sql`alter table threads add column quote_price_krw bigint`,
  sql`update threads set
    (request_status, request_hidden, request_expires_at) = (
      select status, hidden, expires_at from requests where requests.id = threads.request_id
    ),
    (quote_status, quote_end_reason, quote_note_hidden, quote_revision, quote_price_krw) = (
      select status, end_reason, note_hidden, revision, price_krw from acceptances
      where acceptances.request_id = threads.request_id and acceptances.pro_id = threads.pro_id
    )`,
];
