import { createGroup } from '../../../../test/factories/groups';
import { sendSupportMessage } from '../../../../test/factories/support-messages';
import { createEditor, createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';
import { getWordLists, loadTextFilter } from './word-queries';

const server = setUpTestServer();

async function listTextsWithStatus(texts: string[], status: string): Promise<string[]> {
  const filter = await loadTextFilter(server.database);
  return texts.filter((text) => filter.getStatus(text) === status);
}

test('the initial lists leave band talk visible', async () => {
  const texts = [
    'デュカスとシェイクスピアが好きです',
    'アレグロのグロッケンがきれい',
    '明日は本番だしね',
    '入部したばかりなのにすごい',
    '練習の成果を活かす',
    '限界を超えろ！',
    '低音の響きもいい',
    '息を殺して聴きました',
    '楽しんでください',
    'くそ感動した、尊すぎて死んでる',
    '闘志を燃やすぞ、全国行こうぜ',
    '二人きりで始めた部が50人に',
    'チョン・ミョンフンの指揮みたい',
    'You killed it! Loved The Ugly Duckling',
  ];

  expect(await listTextsWithStatus(texts, 'hidden')).toEqual([]);
});

test('the initial lists hide abuse, threats, sexual content and solicitation', async () => {
  const texts = ['おまえらしね', 'ゴミバンド', '楽器壊してやる', '下着の写真送って', 'LINE交換しよ', 'kill yourself'];

  expect(await listTextsWithStatus(texts, 'visible')).toEqual([]);
});

test('no initial allowed word cancels a blocked word that stands alone', async () => {
  const { blocked } = await getWordLists(server.database);

  expect(await listTextsWithStatus(blocked, 'visible')).toEqual([]);
});

test('a newly blocked word hides the next message', async () => {
  const editor = await createEditor(server);
  await editor.client.moderation.addWord({ list: 'blocked', word: 'へっぽこ' });

  const message = await sendSupportMessage(editor, await createGroup(server), { body: 'ヘッポコ集団' });

  expect(message.status).toBe('hidden');
});

test('a newly allowed word lets the next message through', async () => {
  const editor = await createEditor(server);
  await editor.client.moderation.addWord({ list: 'allowed', word: '馬鹿囃子' });

  const message = await sendSupportMessage(editor, await createGroup(server), { body: '馬鹿囃子が楽しかった' });

  expect(message.status).toBe('visible');
});

test('a removed word no longer hides a message', async () => {
  const editor = await createEditor(server);
  const { items } = await editor.client.moderation.listWords({ list: 'blocked', text: '副業' });
  await editor.client.moderation.removeWord({ wordId: items[0].id });

  const message = await sendSupportMessage(editor, await createGroup(server), { body: '副業で指揮をしています' });

  expect(message.status).toBe('visible');
});

test('finds a word by a kana variant', async () => {
  const editor = await createEditor(server);

  const { items } = await editor.client.moderation.listWords({ list: 'allowed', text: 'あれぐろ' });

  expect(items).toMatchObject([{ word: 'アレグロ' }]);
});

test.each([
  ['blocked', 'ﾊﾞ ｶ', 'DUPLICATE_WORD'],
  ['allowed', 'ばか', 'DUPLICATE_WORD'],
  ['blocked', 'ー！', 'INVALID_INPUT'],
])('rejects the %s word %s with %s', async (list, word, code) => {
  const editor = await createEditor(server);

  await expect(editor.client.moderation.addWord({ list, word })).rejects.toMatchObject({ code });
});

test.each(['しね', '090-1234-5678'])('rejects the display name %s in a profile', async (displayName) => {
  const user = await createUser(server);

  const response = user.client.account.updateProfile({ displayName });

  await expect(response).rejects.toMatchObject({ code: 'DISPLAY_NAME_NOT_ALLOWED' });
});

test('rejects an abusive display name at sign-up', async () => {
  const input = { email: 'a@example.com', displayName: '死ね', password: null, acceptsTerms: true, locale: 'ja' };

  await expect(server.client.auth.signUp(input)).rejects.toMatchObject({ code: 'DISPLAY_NAME_NOT_ALLOWED' });
});
