export const organizersMigration = `
-- A row exists while concert.organizer_id keeps one value. Programs, tickets and surveys cascade from it, so they
-- are deleted with the organizer's account, which sets that column to null, and the concert's listing stays.
create table concert_organizer (
  concert_id uuid primary key references concert on delete cascade
);

create function reset_concert_organizer() returns trigger language plpgsql as $$
begin
  delete from concert_organizer where concert_id = new.id;
  insert into concert_organizer select new.id where new.organizer_id is not null;
  return null;
end $$;

create trigger organizer_inserted after insert on concert
  for each row when (new.organizer_id is not null) execute function reset_concert_organizer();
create trigger organizer_changed after update of organizer_id on concert
  for each row when (new.organizer_id is distinct from old.organizer_id) execute function reset_concert_organizer();

create type claim_status as enum ('pending', 'approved', 'rejected');

-- A request to an editor to become a concert's organizer. Asking again reuses the row.
create table concert_claim (
  id uuid primary key default gen_random_uuid(),
  concert_id uuid not null references concert on delete cascade,
  user_id uuid not null references app_user on delete cascade,
  note text not null,
  status claim_status not null default 'pending',
  rejection_reason text,
  created_at timestamptz(3) not null default now(),
  unique (concert_id, user_id)
);
create index on concert_claim (user_id);
create index on concert_claim (created_at, id) where status = 'pending';
`;
