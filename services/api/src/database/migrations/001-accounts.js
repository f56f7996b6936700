// Instants are milliseconds since 1970, days are `YYYY-MM-DD`, and lists and maps are JSON text.
import { sql } from 'kysely';

export default ({ name, idType: id, clustered }) => [
  sql`create table users (
    id ${id} primary key,
    phone text unique,
    display_name text,
    photo_key ${id},
    last_mode text not null,
    is_admin boolean not null,
    status text not null,
    alerts text not null,
    created_at bigint not null
  ) ${clustered}`,
  sql`create index users_suspended on users (id) where status = 'suspended'`,

  sql`create table sessions (
    token_hash ${id} primary key,
    user_id ${id} not null references users,
    expires_at bigint not null
  ) ${clustered}`,
  sql`create index sessions_of_user on sessions (user_id)`,
  sql`create index sessions_by_expiry on sessions (expires_at)`,

  sql`create table sign_in_codes (
    phone text primary key,
    code_hash text not null,
    tries integer not null,
    expires_at bigint not null
  ) ${clustered}`,

  sql`create table rate_counters (
    key text primary key,
    count integer not null,
    expires_at bigint not null
  ) ${clustered}`,

  sql`create table secrets (name text primary key, secret text not null)`,

  sql`create table pro_profiles (
    user_id ${id} primary key references users,
    business_name text,
    verification text not null,
    years_experience integer not null,
    star_sum integer not null,
    review_count integer not null,
    completed_count integer not null,
    region_codes text not null,
    subcategory_ids text not null,
    intro text not null
  )`,

  // How many verified professionals work on each subcategory × area.
  sql`create table coverage (channel ${id} primary key, pros integer not null) ${clustered}`,

  sql`create table photos (
    key ${id} primary key,
    uploader_id ${id} not null references users,
    purpose text,
    discard_at bigint
  ) ${clustered}`,
  sql`create index photos_of_uploader on photos (uploader_id)`,
  sql`create index photos_to_discard on photos (discard_at) where discard_at is not null`,

  sql`create table photo_uses (
    photo_key ${id} not null references photos,
    kind text not null,
    subject_id ${id} not null,
    primary key (photo_key, kind, subject_id)
  ) ${clustered}`,

  sql`create table devices (
    token text primary key,
    user_id ${id} not null references users,
    platform text not null,
    updated_at bigint not null
  )`,
  sql`create index devices_of_user on devices (user_id)`,

  sql`create table notifications (
    id ${id} primary key,
    user_id ${id} not null,
    position ${id} not null,
    type text not null,
    subject_id ${id} not null,
    mode text not null,
    actor_id ${id},
    subcategory_id text,
    read boolean not null,
    created_at bigint not null
  ) ${clustered}`,
  sql`create index notifications_of_user on notifications (user_id, position)`,
  sql`create index notifications_unread on notifications (user_id, read) where not read`,

  // Socket.IO's adapter passes events that are too large for NOTIFY through this table.
  ...(name === 'postgres'
    ? [
        sql`create table socket_io_attachments (
          id bigserial primary key,
          created_at timestamptz default now(),
          payload bytea
        )`,
      ]
    : []),
];
