import { FLYER_FILE_PATH, FlyerInput } from '@wind-band/contract/flyer-generator';
import { type } from '@wind-band/contract/schema';
import { Hono } from 'hono';
import { ApiError } from '../../http/api-error';
import { requireUser } from '../../http/authentication';
import { limitBodySize } from '../../http/body-limit';
import type { HttpEnvironment } from '../../http/request-context';
import { createPrintFile } from './service';

const MAX_BODY_BYTES = 64 * 1024;

const parseFlyerInput = type('string.json.parse').to(FlyerInput);

export const flyerGeneratorPlainRoutes = new Hono<HttpEnvironment>();

flyerGeneratorPlainRoutes.post(FLYER_FILE_PATH, limitBodySize(MAX_BODY_BYTES), async (http) => {
  const user = await requireUser(http.var.context);
  const input = parseFlyerInput(await http.req.text());
  if (input instanceof type.errors) throw new ApiError('INVALID_INPUT', input.summary);

  return new Response(await createPrintFile({ ...http.var.context, user }, input), {
    headers: { 'content-type': 'image/jpeg', 'cache-control': 'private, no-store' },
  });
});
