import { fireEvent, screen } from '@testing-library/react-native';
import { chooseOption, openTab, pressButton, selectSegment, typeText } from '../../../../test/app/actions';
import { renderApp, startApp } from '../../../../test/app/render-app';
import { buildPerformance, createCompetition } from '../../../../test/factories/competitions';
import { createGroup } from '../../../../test/factories/groups';
import { createEditor, createFollower } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();
const HEADING = '大阪府吹奏楽コンクール\n2026年8月10日\n高等学校A';

async function openImportScreen() {
  await openTab('myPage');
  await pressButton('Editor console');
  await pressButton(/result sheet/);
}

async function startAsEditor() {
  const device = await renderApp(server, { user: await createEditor(server) });
  await openImportScreen();
  return device;
}

async function pasteSheet(...lines: string[]) {
  const device = await startAsEditor();
  device.documentInput.clipboardText = lines.join('\n');
  await pressButton('Paste from clipboard');
  return device;
}

async function waitForEditorConsole() {
  await screen.findByRole('button', { name: /result sheet/ });
}

async function publishSheet() {
  await pressButton('Publish…');
  await pressButton('Publish');
  await waitForEditorConsole();
}

function listStoredRows() {
  return server.database
    .selectFrom('performance')
    .innerJoin('competition', 'competition.id', 'competitionId')
    .innerJoin('performanceGroup', 'performanceId', 'performance.id')
    .select(['performanceId', 'competitionId', 'status', 'division', 'groupId', 'award', 'freePiece'])
    .orderBy('division')
    .execute();
}

test('publishes a clean 30-row sheet in three taps', async () => {
  const groups = await Promise.all(
    Array.from({ length: 30 }, (_, index) => createGroup(server, { name: `青葉第${index + 1}高等学校` })),
  );
  const device = await startAsEditor();
  device.documentInput.clipboardText = [
    HEADING,
    ...groups.map(({ name }, index) => `${index + 1}\t${name}\t金賞`),
  ].join('\n');

  await pressButton('Paste from clipboard');
  await pressButton('Publish…');
  await pressButton('Publish');

  await waitForEditorConsole();
  expect(await listStoredRows()).toEqual(
    Array(30).fill(expect.objectContaining({ status: 'published', award: 'gold' })),
  );
  expect(device.dialogs.confirm).not.toHaveBeenCalled();
});

describe('a sheet without a title', () => {
  beforeEach(async () => {
    await createGroup(server, { name: '青葉高等学校' });
    await pasteSheet('高等学校A', '1 青葉高等学校 金賞');
    await selectSegment('Details');
  });

  test('takes its source from the name that the editor types', async () => {
    await typeText('Competition name', '北摂地区大会');

    expect(screen.getByLabelText('Source')).toHaveDisplayValue('北摂地区大会 主催者発表');
  });

  test('keeps a typed source when the name changes', async () => {
    await typeText('Source', '会場の掲示');

    await typeText('Competition name', '北摂地区大会');

    expect(screen.getByLabelText('Source')).toHaveDisplayValue('会場の掲示');
  });
});

test('publishes one competition per division', async () => {
  await createGroup(server, { name: '青葉高等学校' });
  await createGroup(server, { name: '若松高等学校' });
  await pasteSheet(HEADING, '1 青葉高等学校 金賞', '高等学校B', '1 若松高等学校 銀賞');

  await publishSheet();

  expect(await listStoredRows()).toMatchObject([
    { division: '高等学校A', award: 'gold' },
    { division: '高等学校B', award: 'silver' },
  ]);
});

test('asks for the date of an undated sheet of an earlier year', async () => {
  await pasteSheet('令和元年度 大阪府吹奏楽コンクール', '高等学校A', '1 青葉高等学校 金賞');

  expect(await screen.findByText(/Enter the date/)).toBeOnTheScreen();
});

test('resolves an ambiguous name with one tap on a candidate', async () => {
  await createGroup(server, { name: '大阪府立青葉高等学校' });
  const citySchool = await createGroup(server, { name: '堺市立青葉高等学校' });
  await pasteSheet(HEADING, '1 青葉高校 金賞');

  await pressButton('堺市立青葉高等学校');
  await publishSheet();

  expect(await listStoredRows()).toMatchObject([{ groupId: citySchool.id }]);
});

test('remembers the group that the editor finds for an unknown name', async () => {
  const group = await createGroup(server, { name: '青葉高等学校' });
  await pasteSheet(HEADING, '1 アオスイ 金賞');

  await pressButton('Find or create the group');
  fireEvent.changeText(await screen.findByDisplayValue('アオスイ'), '青葉');
  await pressButton('青葉高等学校');
  await publishSheet();

  const { client } = await createEditor(server);
  const { rows } = await client.resultImport.preview({ text: '1 アオスイ 金賞', prefectures: ['大阪府'] });
  expect(rows).toMatchObject([{ groups: [{ id: group.id }] }]);
});

test("creates an unknown group with the sheet's name, prefecture and group type", async () => {
  await pasteSheet(HEADING, '1 青葉高等学校 金賞');

  await pressButton('Find or create the group');
  await pressButton('New group');
  await pressButton('Create group');
  await publishSheet();

  const { items } = await server.client.groups.search({});
  expect(items).toMatchObject([{ name: '青葉高等学校', prefecture: '大阪府', type: 'high' }]);
});

test.each([
  ['These 2 look right', ['1 青葉高等学校 金賞 ☆', '2 若松高等学校 金賞 ☆']],
  ['Ignore these 2 lines', ['1 青葉高等学校 金賞', '打楽器搬入', '2 若松高等学校 金賞', '打楽器搬出']],
])('"%s" clears the items that share a problem', async (buttonLabel, lines) => {
  await createGroup(server, { name: '青葉高等学校' });
  await createGroup(server, { name: '若松高等学校' });
  await pasteSheet(HEADING, ...lines);

  await pressButton(buttonLabel);

  expect(screen.queryByText(/Needs attention/)).not.toBeOnTheScreen();
});

test('disables publishing while a row has no group', async () => {
  await pasteSheet(HEADING, '1 青葉高等学校 金賞');

  expect(await screen.findByRole('button', { name: 'Publish…' })).toBeDisabled();
});

test('shows an unreadable line with its number, before the rows that are ready', async () => {
  await createGroup(server, { name: '青葉高等学校' });
  await pasteSheet(HEADING, '1 青葉高等学校 金賞', '打楽器搬入');

  await screen.findByText('Needs attention (1)');

  expect(screen.getAllByText(/^(Line 5|青葉高等学校)$/).map((text) => text.props.children)).toEqual([
    'Line 5',
    '青葉高等学校',
  ]);
});

describe('with a published running order', () => {
  async function createRunningOrder() {
    const group = await createGroup(server, { name: '青葉高等学校' });
    const performances = [buildPerformance(group, { award: 'pending', freePiece: '風紋' })];
    return { group, competition: await createCompetition(server, { performances }) };
  }

  test('merges the results into its rows', async () => {
    const { competition } = await createRunningOrder();
    await pasteSheet(HEADING, '金賞 青葉高校');

    await publishSheet();

    expect(await listStoredRows()).toMatchObject([
      { performanceId: competition.performances[0].id, award: 'gold', freePiece: '風紋' },
    ]);
  });

  test('shows the changes and the follower count before publishing', async () => {
    const { group } = await createRunningOrder();
    await createFollower(server, [group]);
    await pasteSheet(HEADING, '金賞 青葉高校');

    await pressButton('Publish…');

    expect(await screen.findByText('1 follower will be notified.')).toBeOnTheScreen();
    expect(screen.getByText('Award: Pending → Gold')).toBeOnTheScreen();
  });

  test('tells how many of its rows the results leave without an award', async () => {
    await createRunningOrder();
    await createGroup(server, { name: '若松高等学校' });
    await pasteSheet(HEADING, '金賞 若松高校');

    await pressButton('Publish…');

    expect(await screen.findByText('1 entry still has no award.')).toBeOnTheScreen();
  });

  test('creates a second competition if the editor declines the merge', async () => {
    await createRunningOrder();
    await pasteSheet(HEADING, '金賞 青葉高校');

    await chooseOption('Publish as a new competition');
    await screen.findByRole('radio', { name: 'Publish as a new competition', checked: true });
    await publishSheet();

    expect(await listStoredRows()).toHaveLength(2);
  });
});

test('asks for the division if neither the sheet nor an earlier competition gives one', async () => {
  await createGroup(server, { name: '青葉高等学校' });
  await pasteSheet('大阪府吹奏楽コンクール', '1 青葉高等学校 金賞');

  await pressButton('Publish…');
  await typeText('Division', '小編成');
  await pressButton('Done');
  await publishSheet();

  expect(await listStoredRows()).toMatchObject([{ division: '小編成' }]);
});

test('matches the names again after the editor changes the area', async () => {
  const group = await createGroup(server, { name: '青葉高等学校', prefecture: '兵庫県' });
  await pasteSheet(HEADING, '1 青葉高等学校 金賞');

  await selectSegment('Details');
  await pressButton('Area covered');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Hyogo' }));
  await selectSegment('Review');
  await pressButton('Match names in the new area');
  await publishSheet();

  expect(await listStoredRows()).toMatchObject([{ groupId: group.id }]);
});

test('restores the sheet and the chosen groups after the app is killed', async () => {
  await createGroup(server, { name: '大阪府立青葉高等学校' });
  await createGroup(server, { name: '堺市立青葉高等学校' });
  const device = await pasteSheet(HEADING, '1 青葉高校 金賞');
  await pressButton('堺市立青葉高等学校');

  await startApp(device);
  await openImportScreen();

  expect(await screen.findByText('→ 堺市立青葉高等学校')).toBeOnTheScreen();
});

test('keeps a chosen group when the text is corrected and read again', async () => {
  await createGroup(server, { name: '大阪府立青葉高等学校' });
  await createGroup(server, { name: '堺市立青葉高等学校' });
  await pasteSheet(HEADING, '1 青葉高校 金賞 ◎');
  await pressButton('堺市立青葉高等学校');

  await selectSegment('Text');
  await typeText('Sheet text', `${HEADING}\n◎は代表\n1 青葉高校 金賞 ◎`);
  await pressButton('Read sheet');

  expect(await screen.findByText('→ 堺市立青葉高等学校')).toBeOnTheScreen();
});

test('reads a picked file', async () => {
  const device = await startAsEditor();
  device.documentInput.fileContent = Buffer.from('\ufeff順,団体名,賞\n1,青葉高等学校,金賞', 'utf16le');

  await pressButton('Choose a PDF, Excel or CSV file');

  expect(await screen.findByText('青葉高等学校')).toBeOnTheScreen();
});
