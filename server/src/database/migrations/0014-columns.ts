export const columnsMigration = `
-- COLUMN is a reserved word. published_at is the time of the first publication, the only one that notifies.
create table editorial_column (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  body jsonb not null,
  min_plan plan not null,
  status article_status not null,
  revision integer not null default 1,
  published_at timestamptz(3),
  updated_at timestamptz(3) not null
);
create index on editorial_column (published_at, id) where status = 'published';
create index on editorial_column (updated_at, id);
`;
