import { INITIAL_ALLOWED_WORDS } from './0012-moderation-allowed-words';
import { INITIAL_BLOCKED_WORDS } from './0012-moderation-blocked-words';

/** `words` is separated by commas and line breaks. */
function buildWordInsertion(list: string, words: string): string {
  return `
insert into moderation_word (list, word)
select distinct '${list}'::word_list, trim(word)
from regexp_split_to_table($words$${words}$words$, '[,\\n]') as word
where trim(word) <> '';`;
}

export const moderationMigration = `
create type word_list as enum ('blocked', 'allowed');
create type report_reason as enum ('abuse', 'personal_information', 'sexual', 'spam', 'other');
create type report_status as enum ('open', 'upheld', 'dismissed');

create table moderation_word (
  id uuid primary key default gen_random_uuid(),
  list word_list not null,
  word text collate "C" not null unique
);

create table content_report (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid references app_user on delete set null,
  support_message_id uuid references support_message on delete cascade,
  article_id uuid references article on delete cascade,
  reason report_reason not null,
  status report_status not null default 'open',
  created_at timestamptz(3) not null,
  check (num_nonnulls(support_message_id, article_id) = 1)
);
create unique index on content_report (reporter_id, coalesce(support_message_id, article_id)) where status = 'open';
create index on content_report (reporter_id);
create index on content_report (support_message_id);
create index on content_report (article_id);
create index on content_report (created_at, id) where status = 'open';

create table user_block (
  user_id uuid not null references app_user on delete cascade,
  blocked_user_id uuid not null references app_user on delete cascade,
  primary key (user_id, blocked_user_id),
  check (user_id <> blocked_user_id)
);
create index on user_block (blocked_user_id);
${buildWordInsertion('blocked', INITIAL_BLOCKED_WORDS)}
${buildWordInsertion('allowed', INITIAL_ALLOWED_WORDS)}
`;
