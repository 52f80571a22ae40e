import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, selectSegment, typeText } from '../../../../test/app/actions';
import { openOrganizerTool } from '../../../../test/app/menu-actions';
import { renderApp, startApp, waitForOfflineCache, waitForToast } from '../../../../test/app/render-app';
import { createOrganizer } from '../../../../test/factories/organizers';
import { expirePlan } from '../../../../test/factories/plans';
import { buildProgramItem, saveProgram } from '../../../../test/factories/programs';
import { createEditor } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function renderBuilder(pieceTitles: string[] = []) {
  const organizer = await createOrganizer(server);
  const items = pieceTitles.map((title) => buildProgramItem({ title }));
  await saveProgram(organizer, { items, members: [], published: false });
  const device = await renderApp(server, { user: organizer });
  await openOrganizerTool('Program builder');

  async function saveDraft() {
    await pressButton('Save draft');
    await waitForToast(device, 'Saved');
    return organizer.client.programs.get({ concertId: organizer.concertId });
  }
  return { device, organizer, saveDraft };
}

async function closeSheetWith(buttonName: string): Promise<void> {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen());
}

test('publishes a new piece', async () => {
  const { device, organizer } = await renderBuilder();

  await pressButton('Add a piece');
  await typeText('Piece title', '宝島');
  await closeSheetWith('Done');
  await pressButton('Publish');
  await waitForToast(device, 'Published');

  const { program } = await server.client.programs.getPublished({ concertId: organizer.concertId });
  expect(program.items).toMatchObject([{ title: '宝島' }]);
});

test('moves an edited piece up', async () => {
  const { saveDraft } = await renderBuilder(['序曲', '宝島']);
  await pressButton('宝島');
  await typeText('Arranger (optional)', '高瀬');
  await closeSheetWith('Done');

  await pressButton('Move up: 宝島');

  expect((await saveDraft()).items).toMatchObject([
    { title: '宝島', arranger: '高瀬' },
    { title: '序曲', arranger: '' },
  ]);
});

test('deletes a piece', async () => {
  const { saveDraft } = await renderBuilder(['序曲', '宝島']);

  await pressButton('序曲');
  await closeSheetWith('Delete');

  expect((await saveDraft()).items).toMatchObject([{ title: '宝島' }]);
});

test('adds nothing when a blank sheet is closed', async () => {
  const { saveDraft } = await renderBuilder(['序曲']);

  await pressButton('Add a piece');
  await closeSheetWith('Close');

  expect((await saveDraft()).items).toHaveLength(1);
});

test('adds pasted members by instrument', async () => {
  const { saveDraft } = await renderBuilder();

  await selectSegment('Members');
  await pressButton('Paste a member list');
  await typeText('Member list', 'フルート：山田 花、佐藤 結衣\nホルン\t鈴木 蓮');
  await closeSheetWith('Add members');

  expect((await saveDraft()).members).toEqual([
    { instrument: 'フルート', names: ['山田 花', '佐藤 結衣'] },
    { instrument: 'ホルン', names: ['鈴木 蓮'] },
  ]);
});

test('restores the input of an open sheet after the app is killed', async () => {
  const { device } = await renderBuilder(['序曲']);
  await pressButton('Add a piece');
  await typeText('Piece title', '書きかけの曲');

  await startApp(device);
  await openOrganizerTool('Program builder');

  expect(await screen.findByText('書きかけの曲')).toBeOnTheScreen();
});

describe('after another phone has saved the program', () => {
  async function renderConflict() {
    const builder = await renderBuilder(['序曲', '宝島']);
    await pressButton('Move up: 宝島');
    await saveProgram(builder.organizer, { items: [buildProgramItem({ title: '行進曲' })], published: false });
    await pressButton('Save draft');
    return builder;
  }

  test.each([
    ['Keep my version', ['宝島', '序曲']],
    ['Load the latest', ['行進曲']],
  ])('"%s" leads to a save of %j', async (buttonName, expectedTitles) => {
    const { saveDraft } = await renderConflict();

    await pressButton(buttonName);
    await waitFor(() => expect(screen.queryByText(/changed on another phone/)).not.toBeOnTheScreen());

    expect((await saveDraft()).items.map((item) => item.title)).toEqual(expectedTitles);
  });
});

test('offers only unpublishing after the plan expires', async () => {
  const organizer = await createOrganizer(server);
  await saveProgram(organizer);
  await expirePlan(server, organizer);
  const device = await renderApp(server, { user: organizer });
  await openOrganizerTool('Program builder');

  await pressButton('Unpublish');

  await waitForToast(device, 'Unpublished');
  expect(screen.queryByText('Add a piece')).not.toBeOnTheScreen();
});

test('shows an opened program and its members after a cold start offline', async () => {
  const organizer = await createOrganizer(server);
  await saveProgram(organizer, { members: [{ instrument: 'ホルン', names: ['佐藤 葵'] }] });
  const device = await renderApp(server, { linkPath: `concerts/${organizer.concertId}` });
  await pressButton('Read the program');
  await pressButton('Show the members');
  await waitForOfflineCache(device, '佐藤 葵');

  device.network.setConnected(false);
  await startApp(device);
  await pressButton('Read the program');

  expect(await screen.findByText('佐藤 葵')).toBeOnTheScreen();
});

test('lets an editor take a program down', async () => {
  const organizer = await createOrganizer(server);
  await saveProgram(organizer);
  await renderApp(server, { user: await createEditor(server), linkPath: `concerts/${organizer.concertId}` });

  await pressButton('Take down the program');
  await typeText(/^Reason/, '保護者からの申し出');
  await pressButton('Take down');

  expect(await screen.findByText('Taken down')).toBeOnTheScreen();
});
