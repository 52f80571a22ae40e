import { PAYMENT_CALLBACK_PATH } from '@wind-band/contract/plans';
import { API_PREFIX } from '@wind-band/contract/route';
import { Hono } from 'hono';
import { limitBodySize } from '../../http/body-limit';
import type { HttpEnvironment } from '../../http/request-context';
import { receiveCallback } from './service';

const MAX_CALLBACK_BODY_BYTES = 256 * 1024;

export const plansPlainRoutes = new Hono<HttpEnvironment>();

plansPlainRoutes.post(API_PREFIX + PAYMENT_CALLBACK_PATH, limitBodySize(MAX_CALLBACK_BODY_BYTES), async (http) => {
  await receiveCallback(http.var.context, http.req.header('authorization') ?? '', await http.req.text());
  // RevenueCat retries after any status other than 200.
  return http.body(null, 200);
});
