export const flyerGeneratorMigration = `
-- One request for background art, counted against the user's daily limit.
-- media_id is null while the image is being generated, and if the prompt was refused.
create table flyer_background (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references app_user on delete cascade,
  concert_id uuid not null references concert_organizer on delete cascade,
  media_id uuid references media on delete set null,
  created_at timestamptz(3) not null
);
create index on flyer_background (user_id, created_at);
create index on flyer_background (concert_id, created_at);
create index on flyer_background (media_id);
`;
