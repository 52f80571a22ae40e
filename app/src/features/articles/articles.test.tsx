import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  chooseOption,
  openTab,
  pressButton,
  returnToForeground,
  selectSegment,
  typeText,
} from '../../../../test/app/actions';
import { renderApp, startApp, waitForToast } from '../../../../test/app/render-app';
import { typeRichText } from '../../../../test/app/rich-text-actions';
import { buildArticleInput, createArticle } from '../../../../test/factories/articles';
import { createRepresentative } from '../../../../test/factories/group-representatives';
import { createGroup } from '../../../../test/factories/groups';
import { createImage } from '../../../../test/factories/media';
import { createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function createAuthor() {
  return createRepresentative(server, await createGroup(server, { name: '桜川高等学校' }));
}

async function openManagement() {
  await openTab('myPage');
  await pressButton('桜川高等学校');
}

async function renderManagement(author) {
  const device = await renderApp(server, { user: author });
  await openManagement();
  return device;
}

async function keepOwnVersion() {
  await pressButton('Keep my version');
  await waitFor(() => expect(screen.queryByText('Keep my version')).not.toBeOnTheScreen());
}

function buildLinkedBody(href) {
  const content = [{ type: 'text', text: '見学の案内', marks: [{ type: 'bold' }, { type: 'link', attrs: { href } }] }];
  const item = { type: 'listItem', content: [{ type: 'paragraph', content }] };
  return { type: 'doc', content: [{ type: 'orderedList', attrs: { start: 3 }, content: [item] }] };
}

async function openRecruitment(body) {
  const { client, groupId } = await createAuthor();
  await client.articles.save(buildArticleInput({ groupId, kind: 'recruitment', body }));
  const device = await renderApp(server, { linkPath: `groups/${groupId}` });
  await pressButton('Recruiting members');
  return device;
}

test('a representative publishes an article with a photo', async () => {
  const author = await createAuthor();
  const device = await renderManagement(author);

  await pressButton('New article');
  await chooseOption('Recruitment');
  await typeText('Title', 'ホルン募集');
  await typeRichText('Text', '初心者歓迎');
  await pressButton('Choose from gallery');
  await screen.findByLabelText('Photo 1');
  await pressButton('Publish');

  await waitForToast(device, 'Published');
  const { items } = await server.client.articles.list({ groupId: author.groupId });
  expect(items).toMatchObject([{ kind: 'recruitment', title: 'ホルン募集', excerpt: '初心者歓迎', photos: [{}] }]);
});

test('text in the open editor survives a killed app', async () => {
  const device = await renderManagement(await createAuthor());
  await pressButton('New article');
  await pressButton('Text');
  await typeText('Text', '書きかけの本文');

  await startApp(device);
  await openManagement();
  await pressButton('Continue your unsaved article');

  expect(await screen.findByText('書きかけの本文')).toBeOnTheScreen();
});

test.each([
  ['This is required.', ''],
  ['Use at most 20000 characters.', 'あ'.repeat(20_001)],
])('an invalid text is refused with "%s"', async (expectedMessage, text) => {
  await renderManagement(await createAuthor());
  await pressButton('New article');
  await typeText('Title', '合宿');
  await typeRichText('Text', text);

  await pressButton('Publish');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a pasted link with an unsupported scheme does not prevent publishing', async () => {
  const device = await renderManagement(await createAuthor());
  await pressButton('New article');
  await typeText('Title', '見学');
  await pressButton('Text');
  fireEvent(screen.getAllByLabelText('Text').at(-1), 'change', buildLinkedBody('tel:0120000000'));
  await pressButton('Done');

  await pressButton('Publish');

  await waitForToast(device, 'Published');
});

test('the author is told that an article with a blocked word waits for the editors', async () => {
  const device = await renderManagement(await createAuthor());
  await pressButton('New article');
  await typeText('Title', '死ね');
  await typeRichText('Text', '本文');

  await pressButton('Publish');

  expect(await screen.findByText('In review')).toBeOnTheScreen();
  expect(device.dialogs.showAlert).toHaveBeenCalledWith(expect.stringContaining('once the editors have checked it'));
});

test('an unpublished article is listed as a draft', async () => {
  const author = await createAuthor();
  await createArticle(server, { groupId: author.groupId, authorId: author.id, title: '夏合宿' });
  await renderManagement(author);

  await pressButton('夏合宿');
  await pressButton('Unpublish');

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
});

describe('when another representative saves first', () => {
  /** The other representative changes the title and removes their photo. */
  async function saveOutdatedForm() {
    const author = await createAuthor();
    const otherAuthor = await createRepresentative(server, { id: author.groupId });
    const input = buildArticleInput({ groupId: author.groupId, title: '夏合宿' });
    await otherAuthor.client.articles.save({ ...input, photoIds: [(await createImage(server, otherAuthor)).id] });
    const device = await renderManagement(author);
    await pressButton('夏合宿');
    await typeText('Title', '自分の題');
    await otherAuthor.client.articles.save({ ...input, expectedRevision: 1, title: '相手の題' });
    await pressButton('Update');
    return { device, articleId: input.articleId };
  }

  test('the user can load their version', async () => {
    await saveOutdatedForm();

    await pressButton('Load the latest');

    expect(await screen.findByDisplayValue('相手の題')).toBeOnTheScreen();
  });

  test('the user can replace their version', async () => {
    const { device, articleId } = await saveOutdatedForm();

    await keepOwnVersion();
    await pressButton('Update');

    await waitForToast(device, 'Published');
    expect(await server.client.articles.get({ articleId })).toMatchObject({ title: '自分の題' });
  });
});

test('the edited text of an article that another representative deleted can be saved as a new draft', async () => {
  const { id: authorId, groupId } = await createAuthor();
  const article = await createArticle(server, { groupId, authorId, title: '夏合宿' });
  const user = await createRepresentative(server, { id: groupId });
  const device = await renderManagement(user);
  await pressButton('夏合宿');
  await typeText('Title', '自分の題');
  await server.database.deleteFrom('article').where('id', '=', article.id).execute();
  returnToForeground();

  await pressButton('Update');
  await pressButton('Save my text as a new draft');

  await waitForToast(device, 'Saved as a draft');
  const { items } = await user.client.articles.listForRepresentative({ groupId });
  expect(items).toMatchObject([{ title: '自分の題', status: 'draft' }]);
});

test('a deleted article leaves the list', async () => {
  const author = await createAuthor();
  await createArticle(server, { groupId: author.groupId, authorId: author.id, title: '夏合宿' });
  await renderManagement(author);

  await pressButton('夏合宿');
  await pressButton('Delete');

  expect(await screen.findByText('No articles yet')).toBeOnTheScreen();
});

test('a saved profile appears on the group page', async () => {
  await renderManagement(await createAuthor());

  await pressButton('Edit group profile');
  await typeText('Profile', '部員72名です');
  await pressButton('Save');
  await pressButton('Open the group page');
  await selectSegment('About');

  expect(await screen.findByText('部員72名です')).toBeOnTheScreen();
});

test('a representative can load the profile that was saved while they were editing', async () => {
  const author = await createAuthor();
  await renderManagement(author);
  await pressButton('Edit group profile');
  await typeText('Profile', '自分の紹介');
  await author.client.groupRepresentatives.updateGroupProfile({
    groupId: author.groupId,
    kana: null,
    intro: '相手の紹介',
  });

  await pressButton('Save');
  await pressButton('Load the latest');

  expect(await screen.findByDisplayValue('相手の紹介')).toBeOnTheScreen();
});

test('a reader sees lists and marks as native text', async () => {
  await openRecruitment(buildLinkedBody('https://example.com/visit'));

  expect(await screen.findByText('3.')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: '見学の案内' })).toBeOnTheScreen();
});

test('a link opens after the reader has seen its address', async () => {
  const device = await openRecruitment(buildLinkedBody('https://example.com/visit'));

  fireEvent.press(await screen.findByRole('link'));

  await waitFor(() => expect(device.links.openUrl).toHaveBeenCalledWith('https://example.com/visit'));
  expect(device.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'https://example.com/visit' }),
  );
});

test("the group page leaves out a blocked author's articles", async () => {
  const { id: blockedId, groupId } = await createAuthor();
  const otherAuthor = await createRepresentative(server, { id: groupId });
  await createArticle(server, { groupId, authorId: blockedId, title: 'ブロックした人の記事', kind: 'recruitment' });
  await createArticle(server, { groupId, authorId: otherAuthor.id, title: 'ほかの人の記事' });
  const reader = await createUser(server);
  await reader.client.moderation.blockUser({ userId: blockedId });

  await renderApp(server, { user: reader, linkPath: `groups/${groupId}` });
  await selectSegment('About');

  await screen.findByText('ほかの人の記事');
  await waitFor(() => expect(screen.queryAllByText('ブロックした人の記事')).toHaveLength(0));
});
