export const piecesMigration = `
-- One row for each piece of a published performance. date, level and award are copies,
-- so that one index range gives a piece's first page.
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
  include (composer_key, number_key, is_required);
create index on piece_performance (number_key, date, level, performance_id)
  where number_key is not null;

-- The totals of piece_performance, so that a piece's statistics do not count thousands of rows.
create table piece_award_count (
  title_key text collate "C" not null,
  composer_key text collate "C" not null,
  number_key text collate "C",
  award award not null,
  performance_count integer not null,
  unique nulls not distinct (title_key, composer_key, number_key, award)
);
create index on piece_award_count (number_key) where number_key is not null;

-- It runs at commit under one lock, so concurrent saves that share pieces neither wait long nor deadlock.
create function update_piece_award_count() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext('piece_award_count'));
  if tg_op = 'INSERT' then
    insert into piece_award_count as total values (new.title_key, new.composer_key, new.number_key, new.award, 1)
    on conflict (title_key, composer_key, number_key, award) do update set performance_count = total.performance_count + 1;
  else
    update piece_award_count set performance_count = performance_count - 1
    where (title_key, composer_key, award) = (old.title_key, old.composer_key, old.award)
      and number_key is not distinct from old.number_key;
  end if;
  return null;
end $$;
create constraint trigger award_counted after insert or delete on piece_performance
  initially deferred for each row execute function update_piece_award_count();

-- Every spelling that has been published. A search skips those whose piece has no performance left.
create table piece_spelling (
  title_key text collate "C" not null,
  composer_key text collate "C" not null,
  search_text text collate "C" not null,
  primary key (title_key, composer_key, search_text)
);
create index on piece_spelling using gin (string_to_array(search_text, null)) with (fastupdate = off);
`;
