import { createHash } from 'node:crypto';
import type { CompetitionFields } from '@wind-band/contract/competitions';
import type { Group } from '@wind-band/contract/groups';
import type { Award, PerformanceInput } from '@wind-band/contract/performances';
import { getSchoolYear } from '@wind-band/contract/tokyo-time';
import { FEATURED_GROUP_NAME } from './groups';

const REQUIRED_PIECES = ['行進曲「朝の港」', '風わたる丘の前奏曲', 'マーチ「若葉のころ」', '吹奏楽のための断章'];
const FREE_PIECES = [
  ['交響詩「潮騒の記憶」', '水無瀬 奏'],
  ['星降る谷の伝説', '高遠 律'],
  ['バレエ音楽「硝子の森」より', 'L.ヴァレンティ'],
  ['吹奏楽のための三つの祭礼', '鳴海 宗一'],
  ['歌劇「北の灯台守」セレクション', 'E.リンドホルム'],
  ['暁の翼 ～ウインドオーケストラのために', '白石 響子'],
  ['交響曲第2番より 第4楽章', 'R.ハートウェル'],
];
const ENSEMBLE_PIECES = [
  ['三つの小さな舞曲', '白石 響子', '木管三重奏'],
  ['黄昏のファンファーレ', '鳴海 宗一', '金管八重奏'],
  ['水鏡', '水無瀬 奏', 'クラリネット四重奏'],
  ['鼓動の環', '高遠 律', '打楽器六重奏'],
];

/** Returns a number from 0 to 1 that depends only on `seedParts`, so that every start creates the same data. */
function hashToFraction(...seedParts: unknown[]): number {
  return createHash('sha256').update(seedParts.join()).digest().readUInt32BE() / 2 ** 32;
}

function getAward(rankFraction: number): Award {
  if (rankFraction < 0.5) return 'gold';
  return rankFraction < 0.8 ? 'silver' : 'bronze';
}

type Pieces = Pick<
  PerformanceInput,
  'requiredPieceNumber' | 'requiredPiece' | 'freePiece' | 'composer' | 'instrumentation'
>;

function choosePieces({ category, date }: CompetitionFields, group: Group): Pieces {
  const year = getSchoolYear(date);
  const pieces = category === 'ensemble' ? ENSEMBLE_PIECES : FREE_PIECES;
  const [freePiece = null, composer = null, instrumentation = null] =
    pieces[Math.floor(hashToFraction(group.name, year, category) * pieces.length)] ?? [];
  const requiredPieceNumber =
    category === 'concours' ? Math.floor(hashToFraction(year, group.name) * REQUIRED_PIECES.length) + 1 : null;
  const requiredPiece = REQUIRED_PIECES[(requiredPieceNumber ?? 0) - 1] ?? null;
  return { requiredPieceNumber, requiredPiece, freePiece, composer, instrumentation };
}

/** Ranks `groups` and returns their rows. The featured group improves from year to year until `latestYear`. */
export function buildPerformances(
  competition: CompetitionFields,
  groups: Group[],
  latestYear: number,
): PerformanceInput[] {
  const { name, date, level } = competition;
  const getRankKey = (group: Group): number =>
    group.name === FEATURED_GROUP_NAME
      ? (latestYear - getSchoolYear(date)) * 0.3
      : hashToFraction(group.name, name, date);
  const ranking = groups.toSorted((left, right) => getRankKey(left) - getRankKey(right));
  const runningOrder = groups.toSorted(
    (left, right) => hashToFraction(date, left.name) - hashToFraction(date, right.name),
  );
  const advancingCount = level === 'national' ? 0 : Math.ceil(groups.length * (level === 'district' ? 0.65 : 0.5));
  const blockSize = level === 'regional' ? Math.ceil(groups.length / 2) : groups.length;

  return runningOrder.map((group, index) => {
    const rank = ranking.indexOf(group);
    const blockLabel = index < blockSize ? '前半' : '後半';
    return {
      ...choosePieces(competition, group),
      id: null,
      groupIds: [group.id],
      groupName: group.name,
      order: (index % blockSize) + 1,
      blockLabel: level === 'regional' ? blockLabel : null,
      award: getAward(rank / groups.length),
      awardLabel: rank === 0 && level === 'prefectural' ? '知事賞' : null,
      representative: rank < advancingCount,
      runnerUp: rank === advancingCount && level === 'prefectural',
      arranger: null,
    };
  });
}
