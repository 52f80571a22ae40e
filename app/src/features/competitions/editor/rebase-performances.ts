import type { EditablePerformance, Performance } from '@wind-band/contract/performances';

function isSameEntry(left: EditablePerformance, right: Performance): boolean {
  return left.groupName === right.groupName && left.instrumentation === right.instrumentation;
}

/**
 * Gives `rows` ids that are valid in the latest revision. A row that both editors added takes the saved row's id, so
 * that its followers are not notified twice; a row that the other editor deleted becomes a new one.
 */
export function rebasePerformances(rows: EditablePerformance[], latestRows: Performance[]): EditablePerformance[] {
  const unclaimedRows = new Set(latestRows.filter((latestRow) => !rows.some((row) => row.id === latestRow.id)));

  return rows.map((row) => {
    if (latestRows.some((latestRow) => latestRow.id === row.id)) return row;
    const savedRow = [...unclaimedRows].find((latestRow) => isSameEntry(row, latestRow));
    if (savedRow !== undefined) unclaimedRows.delete(savedRow);
    return { ...row, id: savedRow?.id ?? null };
  });
}
