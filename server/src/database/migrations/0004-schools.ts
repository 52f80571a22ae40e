export const schoolsMigration = `
create type school_kind as enum (
  'elementary', 'junior_high', 'compulsory', 'high', 'secondary', 'technical_college', 'junior_college', 'university'
);

-- The ministry's list. group_id is null until an elementary or closed school is first named in a result;
-- its group is then created with the school's id.
create table school (
  code text primary key,
  id uuid not null unique default gen_random_uuid(),
  name text not null,
  former_names text[] not null,
  kind school_kind not null,
  is_public boolean not null,
  prefecture prefecture not null,
  municipality text,
  is_closed boolean not null,
  successor_code text,
  match_keys text[] collate "C" not null,
  group_id uuid references band_group
);
create index on school (group_id);

-- match_keys holds the spellings under which the name matcher looks up a row.
-- Without fastupdate there is no pending list, which every lookup would have to scan after an import.
alter table band_group add column match_keys text[] collate "C" not null default '{}';
alter table group_alias add column match_keys text[] collate "C" not null default '{}';
create index on school using gin (match_keys) with (fastupdate = off) where group_id is null;
create index on band_group using gin (match_keys) with (fastupdate = off);
create index on group_alias using gin (match_keys) with (fastupdate = off);

create table merged_group (
  former_id uuid primary key,
  group_id uuid not null references band_group
);
create index on merged_group (group_id);

-- One row per competition that an archive file created. revision is the one that the import wrote last;
-- competition_id becomes null when an editor deletes the competition.
create table archive_import (
  competition_key text primary key,
  competition_id uuid unique references competition on delete set null,
  revision integer not null
);
`;
