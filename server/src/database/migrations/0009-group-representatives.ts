export const groupRepresentativesMigration = `
create type application_status as enum ('pending', 'approved', 'rejected', 'revoked');

-- A user represents a group while their application for it is approved.
-- An application for an unlisted band has new_group, a GroupInput, and gets its group_id on approval.
create table representative_application (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references app_user on delete cascade,
  group_id uuid references band_group on delete cascade,
  new_group jsonb,
  role_title text not null,
  note text not null,
  proof_id uuid references media on delete set null,
  status application_status not null default 'pending',
  reason text,
  reviewer_id uuid references app_user on delete set null,
  reviewed_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  check ((group_id is null) <> (new_group is null))
);
create unique index representative_application_open on representative_application (user_id, group_id)
  where status in ('pending', 'approved');
create index on representative_application (user_id);
create index on representative_application (group_id);
create index on representative_application (proof_id);
create index on representative_application (reviewer_id);
create index on representative_application (status, created_at, id);
`;
