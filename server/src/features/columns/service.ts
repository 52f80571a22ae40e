import type { Column, ColumnSaveInput, ReaderColumn } from '@wind-band/contract/columns';
import { hasPlan } from '@wind-band/contract/plans';
import type { ServerContext, UserContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { enqueueJob } from '../../jobs/job';
import { requireRetry } from '../articles/stale-save';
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

export async function saveColumn({ database, clock }: ServerContext, input: ColumnSaveInput): Promise<void> {
  const { columnId, expectedRevision, ...content } = input;
  const currentTime = clock.getCurrentTime();

  await database.transaction().execute(async (transaction) => {
    const writeColumn = expectedRevision === 0 ? insertColumn : updateColumn;
    if (!(await writeColumn(transaction, input, currentTime))) {
      return requireRetry(await getColumn(transaction, columnId), content, expectedRevision);
    }

    if (content.status === 'published' && (await recordFirstPublication(transaction, columnId, currentTime))) {
      await enqueueJob(transaction, columnPushJobs.fanOut, { columnId });
    }
  });
}
