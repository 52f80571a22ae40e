import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@wind-band/contract/fields';
import { buildRichText } from '@wind-band/contract/rich-text';
import { buildArticleInput, createArticle, saveArticle } from '../../../../test/factories/articles';
import { createRepresentative } from '../../../../test/factories/group-representatives';
import { createImage, fetchImageStatus } from '../../../../test/factories/media';
import { createEditor } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function listPublicArticles({ groupId }, filters = {}) {
  return (await server.client.articles.list({ groupId, ...filters })).items;
}

test('a signed-out reader gets a published article with its photos in order', async () => {
  const author = await createRepresentative(server);
  const photos = [await createImage(server, author), await createImage(server, author)].reverse();
  const { articleId, body } = await saveArticle(author, { photoIds: photos.map((photo) => photo.id) });

  expect(await server.client.articles.get({ articleId })).toMatchObject({ body, photos });
});

test('the list shows the start of the text on one line', async () => {
  const author = await createRepresentative(server);
  await saveArticle(author, { body: buildRichText('一行目\n\n二行目') });

  expect(await listPublicArticles(author)).toMatchObject([{ excerpt: '一行目 二行目' }]);
});

test('a retried save creates one article', async () => {
  const author = await createRepresentative(server);
  const input = buildArticleInput({ groupId: author.groupId, photoIds: [(await createImage(server, author)).id] });

  await Promise.all([author.client.articles.save(input), author.client.articles.save(input)]);

  expect(await listPublicArticles(author)).toHaveLength(1);
});

test('of two simultaneous edits of one revision, one is refused', async () => {
  const author = await createRepresentative(server);
  const input = await saveArticle(author);

  const results = await Promise.allSettled(['A案', 'B案'].map((title) => saveArticle(author, { ...input, title })));

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: 'STALE_POST' } }]);
});

test('a save of an outdated revision is refused if only the photos differ', async () => {
  const author = await createRepresentative(server);
  const input = await saveArticle(author);
  await saveArticle(author, { ...input, photoIds: [(await createImage(server, author)).id] });

  await expect(saveArticle(author, input)).rejects.toMatchObject({ code: 'STALE_POST' });
});

test('a retried edit succeeds without a new revision', async () => {
  const author = await createRepresentative(server);
  const input = { ...(await saveArticle(author)), title: '改訂版' };
  await saveArticle(author, input);

  await saveArticle(author, input);

  expect(await server.client.articles.get({ articleId: input.articleId })).toMatchObject({ revision: 2 });
});

test('an edit does not restore a deleted article', async () => {
  const author = await createRepresentative(server);
  const input = await saveArticle(author);
  await author.client.articles.delete({ articleId: input.articleId });

  await expect(saveArticle(author, input)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('an edit keeps the time of the first publication', async () => {
  const author = await createRepresentative(server);
  server.clock.setTime('2026-08-01T00:00:00.000Z');
  const input = await saveArticle(author);
  server.clock.setTime('2026-09-01T00:00:00.000Z');

  await saveArticle(author, { ...input, title: '改訂版' });

  expect(await listPublicArticles(author)).toMatchObject([
    { title: '改訂版', publishedAt: '2026-08-01T00:00:00.000Z' },
  ]);
});

test('the list can be narrowed to recruitment', async () => {
  const author = await createRepresentative(server);
  await saveArticle(author, { kind: 'activity' });
  await saveArticle(author, { kind: 'recruitment' });

  expect(await listPublicArticles(author, { kind: 'recruitment' })).toMatchObject([{ kind: 'recruitment' }]);
});

test.each(['list', 'listForRepresentative'])('%s returns each article once across pages', async (routeName) => {
  const { id: authorId, groupId, client } = await createRepresentative(server);
  await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createArticle(server, { groupId, authorId })));

  const firstPage = await client.articles[routeName]({ groupId });
  const secondPage = await client.articles[routeName]({ groupId, cursor: firstPage.nextCursor });

  expect(secondPage.items).toHaveLength(1);
  expect(firstPage.items).not.toContainEqual(secondPage.items[0]);
});

describe.each([{ status: 'draft' }, { isHidden: true }])('an article with %j', (values) => {
  test('is left out of the public list', async () => {
    const author = await createRepresentative(server);
    await createArticle(server, { groupId: author.groupId, authorId: author.id, ...values });

    expect(await listPublicArticles(author)).toEqual([]);
  });

  test('cannot be opened by a reader', async () => {
    const author = await createRepresentative(server);
    const article = await createArticle(server, { groupId: author.groupId, authorId: author.id, ...values });

    await expect(server.client.articles.get({ articleId: article.id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

test('unpublishing and publishing again does not restore a hidden article', async () => {
  const author = await createRepresentative(server);
  const article = await createArticle(server, { groupId: author.groupId, authorId: author.id, isHidden: true });

  await saveArticle(author, { articleId: article.id, expectedRevision: 1, status: 'draft' });
  await saveArticle(author, { articleId: article.id, expectedRevision: 2, status: 'published', isHidden: false });

  expect(await listPublicArticles(author)).toEqual([]);
});

test('an editor can open a hidden article', async () => {
  const author = await createRepresentative(server);
  const article = await createArticle(server, { groupId: author.groupId, authorId: author.id, isHidden: true });
  const editor = await createEditor(server);

  expect(await editor.client.articles.getForEditor({ articleId: article.id })).toMatchObject({ isHidden: true });
});

test('an editor cannot open an article that returned to draft', async () => {
  const author = await createRepresentative(server);
  const { articleId } = await saveArticle(author, { ...(await saveArticle(author)), status: 'draft' });
  const editor = await createEditor(server);

  await expect(editor.client.articles.getForEditor({ articleId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('unpublishing makes the photos private', async () => {
  const author = await createRepresentative(server);
  const photo = await createImage(server, author);
  const input = await saveArticle(author, { photoIds: [photo.id] });
  expect(await fetchImageStatus(server, photo)).toBe(200);

  await saveArticle(author, { ...input, status: 'draft' });

  expect(await fetchImageStatus(server, photo)).toBe(404);
});

test('refuses a sixth photo', async () => {
  const response = saveArticle(await createRepresentative(server), {
    photoIds: Array.from({ length: 6 }, () => randomUUID()),
  });

  await expect(response).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

test('refuses the 61st save in an hour', async () => {
  const author = await createRepresentative(server);
  await Promise.all(Array.from({ length: 60 }, () => saveArticle(author, { status: 'draft' })));

  await expect(saveArticle(author)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

test('answers 400 to a body nested 100,000 levels deep', async () => {
  const author = await createRepresentative(server);
  const { articleId, ...input } = buildArticleInput({ groupId: author.groupId, body: null });
  const nestedJson = '{"type":"blockquote","content":['.repeat(100_000) + ']}'.repeat(100_000);

  const response = await fetch(`${server.url}/api/v1/me/articles/${articleId}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${author.token}`, 'content-type': 'application/json' },
    body: JSON.stringify(input).replace('null', `{"type":"doc","content":[${nestedJson}]}`),
  });

  expect(response.status).toBe(400);
});

describe("beside another group's article", () => {
  async function saveTwoArticles() {
    const [author, otherAuthor] = [await createRepresentative(server), await createRepresentative(server)];
    const { articleId } = await saveArticle(otherAuthor, { photoIds: [(await createImage(server, otherAuthor)).id] });
    return { author, otherArticle: await server.client.articles.get({ articleId }), input: await saveArticle(author) };
  }

  test.each(['list', 'listForRepresentative'])('%s leaves it out', async (routeName) => {
    const { author, input } = await saveTwoArticles();

    const { items } = await author.client.articles[routeName]({ groupId: author.groupId });

    expect(items).toMatchObject([{ id: input.articleId }]);
  });

  test.each(['save', 'delete'])('%s leaves it unchanged', async (routeName) => {
    const { author, input, otherArticle } = await saveTwoArticles();

    await author.client.articles[routeName](input);

    expect(await server.client.articles.get({ articleId: otherArticle.id })).toEqual(otherArticle);
  });
});

test("an edit leaves the group's other article unchanged", async () => {
  const author = await createRepresentative(server);
  const { articleId, title } = await saveArticle(author);

  await saveArticle(author, { ...(await saveArticle(author)), title: '変更後' });

  expect(await server.client.articles.get({ articleId })).toMatchObject({ title });
});
