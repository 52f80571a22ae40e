import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { MAX_IMAGE_BYTES, MAX_UPLOAD_BYTES, MEDIA_PATH } from '@wind-band/contract/media';
import fc from 'fast-check';
import sharp from 'sharp';
import { buildJpeg } from '../../../../test/factories/media';
import { createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';
import { encodeImage } from './encode-image';

const server = setUpTestServer();

async function uploadFile(content: Buffer) {
  const { token } = await createUser(server);
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'image/jpeg' };
  const response = await fetch(server.url + MEDIA_PATH, { method: 'POST', headers, body: content });
  return { status: response.status, body: await response.json(), headers };
}

async function uploadAndDownload(content: Buffer, urlName: 'url' | 'thumbnailUrl' = 'url'): Promise<Buffer> {
  const { body, headers } = await uploadFile(content);
  const response = await fetch(server.url + body[urlName], { headers });
  return Buffer.from(await response.arrayBuffer());
}

function createNoise(width: number, height: number) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}

/** Returns a PNG file whose header declares `width` and `height`. */
async function buildOversizedPng(width: number, height: number): Promise<Buffer> {
  const png = await createNoise(8, 8).png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

async function readPixel(content: Buffer, left: number, top: number): Promise<number[]> {
  return [...(await sharp(content).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

describe('a 12-megapixel photo, taken in portrait, with GPS data', () => {
  let photo: Buffer;

  // Orientation 6 turns the white left edge into the top edge.
  beforeAll(async () => {
    photo = await createNoise(3600, 3000)
      .extend({ left: 400, background: 'white' })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 10/1 0/1' } })
      .jpeg({ quality: 70 })
      .toBuffer();
  });

  test('is stored upright', async () => {
    expect(await readPixel(await uploadAndDownload(photo), 1100, 50)).toEqual([255, 255, 255]);
  });

  test('is scaled to 1600 px', async () => {
    expect(await sharp(await uploadAndDownload(photo)).metadata()).toMatchObject({ width: 1200, height: 1600 });
  });

  test('gets a 400 px thumbnail', async () => {
    const thumbnail = await uploadAndDownload(photo, 'thumbnailUrl');

    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 300, height: 400 });
  });

  test.each(['url', 'thumbnailUrl'] as const)('has no EXIF data at its %s', async (urlName) => {
    const storedImage = await uploadAndDownload(photo, urlName);

    expect(await sharp(photo).metadata()).toHaveProperty('exif');
    expect(await sharp(storedImage).metadata()).not.toHaveProperty('exif');
  });
});

test('lowers the quality of an incompressible image until it fits MAX_IMAGE_BYTES', async () => {
  const storedImage = await uploadAndDownload(await createNoise(1600, 1600).png().toBuffer());

  expect(await sharp(storedImage).metadata()).toMatchObject({ width: 1600 });
  expect(storedImage.length).toBeLessThanOrEqual(MAX_IMAGE_BYTES);
});

test.each([
  ['a WebP file', () => createNoise(40, 30).webp()],
  ['a 16-bit PNG', () => createNoise(40, 30).toColourspace('rgb16').png()],
  ['a greyscale PNG', () => createNoise(40, 30).toColourspace('b-w').png()],
  ['a CMYK JPEG', () => createNoise(40, 30).toColourspace('cmyk').jpeg()],
])('stores %s as a JPEG of the same size', async (_description, createSource) => {
  const storedImage = await uploadAndDownload(await createSource().toBuffer());

  expect(await sharp(storedImage).metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 30 });
});

test('paints transparent pixels white', async () => {
  const png = await createNoise(16, 16).ensureAlpha(0).png().toBuffer();

  expect(await readPixel(await uploadAndDownload(png), 8, 8)).toEqual([255, 255, 255]);
});

test.each([
  ['a text file sent as image/jpeg', 'UNSUPPORTED_IMAGE', async () => Buffer.from('第30回定期演奏会')],
  ['an empty file', 'UNSUPPORTED_IMAGE', async () => Buffer.alloc(0)],
  ['an SVG file', 'UNSUPPORTED_IMAGE', async () => Buffer.from('<svg width="9" height="9"></svg>')],
  [
    'a truncated JPEG',
    'DAMAGED_IMAGE',
    async () => (await createNoise(400, 300).jpeg().toBuffer()).subarray(0, 20_000),
  ],
  ['a 30,000 × 30,000 PNG', 'IMAGE_TOO_LARGE', () => buildOversizedPng(30_000, 30_000)],
  ['a 5,000 × 5,001 PNG', 'IMAGE_TOO_LARGE', () => buildOversizedPng(5000, 5001)],
  ['a 1 × 16,001 PNG', 'IMAGE_TOO_LARGE', () => buildOversizedPng(1, 16_001)],
  ['a file over MAX_UPLOAD_BYTES', 'PAYLOAD_TOO_LARGE', async () => Buffer.alloc(MAX_UPLOAD_BYTES + 1)],
])('refuses %s with %s', async (_description, expectedCode, buildContent) => {
  const { body } = await uploadFile(await buildContent());

  expect(body).toMatchObject({ code: expectedCode });
});

test('a JPEG with one byte changed is either encoded or refused with a client error', async () => {
  const jpeg = await buildJpeg();

  const property = fc.asyncProperty(fc.nat(jpeg.length - 1), fc.nat(255), async (byteIndex, value) => {
    const content = Buffer.from(jpeg).fill(value, byteIndex, byteIndex + 1);
    await encodeImage(content).catch((error) => expect(error.status).toBeLessThan(500));
  });

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
