import { buildConcertFields, createConcert, submitFlyer } from '../../../../test/factories/concerts';
import { createGroup } from '../../../../test/factories/groups';
import { createImage, fetchImageStatus } from '../../../../test/factories/media';
import { createOrganizer } from '../../../../test/factories/organizers';
import { createEditor, createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

/** Submits a flyer. Returns an editor's client, and the input that accepts the flyer. */
async function setUpReview() {
  const sender = await createUser(server);
  const flyer = await submitFlyer(server, sender);
  const { concertId, flyerMediaId } = flyer;
  const { client } = await createEditor(server);
  return {
    concerts: client.concerts,
    sender,
    flyer,
    concertId,
    input: { concertId, expectedRevision: 1, ...buildConcertFields({ flyerMediaId }) },
  };
}

function listStoredConcerts() {
  return server.database.selectFrom('concert').selectAll().execute();
}

describe('submitting a flyer', () => {
  test('needs nothing but the photo', async () => {
    await submitFlyer(server, await createUser(server), { title: '', date: null, venue: '' });

    expect(await listStoredConcerts()).toMatchObject([{ status: 'submitted' }]);
  });

  test('again replaces the pending concert', async () => {
    const { sender, flyer } = await setUpReview();

    await sender.client.concerts.submitFlyer({ ...flyer, title: '春の演奏会' });

    expect(await listStoredConcerts()).toMatchObject([{ title: '春の演奏会' }]);
  });

  test('again updates the title of the contribution', async () => {
    const { sender, flyer } = await setUpReview();

    await sender.client.concerts.submitFlyer({ ...flyer, title: '春の演奏会' });

    expect((await sender.client.contributions.list({})).items).toMatchObject([{ title: '春の演奏会' }]);
  });

  test('again does not change the published concert', async () => {
    const { concerts, sender, flyer, input } = await setUpReview();
    await concerts.accept(input);

    await sender.client.concerts.submitFlyer({ ...flyer, title: '書き換え' });

    expect(await listStoredConcerts()).toMatchObject([{ title: input.title, status: 'published' }]);
  });

  test("refuses the concertId of another user's flyer", async () => {
    const { concertId } = await setUpReview();

    const response = submitFlyer(server, await createUser(server), { concertId });

    await expect(response).rejects.toMatchObject({ code: 'CONFLICT' });
  });

  test("refuses another user's upload", async () => {
    const image = await createImage(server, await createUser(server));

    const response = submitFlyer(server, await createUser(server), { flyerMediaId: image.id });

    await expect(response).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  test("refuses the concertId of the sender's own concert in review", async () => {
    const organizer = await createOrganizer(server, { status: 'submitted' });

    const response = submitFlyer(server, organizer, { concertId: organizer.concertId });

    await expect(response).rejects.toMatchObject({ code: 'CONFLICT' });
  });
});

describe('accepting a flyer', () => {
  test('makes the photo public', async () => {
    const { concerts, concertId, input } = await setUpReview();

    await concerts.accept(input);

    const { flyer } = await server.client.concerts.get({ concertId });
    expect(await fetchImageStatus(server, flyer)).toBe(200);
  });

  test('does not make its sender the organizer', async () => {
    const { concerts, concertId, input } = await setUpReview();

    await concerts.accept(input);

    expect(await concerts.get({ concertId })).toMatchObject({ hasOrganizer: false });
  });

  test('20 times at once awards 5 points', async () => {
    const { concerts, sender, input } = await setUpReview();

    await Promise.allSettled(Array.from({ length: 20 }, () => concerts.accept(input)));

    expect(await sender.client.account.get()).toMatchObject({ points: 5 });
  });

  test("awards points for the sender's next concert too", async () => {
    const { concerts, sender, input } = await setUpReview();
    await concerts.accept(input);
    const { concertId, flyerMediaId } = await submitFlyer(server, sender);

    await concerts.accept({ ...input, concertId, flyerMediaId });

    expect(await sender.client.account.get()).toMatchObject({ points: 10 });
  });

  test('is refused if its sender changed it during the review', async () => {
    const { concerts, sender, flyer, input } = await setUpReview();
    await sender.client.concerts.submitFlyer({ ...flyer, venue: '白波ホール' });

    await expect(concerts.accept(input)).rejects.toMatchObject({ code: 'CONCERT_REVISION_STALE' });
  });

  test('is refused after a rejection', async () => {
    const { concerts, concertId, input } = await setUpReview();
    await concerts.reject({ concertId, reason: '文字が読めません' });

    await expect(concerts.accept(input)).rejects.toMatchObject({ code: 'CONCERT_ALREADY_REVIEWED' });
  });
});

describe('attaching a flyer to a listed concert', () => {
  test('leaves one concert, with the photo as its flyer', async () => {
    const { concerts, flyer } = await setUpReview();
    const existingConcert = await createConcert(server);

    await concerts.attach({ ...flyer, existingConcertId: existingConcert.id });

    expect(await listStoredConcerts()).toMatchObject([{ id: existingConcert.id, flyerMediaId: flyer.flyerMediaId }]);
  });

  test('keeps the flyer that the concert has', async () => {
    const first = await setUpReview();
    const second = await setUpReview();
    await first.concerts.accept(first.input);

    await second.concerts.attach({ ...second.flyer, existingConcertId: first.concertId });

    expect(await listStoredConcerts()).toMatchObject([{ flyerMediaId: first.flyer.flyerMediaId }]);
  });

  test('awards points to one of two flyers attached at the same moment', async () => {
    const reviews = [await setUpReview(), await setUpReview()];
    const { id: existingConcertId } = await createConcert(server);

    await Promise.all(reviews.map(({ concerts, flyer }) => concerts.attach({ ...flyer, existingConcertId })));

    const accounts = await Promise.all(reviews.map(({ sender }) => sender.client.account.get()));
    expect(accounts.map((account) => account.points).sort()).toEqual([0, 5]);
  });

  test('is not undone by a late retry of the submission', async () => {
    const { concerts, concertId, sender, flyer } = await setUpReview();
    await concerts.attach({ concertId, flyerMediaId: null, existingConcertId: (await createConcert(server)).id });

    await sender.client.concerts.submitFlyer(flyer);

    expect(await listStoredConcerts()).toHaveLength(1);
  });

  test("refuses a third user's upload as the photo", async () => {
    const { concerts, concertId } = await setUpReview();
    const { id: existingConcertId } = await createConcert(server);
    const { id: flyerMediaId } = await createImage(server, await createUser(server));

    const response = concerts.attach({ concertId, existingConcertId, flyerMediaId });

    await expect(response).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  test('refuses the submitted concert itself', async () => {
    const { concerts, concertId } = await setUpReview();

    await expect(
      concerts.attach({ concertId, flyerMediaId: null, existingConcertId: concertId }),
    ).rejects.toMatchObject({
      code: 'CONFLICT',
    });
  });
});

test('rejecting a flyer mails the reason to its sender', async () => {
  const { concerts, concertId } = await setUpReview();

  await concerts.reject({ concertId, reason: '文字が読めません' });
  await server.waitForJobs();

  expect(server.mails).toMatchObject([{ text: expect.stringContaining('文字が読めません') }]);
});

test("deleting another user's account keeps a submitted flyer", async () => {
  await setUpReview();

  await (await createUser(server)).client.account.remove();

  expect(await listStoredConcerts()).toHaveLength(1);
});

describe("an organizer's submitted concert", () => {
  async function setUpOrganizerReview() {
    const organizer = await createUser(server);
    const concert = await createConcert(server, { status: 'submitted', organizerId: organizer.id });
    return { concerts: (await createEditor(server)).client.concerts, concertId: concert.id };
  }

  test('is accepted with a mail that links to it', async () => {
    const { concerts, concertId } = await setUpOrganizerReview();

    await concerts.accept({ concertId, expectedRevision: 1, ...buildConcertFields() });
    await server.waitForJobs();

    expect(server.mails).toMatchObject([{ text: expect.stringContaining(`/concerts/${concertId}`) }]);
  });

  test('is rejected with a mail that gives the reason', async () => {
    const { concerts, concertId } = await setUpOrganizerReview();

    await concerts.reject({ concertId, reason: 'すでに掲載されています' });
    await server.waitForJobs();

    expect(server.mails).toMatchObject([{ text: expect.stringContaining('すでに掲載されています') }]);
  });

  test('cannot be attached to another concert', async () => {
    const { concerts, concertId } = await setUpOrganizerReview();

    const response = concerts.attach({
      concertId,
      flyerMediaId: null,
      existingConcertId: (await createConcert(server)).id,
    });

    await expect(response).rejects.toMatchObject({ code: 'CONFLICT' });
  });
});

describe('likely duplicates', () => {
  const EMPTY_SEARCH = { date: '2026-09-20', title: '', venue: '' };

  test.each([
    [{ venue: '青葉市民会館' }, 1],
    [{ venue: '大阪 青葉市民会館 大ホール' }, 1],
    [{ title: '第３０回 定期演奏会' }, 1],
    [{ venue: '青葉市民会館', date: '2026-09-21' }, 0],
    [{ venue: '白波ホール', title: '第31回定期演奏会' }, 0],
    [{}, 0],
  ])('the search %j finds %i', async (search, expectedCount) => {
    const { concerts, concertId } = await setUpReview();
    await createConcert(server, { date: '2026-09-20', title: '第30回定期演奏会', venue: '青葉市民会館 大ホール' });

    expect(await concerts.listDuplicates({ ...EMPTY_SEARCH, ...search, concertId })).toHaveLength(expectedCount);
  });

  test.each([
    ['withdrawn', 1],
    ['submitted', 0],
    ['rejected', 0],
  ])('a %s concert at the same venue counts as %i', async (status, expectedCount) => {
    const { concerts, concertId } = await setUpReview();
    const { date, venue } = await createConcert(server, { status });

    expect(await concerts.listDuplicates({ concertId, date, venue, title: '' })).toHaveLength(expectedCount);
  });

  test('omit the concert that is being edited', async () => {
    const { concerts } = await setUpReview();
    const { id: concertId, date, venue, title } = await createConcert(server);

    expect(await concerts.listDuplicates({ concertId, date, venue, title })).toEqual([]);
  });

  test("list the same group's concert before one with the same title", async () => {
    const { concerts, concertId } = await setUpReview();
    const { id: groupId } = await createGroup(server);
    const sameTitleConcert = await createConcert(server, { date: '2026-09-20', title: '定期演奏会' });
    const groupConcert = await createConcert(server, { date: '2026-09-20', title: '秋の演奏会', groupId });

    const duplicates = await concerts.listDuplicates({ ...EMPTY_SEARCH, concertId, title: '定期演奏会', groupId });

    expect(duplicates).toEqual([groupConcert, sameTitleConcert]);
  });
});
