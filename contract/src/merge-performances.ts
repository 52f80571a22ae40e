import type { EditablePerformance, Outcome } from './performances';

type Row = EditablePerformance;
type PairingRule = (stored: Row, incoming: Row) => boolean;

const KANJI_DIGITS = '〇一二三四五六七八九';
const INSTRUMENT_INITIALS: Record<string, string> = { F: 'フ', C: 'ク', S: 'サ', P: '打', B: '金', W: '木' };

/** Returns one key for the spellings of an ensemble: クラリネット四重奏, ク四 and Cl.4 all give ク4. */
export function getInstrumentationKey(instrumentation: string): string {
  const text = instrumentation.normalize('NFKC').toUpperCase();
  const playerCount = /\d+/.exec(text)?.[0] ?? [...KANJI_DIGITS].findIndex((digit) => text.includes(digit));
  return `${INSTRUMENT_INITIALS[text.charAt(0)] ?? text.charAt(0)}${playerCount}`;
}

function isSameBand(stored: Row, incoming: Row): boolean {
  if (incoming.groups.length === 0) return stored.groupName === incoming.groupName;
  return stored.groups.some(({ id }) => incoming.groups.some((group) => group.id === id));
}

function hasSamePosition(stored: Row, incoming: Row): boolean {
  const isSameBlock = incoming.blockLabel === null || stored.blockLabel === incoming.blockLabel;
  return isSameBlock && incoming.order !== null && stored.order === incoming.order;
}

function hasSameInstrumentation(stored: Row, incoming: Row): boolean {
  if (stored.instrumentation === null || incoming.instrumentation === null) return false;
  return getInstrumentationKey(stored.instrumentation) === getInstrumentationKey(incoming.instrumentation);
}

function lacksInstrumentation(stored: Row, incoming: Row): boolean {
  return stored.instrumentation === null || incoming.instrumentation === null;
}

/** One band can enter several times, so its rows are told apart by these rules, the most specific first. */
const PAIRING_RULES: PairingRule[] = [
  (stored, incoming) => hasSamePosition(stored, incoming) && hasSameInstrumentation(stored, incoming),
  hasSameInstrumentation,
  hasSamePosition,
  (stored, incoming) => lacksInstrumentation(stored, incoming) && stored.groupName === incoming.groupName,
  lacksInstrumentation,
];

/** Maps stored rows to the incoming rows that describe the same performance. A rule pairs only one with one. */
export function pairPerformances<Incoming extends Row>(
  storedRows: Row[],
  incomingRows: Incoming[],
): Map<Row, Incoming> {
  const pairs = new Map<Row, Incoming>();
  let openPairs = storedRows.flatMap((stored) =>
    incomingRows.filter((incoming) => isSameBand(stored, incoming)).map((incoming) => ({ stored, incoming })),
  );

  for (const rule of PAIRING_RULES) {
    const matches = openPairs.filter(({ stored, incoming }) => rule(stored, incoming));
    const matchCounts = new Map<Row, number>();
    for (const row of matches.flatMap(({ stored, incoming }) => [...new Set([stored, incoming])])) {
      matchCounts.set(row, (matchCounts.get(row) ?? 0) + 1);
    }
    for (const { stored, incoming } of matches) {
      if (matchCounts.get(stored) === 1 && matchCounts.get(incoming) === 1) pairs.set(stored, incoming);
    }
    const pairedRows = new Set(pairs.values());
    openPairs = openPairs.filter(({ stored, incoming }) => !pairs.has(stored) && !pairedRows.has(incoming));
  }
  return pairs;
}

/** A row with an award replaces the stored outcome. A program or a list of advancing bands only adds to it. */
function mergeOutcome(stored: Outcome, incoming: Outcome): Outcome {
  const { award, awardLabel, representative, runnerUp } = incoming;
  const hasAward = awardLabel !== null || (award !== 'pending' && award !== 'none');
  if (hasAward) return { award, awardLabel, representative, runnerUp };
  return {
    award: stored.award === 'pending' ? award : stored.award,
    awardLabel: stored.awardLabel,
    representative: representative || stored.representative,
    runnerUp: runnerUp || (stored.runnerUp && !representative),
  };
}

function mergeRow(stored: Row, incoming: Row): Row {
  const hasNewGroup = incoming.groups.some(({ id }) => !stored.groups.some((group) => group.id === id));
  const requiredPieceNumber = incoming.requiredPieceNumber ?? stored.requiredPieceNumber;
  const isSameRequiredPiece = [null, requiredPieceNumber].includes(stored.requiredPieceNumber);
  return {
    ...mergeOutcome(stored, incoming),
    id: stored.id,
    groups: hasNewGroup ? incoming.groups : stored.groups,
    groupName: hasNewGroup ? incoming.groupName : stored.groupName,
    order: incoming.order ?? stored.order,
    blockLabel: incoming.blockLabel ?? stored.blockLabel,
    requiredPieceNumber,
    requiredPiece: incoming.requiredPiece ?? (isSameRequiredPiece ? stored.requiredPiece : null),
    freePiece: incoming.freePiece ?? stored.freePiece,
    composer: incoming.composer ?? stored.composer,
    arranger: incoming.arranger ?? stored.arranger,
    instrumentation: hasSameInstrumentation(stored, incoming)
      ? stored.instrumentation
      : (incoming.instrumentation ?? stored.instrumentation),
  };
}

/**
 * Merges the rows of a sheet into a competition's rows. A stored row keeps its id and whatever the sheet does not
 * give; no stored row is removed; incoming rows without a counterpart are appended with id null.
 */
export function mergePerformances(storedRows: Row[], incomingRows: Row[]): Row[] {
  const pairs = pairPerformances(storedRows, incomingRows);
  const pairedRows = new Set(pairs.values());
  const mergedRows = storedRows.map((stored) => {
    const incoming = pairs.get(stored);
    return incoming === undefined ? stored : mergeRow(stored, incoming);
  });
  return [...mergedRows, ...incomingRows.filter((row) => !pairedRows.has(row)).map((row) => ({ ...row, id: null }))];
}
