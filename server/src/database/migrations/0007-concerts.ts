export const concertsMigration = `
create type concert_type as enum ('regular', 'festival', 'parade', 'other');
create type concert_status as enum ('submitted', 'published', 'rejected', 'withdrawn');

-- start_time is HH:MM in Asia/Tokyo. search_text holds the normalized title, venue and prefecture.
-- group_search_text is a copy of the group's search_text, so that one index serves a search.
-- notified_at is set when the concert's only push is enqueued.
create table concert (
  id uuid primary key default gen_random_uuid(),
  group_id uuid references band_group on delete set null,
  title text not null,
  type concert_type not null default 'regular',
  date date,
  start_time text,
  venue text not null,
  prefecture prefecture,
  admission_note text not null default '',
  flyer_media_id uuid references media on delete set null,
  status concert_status not null default 'submitted',
  rejection_reason text,
  submitted_by uuid references app_user on delete set null,
  organizer_id uuid references app_user on delete set null,
  search_text text collate "C" not null default '',
  group_search_text text collate "C" not null default '',
  revision integer not null default 1,
  notified_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  constraint concert_complete_once_published check (
    status in ('submitted', 'rejected') or (title != '' and venue != '' and date is not null and prefecture is not null)
  )
);
create index concert_schedule on concert (status, date, coalesce(start_time, '24:00'), id);
create index on concert (prefecture, date) where status = 'published';
create index on concert (created_at, id) where status = 'submitted';
create index on concert (group_id, date);
create index on concert (flyer_media_id);
create index on concert (submitted_by);
create index on concert (organizer_id);

-- Every substring of one or two characters. Japanese words are too short for the trigrams of pg_trgm.
create function list_ngrams(search_text text) returns text[] immutable language sql return array(
  select substr(search_text, start_index, character_count)
  from generate_series(1, length(search_text)) as start_index, generate_series(1, 2) as character_count
);
create index concert_search_ngrams on concert using gin (list_ngrams(search_text || ' ' || group_search_text))
  with (fastupdate = off);

create function set_concert_group_search_text() returns trigger language plpgsql as $$
begin
  new.group_search_text = coalesce((select search_text from band_group where id = new.group_id), '');
  return new;
end $$;
create trigger group_assigned before insert or update of group_id on concert
  for each row execute function set_concert_group_search_text();

create function copy_group_search_text() returns trigger language plpgsql as $$
begin
  update concert set group_search_text = new.search_text where group_id = new.id;
  return null;
end $$;
create trigger search_text_changed after update of search_text on band_group
  for each row when (old.search_text != new.search_text) execute function copy_group_search_text();

-- revision counts the writes to the fields of the concert form, by any feature.
create function increment_concert_revision() returns trigger language plpgsql as $$
begin
  new.revision = old.revision + 1;
  return new;
end $$;
create trigger fields_written
  before update of group_id, title, type, date, start_time, venue, prefecture, admission_note, flyer_media_id on concert
  for each row execute function increment_concert_revision();
`;
