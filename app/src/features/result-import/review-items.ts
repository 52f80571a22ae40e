import type { RowWarning, SheetLineError, SheetRow } from '@wind-band/contract/result-import';

/** A batch precedes the lines that share an error, or the rows that share their warnings, and clears them together. */
export type ReviewItem =
  | { kind: 'flaggedRow' | 'batchedRow' | 'readyRow'; row: SheetRow }
  | { kind: 'error'; error: SheetLineError }
  | { kind: 'errorBatch'; errors: SheetLineError[] }
  | { kind: 'warningBatch'; warnings: RowWarning[]; rows: SheetRow[] };

function needsAttention(row: SheetRow): boolean {
  return row.groups.length === 0 || row.warnings.length > 0;
}

/** Returns the errors for which no row has been added. */
function listOpenErrors(errors: SheetLineError[], rows: SheetRow[]): SheetLineError[] {
  const rowKeys = new Set(rows.map((row) => `${row.lineNumber}:${row.sourceText}`));
  return errors.filter((error) => !rowKeys.has(`${error.lineNumber}:${error.text}`));
}

export function countAttentionItems(rows: SheetRow[], errors: SheetLineError[]): number {
  return rows.filter(needsAttention).length + listOpenErrors(errors, rows).length;
}

/** The smallest batch comes first, so that a rare problem is not hidden below a common one. */
function splitIntoBatches<Item>(items: Item[], getKey: (item: Item) => string): Item[][] {
  return [...new Set(items.map(getKey))]
    .map((key) => items.filter((item) => getKey(item) === key))
    .sort((left, right) => left.length - right.length);
}

function listErrorItems(errors: SheetLineError[]): ReviewItem[] {
  const items = errors.map((error): ReviewItem => ({ kind: 'error', error }));
  return errors.length === 1 ? items : [{ kind: 'errorBatch', errors }, ...items];
}

function listWarningItems(rows: SheetRow[]): ReviewItem[] {
  if (rows.length === 1) return rows.map((row) => ({ kind: 'flaggedRow', row }));
  return [
    { kind: 'warningBatch', warnings: rows[0]?.warnings ?? [], rows },
    ...rows.map((row): ReviewItem => ({ kind: 'batchedRow', row })),
  ];
}

/** Lists what blocks publishing first: rows without a group, unread lines, rows with a warning, then the other rows. */
export function listReviewItems(rows: SheetRow[], errors: SheetLineError[]): ReviewItem[] {
  const warnedRows = rows.filter((row) => row.groups.length > 0 && row.warnings.length > 0);
  return [
    ...rows.filter((row) => row.groups.length === 0).map((row): ReviewItem => ({ kind: 'flaggedRow', row })),
    ...splitIntoBatches(listOpenErrors(errors, rows), (error) => error.code).flatMap(listErrorItems),
    ...splitIntoBatches(warnedRows, (row) => row.warnings.join()).flatMap(listWarningItems),
    ...rows.filter((row) => !needsAttention(row)).map((row): ReviewItem => ({ kind: 'readyRow', row })),
  ];
}
