import { Id, NullableInteger, NullableText } from './fields';
import { GroupName, GroupSummary } from './groups';
import { type } from './schema';

export const MAX_PERFORMANCE_COUNT = 2000;
export const MAX_GROUPS_PER_PERFORMANCE = 20;
export const MAX_ORDER = 9999;
export const MAX_REQUIRED_PIECE_NUMBER = 5;
export const MAX_PIECE_TEXT_LENGTH = 300;
export const MAX_LABEL_LENGTH = 100;

export const AWARDS = ['gold', 'silver', 'bronze', 'none', 'pending'] as const;
export const Award = type.enumerated(...AWARDS);
export type Award = typeof Award.infer;

/** What the jury decided about one performance. */
export const Outcome = type({
  award: Award,
  /** An award or status other than gold, silver and bronze, as printed: 優秀賞, 朝日賞, 失格. */
  awardLabel: 'string | null',
  /** True if the group advances to the next level. */
  representative: 'boolean',
  runnerUp: 'boolean',
});
export type Outcome = typeof Outcome.infer;

/** The columns of one row of a result sheet. */
export const PerformanceFields = Outcome.merge({
  order: 'number | null',
  blockLabel: 'string | null',
  /** The name as printed, which can differ from the names of the linked groups. */
  groupName: 'string',
  requiredPieceNumber: 'number | null',
  requiredPiece: 'string | null',
  freePiece: 'string | null',
  composer: 'string | null',
  arranger: 'string | null',
  instrumentation: 'string | null',
});
export type PerformanceFields = typeof PerformanceFields.infer;

export const PERFORMANCE_FIELD_NAMES = PerformanceFields.props.map((property) => property.key);

/** What a row holds before anything but its group is known. */
export const BLANK_PERFORMANCE_FIELDS: Omit<PerformanceFields, 'groupName'> = {
  order: null,
  blockLabel: null,
  award: 'pending',
  awardLabel: null,
  representative: false,
  runnerUp: false,
  requiredPieceNumber: null,
  requiredPiece: null,
  freePiece: null,
  composer: null,
  arranger: null,
  instrumentation: null,
};

export const Performance = PerformanceFields.merge({ id: Id, groups: GroupSummary.array() });
export type Performance = typeof Performance.infer;

const Label = NullableText.to(`string <= ${MAX_LABEL_LENGTH} | null`);
const PieceText = NullableText.to(`string <= ${MAX_PIECE_TEXT_LENGTH} | null`);

export const PerformanceInput = type({
  /** Null for a new row. */
  id: Id.or('null'),
  groupIds: Id.array().atLeastLength(1).atMostLength(MAX_GROUPS_PER_PERFORMANCE),
  order: NullableInteger.to(`1 <= number.integer <= ${MAX_ORDER} | null`),
  blockLabel: Label,
  groupName: GroupName,
  award: Award,
  awardLabel: Label,
  representative: 'boolean',
  runnerUp: 'boolean',
  requiredPieceNumber: NullableInteger.to(`1 <= number.integer <= ${MAX_REQUIRED_PIECE_NUMBER} | null`),
  requiredPiece: PieceText,
  freePiece: PieceText,
  composer: PieceText,
  arranger: PieceText,
  instrumentation: Label,
});
export type PerformanceInput = typeof PerformanceInput.infer;

/** A row as the editor's screens hold it: saved (with an id) or new, with its groups' names at hand. */
export type EditablePerformance = PerformanceFields & { id: string | null; groups: GroupSummary[] };

export function toPerformanceInput({ groups, ...fields }: EditablePerformance): PerformanceInput {
  return { ...fields, groupIds: groups.map((group) => group.id) };
}

export function hasSameGroups(left: { groupIds: string[] }, right: { groupIds: string[] }): boolean {
  return left.groupIds.length === right.groupIds.length && left.groupIds.every((id) => right.groupIds.includes(id));
}

/** Returns the Roman numeral under which a required piece is printed: Ⅲ for 3. */
export function formatRequiredPieceNumber(requiredPieceNumber: number): string {
  return 'ⅠⅡⅢⅣⅤ'.charAt(requiredPieceNumber - 1);
}

/** Sorts by block, then by order. 前半 precedes 後半; other blocks and rows without an order keep their sequence. */
export function sortPerformances<Row extends Pick<PerformanceFields, 'blockLabel' | 'order'>>(rows: Row[]): Row[] {
  const blockLabels = [...new Set(rows.map((row) => row.blockLabel))];
  if (blockLabels.length === 2 && blockLabels[1]?.includes('前半') && blockLabels[0]?.includes('後半')) {
    blockLabels.reverse();
  }
  const getOrder = (row: Row): number => row.order ?? MAX_ORDER + 1;
  return blockLabels.flatMap((blockLabel) =>
    rows.filter((row) => row.blockLabel === blockLabel).sort((left, right) => getOrder(left) - getOrder(right)),
  );
}
