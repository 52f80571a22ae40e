export const programsMigration = `
create table program (
  id uuid primary key default gen_random_uuid(),
  concert_id uuid not null unique references concert_organizer on delete cascade,
  revision integer not null default 1,
  greeting text not null,
  items jsonb not null,
  members jsonb not null,
  shows_members_on_web boolean not null,
  published boolean not null,
  takedown_reason text,
  constraint program_unpublished_while_taken_down check (takedown_reason is null or not published)
);
`;
