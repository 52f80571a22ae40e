import { isDeepStrictEqual } from 'node:util';
import type { Column, ColumnSaveInput, ReaderColumn } from '@wind-band/contract/columns';
import { hasPlan } from '@wind-band/contract/plans';
import type { ServerContext, UserContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { enqueueJob } from '../../jobs/job';
import { columnPushJobs } from './jobs';
import { findColumn, insertColumn, recordFirstPublication, updateColumn } from './queries';

async function getPublishedColumn(database: Database, columnId: string): Promise<Column> {
  const column = await findColumn(database, columnId);
  if (column?.status !== 'published') throw new ApiError('NOT_FOUND', `columnId=${columnId} is not published`);
  return column;
}

export async function getPublicColumn({ database }: ServerContext, columnId: string): Promise<ReaderColumn> {
  const column = await getPublishedColumn(database, columnId);
  return column.minPlan === 'free' ? column : { ...column, body: null };
}

export async function getColumnForUser(
  { database, clock, user }: UserContext,
  columnId: string,
): Promise<ReaderColumn> {
  const column = await getPublishedColumn(database, columnId);
  const canRead = user.isEditor || hasPlan(user, column.minPlan, clock.getCurrentTime());
  return canRead ? column : { ...column, body: null };
}

export async function getColumn(database: Database, columnId: string): Promise<Column> {
  const column = await findColumn(database, columnId);
  if (column === undefined) throw new ApiError('NOT_FOUND', `columnId=${columnId} does not exist`);
  return column;
}

/** Throws STALE_POST unless `input` is a retry: a save whose content is already stored. */
async function requireRetry(database: Database, input: ColumnSaveInput): Promise<void> {
  const { columnId, expectedRevision, ...content } = input;
  const { revision, title, minPlan, body, status } = await getColumn(database, columnId);
  if (!isDeepStrictEqual(content, { title, minPlan, body, status })) {
    throw new ApiError('STALE_POST', `columnId=${columnId} has revision=${revision}, expected ${expectedRevision}`);
  }
}

export async function saveColumn({ database, clock }: ServerContext, input: ColumnSaveInput): Promise<void> {
  const { columnId, expectedRevision, status } = input;
  const currentTime = clock.getCurrentTime();

  await database.transaction().execute(async (transaction) => {
    const writeColumn = expectedRevision === 0 ? insertColumn : updateColumn;
    if (!(await writeColumn(transaction, input, currentTime))) return requireRetry(transaction, input);

    if (status === 'published' && (await recordFirstPublication(transaction, columnId, currentTime))) {
      await enqueueJob(transaction, columnPushJobs.fanOut, { columnId });
    }
  });
}
