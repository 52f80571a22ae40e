import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { createUserOfEveryFeature } from '../../../../test/factories/account';
import { saveArticle } from '../../../../test/factories/articles';
import { createContributor } from '../../../../test/factories/contributions';
import { createRepresentative } from '../../../../test/factories/group-representatives';
import { createGroup } from '../../../../test/factories/groups';
import { createImage, fetchImageStatus } from '../../../../test/factories/media';
import { bookTickets, createTicketOrganizer } from '../../../../test/factories/tickets';
import { createGuest, createUser, readMailedCode } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

/** Scans every table of every schema, the job queue's included. */
async function listTablesContaining(texts: string[]): Promise<string[]> {
  const patterns = texts.map((text) => `%${text}%`);
  const tableNames = [];
  for (const { schema, name } of await server.database.introspection.getTables()) {
    const table = sql.raw(`"${schema}"."${name}"`);
    const { rows } = await sql`select from ${table} as scanned where scanned::text like any(${patterns})`.execute(
      server.database,
    );
    if (rows.length > 0) tableNames.push(`${schema}.${name}`);
  }
  return tableNames;
}

/** Lists the foreign keys to app_user through which no row refers to `userId`. */
async function listUnusedUserReferences(userId: string): Promise<string[]> {
  const { rows: foreignKeys } = await sql`
    select conrelid::regclass::text as table_name, attname as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'app_user'::regclass`.execute(server.database);

  const unusedReferences = [];
  for (const { tableName, columnName } of foreignKeys) {
    const rows = await server.database.selectFrom(tableName).selectAll().where(columnName, '=', userId).execute();
    if (rows.length === 0) unusedReferences.push(`${tableName}.${columnName}`);
  }
  return unusedReferences;
}

async function listMediaFiles(): Promise<string[]> {
  const entries = await readdir(server.context.config.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

test('createUserOfEveryFeature uses every foreign key to app_user', async () => {
  const user = await createUserOfEveryFeature(server);

  expect(await listUnusedUserReferences(user.id)).toEqual([]);
});

test('the table scan covers the job queue', async () => {
  await sql`select graphile_worker.add_job('probe', '"needle"', run_at => now() + interval '1 day')`.execute(
    server.database,
  );

  expect(await listTablesContaining(['needle'])).toEqual(['graphile_worker._private_jobs']);
});

test("no table holds the deleted user's id, address or name", async () => {
  const user = await createUserOfEveryFeature(server);

  await user.client.account.remove();

  expect(await listTablesContaining([user.id, user.email, user.displayName])).toEqual([]);
});

test("the media directory holds none of the deleted user's files", async () => {
  const user = await createUserOfEveryFeature(server);
  expect(await listMediaFiles()).not.toEqual([]);

  await user.client.account.remove();
  await server.waitForJobs();

  expect(await listMediaFiles()).toEqual([]);
});

test("no table holds a deleted guest's id", async () => {
  const guest = await createGuest(server);
  await guest.client.favorites.add({ groupId: (await createGroup(server)).id });

  await guest.client.account.remove();

  expect(await listTablesContaining([guest.id])).toEqual([]);
});

test('the old token is refused', async () => {
  const user = await createUser(server);

  await user.client.account.remove();

  await expect(user.client.account.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
});

test('an accepted contribution stays, anonymized', async () => {
  const user = await createContributor(server, 10);

  await user.client.account.remove();

  const contributions = await server.database.selectFrom('contribution').select(['status', 'userId']).execute();
  expect(contributions).toEqual([{ status: 'accepted', userId: null }]);
});

test("an organizer's concert stays listed", async () => {
  const { client, concertId } = await createTicketOrganizer(server);

  await client.account.remove();

  expect(await server.client.concerts.get({ concertId })).toMatchObject({ id: concertId });
});

test("a deleted fan's seat can be booked again", async () => {
  const { concertId } = await createTicketOrganizer(server, { capacity: 1, maxPartySize: 1 });
  const fan = await createUser(server);
  await bookTickets(fan, concertId);

  await fan.client.account.remove();

  expect(await bookTickets(await createUser(server), concertId)).toHaveLength(1);
});

describe("with the user's photo in another representative's article", () => {
  async function deletePhotoOwner() {
    const author = await createRepresentative(server);
    const user = await createRepresentative(server, { id: author.groupId });
    const photo = await createImage(server, user);
    const input = await saveArticle(user, { ...(await saveArticle(author)), photoIds: [photo.id] });
    await user.client.account.remove();
    return { author, photo, input };
  }

  test('the photo is deleted', async () => {
    const { photo } = await deletePhotoOwner();

    expect(await fetchImageStatus(server, photo)).toBe(404);
  });

  test('a form that still holds the photo gets an edit conflict', async () => {
    const { author, input } = await deletePhotoOwner();

    await expect(saveArticle(author, input)).rejects.toMatchObject({ code: 'STALE_POST' });
  });
});

test("another user's private image stays", async () => {
  const [user, otherUser] = [await createUser(server), await createUser(server)];
  const image = await createImage(server, otherUser);

  await user.client.account.remove();
  await server.waitForJobs();

  expect(await fetchImageStatus(server, image, otherUser)).toBe(200);
});

test("another user's article keeps its photo and revision", async () => {
  const author = await createRepresentative(server);
  const photo = await createImage(server, author);
  const { articleId } = await saveArticle(author, { photoIds: [photo.id] });

  await (await createUser(server)).client.account.remove();

  expect(await server.client.articles.get({ articleId })).toMatchObject({ photos: [photo], revision: 1 });
});

test("another user's sign-in code stays valid", async () => {
  const { email } = await createUser(server);
  const { challengeId } = await server.client.auth.requestSignInCode({ email, locale: 'ja' });
  const code = await readMailedCode(server);

  await (await createUser(server)).client.account.remove();

  expect(await server.client.auth.verifyCode({ challengeId, code })).toHaveProperty('token');
});

test("the deletion impact counts only the user's own concerts", async () => {
  await createTicketOrganizer(server);
  const { client } = await createTicketOrganizer(server);

  expect(await client.account.getDeletionImpact()).toEqual({ organizedConcertCount: 1 });
});
