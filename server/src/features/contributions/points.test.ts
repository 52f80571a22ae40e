import { randomUUID } from 'node:crypto';
import { createConcert } from '../../../../test/factories/concerts';
import {
  acceptContribution,
  createPendingCompetition,
  prepareAcceptance,
  reportCompetition,
  submitContribution,
  submitRowValues,
} from '../../../../test/factories/contributions';
import { createImage } from '../../../../test/factories/media';
import { createEditor, createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';
import { acceptFlyerContribution, recordFlyerContribution } from './flyer-contributions';

const server = setUpTestServer();

let user;
let otherUser;
let editor;
let competition;

beforeEach(async () => {
  [user, otherUser, editor] = await Promise.all([createUser(server), createUser(server), createEditor(server)]);
  competition = await createPendingCompetition(server);
});

async function getPoints({ client }) {
  return (await client.account.get()).points;
}

async function submitAndAcceptFlyer(submitter, publishedConcertId: string) {
  const { id: submittedConcertId } = await createConcert(server, { status: 'submitted' });
  await recordFlyerContribution(server.database, {
    userId: submitter.id,
    concertId: submittedConcertId,
    submittedAt: new Date(),
  });
  const review = { editorId: editor.id, reviewedAt: new Date() };
  await server.database
    .transaction()
    .execute((transaction) => acceptFlyerContribution(transaction, { submittedConcertId, publishedConcertId }, review));
}

test.each([
  ['result', 10],
  ['program', 5],
] as const)('an accepted %s earns %d points', async (kind, expectedPoints) => {
  await acceptContribution(editor, await submitRowValues(user, competition, [{ freePiece: '宝島' }], { kind }));

  expect(await getPoints(user)).toBe(expectedPoints);
});

test('the kind that the editor chose decides the points', async () => {
  const contributionId = await submitRowValues(user, competition, [{ freePiece: '宝島' }], { kind: 'result' });

  await editor.client.contributions.accept({ ...(await prepareAcceptance(editor, contributionId)), kind: 'program' });

  expect(await getPoints(user)).toBe(5);
});

test('20 simultaneous accepts of one contribution award points once', async () => {
  const input = await prepareAcceptance(editor, await submitRowValues(user, competition, [{ award: 'gold' }]));

  const results = await Promise.allSettled(Array.from({ length: 20 }, () => editor.client.contributions.accept(input)));

  const errorCodes = results.filter((result) => result.status === 'rejected').map((result) => result.reason.code);
  expect(errorCodes).toEqual(Array(19).fill('CONTRIBUTION_ALREADY_REVIEWED'));
  expect(await getPoints(user)).toBe(10);
});

test('two duplicate contributions accepted at the same moment earn once in total', async () => {
  const inputs = [
    await prepareAcceptance(editor, await submitRowValues(user, competition, [{ award: 'gold' }])),
    await prepareAcceptance(editor, await submitRowValues(otherUser, competition, [{ award: 'gold' }])),
  ];

  await Promise.all(inputs.map((input) => editor.client.contributions.accept(input)));

  expect((await getPoints(user)) + (await getPoints(otherUser))).toBe(10);
});

test('a contribution earns if it covers a row that the earlier one did not', async () => {
  await acceptContribution(editor, await submitRowValues(otherUser, competition, [{ award: 'gold' }]));

  await acceptContribution(editor, await submitRowValues(user, competition, [{ award: 'gold' }, { award: 'silver' }]));

  expect(await getPoints(user)).toBe(10);
});

test('a result earns although a program covered its row', async () => {
  await acceptContribution(
    editor,
    await submitRowValues(otherUser, competition, [{ freePiece: '宝島' }], { kind: 'program' }),
  );

  await acceptContribution(editor, await submitRowValues(user, competition, [{ award: 'gold' }]));

  expect(await getPoints(user)).toBe(10);
});

test('a photo of a sheet that is already covered earns nothing', async () => {
  await acceptContribution(
    editor,
    await submitRowValues(otherUser, competition, [{ award: 'gold' }, { award: 'silver' }]),
  );
  const photo = await createImage(server, user);

  await acceptContribution(
    editor,
    await submitContribution(user, { competitionId: competition.id, sourceImageId: photo.id }),
  );

  expect(await getPoints(user)).toBe(0);
});

test('an edit of a row that the competition does not have earns nothing', async () => {
  await acceptContribution(editor, await submitRowValues(otherUser, competition, [{ award: 'gold' }]));
  const [row] = competition.performances;
  const performances = [row, { ...row, id: randomUUID() }];

  const rowValues = [{ award: 'gold' }, { award: 'gold' }];
  await acceptContribution(editor, await submitRowValues(user, { ...competition, performances }, rowValues));

  expect(await getPoints(user)).toBe(0);
});

test('two flyers of one concert accepted at the same moment earn 5 points in total', async () => {
  const concert = await createConcert(server);

  await Promise.all([submitAndAcceptFlyer(user, concert.id), submitAndAcceptFlyer(otherUser, concert.id)]);

  expect((await getPoints(user)) + (await getPoints(otherUser))).toBe(5);
});

test('simultaneous awards to one user keep the total equal to the ledger', async () => {
  const concerts = await Promise.all(Array.from({ length: 6 }, () => createConcert(server)));

  await Promise.all(concerts.map((concert) => submitAndAcceptFlyer(user, concert.id)));

  expect(await server.database.selectFrom('pointEntry').select('points').execute()).toEqual(
    Array(6).fill({ points: 5 }),
  );
  expect(await getPoints(user)).toBe(30);
});

test('a medal never drops', async () => {
  const medalist = await createUser(server, { medal: 'silver' });

  await acceptContribution(editor, await submitRowValues(medalist, competition, [{ award: 'gold' }]));

  expect(await medalist.client.account.get()).toMatchObject({ points: 10, medal: 'silver' });
});

test("an award changes only the submitter's points and medal", async () => {
  await acceptContribution(editor, await submitRowValues(user, competition, [{ award: 'gold' }]));

  expect(await user.client.account.get()).toMatchObject({ points: 10, medal: 'participation' });
  expect(await otherUser.client.account.get()).toMatchObject({ points: 0, medal: 'none' });
});

test('two reported competitions without rows both earn', async () => {
  for (const name of ['北摂地区大会', '南河内地区大会']) {
    await acceptContribution(editor, await reportCompetition(user, [], { name }));
  }

  expect(await getPoints(user)).toBe(20);
});
