import { MAX_SHEET_FILE_BYTES, SHEET_TEXT_PATH } from '@wind-band/contract/result-import';
import { Hono } from 'hono';
import { requireEditor } from '../../http/authentication';
import { limitBodySize } from '../../http/body-limit';
import type { HttpEnvironment } from '../../http/request-context';
import { readSheetFile } from './files/sheet-file';

export const resultImportPlainRoutes = new Hono<HttpEnvironment>();

resultImportPlainRoutes.post(
  SHEET_TEXT_PATH,
  async (http, next) => {
    await requireEditor(http.var.context);
    await next();
  },
  limitBodySize(MAX_SHEET_FILE_BYTES),
  async (http) => http.text(await readSheetFile(Buffer.from(await http.req.arrayBuffer()))),
);
