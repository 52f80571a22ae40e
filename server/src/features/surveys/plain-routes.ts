import { Hono } from 'hono';
import type { HttpEnvironment } from '../../http/request-context';

export const surveysPlainRoutes = new Hono<HttpEnvironment>();
