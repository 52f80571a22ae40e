import { BLANK_PERFORMANCE_FIELDS, type EditablePerformance } from './performances';
import {
  hasSameValue,
  isSameRow,
  locateRowEdits,
  ROW_FIELD_SETS,
  type RowChanges,
  type RowEdit,
  type RowField,
} from './row-changes';

type Row = EditablePerformance;

interface AppliedChanges {
  rows: Row[];
  /** The edits that were not applied, each from the resulting row to what its author proposed. */
  conflicts: RowEdit[];
}

function copyFields(target: Row, source: Row, fields: RowField[]): Row {
  return { ...target, ...Object.fromEntries(fields.map((field) => [field, source[field]])) };
}

function mergeRow(current: Row, before: Row, after: Row): { row: Row; conflict: RowEdit | null } {
  const listEditedFields = (fields: RowField[]): RowField[] =>
    fields.filter((field) => !hasSameValue(before, after, field));
  const hasConflict = (field: RowField): boolean =>
    !hasSameValue(current, before, field) && !hasSameValue(current, after, field);

  const editedSets = ROW_FIELD_SETS.map(listEditedFields);
  const appliedFields = editedSets.filter((fields) => !fields.some(hasConflict)).flat();
  const skippedFields = editedSets.filter((fields) => fields.some(hasConflict)).flat();
  const row = copyFields(current, after, appliedFields);
  return {
    row,
    conflict: skippedFields.length === 0 ? null : { before: row, after: copyFields(row, after, skippedFields) },
  };
}

/** A three-way merge: applies `changes` to `currentRows`, except where that would undo a later change. */
export function applyRowChanges(currentRows: Row[], changes: RowChanges): AppliedChanges {
  const rowsById = new Map(currentRows.map((row) => [row.id, row]));
  const addedRows: Row[] = [];
  const conflicts: RowEdit[] = [];

  for (const { before, after, current } of locateRowEdits(currentRows, changes)) {
    if (after === null) {
      if (before === null || current === undefined) continue;
      if (isSameRow(before, current)) rowsById.delete(current.id);
      else conflicts.push({ before: current, after: null });
    } else if (current === undefined) {
      if (before === null) addedRows.push({ ...after, id: null });
      else conflicts.push({ before: null, after: { ...after, id: null } });
    } else {
      const blankRow = { ...current, ...BLANK_PERFORMANCE_FIELDS, groups: after.groups, groupName: after.groupName };
      const { row, conflict } = mergeRow(current, before ?? blankRow, after);
      rowsById.set(current.id, row);
      if (conflict !== null) conflicts.push(conflict);
    }
  }
  return { rows: [...rowsById.values(), ...addedRows], conflicts };
}
