import { Id } from '@wind-band/contract/fields';
import { MAX_UPLOAD_BYTES, MEDIA_PATH } from '@wind-band/contract/media';
import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';
import { requireUser } from '../../http/authentication';
import { limitBodySize } from '../../http/body-limit';
import { HOUR_SECONDS, type RateLimit } from '../../http/rate-limiter';
import type { HttpEnvironment } from '../../http/request-context';
import { parsePathParameter } from '../../web/page-routes';
import { IMAGE_VARIANTS, readImageFile } from './files';
import { requireReadableImage, storeImage } from './service';

const UPLOADS_PER_USER: RateLimit = { name: 'uploads_per_user', maxCount: 100, windowSeconds: HOUR_SECONDS };

// Runs before limitBodySize, which buffers a body that has no Content-Length.
const requireUploader = createMiddleware<HttpEnvironment & { Variables: { userId: string } }>(async (http, next) => {
  const user = await requireUser(http.var.context);
  await http.var.context.rateLimiter.consume(UPLOADS_PER_USER, user.id);
  http.set('userId', user.id);
  await next();
});

export const mediaPlainRoutes = new Hono<HttpEnvironment>();

mediaPlainRoutes.post(MEDIA_PATH, requireUploader, limitBodySize(MAX_UPLOAD_BYTES), async (http) => {
  const content = Buffer.from(await http.req.arrayBuffer());
  return http.json(await storeImage(http.var.context, http.var.userId, content));
});

for (const variant of IMAGE_VARIANTS) {
  mediaPlainRoutes.get(`${MEDIA_PATH}/:mediaId/${variant}.jpg`, async (http) => {
    const mediaId = parsePathParameter(Id, http.req.param('mediaId'));
    const { isPublic } = await requireReadableImage(http.var.context, mediaId);

    // no-cache makes a CDN revalidate each request, so that a withdrawal takes effect at once.
    const headers = {
      'content-type': 'image/jpeg',
      'x-content-type-options': 'nosniff',
      'cache-control': isPublic ? 'public, no-cache' : 'private, no-store',
      etag: `"${mediaId}"`,
    };
    if (http.req.header('if-none-match') === headers.etag) return new Response(null, { status: 304, headers });
    return new Response(await readImageFile(http.var.context.config, mediaId, variant), { headers });
  });
}
