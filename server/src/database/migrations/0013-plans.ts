export const plansMigration = `
-- Each read of the provider's state takes the next sync number, and only a higher number may overwrite a stored one.
create table billing_account (
  user_id uuid primary key references app_user on delete cascade,
  billing_id text not null unique default gen_random_uuid()::text,
  will_renew boolean not null default false,
  started_sync_number integer not null default 0,
  stored_sync_number integer not null default 0
);

create table payment_event (
  id text primary key,
  received_at timestamptz(3) not null
);
create index on payment_event (received_at);

create index on app_user (plan_expires_at) where plan <> 'free';
`;
