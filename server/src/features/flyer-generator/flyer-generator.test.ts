import { FLYER_FILE_PATH, MAX_FLYER_LINE_COUNT, MAX_FLYER_PIECE_COUNT } from '@wind-band/contract/flyer-generator';
import sharp from 'sharp';
import { createGroup } from '../../../../test/factories/groups';
import { createImage, fetchImageStatus } from '../../../../test/factories/media';
import { createOrganizer } from '../../../../test/factories/organizers';
import { expirePlan } from '../../../../test/factories/plans';
import { buildProgramItem, saveProgram } from '../../../../test/factories/programs';
import { setUpTestServer } from '../../../../test/server/test-server';
import { decodeQrCode } from '../../../../test/web/qr-codes';
import { insertBackgroundRequest } from './queries';

const server = setUpTestServer({ dependencies: { imageGenerator: null } });

async function buildFlyerDesign({ client, concertId }, values = {}) {
  const { content } = await client.flyerGenerator.getSetup({ concertId });
  return { concertId, content, template: 'classic', backgroundId: null, locale: 'ja', ...values };
}

function requestPrintFile({ token }, body: string) {
  return fetch(server.url + FLYER_FILE_PATH, { method: 'POST', headers: { authorization: `Bearer ${token}` }, body });
}

async function createBackground({ id: userId, concertId }) {
  const image = await createImage(server, { id: userId });
  await insertBackgroundRequest(server.database, { userId, concertId, mediaId: image.id, createdAt: new Date() });
  return image;
}

test('fills the content from the concert', async () => {
  const group = await createGroup(server, { name: '青葉高等学校' });
  const fields = { title: '春の演奏会', date: '2027-03-21', startTime: '14:00', venue: '市民会館' };
  const organizer = await createOrganizer(server, { ...fields, groupId: group.id });

  expect((await buildFlyerDesign(organizer)).content).toMatchObject({ ...fields, groupName: '青葉高等学校' });
});

test('fills the pieces from the program', async () => {
  const organizer = await createOrganizer(server);
  const items = [
    buildProgramItem({ kind: 'part', title: '第1部' }),
    buildProgramItem({ title: '宝島', composer: '和泉宏隆' }),
  ];
  await saveProgram(organizer, { items });

  expect((await buildFlyerDesign(organizer)).content.pieces).toBe('宝島／和泉宏隆');
});

test('fills in every piece of a program that has more than a flyer holds', async () => {
  const organizer = await createOrganizer(server);
  await saveProgram(organizer, { items: Array(MAX_FLYER_PIECE_COUNT + 1).fill(buildProgramItem()) });

  expect((await buildFlyerDesign(organizer)).content.pieces.split('\n')).toHaveLength(MAX_FLYER_PIECE_COUNT + 1);
});

test('renders the print file as A4 at 300 dpi', async () => {
  const organizer = await createOrganizer(server);

  const response = await requestPrintFile(organizer, JSON.stringify(await buildFlyerDesign(organizer)));

  const metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 2480, height: 3508, density: 300 });
});

test("prints a QR code of the concert's page", async () => {
  const organizer = await createOrganizer(server);

  const { jpegBase64 } = await organizer.client.flyerGenerator.preview(await buildFlyerDesign(organizer));

  expect(await decodeQrCode(Buffer.from(jpegBase64, 'base64'))).toBe(
    `https://windband.example/concerts/${organizer.concertId}`,
  );
});

test("sets the flyer as the concert's public image", async () => {
  const organizer = await createOrganizer(server);

  await organizer.client.flyerGenerator.setConcertFlyer(await buildFlyerDesign(organizer));

  const { flyer } = await server.client.concerts.get({ concertId: organizer.concertId });
  expect(await fetchImageStatus(server, flyer)).toBe(200);
});

test("draws the chosen background instead of the template's artwork", async () => {
  const organizer = await createOrganizer(server);
  const { id: backgroundId } = await createBackground(organizer);
  const design = await buildFlyerDesign(organizer, { template: 'sakura', backgroundId });

  const { jpegBase64 } = await organizer.client.flyerGenerator.preview(design);

  // The factory's image is navy, and the template's own top left pixel is almost white.
  const [redLevel] = await sharp(Buffer.from(jpegBase64, 'base64')).raw().toBuffer();
  expect(redLevel).toBeLessThan(50);
});

test.each([
  ['title', MAX_FLYER_LINE_COUNT + 1],
  ['pieces', MAX_FLYER_PIECE_COUNT + 1],
])('rejects %s with %i lines', async (fieldName, lineCount) => {
  const organizer = await createOrganizer(server);
  const design = await buildFlyerDesign(organizer);
  design.content[fieldName] = '宝島\n'.repeat(lineCount);

  await expect(organizer.client.flyerGenerator.preview(design)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

test.each(['{', '{}'])('rejects the print request %s', async (body) => {
  expect((await requestPrintFile(await createOrganizer(server), body)).status).toBe(400);
});

test('rejects the background of another concert', async () => {
  const organizer = await createOrganizer(server);
  await createBackground(organizer);
  const image = await createBackground(await createOrganizer(server));

  const response = organizer.client.flyerGenerator.preview(
    await buildFlyerDesign(organizer, { backgroundId: image.id }),
  );

  await expect(response).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test.each(['getSetup', 'generateBackground', 'preview', 'setConcertFlyer'])(
  "%s refuses another organizer's concert",
  async (routeName) => {
    const input = await buildFlyerDesign(await createOrganizer(server), { prompt: '星空' });
    const { client } = await createOrganizer(server);

    await expect(client.flyerGenerator[routeName](input)).rejects.toMatchObject({ code: 'FORBIDDEN' });
  },
);

test.each(['generateBackground', 'preview', 'setConcertFlyer'])('%s needs an unexpired plan', async (routeName) => {
  const organizer = await createOrganizer(server);
  await expirePlan(server, organizer);

  const response = organizer.client.flyerGenerator[routeName](await buildFlyerDesign(organizer, { prompt: '星空' }));

  await expect(response).rejects.toMatchObject({ code: 'PLAN_REQUIRED' });
});
