import type { Column, ColumnSaveInput, ColumnSummary } from '@wind-band/contract/columns';
import type { Page } from '@wind-band/contract/fields';
import type { RichText } from '@wind-band/contract/rich-text';
import { toJsonb } from '../../database/column-types';
import type { Database } from '../../database/connection';
import { buildPage, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';

const SUMMARY_FIELDS = ['id', 'title', 'minPlan', 'status', 'publishedAt', 'updatedAt'] as const;

export async function listPublishedColumns(
  database: Database,
  cursor: string | undefined,
): Promise<Page<ColumnSummary>> {
  const columns = await database
    .selectFrom('editorialColumn')
    .select(SUMMARY_FIELDS)
    .where('status', '=', 'published')
    .where(isBelowCursor(['publishedAt', 'id'], cursor))
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .$narrowType<{ publishedAt: string }>()
    .execute();
  return buildPage(columns, (column) => [column.publishedAt, column.id]);
}

export async function listAllColumns(database: Database, cursor: string | undefined): Promise<Page<ColumnSummary>> {
  const columns = await database
    .selectFrom('editorialColumn')
    .select(SUMMARY_FIELDS)
    .where(isBelowCursor(['updatedAt', 'id'], cursor))
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(columns, (column) => [column.updatedAt, column.id]);
}

export function findColumn(database: Database, columnId: string): Promise<Column | undefined> {
  return database
    .selectFrom('editorialColumn')
    .select([...SUMMARY_FIELDS, 'revision'])
    .select((builder) => builder.ref('body').$castTo<RichText>().as('body'))
    .where('id', '=', columnId)
    .executeTakeFirst();
}

/** Returns false if `columnId` exists. */
export async function insertColumn(
  database: Database,
  { columnId, title, minPlan, body, status }: Omit<ColumnSaveInput, 'expectedRevision'>,
  updatedAt: Date,
): Promise<boolean> {
  const result = await database
    .insertInto('editorialColumn')
    .values({ id: columnId, title, minPlan, body: toJsonb(body), status, updatedAt })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

/** Returns false unless the column is at `expectedRevision`. */
export async function updateColumn(
  database: Database,
  { columnId, expectedRevision, title, minPlan, body, status }: ColumnSaveInput,
  updatedAt: Date,
): Promise<boolean> {
  const result = await database
    .updateTable('editorialColumn')
    .set({ title, minPlan, body: toJsonb(body), status, updatedAt, revision: expectedRevision + 1 })
    .where('id', '=', columnId)
    .where('revision', '=', expectedRevision)
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}

/** Returns false if the column has been published before. */
export async function recordFirstPublication(
  database: Database,
  columnId: string,
  publishedAt: Date,
): Promise<boolean> {
  const result = await database
    .updateTable('editorialColumn')
    .set({ publishedAt })
    .where('id', '=', columnId)
    .where('publishedAt', 'is', null)
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}

export async function deleteColumn(database: Database, columnId: string): Promise<void> {
  await database.deleteFrom('editorialColumn').where('id', '=', columnId).execute();
}
