import { PAGE_SIZE } from '@wind-band/contract/fields';
import { buildRowChangesInput } from '@wind-band/contract/row-changes';
import { createCompetition, reviseCompetition } from '../../../../test/factories/competitions';
import { submitFlyer } from '../../../../test/factories/concerts';
import {
  acceptContribution,
  createPendingCompetition,
  reportCompetition,
  submitContribution,
  submitRowValues,
} from '../../../../test/factories/contributions';
import { createImage, fetchImageStatus } from '../../../../test/factories/media';
import { createEditor, createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

let user;
let competition;

beforeEach(async () => {
  user = await createUser(server);
  competition = await createPendingCompetition(server);
});

async function listContributions(owner) {
  return (await owner.client.contributions.list({})).items;
}

test('lists a submission as pending', async () => {
  await submitRowValues(user, competition, [{ award: 'gold' }]);

  expect(await listContributions(user)).toMatchObject([
    { kind: 'result', status: 'pending', targetId: competition.id, title: '大阪府吹奏楽コンクール 高等学校A' },
  ]);
});

test("does not list another user's contributions", async () => {
  await submitRowValues(user, competition, [{ award: 'gold' }]);

  expect(await listContributions(await createUser(server))).toEqual([]);
});

test('leaves the competition unchanged until an editor accepts', async () => {
  await submitRowValues(user, competition, [{ award: 'gold' }]);

  expect(await server.client.competitions.get({ competitionId: competition.id })).toEqual(competition);
});

test('creates one contribution for a retried request', async () => {
  const contributionId = await submitRowValues(user, competition, [{ award: 'gold' }]);
  await submitRowValues(user, competition, [{ award: 'gold' }], { contributionId });

  expect(await listContributions(user)).toHaveLength(1);
});

test('keeps the edits made before a retry', async () => {
  const contributionId = await submitRowValues(user, competition, [{ award: 'gold' }]);
  await submitRowValues(user, competition, [{ freePiece: '宝島' }], { contributionId, kind: 'program' });

  expect(await listContributions(user)).toMatchObject([{ kind: 'program' }]);
});

describe('a retry after the review', () => {
  let contributionId;

  beforeEach(async () => {
    contributionId = await submitRowValues(user, competition, [{ award: 'gold' }]);
    await acceptContribution(await createEditor(server), contributionId);
  });

  test('changes nothing', async () => {
    await submitRowValues(user, competition, [{ award: 'gold' }], { contributionId });

    expect(await listContributions(user)).toMatchObject([{ status: 'accepted' }]);
  });

  test('is rejected if it has further edits', async () => {
    const response = submitRowValues(user, competition, [{ award: 'gold' }, { award: 'silver' }], { contributionId });

    await expect(response).rejects.toMatchObject({ code: 'CONTRIBUTION_CHANGED_AFTER_REVIEW' });
  });
});

test('accepts a retry after the acceptance has removed the edited row', async () => {
  const { id: competitionId, performances } = competition;
  const input = { competitionId, changes: buildRowChangesInput(performances, performances.slice(1)) };
  const contributionId = await submitContribution(user, input);
  await acceptContribution(await createEditor(server), contributionId);

  await submitContribution(user, { ...input, contributionId });

  expect(await listContributions(user)).toMatchObject([{ status: 'accepted' }]);
});

test("rejects the contributionId of another user's contribution", async () => {
  const contributionId = await submitRowValues(await createUser(server), competition, [{ award: 'gold' }]);

  const response = submitRowValues(user, competition, [{ award: 'silver' }], { contributionId });

  await expect(response).rejects.toMatchObject({ code: 'CONFLICT' });
});

test("rejects the contributionId of the user's own flyer", async () => {
  const { concertId } = await submitFlyer(server, user);

  const response = submitRowValues(user, competition, [{ award: 'gold' }], { contributionId: concertId });

  await expect(response).rejects.toMatchObject({ code: 'CONFLICT' });
});

test('the second page of the list holds the oldest contribution', async () => {
  const oldestId = await reportCompetition(user, []);
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => reportCompetition(user, [])));

  const { nextCursor } = await user.client.contributions.list({});

  expect((await user.client.contributions.list({ cursor: nextCursor })).items).toMatchObject([{ id: oldestId }]);
});

test('rejects a submission without a link or a photo', async () => {
  const response = submitRowValues(user, competition, [{ award: 'gold' }], { sourceUrl: null });

  await expect(response).rejects.toMatchObject({ code: 'CONTRIBUTION_SOURCE_REQUIRED' });
});

test('rejects a link without any change', async () => {
  const response = submitContribution(user, { competitionId: competition.id });

  await expect(response).rejects.toMatchObject({ code: 'CONTRIBUTION_EMPTY' });
});

test('rejects a submission that names no competition', async () => {
  const response = submitRowValues(user, competition, [{ award: 'gold' }], { competitionId: null });

  await expect(response).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

test("rejects another user's photo", async () => {
  const image = await createImage(server, await createUser(server));

  const response = submitContribution(user, { competitionId: competition.id, sourceImageId: image.id });

  await expect(response).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

test('keeps the photo private after acceptance', async () => {
  const image = await createImage(server, user);
  const contributionId = await submitContribution(user, { competitionId: competition.id, sourceImageId: image.id });

  await acceptContribution(await createEditor(server), contributionId);

  expect(await fetchImageStatus(server, image)).toBe(404);
});

test('rejects a submission to a draft competition with NOT_FOUND', async () => {
  const draft = await createCompetition(server, { status: 'draft' });

  const response = submitRowValues(user, competition, [{ award: 'gold' }], { competitionId: draft.id });

  await expect(response).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('reveals nothing of a competition that was withdrawn and renamed after submission', async () => {
  const contributionId = await submitRowValues(user, competition, [{ award: 'gold' }]);
  await reviseCompetition(server, competition, { status: 'draft', name: '未発表の大会' });

  await acceptContribution(await createEditor(server), contributionId);
  await server.waitForJobs();

  const contributions = await listContributions(user);
  expect(contributions).toMatchObject([{ status: 'accepted', targetId: null }]);
  expect(JSON.stringify([contributions, server.mails])).not.toContain('未発表の大会');
});
