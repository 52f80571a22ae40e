export const ticketsMigration = `
-- Every write that issues tickets or changes the capacity locks this row.
create table ticket_setting (
  concert_id uuid primary key references concert_organizer on delete cascade,
  capacity integer not null check (capacity > 0),
  max_party_size integer not null check (max_party_size > 0),
  is_booking_open boolean not null default false
);

-- One row per seat. request_id identifies the request that issued it, so that a retry issues nothing.
-- The tickets of one party share booking_code; it is null for a ticket that the organizer issued.
create table ticket (
  id uuid primary key default gen_random_uuid(),
  concert_id uuid not null references ticket_setting on delete cascade,
  serial_number integer not null,
  code text not null unique,
  request_id uuid not null,
  booking_code text,
  user_id uuid references app_user on delete cascade,
  holder_name text not null,
  search_text text not null,
  checked_in_at timestamptz(3),
  scan_id uuid,
  cancelled_at timestamptz(3),
  unique (concert_id, serial_number),
  check (checked_in_at is null or cancelled_at is null)
);
create index on ticket (request_id);
create index on ticket (booking_code);
create index on ticket (user_id);

create table door_invitation (
  id uuid primary key,
  concert_id uuid not null references ticket_setting on delete cascade,
  code text not null unique,
  label text not null,
  created_at timestamptz(3) not null
);
create index on door_invitation (concert_id);
`;
