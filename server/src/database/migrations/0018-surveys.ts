export const surveysMigration = `
-- revision increases whenever the questions change. An answer names the revision that it was written for.
create table survey (
  id uuid primary key default gen_random_uuid(),
  concert_id uuid not null unique references concert_organizer on delete cascade,
  questions jsonb not null,
  revision integer not null default 1,
  is_open boolean not null default false
);

-- Anonymous: no column refers to a user, a ticket or an address. answers holds one element per question.
create table survey_answer (
  id uuid primary key default gen_random_uuid(),
  survey_id uuid not null references survey on delete cascade,
  request_id uuid not null,
  answers jsonb not null,
  created_at timestamptz(3) not null
);
create index on survey_answer (survey_id, created_at, id);
create index on survey_answer (request_id);
`;
