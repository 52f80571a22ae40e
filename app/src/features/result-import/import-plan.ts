import { hasSource, type Competition, type CompetitionSaveInput } from '@wind-band/contract/competitions';
import { mergePerformances } from '@wind-band/contract/merge-performances';
import { PerformanceFields, toPerformanceInput } from '@wind-band/contract/performances';
import type { EventFields, ImportInput, SheetRow } from '@wind-band/contract/result-import';
import { getRowKey, type DivisionValues, type ImportFormValues } from './form-values';
import { hasChosenGroups } from './row-edits';

/** One competition that publishing creates or changes. */
export interface DivisionPlan {
  divisionIndex: number;
  division: DivisionValues;
  rows: SheetRow[];
  /** The stored competitions with this date, area and division. */
  mergeTargets: Competition[];
  /** Undefined if a new competition is created. */
  mergeTarget: Competition | undefined;
}

/** The districts of a prefecture can share date, area and division, so there a name or a group must agree too. */
function isSameEvent(competition: Competition, values: ImportFormValues, rows: SheetRow[]): boolean {
  const groupIds = new Set(rows.flatMap((row) => row.groups.map((group) => group.id)));
  const hasSharedGroup = competition.performances.some((row) => row.groups.some((group) => groupIds.has(group.id)));
  return (
    hasSharedGroup ||
    competition.name === values.name ||
    (competition.level === values.level && values.level !== 'district')
  );
}

/** Divisions to which the editor gave the same name and date become one competition. */
export function planDivisions(values: ImportFormValues, mergeTargetsByDivision: Competition[][]): DivisionPlan[] {
  const { divisions } = values;
  const editedKeys = divisions.map(getRowKey);
  const getEditedKey = (row: SheetRow): string | undefined =>
    editedKeys[divisions.findIndex(({ rowKey }) => rowKey === getRowKey(row))] ?? editedKeys[0];

  return divisions.flatMap((division, divisionIndex) => {
    const rows = values.rows.filter((row) => getEditedKey(row) === getRowKey(division));
    if (rows.length === 0 || editedKeys.indexOf(getRowKey(division)) < divisionIndex) return [];

    const mergeTargets = mergeTargetsByDivision[divisionIndex] ?? [];
    const mergeTarget =
      mergeTargets.find(({ id }) => id === division.chosenCompetitionId) ??
      mergeTargets.find((competition) => isSameEvent(competition, values, rows));
    const isNewChosen = division.chosenCompetitionId === division.newCompetitionId;
    return { divisionIndex, division, rows, mergeTargets, mergeTarget: isNewChosen ? undefined : mergeTarget };
  });
}

/** A stored competition keeps its details, except those that it lacks or that the editor changed in the form. */
export function getEventFields(values: ImportFormValues, mergeTarget: Competition | undefined): EventFields {
  const stored = mergeTarget ?? values;
  const pickValue = <Name extends keyof EventFields>(name: Name): EventFields[Name] =>
    String(values[name]) === String(values.reading?.prefill[name]) ? stored[name] : values[name];
  return {
    name: pickValue('name'),
    category: pickValue('category'),
    level: pickValue('level'),
    prefectures: pickValue('prefectures'),
    venue: pickValue('venue') || values.venue,
    sourceNote: hasSource(stored) ? pickValue('sourceNote') : values.sourceNote,
    sourceUrl: hasSource(stored) ? pickValue('sourceUrl') : values.sourceUrl,
  };
}

function toSaveInput(values: ImportFormValues, { division, rows, mergeTarget }: DivisionPlan): CompetitionSaveInput {
  const sheetRows = rows.map((row) => ({ ...PerformanceFields.assert(row), id: null, groups: row.groups }));
  return {
    ...getEventFields(values, mergeTarget),
    competitionId: mergeTarget?.id ?? division.newCompetitionId,
    expectedRevision: mergeTarget?.revision ?? 0,
    status: 'published',
    division: mergeTarget?.division ?? division.division,
    date: division.date,
    performances: mergePerformances(mergeTarget?.performances ?? [], sheetRows).map(toPerformanceInput),
  };
}

export function buildImportInput(values: ImportFormValues, mergeTargetsByDivision: Competition[][]): ImportInput {
  const chosenRows = values.rows.filter((row) => hasChosenGroups(row) && row.groups.length === 1);
  return {
    competitions: planDivisions(values, mergeTargetsByDivision).map((plan) => toSaveInput(values, plan)),
    aliases: chosenRows.flatMap((row) => row.groups.map((group) => ({ name: row.groupName, groupId: group.id }))),
  };
}
