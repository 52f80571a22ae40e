export const groupProfileRevisionsMigration = `
alter table band_group add profile_revision integer not null default 1;

-- profile_revision counts the changes to the fields of the profile form, by any feature.
create function increment_profile_revision() returns trigger language plpgsql as $$
begin
  new.profile_revision = old.profile_revision + 1;
  return new;
end $$;
create trigger profile_changed
  before update of kana, intro on band_group
  for each row when ((old.kana, old.intro) is distinct from (new.kana, new.intro))
  execute function increment_profile_revision();
`;
