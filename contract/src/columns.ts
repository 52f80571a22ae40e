import { oc } from '@orpc/contract';
import { Plan } from './account';
import { ArticleStatus, ArticleTitle } from './articles';
import { Cursor, Id, NoContent, Revision, Timestamp } from './fields';
import { RichText, RichTextInput } from './rich-text';
import { type } from './schema';

/** A column whose `minPlan` is `free` is an announcement. */
export const ColumnSummary = type({
  id: Id,
  title: 'string',
  minPlan: Plan,
  status: ArticleStatus,
  /** The time of the first publication. */
  publishedAt: Timestamp.or('null'),
  updatedAt: Timestamp,
});
export type ColumnSummary = typeof ColumnSummary.infer;

export const Column = ColumnSummary.merge({ body: RichText, revision: 'number' });
export type Column = typeof Column.infer;

/** `body` is null for a reader whose plan is below `minPlan` or has expired. */
export const ReaderColumn = ColumnSummary.merge({ body: RichText.or('null') });
export type ReaderColumn = typeof ReaderColumn.infer;

export const ColumnFields = type({
  /** Chosen by the client for a new column, so that a retried request cannot create a second one. */
  columnId: Id,
  /** The revision that the form was opened with, or 0 for a new column. */
  expectedRevision: Revision,
  title: ArticleTitle,
  minPlan: Plan,
  body: RichTextInput,
});
export type ColumnFields = typeof ColumnFields.infer;

export const ColumnSaveInput = ColumnFields.merge({ status: ArticleStatus });
export type ColumnSaveInput = typeof ColumnSaveInput.infer;

const ColumnReference = type({ columnId: Id });
const ColumnListInput = type({ 'cursor?': Cursor });
const ColumnPage = type({ items: ColumnSummary.array(), nextCursor: 'string | null' });

export const columnsContract = {
  list: oc.route({ method: 'GET', path: '/public/columns' }).input(ColumnListInput).output(ColumnPage),
  get: oc.route({ method: 'GET', path: '/public/columns/{columnId}' }).input(ColumnReference).output(ReaderColumn),
  getForUser: oc.route({ method: 'GET', path: '/me/columns/{columnId}' }).input(ColumnReference).output(ReaderColumn),
  listForEditor: oc.route({ method: 'GET', path: '/editor/columns' }).input(ColumnListInput).output(ColumnPage),
  getForEditor: oc.route({ method: 'GET', path: '/editor/columns/{columnId}' }).input(ColumnReference).output(Column),
  save: oc.route({ method: 'PUT', path: '/editor/columns/{columnId}' }).input(ColumnSaveInput).output(NoContent),
  delete: oc.route({ method: 'DELETE', path: '/editor/columns/{columnId}' }).input(ColumnReference).output(NoContent),
};
