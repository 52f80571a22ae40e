import { Id } from './fields';
import { pairPerformances } from './merge-performances';
import {
  hasSameGroups,
  MAX_GROUPS_PER_PERFORMANCE,
  MAX_PERFORMANCE_COUNT,
  PerformanceInput,
  toPerformanceInput,
  type EditablePerformance,
} from './performances';
import { type } from './schema';

export const MAX_ROW_EDIT_COUNT = 300;

/** A contributor may leave a row without a group, for the editor to link. */
const ProposedRow = PerformanceInput.merge({ groupIds: Id.array().atMostLength(MAX_GROUPS_PER_PERFORMANCE) });

/** RowChanges as it is sent and stored, with group ids in place of groups. */
export const RowChangesInput = type({
  baseRowIds: Id.array().atMostLength(MAX_PERFORMANCE_COUNT),
  edits: type({ before: ProposedRow.or('null'), after: ProposedRow.or('null') })
    .narrow(({ before, after }, context) => before !== null || after !== null || context.mustBe('an edit of a row'))
    .array()
    .atMostLength(MAX_ROW_EDIT_COUNT),
});
export type RowChangesInput = typeof RowChangesInput.infer;

type Row = EditablePerformance;
export type RowField = Exclude<keyof Row, 'id'>;

/** `before` is null for an added row and `after` is null for a removed one. */
export interface RowEdit {
  before: Row | null;
  after: Row | null;
}

/** Edits to a competition's rows, and the ids of the rows that their author saw. */
export interface RowChanges {
  baseRowIds: string[];
  edits: RowEdit[];
}

/** Every field of a row, in sets whose values only make sense together. */
export const ROW_FIELD_SETS: RowField[][] = [
  ['award', 'awardLabel', 'representative', 'runnerUp'],
  ['groups', 'groupName'],
  ['order', 'blockLabel'],
  ['requiredPieceNumber', 'requiredPiece'],
  ['freePiece', 'composer', 'arranger'],
  ['instrumentation'],
];

export function hasSameValue(left: Row, right: Row, field: RowField): boolean {
  if (field === 'groups') return hasSameGroups(toPerformanceInput(left), toPerformanceInput(right));
  return left[field] === right[field];
}

export function isSameRow(left: Row, right: Row): boolean {
  return ROW_FIELD_SETS.flat().every((field) => hasSameValue(left, right, field));
}

/** Lists the added and changed rows in the sequence of `editedRows`, then the removed rows. */
export function listRowEdits(baseRows: Row[], editedRows: Row[]): RowEdit[] {
  const baseRowsById = new Map(baseRows.map((row) => [row.id, row]));
  const keptIds = new Set(editedRows.map((row) => row.id));
  return [
    ...editedRows
      .map((after) => ({ before: baseRowsById.get(after.id) ?? null, after }))
      .filter(({ before, after }) => before === null || !isSameRow(before, after)),
    ...baseRows.filter((row) => !keptIds.has(row.id)).map((before) => ({ before, after: null })),
  ];
}

export function buildRowChanges(baseRows: Row[], editedRows: Row[]): RowChanges {
  return { baseRowIds: baseRows.flatMap((row) => row.id ?? []), edits: listRowEdits(baseRows, editedRows) };
}

export function buildRowChangesInput(baseRows: Row[], editedRows: Row[]): RowChangesInput {
  const { baseRowIds, edits } = buildRowChanges(baseRows, editedRows);
  return {
    baseRowIds,
    edits: edits.map(({ before, after }) => ({
      before: before && toPerformanceInput(before),
      after: after && toPerformanceInput(after),
    })),
  };
}

/**
 * Gives each edit the row of `currentRows` that it concerns, if there is one. An added row has one if someone else
 * has added the same performance since.
 */
export function locateRowEdits(currentRows: Row[], { baseRowIds, edits }: RowChanges): (RowEdit & { current?: Row })[] {
  const currentRowsById = new Map(currentRows.map((row) => [row.id, row]));
  const unseenRows = currentRows.filter((row) => row.id !== null && !baseRowIds.includes(row.id));
  const addedRows = edits.flatMap(({ before, after }) => (before === null && after !== null ? [after] : []));
  const counterparts = new Map<Row | null, Row>();
  for (const [unseenRow, addedRow] of pairPerformances(unseenRows, addedRows)) counterparts.set(addedRow, unseenRow);

  return edits.map((edit) => ({
    ...edit,
    current: edit.before === null ? counterparts.get(edit.after) : currentRowsById.get(edit.before.id),
  }));
}
