import { parseQueries } from '../schools/matching/resolve-name';
import { parseSheetWithinLimits } from './preview';

const SAMPLE_ROW_COUNT = 50;
const SAMPLE_HEADING = '第1回 埼玉県吹奏楽コンクール\n8月1日 中学校の部\n出演順\t団体名\t課題曲\t自由曲\t賞';

/** V8 compiles a function or regular expression on first use, which would slow down a process's first preview. */
export function warmUpSheetPreview(): void {
  const lines = Array.from(
    { length: SAMPLE_ROW_COUNT },
    (_, index) => `${index + 1}\t桜川市立東中\tⅢ\t序曲(山田)\t金賞・代表`,
  );
  const { rows } = parseSheetWithinLimits([SAMPLE_HEADING, ...lines].join('\n'), '2026-08-01');
  parseQueries(rows.map((row) => ({ name: row.groupName, prefectures: [], groupType: null })));
}
