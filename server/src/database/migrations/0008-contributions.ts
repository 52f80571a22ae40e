export const contributionsMigration = `
create type contribution_kind as enum ('result', 'program', 'flyer');
create type contribution_status as enum ('pending', 'accepted', 'rejected');

-- The target is competition_id or concert_id; a reported competition has none until it is accepted.
-- title is a copy of the target's name, so that later edits to a withdrawn target never reach the submitter.
-- performance_ids lists the rows that an accepted contribution covered.
create table contribution (
  id uuid primary key,
  user_id uuid references app_user on delete set null,
  kind contribution_kind not null,
  competition_id uuid references competition on delete set null,
  concert_id uuid references concert on delete set null,
  title text not null,
  payload jsonb,
  note text not null default '',
  source_url text,
  source_image_id uuid references media on delete set null,
  status contribution_status not null default 'pending',
  performance_ids uuid[] not null default '{}',
  points_awarded integer not null default 0,
  rejection_reason text,
  editor_id uuid references app_user on delete set null,
  reviewed_at timestamptz(3),
  created_at timestamptz(3) not null,
  check ((status = 'pending') = (reviewed_at is null))
);
create index on contribution (user_id, created_at, id);
create index on contribution (competition_id, kind);
create index on contribution (concert_id);
create index on contribution (source_image_id);
create index on contribution (editor_id);
create index on contribution (created_at) where status = 'pending';

-- The ledger: app_user.points is the sum of a user's rows.
create table point_entry (
  contribution_id uuid primary key references contribution,
  user_id uuid not null references app_user on delete cascade,
  points integer not null check (points > 0),
  created_at timestamptz(3) not null
);
create index on point_entry (user_id);
`;
