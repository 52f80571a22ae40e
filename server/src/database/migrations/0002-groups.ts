export const groupsMigration = `
create type prefecture as enum (
  '北海道', '青森県', '岩手県', '宮城県', '秋田県', '山形県', '福島県', '茨城県', '栃木県', '群馬県',
  '埼玉県', '千葉県', '東京都', '神奈川県', '新潟県', '富山県', '石川県', '福井県', '山梨県', '長野県',
  '岐阜県', '静岡県', '愛知県', '三重県', '滋賀県', '京都府', '大阪府', '兵庫県', '奈良県', '和歌山県',
  '鳥取県', '島根県', '岡山県', '広島県', '山口県', '徳島県', '香川県', '愛媛県', '高知県', '福岡県',
  '佐賀県', '長崎県', '熊本県', '大分県', '宮崎県', '鹿児島県', '沖縄県'
);
create type group_type as enum ('junior_high', 'high', 'university', 'workplace', 'community', 'other');

-- search_text holds the normalized name and reading. has_activity is true once a result or concert is published.
create table band_group (
  id uuid primary key default gen_random_uuid(),
  name text collate "C" not null,
  kana text,
  prefecture prefecture not null,
  municipality text,
  type group_type not null,
  intro text,
  school_code text unique,
  search_text text collate "C" not null,
  has_activity boolean not null default false,
  created_at timestamptz(3) not null default now()
);
create unique index band_group_identity on band_group (prefecture, type, name, coalesce(municipality, ''))
  where school_code is null;
create index on band_group ((not has_activity), name, id);
create index on band_group (prefecture, (not has_activity), name, id);
create index on band_group (type, (not has_activity), name, id);
create index band_group_search_characters on band_group using gin (string_to_array(search_text, null));

create table group_alias (
  group_id uuid not null references band_group on delete cascade,
  name text not null,
  search_text text collate "C" not null,
  primary key (group_id, search_text)
);
create index on group_alias (search_text);

create table favorite (
  user_id uuid not null references app_user on delete cascade,
  group_id uuid not null references band_group on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (user_id, group_id)
);
create index on favorite (group_id, user_id);
`;
