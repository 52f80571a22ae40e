import { randomUUID } from 'node:crypto';
import type { Category, CompetitionFields, CompetitionStatus, Level } from '@wind-band/contract/competitions';
import type { Group, GroupType } from '@wind-band/contract/groups';
import type { PerformanceInput } from '@wind-band/contract/performances';
import type { Prefecture } from '@wind-band/contract/prefectures';
import { getSchoolYear } from '@wind-band/contract/tokyo-time';
import { writeRevision } from '@wind-band/server/features/competitions/revision-writer';
import { SAMPLE_PREFECTURES } from './groups';
import { buildPerformances } from './performances';
import type { Sample } from './sample';

const YEAR_COUNT = 4;

interface Series {
  category: Category;
  title: string;
  divisions: Record<string, GroupType[]>;
  /** The levels in the order played, each with its month and day. */
  rounds: [Level, string][];
}

const SCHOOL_DIVISIONS: Series['divisions'] = { 中学生の部: ['junior_high'], 高等学校の部: ['high'] };

// prettier-ignore
const ALL_SERIES: Series[] = [
  {
    category: 'concours', title: '吹奏楽コンクール',
    divisions: { ...SCHOOL_DIVISIONS, 大学の部: ['university'], '職場・一般の部': ['workplace', 'community'] },
    rounds: [['district', '07-24'], ['prefectural', '08-06'], ['regional', '08-27'], ['national', '10-24']],
  },
  {
    category: 'ensemble', title: 'アンサンブルコンテスト', divisions: SCHOOL_DIVISIONS,
    rounds: [['prefectural', '12-20'], ['regional', '02-08'], ['national', '03-20']],
  },
  {
    category: 'marching', title: 'マーチングコンテスト', divisions: { 高等学校以上の部: ['high'] },
    rounds: [['prefectural', '09-13'], ['regional', '10-04'], ['national', '11-22']],
  },
  {
    category: 'central', title: '中部日本吹奏楽コンクール', divisions: { 中学校小編成: ['junior_high'], 高等学校大編成: ['high'] },
    rounds: [['prefectural', '07-05'], ['regional', '10-11']],
  },
];

function buildFields(
  series: Pick<Series, 'category' | 'title'>,
  round: Pick<CompetitionFields, 'level' | 'date' | 'division' | 'prefectures'>,
): CompetitionFields {
  const prefecture = round.prefectures.join('');
  const stageNames = {
    district: `${prefecture}中央地区大会`,
    prefectural: `${prefecture}大会`,
    regional: series.category === 'central' ? '本大会' : '東海大会',
    national: '全国大会',
  };
  const venues = {
    district: 'みどりの森文化会館',
    prefectural: `${prefecture}民音楽堂`,
    regional: '東海シンフォニーホール',
    national: '響の丘国際ホール',
  };
  return {
    ...round,
    category: series.category,
    name: `第${getSchoolYear(round.date) - 1990}回 ${series.title} ${stageNames[round.level]}`,
    venue: venues[round.level],
    sourceNote: '主催連盟の発表（架空のサンプル）',
    sourceUrl: 'https://example.com/results',
  };
}

async function insertCompetition(
  sample: Sample,
  fields: CompetitionFields,
  performances: PerformanceInput[],
  status: CompetitionStatus,
): Promise<void> {
  const eveningTime = Date.parse(`${fields.date}T18:30:00+09:00`);
  const savedAt = new Date(Math.min(eveningTime, sample.clock.getCurrentTime().getTime()));
  const input = { ...fields, competitionId: randomUUID(), expectedRevision: 0, status, performances };
  await writeRevision(sample.database, input, { editorId: sample.userIds.editor, savedAt });
}

function listAreas(level: Level): Prefecture[][] {
  if (level === 'national') return [[]];
  return level === 'regional' ? [SAMPLE_PREFECTURES] : SAMPLE_PREFECTURES.map((prefecture) => [prefecture]);
}

/** Plays one division through the rounds held before today. The groups that advance enter the next round. */
async function insertSeason(sample: Sample, series: Series, year: number, division: string): Promise<void> {
  const today = sample.getDateFromToday(0);
  let entrants = sample.groups.filter((group) => series.divisions[division]?.includes(group.type));

  for (const [level, monthAndDay] of series.rounds) {
    const date = `${monthAndDay < '04' ? year + 1 : year}-${monthAndDay}`;
    if (date >= today) return;

    const advancingIds: string[] = [];
    for (const prefectures of listAreas(level)) {
      const fields = buildFields(series, { level, date, division, prefectures });
      const groups = entrants.filter((group) => level === 'national' || prefectures.includes(group.prefecture));
      const performances = buildPerformances(fields, groups, getSchoolYear(today));
      await insertCompetition(sample, fields, performances, 'published');
      advancingIds.push(...performances.filter((row) => row.representative).flatMap((row) => row.groupIds));
    }
    entrants = entrants.filter((group) => advancingIds.includes(group.id));
  }
}

/** An event in progress today: one division has its results, one awaits them and one is still a draft. */
async function insertTodaysEvent(sample: Sample): Promise<void> {
  const date = sample.getDateFromToday(0);

  function buildDivision(division: string, groupType: GroupType): [CompetitionFields, PerformanceInput[]] {
    const fields = buildFields(
      { category: 'concours', title: '吹奏楽新人コンクール' },
      { level: 'prefectural', date, division, prefectures: ['愛知県'] },
    );
    const groups = sample.groups.filter((group: Group) => group.prefecture === '愛知県' && group.type === groupType);
    return [fields, buildPerformances(fields, groups, getSchoolYear(date))];
  }

  const [juniorFields, juniorRows] = buildDivision('中学生の部', 'junior_high');
  const pendingOutcome = { award: 'pending', awardLabel: null, representative: false, runnerUp: false } as const;
  await insertCompetition(sample, ...buildDivision('高等学校の部', 'high'), 'published');
  await insertCompetition(
    sample,
    juniorFields,
    juniorRows.map((row) => ({ ...row, ...pendingOutcome })),
    'published',
  );
  await insertCompetition(sample, ...buildDivision('大学の部', 'university'), 'draft');
}

export async function insertCompetitions(sample: Sample): Promise<void> {
  const currentYear = getSchoolYear(sample.getDateFromToday(0));
  for (let year = currentYear - YEAR_COUNT + 1; year <= currentYear; year += 1) {
    for (const series of ALL_SERIES) {
      for (const division of Object.keys(series.divisions)) await insertSeason(sample, series, year, division);
    }
  }
  await insertTodaysEvent(sample);
}
