export const accountsMigration = `
create type plan as enum ('free', 'partLeader', 'concertmaster');
create type medal as enum ('none', 'participation', 'bronze', 'silver', 'gold');
create type locale as enum ('ja', 'en');
create type device_platform as enum ('ios', 'android');
create type challenge_purpose as enum ('sign_up', 'sign_in', 'password_reset', 'account_deletion');

-- A guest is a user without an email address.
create table app_user (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  password_hash text,
  display_name text not null default '',
  locale locale not null default 'ja',
  is_editor boolean not null default false,
  plan plan not null default 'free',
  plan_expires_at timestamptz(3),
  points integer not null default 0,
  medal medal not null default 'none',
  notify_groups boolean not null default true,
  notify_other boolean not null default true,
  terms_accepted_at timestamptz(3),
  created_at timestamptz(3) not null default now()
);

create table auth_session (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references app_user on delete cascade,
  created_at timestamptz(3) not null default now()
);
create index on auth_session (user_id);

-- A device belongs to the session that registered it, so revoking the session stops its pushes.
create table device (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references app_user on delete cascade,
  session_id uuid not null unique references auth_session on delete cascade,
  platform device_platform not null,
  token text not null unique,
  locale locale not null
);
create index on device (user_id);

-- code_hash is null until the mail job has generated the code.
create table email_challenge (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  purpose challenge_purpose not null,
  locale locale not null,
  code_hash text,
  password_hash text,
  display_name text,
  expires_at timestamptz(3) not null
);
create index on email_challenge (email);

create table pending_mail (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references app_user on delete cascade,
  content jsonb not null
);
create index on pending_mail (user_id);

-- The layout, including the column order, is that of rate-limiter-flexible.
create table rate_limit (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
`;
