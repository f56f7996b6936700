import { sql } from 'kysely';

export default ({ idType: id, clustered }) => [
  sql`create table verifications (
    id ${id} primary key,
    user_id ${id} not null unique references users,
    reg_number text not null,
    reg_number_hash text not null,
    owner_name text not null,
    open_date text not null,
    cert_image_key ${id} not null,
    status text not null,
    reject_reason text,
    reviewed_by ${id} references users,
    submitted_at bigint not null,
    reviewed_at bigint
  )`,
  sql`create index verifications_pending on verifications (id) where status = 'pending'`,

  // These two hold keyed hashes, because they outlive the deletion of an account.
  sql`create table reg_number_uses (
    reg_number_hash text not null,
    user_id ${id} not null references users,
    primary key (reg_number_hash, user_id)
  ) ${clustered}`,
  sql`create table suspended_numbers (phone_hash text primary key) ${clustered}`,

  sql`create table reviews (
    id ${id} primary key,
    request_id ${id} not null unique references requests,
    customer_id ${id} not null references users,
    pro_id ${id} not null references users,
    subcategory_id text not null,
    stars integer not null,
    hidden boolean not null,
    created_at bigint not null,
    text text not null
  )`,
  sql`create index reviews_of_pro on reviews (pro_id, id) where not hidden`,

  sql`create table reports (
    id ${id} primary key,
    reporter_id ${id} not null references users,
    target_type text not null,
    target_id ${id} not null,
    author_id ${id} not null references users,
    reason text not null,
    detail text,
    status text not null,
    created_at bigint not null,
    snapshot_image_key ${id},
    snapshot_text text,
    unique (target_id, reporter_id)
  )`,
  sql`create index reports_open on reports (id) where status = 'open'`,

  sql`create table support_inquiries (
    id ${id} primary key,
    user_id ${id} not null references users,
    subject text not null,
    body text not null,
    created_at bigint not null
  )`,
];
