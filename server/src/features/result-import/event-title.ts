import type { Category, Level } from '@wind-band/contract/competitions';
import { PREFECTURES, REGIONS, type Prefecture } from '@wind-band/contract/prefectures';
import { compactText } from './parser/text';
import { CENTRAL_PREFECTURES } from './parser/vocabulary/places';

/** What a competition's name implies. A field is absent if the name does not settle it. */
interface TitleFacts {
  category?: Category;
  level?: Level;
  prefectures?: Prefecture[];
}

const CATEGORY_PATTERNS: [Category, RegExp][] = [
  ['central', /中部日本/],
  ['ensemble', /アンサンブル|重奏/],
  ['marching', /マーチング/],
  ['concours', /コンクール/],
];

function findArea(title: string): Omit<TitleFacts, 'category'> {
  const prefecture = PREFECTURES.find((name) => title.includes(name));
  // 北海道 and 東京都 are regions of their own.
  if (prefecture !== undefined)
    return { level: /[道都]$/.test(prefecture) ? 'regional' : 'prefectural', prefectures: [prefecture] };

  // 北九州 is a district of 福岡県, and 東北信 one of 長野県.
  const region = REGIONS.find(({ name }) =>
    new RegExp(`(?<!北)${name}(?:支部|大会|吹奏楽|アンサンブル|マーチング)`).test(title),
  );
  if (region !== undefined) return { level: 'regional', prefectures: [...region.prefectures] };
  if (/[県府]大会/.test(title)) return { level: 'prefectural' };
  if (title.includes('中部日本')) return { level: 'regional', prefectures: CENTRAL_PREFECTURES };
  return /全日本|全国大会/.test(title) ? { level: 'national', prefectures: [] } : {};
}

export function inferTitleFacts(printedTitle: string): TitleFacts {
  const title = compactText(printedTitle);
  const category = CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0];
  const area = findArea(title);
  // Some prefectures call their districts 支部.
  const isDistrict = title.includes('地区') || (title.includes('支部') && area.level !== 'regional');
  if (!isDistrict) return { category, ...area };
  return { category, level: 'district', prefectures: area.prefectures?.length === 1 ? area.prefectures : undefined };
}
