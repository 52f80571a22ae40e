export const concertsMigration = `
create type concert_type as enum ('regular', 'festival', 'parade', 'other');
create type concert_status as enum ('submitted', 'published', 'rejected', 'withdrawn');

-- start_time is HH:MM in Asia/Tokyo. search_text holds the normalized title, venue and prefecture.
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
`;
