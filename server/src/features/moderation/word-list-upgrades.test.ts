import { sql } from 'kysely';
import { setUpTestServer } from '../../../../test/server/test-server';
import { INITIAL_ALLOWED_WORDS } from '../../database/migrations/0012-moderation-allowed-words';
import { INITIAL_BLOCKED_WORDS } from '../../database/migrations/0012-moderation-blocked-words';
import { wordListsMigration } from '../../database/migrations/0024-word-lists';
import { wordListAdditionsMigration } from '../../database/migrations/0026-word-list-additions';
import { getWordLists, insertWord } from './word-queries';

const server = setUpTestServer();

function parseWords(list, words) {
  return [...new Set(words.trim().split(/\s*[,\n]\s*/))].map((word) => ({ list, word }));
}

async function deleteWordByText(word) {
  await server.database.deleteFrom('moderationWord').where('word', '=', word).execute();
}

/** Returns the lists after the migration. */
async function runMigration(migration) {
  await sql.raw(migration).execute(server.database);
  return getWordLists(server.database);
}

beforeEach(async () => {
  const rows = [...parseWords('blocked', INITIAL_BLOCKED_WORDS), ...parseWords('allowed', INITIAL_ALLOWED_WORDS)];
  await server.database.deleteFrom('moderationWord').execute();
  await server.database.insertInto('moderationWord').values(rows).execute();
});

describe('migration 0024', () => {
  test('replaces an ambiguous word with longer phrases', async () => {
    const { blocked } = await runMigration(wordListsMigration);

    expect(blocked.filter((word) => word.includes('無修正'))).toEqual(['無修正動画', '無修正画像']);
  });

  test('keeps a word that an editor added', async () => {
    await insertWord(server.database, { list: 'blocked', word: 'へっぽこ' });

    expect((await runMigration(wordListsMigration)).blocked).toContain('へっぽこ');
  });

  test('keeps a word that an editor moved to the allowed list', async () => {
    await deleteWordByText('副業');
    await insertWord(server.database, { list: 'allowed', word: '副業' });

    expect((await runMigration(wordListsMigration)).allowed).toContain('副業');
  });

  test.each(['八百長', '副業'])('restores neither %s nor a phrase with it after an editor deleted it', async (word) => {
    await deleteWordByText(word);

    const { blocked } = await runMigration(wordListsMigration);

    expect(blocked.filter((blockedWord) => blockedWord.includes(word))).toEqual([]);
  });

  test('blocks お前やめろ after an editor deleted the allowed word お前', async () => {
    await deleteWordByText('お前');

    expect((await runMigration(wordListsMigration)).blocked).toContain('お前やめろ');
  });

  test('blocks 吹奏楽やめろ after an editor allowed 吹奏楽', async () => {
    await insertWord(server.database, { list: 'allowed', word: '吹奏楽' });

    expect((await runMigration(wordListsMigration)).blocked).toContain('吹奏楽やめろ');
  });

  test.each(['blocked', 'allowed'])('keeps a new word on the %s list if an editor put it there', async (list) => {
    await insertWord(server.database, { list, word: '寄生虫' });

    expect((await runMigration(wordListsMigration))[list]).toContain('寄生虫');
  });

  test.each(['ガチンコ', 'がちんこ', 'ｶﾞﾁ ﾝｺ'])('does not allow ガチンコ after an editor blocked %s', async (word) => {
    await insertWord(server.database, { list: 'blocked', word });

    expect((await runMigration(wordListsMigration)).allowed).not.toContain('ガチンコ');
  });
});

describe('migration 0026', () => {
  beforeEach(() => runMigration(wordListsMigration));

  test('keeps every blocked word', async () => {
    const previousLists = await getWordLists(server.database);

    const { blocked } = await runMigration(wordListAdditionsMigration);

    expect(previousLists.blocked.filter((word) => !blocked.includes(word))).toEqual([]);
  });

  test('keeps a word that an editor added', async () => {
    await insertWord(server.database, { list: 'blocked', word: 'へっぽこ' });

    expect((await runMigration(wordListAdditionsMigration)).blocked).toContain('へっぽこ');
  });

  test.each(['タヒね', 'ざまあ'])('restores no form of %s after an editor deleted it', async (word) => {
    await deleteWordByText(word);

    const { blocked } = await runMigration(wordListAdditionsMigration);

    expect(blocked.filter((blockedWord) => blockedWord.includes(word))).toEqual([]);
  });

  test('adds a new word', async () => {
    expect((await runMigration(wordListAdditionsMigration)).blocked).toContain('トンマ');
  });

  test('does not block a new word that an editor allowed', async () => {
    await insertWord(server.database, { list: 'allowed', word: 'とんま' });

    expect((await runMigration(wordListAdditionsMigration)).blocked).not.toContain('トンマ');
  });
});
