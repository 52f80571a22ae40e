export const organizerTransferMigration = `
-- The concert_organizer row, and with it the program, tickets and survey, now outlives a change of organizer.
-- Flyer backgrounds are the private images of the user who generated them, so they are not transferred.
create or replace function reset_concert_organizer() returns trigger language plpgsql as $$
begin
  if new.organizer_id is null then
    delete from concert_organizer where concert_id = new.id;
  else
    insert into concert_organizer values (new.id) on conflict do nothing;
    delete from flyer_background where concert_id = new.id;
  end if;
  return null;
end $$;
`;
