import { FLYER_FILE_PATH, FlyerDesign } from '@wind-band/contract/flyer-generator';
import { type } from '@wind-band/contract/schema';
import { Hono } from 'hono';
import { ApiError } from '../../http/api-error';
import { requireUser } from '../../http/authentication';
import { limitBodySize } from '../../http/body-limit';
import { createDownloadResponse } from '../../http/download';
import type { HttpEnvironment } from '../../http/request-context';
import { createPrintFile } from './service';

const MAX_BODY_BYTES = 64 * 1024;

const parseFlyerDesign = type('string.json.parse').to(FlyerDesign);

export const flyerGeneratorPlainRoutes = new Hono<HttpEnvironment>();

flyerGeneratorPlainRoutes.post(FLYER_FILE_PATH, limitBodySize(MAX_BODY_BYTES), async (http) => {
  const context = { ...http.var.context, user: await requireUser(http.var.context) };
  const input = parseFlyerDesign(await http.req.text());
  if (input instanceof type.errors) throw new ApiError('INVALID_INPUT', input.summary);

  return createDownloadResponse(await createPrintFile(context, input), 'image/jpeg');
});
