export const piecesMigration = `
-- One row for each piece of a published performance. date, level and award are copies,
-- so that one index range gives a piece's first page and its statistics.
create table piece_performance (
  performance_id uuid not null references performance on delete cascade,
  is_required boolean not null,
  title_key text collate "C" not null,
  composer_key text collate "C" not null,
  number_key text collate "C",
  date date not null,
  level competition_level not null,
  award award not null,
  primary key (performance_id, is_required)
);
create index on piece_performance (title_key, date, level, performance_id)
  include (composer_key, number_key, is_required, award);
create index on piece_performance (number_key, date, level, performance_id) include (award)
  where number_key is not null;

-- Every spelling that has been published. A search skips those whose piece has no performance left.
create table piece_spelling (
  title_key text collate "C" not null,
  composer_key text collate "C" not null,
  search_text text collate "C" not null,
  primary key (title_key, composer_key, search_text)
);
create index on piece_spelling using gin (string_to_array(search_text, null)) with (fastupdate = off);
`;
