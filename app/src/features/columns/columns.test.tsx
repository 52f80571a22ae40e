import { screen } from '@testing-library/react-native';
import { chooseOption, openTab, pressButton, typeText } from '../../../../test/app/actions';
import { createDevice } from '../../../../test/app/device';
import { renderApp, startApp } from '../../../../test/app/render-app';
import { typeRichText } from '../../../../test/app/rich-text-actions';
import { createColumn } from '../../../../test/factories/columns';
import { createSubscriber } from '../../../../test/factories/plans';
import { createEditor, createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function openEditorColumnList() {
  await renderApp(server, { user: await createEditor(server) });
  await openTab('myPage');
  await pressButton('Editor console');
  await pressButton('Write columns and announcements');
}

test('a signed-out user reads an announcement that an editor wrote', async () => {
  await openEditorColumnList();
  await pressButton('New column');
  await typeText('Title', '速報の予定');
  await typeRichText('Text', '当日中に掲載します');
  await chooseOption('Everyone (announcement)');
  await pressButton('Publish');
  await screen.findByText('速報の予定');

  await renderApp(server);
  await openTab('myPage');
  await pressButton('Columns and news');
  await pressButton('速報の予定');

  expect(await screen.findByText('当日中に掲載します')).toBeOnTheScreen();
});

test('a free user gets the title of a paid column and an upgrade prompt', async () => {
  const { columnId } = await createColumn(server, { title: '本番前の30分', minPlan: 'partLeader' });

  await renderApp(server, { user: await createUser(server), linkPath: `columns/${columnId}` });

  expect(await screen.findByText('本番前の30分')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test("a subscriber's tap on the push starts the app at the column", async () => {
  const { columnId } = await createColumn(server, { text: '有料の本文', minPlan: 'partLeader' });
  const device = createDevice(server, { user: await createSubscriber(server, 'partLeader') });
  device.push.initialTap = { type: 'other', targetId: columnId };

  await startApp(device);

  expect(await screen.findByText('有料の本文')).toBeOnTheScreen();
});

test('an editor changes the title of a column', async () => {
  await createColumn(server, { title: '旧題' });
  await openEditorColumnList();

  await pressButton('旧題');
  await typeText('Title', '新題');
  await pressButton('Update');

  expect(await screen.findByText('新題')).toBeOnTheScreen();
});

test('an editor loads the version that another editor saved first', async () => {
  const input = await createColumn(server, { title: '旧題' });
  await openEditorColumnList();
  await pressButton('旧題');
  await typeText('Title', '自分の題');
  await createColumn(server, { ...input, title: '相手の題' });

  await pressButton('Update');
  await pressButton('Load the latest');

  expect(await screen.findByDisplayValue('相手の題')).toBeOnTheScreen();
});

test('an editor deletes a column', async () => {
  await createColumn(server, { title: '本番前の30分' });
  await openEditorColumnList();

  await pressButton('本番前の30分');
  await pressButton('Delete');

  expect(await screen.findByText('No columns yet')).toBeOnTheScreen();
});
