export const mediaMigration = `
-- A column that refers to media needs a foreign key (on delete set null or cascade) and an index:
-- the clean-up job finds references through the foreign keys.
create table media (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid references app_user on delete set null,
  width integer not null,
  height integer not null,
  created_at timestamptz(3) not null default now()
);
create index on media (owner_id);
`;
