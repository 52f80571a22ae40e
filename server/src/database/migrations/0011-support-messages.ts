export const supportMessagesMigration = `
create type moderation_status as enum ('visible', 'hidden');

create table support_message (
  id uuid primary key,
  group_id uuid not null references band_group on delete cascade,
  competition_id uuid references competition on delete set null,
  user_id uuid not null references app_user on delete cascade,
  body text not null,
  status moderation_status not null,
  created_at timestamptz(3) not null
);
create index on support_message (group_id, created_at, id);
create index on support_message (competition_id);
create index on support_message (user_id, group_id);
create index on support_message (created_at, id);
create index on support_message (created_at, id) where status = 'hidden';

-- The messages that a user sent on their latest date in Asia/Tokyo. Deleting a message does not lower the count.
create table support_message_quota (
  user_id uuid primary key references app_user on delete cascade,
  date date not null,
  message_count integer not null
);
`;
