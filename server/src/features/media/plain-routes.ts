import { Hono } from 'hono';
import type { HttpEnvironment } from '../../http/request-context';

export const mediaPlainRoutes = new Hono<HttpEnvironment>();
