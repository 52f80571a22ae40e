import { buildPerformance, createCompetition } from '../../../../test/factories/competitions';
import { createGroup } from '../../../../test/factories/groups';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function fetchPageText(competition: { id: string }): Promise<string> {
  return (await fetch(`${server.url}/competitions/${competition.id}`)).text();
}

test('lists the performances in order with their outcomes', async () => {
  const performances = [
    buildPerformance(await createGroup(server, { name: '北高校' }), { order: 2, award: 'silver' }),
    buildPerformance(await createGroup(server, { name: '南高校' }), { order: 1, award: 'gold', representative: true }),
  ];

  const pageText = await fetchPageText(await createCompetition(server, { performances }));

  expect(pageText).toMatch(/南高校.*金賞.*代表.*北高校.*銀賞/s);
});

test('previews the link with the name and division', async () => {
  const competition = await createCompetition(server, { name: '関西大会', division: '高校A' });

  const pageText = await fetchPageText(competition);

  expect(pageText).toContain('<meta property="og:title" content="関西大会 高校A" />');
});

test('has an open-in-app link', async () => {
  const competition = await createCompetition(server);

  expect(await fetchPageText(competition)).toContain(`href="windband://competitions/${competition.id}"`);
});

test('shows only the year of a competition whose day is unknown', async () => {
  const competition = await createCompetition(server, { date: '2016-04-01' });
  await server.database.updateTable('competition').set({ hasDate: false }).execute();

  expect(await fetchPageText(competition)).toContain('2016年度');
});

test('shows markup in a field as text', async () => {
  const performances = [buildPerformance(await createGroup(server), { freePiece: '<b>海</b>' })];

  const pageText = await fetchPageText(await createCompetition(server, { performances }));

  expect(pageText).toContain('&lt;b&gt;海&lt;/b&gt;');
});

test('answers 404 for a draft', async () => {
  const draft = await createCompetition(server, { status: 'draft' });

  expect((await fetch(`${server.url}/competitions/${draft.id}`)).status).toBe(404);
});
