import { buildRichText } from '@wind-band/contract/rich-text';
import { createArticle, saveArticle } from '../../../../test/factories/articles';
import { createRepresentative } from '../../../../test/factories/group-representatives';
import { createEditor } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

const BLOCKED_TEXT = '死ね';

async function isPublic({ groupId }): Promise<boolean> {
  return (await server.client.articles.list({ groupId })).items.length > 0;
}

async function listQueuedReports() {
  return (await (await createEditor(server)).client.reviewQueue.listItems({ queue: 'reports' })).items;
}

async function decideOnArticle({ articleId, expectedRevision }, status: string) {
  const editor = await createEditor(server);
  await editor.client.moderation.setContentStatus({ kind: 'article', id: articleId, expectedRevision, status });
}

test.each([
  ['a blocked word in the title', false, { title: BLOCKED_TEXT }],
  ['a blocked word in the body', false, { body: buildRichText(`合宿でした。\n${BLOCKED_TEXT}`) }],
  ['contact details', true, { body: buildRichText('03-1234-5678\nband@example.jp\nhttps://example.jp/') }],
])('an article with %s has isPublic=%s', async (_description, expected, values) => {
  const input = await saveArticle(await createRepresentative(server), values);

  expect(await isPublic(input)).toBe(expected);
});

test('an article with a blocked word enters the review queue once', async () => {
  const author = await createRepresentative(server);
  const input = await saveArticle(author, { title: BLOCKED_TEXT });

  await saveArticle(author, input);

  expect(await listQueuedReports()).toMatchObject([{ title: BLOCKED_TEXT }]);
});

test('a blocked word is found when its draft is published', async () => {
  const author = await createRepresentative(server);
  const input = await saveArticle(author, { title: BLOCKED_TEXT, status: 'draft' });

  await saveArticle(author, { ...input, status: 'published' });

  expect(await isPublic(input)).toBe(false);
});

test('a blocked word that is removed from the draft does not delay publication', async () => {
  const author = await createRepresentative(server);
  const input = await saveArticle(author, { title: BLOCKED_TEXT, status: 'draft' });

  await saveArticle(author, { ...input, title: '夏合宿', status: 'published' });

  expect(await isPublic(input)).toBe(true);
});

test.each([
  ['追記しました', true],
  [`${BLOCKED_TEXT}よ`, false],
])('after an editor accepts an article, adding the line %s gives isPublic=%s', async (addedLine, expected) => {
  const author = await createRepresentative(server);
  const input = await saveArticle(author, { body: buildRichText(BLOCKED_TEXT) });
  await decideOnArticle(input, 'visible');

  await saveArticle(author, { ...input, body: buildRichText(`${BLOCKED_TEXT}\n${addedLine}`) });

  expect(await isPublic(input)).toBe(expected);
});

test('an article that an editor keeps hidden is no longer in review', async () => {
  const author = await createRepresentative(server);
  const input = await saveArticle(author, { title: BLOCKED_TEXT });

  await decideOnArticle(input, 'hidden');

  const article = await author.client.articles.getForRepresentative({ articleId: input.articleId });
  expect(article).toMatchObject({ isHidden: true, isInReview: false });
});

test('an article that an editor hid does not return to the review queue', async () => {
  const author = await createRepresentative(server);
  const article = await createArticle(server, { groupId: author.groupId, authorId: author.id, isHidden: true });

  await saveArticle(author, { articleId: article.id, expectedRevision: 1, title: BLOCKED_TEXT });

  expect(await listQueuedReports()).toEqual([]);
});

describe('an article that was saved after the editor loaded it', () => {
  async function saveTwice(values) {
    const author = await createRepresentative(server);
    const loadedInput = await saveArticle(author, values);
    await saveArticle(author, { ...loadedInput, body: buildRichText('追記しました') });
    return loadedInput;
  }

  test('is not made visible', async () => {
    const loadedInput = await saveTwice({ title: BLOCKED_TEXT });

    await expect(decideOnArticle(loadedInput, 'visible')).rejects.toMatchObject({ code: 'CONFLICT' });
    expect(await isPublic(loadedInput)).toBe(false);
  });

  test('can still be hidden', async () => {
    const loadedInput = await saveTwice({});

    await decideOnArticle(loadedInput, 'hidden');

    expect(await isPublic(loadedInput)).toBe(false);
  });
});
