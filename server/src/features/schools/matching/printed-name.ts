import type { GroupType } from '@wind-band/contract/groups';
import type { SchoolKind } from '../../../database/schema';
import { convertInitialsToKana } from '../../groups/search-words';
import { abbreviateName, removeCorporation } from './abbreviation';
import { getPlaceName, listFounderSplits, NO_FOUNDER, type FounderSplit } from './founder';
import { removeClubAndCourse, removeLegalTerms, removeSchoolSuffix, splitAtKindWord } from './kind-word';
import { getFullText, SEPARATOR } from './name-text';
import { KINDS_BY_GROUP_TYPE, SHORT_KIND_WORDS } from './vocabulary';

/** One way to read a printed name as the name of one school. */
export interface Interpretation extends FounderSplit {
  kinds: SchoolKind[];
  branch: string;
  /** The abbreviated proper name, also with initials in kana and with the founder's place name (富士宮第一). */
  abbreviations: string[];
  withoutCorporation: string;
}

export interface PrintedName {
  fullText: string;
  /** True if the name ends with a full kind word, which then overrides the group type of the division. */
  hasKindWord: boolean;
  interpretations: Interpretation[];
}

/** The kinds that a name can have when neither the name nor the division states one. */
const DEFAULT_KINDS = [...KINDS_BY_GROUP_TYPE.junior_high, ...KINDS_BY_GROUP_TYPE.high];

function interpretStem(stem: string, kinds: SchoolKind[], branch: string): Interpretation[] {
  const splits = kinds.includes('university')
    ? [{ founder: NO_FOUNDER, properName: `${stem}大学` }]
    : listFounderSplits(stem);

  return splits.map(({ founder, properName }) => {
    const placeName = getPlaceName(founder.municipality || founder.prefecture);
    const abbreviations = [properName, placeName + properName, convertInitialsToKana(properName)].map(abbreviateName);
    const withoutCorporation = abbreviateName(removeCorporation(properName));
    return { founder, properName, kinds, branch, abbreviations, withoutCorporation };
  });
}

/** 町立府中 is both the junior high school 府 and the school 府中 of any of `kinds`. */
function interpretWithoutKindWord(text: string, groupType: GroupType | null): Interpretation[] {
  const kinds = groupType === null ? DEFAULT_KINDS : KINDS_BY_GROUP_TYPE[groupType];
  const schoolName = removeSchoolSuffix(text);
  // With the club removed, 豊中吹奏楽団 would read as the junior high school 豊.
  const minStemLength = schoolName === removeClubAndCourse(text) ? 0 : 2;
  const withShortKindWord = Object.entries(SHORT_KIND_WORDS)
    .filter(([word]) => schoolName.endsWith(word) && schoolName.length - word.length >= minStemLength)
    .filter(([, kind]) => groupType === null || kinds.includes(kind))
    .flatMap(([word, kind]) => interpretStem(schoolName.slice(0, -word.length), [kind], ''));
  // A junior or technical college is never printed without its kind: 龍谷 is not 龍谷大学短期大学部.
  const impliedKinds: SchoolKind[] = groupType === 'university' ? ['university'] : kinds;
  return [...withShortKindWord, ...interpretStem(removeClubAndCourse(text), impliedKinds, '')];
}

/** `normalizedName` is a result of normalizeName. A name that lists several schools has no interpretation. */
export function parsePrintedName(normalizedName: string, groupType: GroupType | null): PrintedName {
  const fullText = getFullText(normalizedName);
  if (fullText.includes(SEPARATOR)) return { fullText, hasKindWord: true, interpretations: [] };

  const text = removeLegalTerms(fullText);
  const kindSplit = splitAtKindWord(text);
  const hasKindWord = kindSplit?.branch === '';
  const interpretations = kindSplit === null ? [] : interpretStem(kindSplit.stem, [kindSplit.kind], kindSplit.branch);

  // In a school division, 東海大学菅生 and 法政大学 are the proper names of high schools.
  const mayBeProperName =
    !hasKindWord || (kindSplit.kind === 'university' && groupType !== null && groupType !== 'university');
  if (mayBeProperName) interpretations.push(...interpretWithoutKindWord(text, groupType));
  return { fullText, hasKindWord, interpretations };
}
