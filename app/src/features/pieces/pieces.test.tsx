import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../../../test/app/actions';
import { renderApp } from '../../../../test/app/render-app';
import { buildPerformance, createCompetition } from '../../../../test/factories/competitions';
import { createGroup } from '../../../../test/factories/groups';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function publishResult(name, values = {}) {
  const group = await createGroup(server, { name });
  const pieces = { requiredPieceNumber: 3, freePiece: '星のワルツ', composer: '青山奏' };
  return createCompetition(server, { performances: [buildPerformance(group, { ...pieces, ...values })] });
}

test.each(['Free piece 星のワルツ / 青山奏', 'Required Ⅲ'])(
  'the link "%s" lists who else played the piece',
  async (name) => {
    await publishResult('若葉高等学校', { award: 'silver' });
    const competition = await publishResult('青葉高等学校');
    await renderApp(server, { linkPath: `competitions/${competition.id}` });

    fireEvent.press(await screen.findByRole('link', { name }));

    expect(await screen.findByRole('button', { name: '若葉高等学校' })).toHaveTextContent(/Silver/);
  },
);

test("a piece's heading omits the excerpt that one band played", async () => {
  const competition = await publishResult('青葉高等学校', { freePiece: '歌劇「星の王女」より 夜明け' });
  await renderApp(server, { linkPath: `competitions/${competition.id}` });

  fireEvent.press(await screen.findByRole('link', { name: /Free piece/ }));

  expect(await screen.findByRole('heading', { name: '歌劇「星の王女」' })).toBeOnTheScreen();
});

test('a search by composer leads to the performances of a piece', async () => {
  await publishResult('青葉高等学校');
  await renderApp(server);

  await pressButton('Search pieces');
  await typeText('Title or composer', '青山');
  await pressButton('星のワルツ');

  expect(await screen.findByText('青葉高等学校')).toBeOnTheScreen();
});
