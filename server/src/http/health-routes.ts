import { Hono } from 'hono';
import { sql } from 'kysely';
import type { HttpEnvironment } from './request-context';

export const healthRoutes = new Hono<HttpEnvironment>();

healthRoutes.get('/health', (http) => http.json({ status: 'ok' }));

healthRoutes.get('/ready', async (http) => {
  await sql`select`.execute(http.var.context.database);
  return http.json({ status: 'ok' });
});
