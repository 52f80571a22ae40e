import { MEDIA_PATH } from '@wind-band/contract/media';
import { sql } from 'kysely';
import { createConcert } from '../../../../test/factories/concerts';
import { createApplication } from '../../../../test/factories/group-representatives';
import { createGroup } from '../../../../test/factories/groups';
import { createImage, fetchImageStatus } from '../../../../test/factories/media';
import { createEditor, createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';
import { deletePrivateMedia } from './deletion';
import { readImageFile } from './files';
import { deleteUnreferencedMediaJob } from './jobs';

const server = setUpTestServer();

async function createUpload() {
  const owner = await createUser(server);
  return { owner, image: await createImage(server, owner) };
}

describe('reading', () => {
  test('the uploader can read an unpublished image', async () => {
    const { owner, image } = await createUpload();

    expect(await fetchImageStatus(server, image, owner)).toBe(200);
  });

  test('an editor can read an unpublished image', async () => {
    const { image } = await createUpload();

    expect(await fetchImageStatus(server, image, await createEditor(server))).toBe(200);
  });

  test('another user cannot read an unpublished image', async () => {
    const { image } = await createUpload();

    expect(await fetchImageStatus(server, image, await createUser(server))).toBe(404);
  });

  test.each([
    ['published', 200],
    ['submitted', 404],
    ['rejected', 404],
    ['withdrawn', 404],
  ] as const)('the flyer of a %s concert gets status %i without a token', async (status, expectedStatus) => {
    const { image } = await createUpload();
    await createConcert(server, { status, flyerMediaId: image.id });

    expect(await fetchImageStatus(server, image)).toBe(expectedStatus);
  });

  test('a published flyer does not make another image public', async () => {
    const [{ image }, { image: flyer }] = [await createUpload(), await createUpload()];
    await createConcert(server, { flyerMediaId: flyer.id });

    expect(await fetchImageStatus(server, image)).toBe(404);
  });

  test("an organizer can read their withdrawn concert's flyer, which another user uploaded", async () => {
    const { image } = await createUpload();
    const organizer = await createUser(server);
    await createConcert(server, { status: 'withdrawn', flyerMediaId: image.id, organizerId: organizer.id });

    expect(await fetchImageStatus(server, image, organizer)).toBe(200);
  });

  test('a proof photo stays private when it is also a published flyer', async () => {
    const { owner, image } = await createUpload();
    const organizer = await createUser(server);
    await createApplication(server, { userId: owner.id, groupId: (await createGroup(server)).id, proofId: image.id });
    await createConcert(server, { flyerMediaId: image.id, organizerId: organizer.id });

    expect(await fetchImageStatus(server, image, organizer)).toBe(404);
  });

  test('forbids caching a private image', async () => {
    const { owner, image } = await createUpload();

    const response = await fetch(server.url + image.thumbnailUrl, {
      headers: { authorization: `Bearer ${owner.token}` },
    });

    expect(response.headers.get('cache-control')).toBe('private, no-store');
  });

  test.each([
    ['published', 304],
    ['withdrawn', 404],
  ] as const)('revalidating the flyer of a %s concert gets status %i', async (status, expectedStatus) => {
    const { image } = await createUpload();
    await createConcert(server, { status, flyerMediaId: image.id });

    const response = await fetch(server.url + image.url, { headers: { 'if-none-match': `"${image.id}"` } });

    expect(response.status).toBe(expectedStatus);
  });

  test('answers 404 for a mediaId that is not a UUID', async () => {
    const response = await fetch(`${server.url}${MEDIA_PATH}/not-an-id/full.jpg`);

    expect(response.status).toBe(404);
  });
});

describe('the clean-up job', () => {
  beforeEach(() => server.clock.setTime('2026-08-01T00:00:00Z'));

  async function runCleanUp(time: string): Promise<void> {
    server.clock.setTime(time);
    await deleteUnreferencedMediaJob.run(server.context);
    await server.waitForJobs();
  }

  test('deletes the file of an upload that is unreferenced after a day', async () => {
    const { image } = await createUpload();

    await runCleanUp('2026-08-02T00:01:00Z');

    await expect(readImageFile(server.context.config, image.id, 'full')).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('keeps an unreferenced upload for a day', async () => {
    const { owner, image } = await createUpload();

    await runCleanUp('2026-08-01T23:59:00Z');

    expect(await fetchImageStatus(server, image, owner)).toBe(200);
  });

  test('keeps an upload that a newly added table refers to', async () => {
    const { owner, image } = await createUpload();
    await sql`create table poster (artwork uuid references media on delete cascade)`.execute(server.database);
    await sql`insert into poster values (${image.id})`.execute(server.database);

    await runCleanUp('2026-09-01T00:00:00Z');
    await sql`drop table poster`.execute(server.database);

    expect(await fetchImageStatus(server, image, owner)).toBe(200);
  });

  test('keeps an upload that an open transaction is attaching', async () => {
    const { image } = await createUpload();
    await createConcert(server);

    await server.database.transaction().execute(async (transaction) => {
      await transaction.updateTable('concert').set({ flyerMediaId: image.id }).execute();
      await runCleanUp('2026-09-01T00:00:00Z');
    });

    expect(await fetchImageStatus(server, image)).toBe(200);
  });
});

describe('deletePrivateMedia', () => {
  test('deletes the file of a flyer that awaits review', async () => {
    const { owner, image } = await createUpload();
    await createConcert(server, { status: 'submitted', flyerMediaId: image.id });

    await deletePrivateMedia(server.database, owner.id);
    await server.waitForJobs();

    await expect(readImageFile(server.context.config, image.id, 'full')).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test("keeps a published concert's flyer", async () => {
    const { owner, image } = await createUpload();
    await createConcert(server, { flyerMediaId: image.id });

    await deletePrivateMedia(server.database, owner.id);

    expect(await fetchImageStatus(server, image)).toBe(200);
  });

  test("keeps another user's upload", async () => {
    const { owner, image } = await createUpload();

    await deletePrivateMedia(server.database, (await createUser(server)).id);

    expect(await fetchImageStatus(server, image, owner)).toBe(200);
  });
});
