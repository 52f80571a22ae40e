import type { Image } from '@wind-band/contract/media';
import { storeImage } from '@wind-band/server/features/media/service';
import sharp from 'sharp';
import type { TestServer } from '../server/test-server';

export function buildJpeg({ width = 60, height = 80 } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } })
    .jpeg()
    .toBuffer();
}

/** Stores an upload of `owner` that nothing refers to yet. */
export async function createImage(server: TestServer, owner: { id: string }): Promise<Image> {
  return storeImage(server.context, owner.id, await buildJpeg());
}

/** Returns the HTTP status with which the server answers a request for `image`, signed out unless `user` is given. */
export async function fetchImageStatus(server: TestServer, image: Image, user?: { token: string }): Promise<number> {
  const headers = user === undefined ? {} : { authorization: `Bearer ${user.token}` };
  const response = await fetch(server.url + image.url, { method: 'HEAD', headers });
  return response.status;
}
