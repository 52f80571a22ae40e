import { MAX_DAILY_BACKGROUND_COUNT } from '@wind-band/contract/flyer-generator';
import { fetchImageStatus } from '../../../../test/factories/media';
import { createOrganizer } from '../../../../test/factories/organizers';
import { setUpTestServer } from '../../../../test/server/test-server';
import { PromptRefusedError } from '../../ports/image-generator';
import { insertBackgroundRequest } from './queries';

let organizer;

function generateBackground() {
  return organizer.client.flyerGenerator.generateBackground({ concertId: organizer.concertId, prompt: '星空' });
}

function getSetup() {
  return organizer.client.flyerGenerator.getSetup({ concertId: organizer.concertId });
}

describe('with an image service', () => {
  const server = setUpTestServer();

  beforeEach(async () => {
    organizer = await createOrganizer(server);
  });

  async function insertRequests(requestCount: number) {
    const request = { userId: organizer.id, concertId: organizer.concertId, createdAt: server.clock.getCurrentTime() };
    await Promise.all(Array.from({ length: requestCount }, () => insertBackgroundRequest(server.database, request)));
  }

  test("asks for the user's theme without text", async () => {
    await generateBackground();

    expect(server.imageGenerator.receivedPrompts).toEqual([expect.stringMatching(/no text.*星空/s)]);
  });

  test("lists the concert's backgrounds, newest first", async () => {
    const [firstImage, secondImage] = [await generateBackground(), await generateBackground()];

    expect((await getSetup()).backgrounds).toEqual([secondImage, firstImage]);
  });

  test('keeps a background from another organizer', async () => {
    expect(await fetchImageStatus(server, await generateBackground(), await createOrganizer(server))).toBe(404);
  });

  test("does not change another organizer's setup", async () => {
    await generateBackground();
    const { client, concertId } = await createOrganizer(server);

    expect(await client.flyerGenerator.getSetup({ concertId })).toMatchObject({
      backgrounds: [],
      remainingBackgroundCount: MAX_DAILY_BACKGROUND_COUNT,
    });
  });

  test('grants the last background of the day to one of five simultaneous requests', async () => {
    await insertRequests(MAX_DAILY_BACKGROUND_COUNT - 1);

    const results = await Promise.allSettled(Array.from({ length: 5 }, generateBackground));

    const errorCodes = results.filter((result) => result.status === 'rejected').map((result) => result.reason.code);
    expect(errorCodes).toEqual(Array(4).fill('BACKGROUND_LIMIT_EXCEEDED'));
  });

  test('resets the limit at midnight in Asia/Tokyo', async () => {
    server.clock.setTime('2026-08-10T23:59:00+09:00');
    await insertRequests(MAX_DAILY_BACKGROUND_COUNT);

    server.clock.setTime('2026-08-11T00:00:00+09:00');

    expect((await getSetup()).remainingBackgroundCount).toBe(MAX_DAILY_BACKGROUND_COUNT);
  });

  test('does not count a failure of the service', async () => {
    await insertRequests(1);
    server.imageGenerator.setFailure(new Error('timeout'));

    await expect(generateBackground()).rejects.toMatchObject({ code: 'BACKGROUND_UNAVAILABLE' });
    expect((await getSetup()).remainingBackgroundCount).toBe(MAX_DAILY_BACKGROUND_COUNT - 1);
  });

  test('counts a refused prompt', async () => {
    server.imageGenerator.setFailure(new PromptRefusedError('refused'));

    await expect(generateBackground()).rejects.toMatchObject({ code: 'BACKGROUND_PROMPT_REFUSED' });
    expect((await getSetup()).remainingBackgroundCount).toBe(MAX_DAILY_BACKGROUND_COUNT - 1);
  });
});

describe('without an image service', () => {
  const server = setUpTestServer({ dependencies: { imageGenerator: null } });

  beforeEach(async () => {
    organizer = await createOrganizer(server);
  });

  test('offers no backgrounds', async () => {
    expect((await getSetup()).remainingBackgroundCount).toBeNull();
  });

  test('refuses to generate one', async () => {
    await expect(generateBackground()).rejects.toMatchObject({ code: 'BACKGROUND_UNAVAILABLE' });
  });
});
