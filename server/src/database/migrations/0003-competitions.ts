export const competitionsMigration = `
create type competition_category as enum ('concours', 'ensemble', 'marching', 'central');
create type competition_level as enum ('district', 'prefectural', 'regional', 'national');
create type publication_status as enum ('draft', 'published');
create type award as enum ('gold', 'silver', 'bronze', 'none', 'pending');

-- has_date is false for an archived competition whose day is unknown; its date is then only a sort key.
-- published_at is null for an archived competition.
-- withdrawn_performances holds the rows as last published, from a withdrawal until the next publication.
create table competition (
  id uuid primary key default gen_random_uuid(),
  name text collate "C" not null,
  category competition_category not null,
  level competition_level not null,
  division text not null,
  normalized_division text collate "C" not null,
  group_type group_type not null,
  year integer not null,
  date date not null,
  has_date boolean not null default true,
  venue text not null,
  prefectures text[] not null,
  source_note text not null,
  source_url text,
  status publication_status not null,
  revision integer not null,
  performance_count integer not null,
  is_awaiting_results boolean not null,
  withdrawn_performances jsonb,
  published_at timestamptz(3),
  corrected_at timestamptz(3),
  updated_at timestamptz(3) not null
);
create index on competition (date, level, name, id) where status = 'published';
create index on competition (year, date, level, name, id) where status = 'published';
create index on competition (published_at) where status = 'published';
create index on competition (group_type, normalized_division) where status = 'published';
create index on competition (status, updated_at, id);

-- row_index is the position in the displayed list, derived from block_label and "order".
create table performance (
  id uuid primary key default gen_random_uuid(),
  competition_id uuid not null references competition on delete cascade,
  row_index integer not null,
  "order" integer,
  block_label text,
  group_name text not null,
  award award not null,
  award_label text,
  representative boolean not null,
  runner_up boolean not null,
  required_piece_number integer,
  required_piece text,
  free_piece text,
  composer text,
  arranger text,
  instrumentation text
);
create index on performance (competition_id, row_index);

create table performance_group (
  performance_id uuid not null references performance on delete cascade,
  group_id uuid not null references band_group,
  primary key (performance_id, group_id)
);
create index on performance_group (group_id, performance_id);

create table competition_revision (
  competition_id uuid not null references competition on delete cascade,
  revision integer not null,
  status publication_status not null,
  editor_id uuid references app_user on delete set null,
  field_changes jsonb not null,
  performance_changes jsonb not null,
  created_at timestamptz(3) not null,
  primary key (competition_id, revision)
);
create index on competition_revision (editor_id, created_at);
`;
