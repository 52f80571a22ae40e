export const articlesMigration = `
create type article_kind as enum ('intro', 'activity', 'recruitment');
create type article_status as enum ('draft', 'published');

-- The representative sets status and only an editor sets is_hidden. Readers see what is published and not hidden.
create table article (
  id uuid primary key default gen_random_uuid(),
  group_id uuid not null references band_group on delete cascade,
  author_id uuid not null references app_user on delete cascade,
  kind article_kind not null,
  title text not null,
  body jsonb not null,
  excerpt text not null,
  status article_status not null,
  is_hidden boolean not null default false,
  revision integer not null default 1,
  published_at timestamptz(3),
  updated_at timestamptz(3) not null default now(),
  check (status = 'draft' or published_at is not null)
);
create index on article (author_id);
create index on article (group_id, updated_at, id);
create index on article (group_id, published_at, id) where status = 'published' and not is_hidden;
create index on article (group_id) where kind = 'recruitment' and status = 'published' and not is_hidden;
create index on article (published_at, id) where status = 'published';

create table article_photo (
  article_id uuid not null references article on delete cascade,
  media_id uuid not null references media on delete cascade,
  position integer not null,
  primary key (article_id, media_id)
);
create index on article_photo (media_id);
`;
