import { Hono } from 'hono';
import type { HttpEnvironment } from '../../http/request-context';

export const ticketsPlainRoutes = new Hono<HttpEnvironment>();
