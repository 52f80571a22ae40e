import { sql } from 'kysely';
import { setUpTestServer } from '../../../../test/server/test-server';
import { INITIAL_ALLOWED_WORDS } from '../../database/migrations/0012-moderation-allowed-words';
import { INITIAL_BLOCKED_WORDS } from '../../database/migrations/0012-moderation-blocked-words';
import { wordListsMigration } from '../../database/migrations/0024-word-lists';
import { getWordLists, insertWord, loadTextFilter } from './word-queries';

const server = setUpTestServer();

async function listTextsWithStatus(texts, status) {
  const filter = await loadTextFilter(server.database);
  return texts.filter((text) => filter.getStatus(text) === status);
}

describe("a new database's lists", () => {
  test.each([
    [
      'musical terms and names',
      ['アレグロのグロッケン', 'チョン・ミョンフンの指揮', 'はげ山の一夜', '帰れソレントへ', 'Black Dyke Band'],
    ],
    ['a name before a particle', ['田中くんに拍手', 'あきとしね、がんばってたよ']],
    ['endings and particles', ['明日は本番だしね', '低音の響きもいい', '全国行こうぜえ', '練習にはげんでいる']],
    ['literal uses', ['ゴミの片付けまでありがとう', '替えの下着を忘れずに', '親には内緒で聴きに行きました']],
    ['figurative uses', ['息を殺してやっと聞こえる音', '希望を抱かせてくれる音', '胸を張って帰れ', 'You killed it!']],
    ['intensified praise', ['親バカなので泣いた', 'くそ感動した', '尊すぎて死んでる', 'ムカつくほど上手い']],
    ['denials and advice', ['下手くそなんかじゃないよ', '無理はやめろよ', 'たくさん失敗しろ']],
  ])('show %s', async (_kind, texts) => {
    expect(await listTextsWithStatus(texts, 'hidden')).toEqual([]);
  });

  test.each([
    [
      'threats',
      ['おまえらしね', 'みんなしねよ', 'お前はやくしね', '楽器壊してやる', '会場を爆破する', 'kill yourself'],
    ],
    ['insults', ['ゴミバンド', 'さっさとやめろ', 'ドブス', '指揮者がキモ']],
    ['insults with an ordinary word attached', ['邪魔なんで帰れ', 'お前キモだな', '才能ないけどよく出てきたね']],
    ['discrimination', ['障害者のくせに', '国へ帰れ']],
    ['sexual content', ['下着の写真送って', 'send nudes']],
    ['solicitation', ['LINE交換しよ', '親には内緒だよ', '電話番号教えて']],
  ])('hide %s', async (_kind, texts) => {
    expect(await listTextsWithStatus(texts, 'visible')).toEqual([]);
  });

  test('hide every blocked word that stands alone', async () => {
    const { blocked } = await getWordLists(server.database);

    expect(await listTextsWithStatus(blocked, 'visible')).toEqual([]);
  });

  test('show every allowed word that stands alone', async () => {
    const { allowed } = await getWordLists(server.database);

    expect(await listTextsWithStatus(allowed, 'hidden')).toEqual([]);
  });
});

describe('migration 0024', () => {
  function parseWords(list, words) {
    return [...new Set(words.trim().split(/\s*[,\n]\s*/))].map((word) => ({ list, word }));
  }

  async function deleteWordByText(word) {
    await server.database.deleteFrom('moderationWord').where('word', '=', word).execute();
  }

  /** Returns the lists after the migration. */
  async function runMigration() {
    await sql.raw(wordListsMigration).execute(server.database);
    return getWordLists(server.database);
  }

  beforeEach(async () => {
    const rows = [...parseWords('blocked', INITIAL_BLOCKED_WORDS), ...parseWords('allowed', INITIAL_ALLOWED_WORDS)];
    await server.database.deleteFrom('moderationWord').execute();
    await server.database.insertInto('moderationWord').values(rows).execute();
  });

  test('replaces an ambiguous word with longer phrases', async () => {
    const { blocked } = await runMigration();

    expect(blocked.filter((word) => word.includes('無修正'))).toEqual(['無修正動画', '無修正画像']);
  });

  test('keeps a word that an editor added', async () => {
    await insertWord(server.database, { list: 'blocked', word: 'へっぽこ' });

    expect((await runMigration()).blocked).toContain('へっぽこ');
  });

  test('keeps a word that an editor moved to the allowed list', async () => {
    await deleteWordByText('副業');
    await insertWord(server.database, { list: 'allowed', word: '副業' });

    expect((await runMigration()).allowed).toContain('副業');
  });

  test.each(['八百長', '副業'])('restores neither %s nor a phrase with it after an editor deleted it', async (word) => {
    await deleteWordByText(word);

    const { blocked } = await runMigration();

    expect(blocked.filter((blockedWord) => blockedWord.includes(word))).toEqual([]);
  });

  test('blocks お前やめろ after an editor deleted the allowed word お前', async () => {
    await deleteWordByText('お前');

    expect((await runMigration()).blocked).toContain('お前やめろ');
  });

  test('blocks 吹奏楽やめろ after an editor allowed 吹奏楽', async () => {
    await insertWord(server.database, { list: 'allowed', word: '吹奏楽' });

    expect((await runMigration()).blocked).toContain('吹奏楽やめろ');
  });

  test.each(['blocked', 'allowed'])('keeps a new word on the %s list if an editor put it there', async (list) => {
    await insertWord(server.database, { list, word: '寄生虫' });

    expect((await runMigration())[list]).toContain('寄生虫');
  });

  test.each(['ガチンコ', 'がちんこ', 'ｶﾞﾁ ﾝｺ'])('does not allow ガチンコ after an editor blocked %s', async (word) => {
    await insertWord(server.database, { list: 'blocked', word });

    expect((await runMigration()).allowed).not.toContain('ガチンコ');
  });
});
