export const piecesMigration = String.raw`
-- One width and case, hiragana, large kana, バ for ヴァ, and no punctuation.
create function normalize_piece_text(value text) returns text immutable strict parallel safe
return regexp_replace(
  translate(
    replace(replace(replace(replace(lower(normalize(value, nfkc)), 'ヴァ', 'バ'), 'ヴィ', 'ビ'), 'ヴェ', 'ベ'), 'ヴォ', 'ボ'),
    'ンルスーイラリトアクシッドマレロタカフコエオキサテナニノハミムメウケセソチツヌネヒヘホモヤユヨワヲ'
      'ガギグゲゴザジズゼゾダヂヅデバビブベボパピプペポヴァィゥェォャュョぁぃぅぇぉゃゅょっ髙﨑',
    'んるすーいらりとあくしつどまれろたかふこえおきさてなにのはみむめうけせそちつぬねひへほもやゆよわを'
      'がぎぐげござじずぜぞだぢづでばびぶべぼぱぴぷぺぽぶあいうえおやゆよあいうえおやゆよつ高崎'
  ),
  '[^0-9a-z\u00c0-\u052f\u3005\u3041-\u3096\u30fc\u3400-\ud7a3]', '', 'g'
);

-- 歌劇「トゥーランドット」より and トゥーランドット have one key: the genre and the excerpt are left out.
create function build_title_key(title text) returns text immutable strict parallel safe
return nullif(left(normalize_piece_text(regexp_replace(
  title, '^(喜?歌劇|楽劇|バレエ(音楽|組曲)?|交響詩|ミュージカル)\s*(?=[「『《])|(?<=[」』》曲番])より.*|(?<=.)より([ \u3000].*)?$', '', 'g'
)), 100), '');

-- P.スパーク and フィリップ・スパーク have one key: the start of the surname, as transliterations differ at the end.
create function build_composer_key(composer text) returns text immutable parallel safe
return left(normalize_piece_text(regexp_replace(coalesce(composer, ''), '^.*[.．・･=＝](?=.)', '')), 4);

alter table performance
  add column free_piece_key text collate "C" generated always as (build_title_key(free_piece)) stored,
  add column required_piece_key text collate "C" generated always as (build_title_key(required_piece)) stored,
  add column composer_key text collate "C" generated always as (build_composer_key(composer)) stored;
create index on performance (free_piece_key, composer_key) include (competition_id, id, award)
  where free_piece_key is not null;
create index on performance (required_piece_key) include (competition_id, id, award)
  where required_piece_key is not null;
create index on performance (required_piece_number, competition_id) include (id, award)
  where required_piece_number is not null;

-- Every spelling that a row has had, drafts included, so that a search need not scan the performances.
-- A search returns only the pieces that have a published performance.
create table piece_spelling (
  title_key text collate "C" not null,
  composer_key text collate "C" not null,
  search_text text collate "C" not null,
  primary key (title_key, composer_key, search_text)
);

-- Inserting in key order keeps two concurrent saves from deadlocking.
create function insert_piece_spellings() returns trigger language plpgsql as $$
begin
  insert into piece_spelling
  select title_key, composer_key, left(normalize_piece_text(title) || ' ' || normalize_piece_text(composer), 300)
  from (
    select free_piece_key, composer_key, free_piece, coalesce(composer, '') from written_rows
    union
    select required_piece_key, '', required_piece, '' from written_rows
  ) as piece (title_key, composer_key, title, composer)
  where title_key is not null
  order by 1, 2, 3
  on conflict do nothing;
  return null;
end $$;
create trigger insert_piece_spellings_on_insert after insert on performance
  referencing new table as written_rows for each statement execute function insert_piece_spellings();
create trigger insert_piece_spellings_on_update after update on performance
  referencing new table as written_rows for each statement execute function insert_piece_spellings();
`;
