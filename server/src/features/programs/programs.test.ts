import { MAX_PROGRAM_ITEM_COUNT } from '@wind-band/contract/programs';
import { createOrganizer } from '../../../../test/factories/organizers';
import { expirePlan } from '../../../../test/factories/plans';
import { buildProgramItem, saveProgram } from '../../../../test/factories/programs';
import { createEditor, createGuest } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function createProgramOwner(programValues = {}, concertValues = {}) {
  const organizer = await createOrganizer(server, concertValues);
  await saveProgram(organizer, programValues);
  return organizer;
}

async function fetchPublicProgram(concertId: string) {
  return (await server.client.programs.getPublished({ concertId })).program;
}

test('publishes the items in order, without the names of members', async () => {
  const items = [buildProgramItem({ kind: 'part', title: '第1部' }), buildProgramItem({ title: '宝島' })];

  const { concertId } = await createProgramOwner({ greeting: 'ようこそ', items, showsMembersOnWeb: true });

  expect(await fetchPublicProgram(concertId)).toEqual({ greeting: 'ようこそ', items, hasMembers: true });
});

test('sends the members to a guest', async () => {
  const members = [{ instrument: 'ホルン', names: ['佐藤 葵'] }];
  const { concertId } = await createProgramOwner({ members });
  const guest = await createGuest(server);

  expect(await guest.client.programs.listMembers({ concertId })).toEqual(members);
});

test.each([
  ['a draft', { published: false }, {}],
  ['the program of a concert in review', {}, { status: 'submitted' }],
  ['the program of a withdrawn concert', {}, { status: 'withdrawn' }],
])('hides %s and its members', async (_description, programValues, concertValues) => {
  const { concertId } = await createProgramOwner(programValues, concertValues);
  const guest = await createGuest(server);

  expect(await fetchPublicProgram(concertId)).toBeNull();
  await expect(guest.client.programs.listMembers({ concertId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('refuses to publish without a piece', async () => {
  const response = createProgramOwner({ items: [buildProgramItem({ kind: 'part' })] });

  await expect(response).rejects.toMatchObject({ code: 'PROGRAM_EMPTY' });
});

test.each([
  ['too many items', { items: Array.from({ length: MAX_PROGRAM_ITEM_COUNT + 1 }, () => buildProgramItem()) }],
  ['a blank title', { items: [buildProgramItem({ title: ' ' })] }],
  ['a NUL character', { members: [{ instrument: 'ホルン', names: ['佐藤\0'] }] }],
])('rejects %s', async (_description, programValues) => {
  await expect(createProgramOwner(programValues)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

test('a save from a stale revision is refused and changes nothing', async () => {
  const organizer = await createProgramOwner({ greeting: 'ようこそ' });

  const response = saveProgram(organizer, { greeting: 'こんにちは', expectedRevision: 0 });

  await expect(response).rejects.toMatchObject({ code: 'EDIT_CONFLICT' });
  expect(await fetchPublicProgram(organizer.concertId)).toMatchObject({ greeting: 'ようこそ' });
});

test('a retried save is not a conflict', async () => {
  const organizer = await createProgramOwner({ expectedRevision: 0 });

  await expect(saveProgram(organizer, { expectedRevision: 0 })).resolves.toBeUndefined();
});

test("unpublishing keeps another concert's program public", async () => {
  const { client, concertId } = await createProgramOwner();
  const otherOwner = await createProgramOwner();

  await client.programs.unpublish({ concertId });

  expect(await fetchPublicProgram(otherOwner.concertId)).not.toBeNull();
});

describe('another organizer', () => {
  test.each(['get', 'unpublish'])('cannot %s the program', async (procedureName) => {
    const { concertId } = await createProgramOwner();
    const otherOrganizer = await createOrganizer(server);

    await expect(otherOrganizer.client.programs[procedureName]({ concertId })).rejects.toMatchObject({
      code: 'FORBIDDEN',
    });
  });

  test('cannot save the program', async () => {
    const { concertId } = await createProgramOwner();
    const otherOrganizer = await createOrganizer(server);

    await expect(saveProgram(otherOrganizer, { concertId })).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });
});

describe('after the plan expires', () => {
  async function createExpiredOwner() {
    const organizer = await createProgramOwner();
    await expirePlan(server, organizer);
    return organizer;
  }

  test('the program stays public', async () => {
    const { concertId } = await createExpiredOwner();

    expect(await fetchPublicProgram(concertId)).not.toBeNull();
  });

  test('saving is refused', async () => {
    await expect(saveProgram(await createExpiredOwner())).rejects.toMatchObject({ code: 'PLAN_REQUIRED' });
  });

  test('unpublishing works and keeps the content', async () => {
    const { client, concertId } = await createExpiredOwner();

    await client.programs.unpublish({ concertId });

    expect(await client.programs.get({ concertId })).toMatchObject({ published: false, items: [buildProgramItem()] });
  });
});

describe('a takedown', () => {
  async function createTakenDownProgram() {
    const organizer = await createProgramOwner();
    const editor = await createEditor(server);
    await editor.client.programs.takeDown({ concertId: organizer.concertId, reason: '保護者からの申し出' });
    return { organizer, editor, concertId: organizer.concertId };
  }

  test('hides the program', async () => {
    const { concertId } = await createTakenDownProgram();

    expect(await fetchPublicProgram(concertId)).toBeNull();
  });

  test('mails the reason to the organizer', async () => {
    await createTakenDownProgram();
    await server.waitForJobs();

    expect(server.mails).toMatchObject([{ text: expect.stringContaining('保護者からの申し出') }]);
  });

  test('sends no second mail when it is retried', async () => {
    const { editor, concertId } = await createTakenDownProgram();

    await editor.client.programs.takeDown({ concertId, reason: '保護者からの申し出' });
    await server.waitForJobs();

    expect(server.mails).toHaveLength(1);
  });

  test('is refused for a concert without a program', async () => {
    const { concertId } = await createOrganizer(server);

    const response = (await createEditor(server)).client.programs.takeDown({ concertId, reason: '申し出' });

    await expect(response).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('survives a draft save by the organizer', async () => {
    const { organizer } = await createTakenDownProgram();

    await saveProgram(organizer, { published: false, takedownReason: null });

    await expect(saveProgram(organizer, { published: true })).rejects.toMatchObject({ code: 'PROGRAM_TAKEN_DOWN' });
  });

  test('once removed by an editor, lets the organizer publish again', async () => {
    const { organizer, editor, concertId } = await createTakenDownProgram();

    await editor.client.programs.removeTakedown({ concertId });
    await saveProgram(organizer, { published: true });

    expect(await fetchPublicProgram(concertId)).not.toBeNull();
  });
});

test('deleting the organizer deletes the program and keeps the listing', async () => {
  const { id, concertId } = await createProgramOwner();

  await server.database.deleteFrom('appUser').where('id', '=', id).execute();

  expect(await server.database.selectFrom('program').selectAll().execute()).toEqual([]);
  expect(await server.client.concerts.get({ concertId })).toMatchObject({ status: 'published', hasOrganizer: false });
});
