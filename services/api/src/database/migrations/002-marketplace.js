import { sql } from 'kysely';

export default ({ idType: id, clustered }) => [
  sql`create table requests (
    id ${id} primary key,
    customer_id ${id} not null references users,
    client_id text,
    status text not null,
    hidden boolean not null,
    customer_suspended boolean not null,
    accept_count integer not null,
    hired_pro_id ${id} references users,
    created_at bigint not null,
    expires_at bigint not null,
    hired_at bigint,
    closed_at bigint,
    subcategory_id text not null,
    region_code text not null,
    schedule_type text not null,
    date_from text,
    date_to text,
    time_slot text,
    conditions text not null,
    photo_keys text not null,
    description text not null
  )`,
  sql`create index requests_of_customer on requests (customer_id, status, expires_at)`,
  sql`create unique index requests_posted_once on requests (customer_id, client_id)
    where client_id is not null`,
  sql`create index requests_to_expire on requests (expires_at) where status = 'open'`,

  // The feeds' index: one row for each channel of each request that is taking quotes.
  sql`create table listings (
    channel ${id} not null,
    request_id ${id} not null,
    customer_id ${id} not null,
    date_from text,
    date_to text,
    expires_at bigint not null,
    primary key (channel, request_id)
  ) ${clustered}`,

  sql`create table dismissals (
    pro_id ${id} not null references users,
    request_id ${id} not null references requests,
    primary key (pro_id, request_id)
  ) ${clustered}`,

  sql`create table acceptances (
    id ${id} primary key,
    request_id ${id} not null references requests,
    pro_id ${id} not null references users,
    thread_id ${id} not null,
    client_id text,
    status text not null,
    end_reason text,
    stage text not null,
    revision integer not null,
    price_krw bigint,
    includes text not null,
    created_at bigint not null,
    updated_at bigint not null,
    note_hidden boolean not null,
    note text not null,
    unique (request_id, pro_id)
  )`,
  sql`create index acceptances_of_pro on acceptances (pro_id, stage, id)`,

  sql`create table threads (
    id ${id} primary key,
    request_id ${id} not null references requests,
    customer_id ${id} not null references users,
    pro_id ${id} not null references users,
    subcategory_id text not null,
    closes_at bigint,
    closed_reason text,
    last_seq integer not null,
    last_message_id ${id} not null,
    customer_read_seq integer not null,
    pro_read_seq integer not null,
    customer_unread integer not null,
    pro_unread integer not null,
    hidden_seqs text not null
  ) ${clustered}`,
  sql`create index threads_of_customer on threads (customer_id, last_message_id, customer_unread)`,
  sql`create index threads_of_pro on threads (pro_id, last_message_id, pro_unread)`,
  sql`create index threads_to_close on threads (closes_at) where closed_reason is null`,

  sql`create table messages (
    id ${id} primary key,
    thread_id ${id} not null references threads,
    seq integer not null,
    sender_id ${id},
    client_id text,
    type text not null,
    hidden boolean not null,
    sent_at bigint not null,
    read_at bigint,
    image_key ${id},
    event text,
    params text,
    body text,
    unique (thread_id, seq)
  )`,
  sql`create unique index messages_sent_once on messages (sender_id, client_id)
    where client_id is not null`,
];
