import type { SchoolKind } from '../../../database/schema';
import { listAbbreviations } from './abbreviation';
import { getPlaceName, NO_FOUNDER, splitPublicFounder, type Founder, type FounderSplit } from './founder';
import { removeLegalTerms, splitAtKindWord } from './kind-word';
import { getFullText, normalizeName, SEPARATOR, splitSeriesWord } from './name-text';
import type { Location } from './types';

/** The parts of a stored name or alias, normalized. */
export interface ListedName {
  fullText: string;
  founder: Founder;
  properName: string;
  kind: SchoolKind | null;
  branch: string;
  /** The proper name, also with its municipality (水戸第四) or without a repeated corporation (茗渓学園). */
  spellings: string[];
  abbreviations: string[];
}

/** The school's location tells whether a name without 立 starts with a founder: 福井市大東, 北海道札幌南. */
function splitListedFounder(stem: string, location: Location): FounderSplit {
  const publicSplit = splitPublicFounder(stem);
  if (publicSplit !== null) return publicSplit;

  const { prefecture } = location;
  const municipality = normalizeName(location.municipality ?? '');
  if (stem.startsWith(prefecture) && !stem.includes('大学')) {
    return { founder: { ...NO_FOUNDER, prefecture }, properName: stem.slice(prefecture.length) };
  }
  if (municipality !== '' && stem.startsWith(municipality)) {
    return { founder: { ...NO_FOUNDER, municipality }, properName: stem.slice(municipality.length) };
  }
  return { founder: NO_FOUNDER, properName: stem.replace(/^私立/, '') };
}

function listSpellings({ founder, properName }: FounderSplit): string[] {
  const placeName = getPlaceName(founder.municipality);
  const spellings = [properName, properName.replace(/^第/, ''), placeName + properName];
  // In its own city, 富士宮第一 is 第一.
  const series = splitSeriesWord(properName);
  if (series?.placeName === placeName) spellings.push(series.seriesWord);
  if (founder.authority === '') spellings.push(founder.prefecture + founder.municipality + properName);

  // Where a name repeats its owner's, as in 江戸川学園江戸川取手, either occurrence can be left out.
  const repetition = /^(.{2,})(.*(?:学園|大学|付属)|(?<=学園))\1(.*)$/.exec(properName);
  if (repetition !== null) {
    const [, ownerName = '', ownerSuffix = '', remainder = ''] = repetition;
    spellings.push(ownerName + remainder, ownerName + ownerSuffix + remainder);
  }
  return [...new Set(spellings)].filter((spelling) => spelling !== '');
}

export function parseListedName(name: string, location: Location): ListedName {
  const fullText = getFullText(normalizeName(name));
  const text = removeLegalTerms(fullText);
  const kindSplit = text.includes(SEPARATOR) ? null : splitAtKindWord(text);
  const { stem, kind, branch } = kindSplit ?? { stem: text, kind: null, branch: '' };

  // A university's founder is part of its proper name: 県立広島大学 is not 広島大学.
  const split =
    kind === 'university' ? { founder: NO_FOUNDER, properName: `${stem}大学` } : splitListedFounder(stem, location);
  const spellings = listSpellings(split);
  return {
    founder: split.founder,
    properName: split.properName,
    fullText,
    kind,
    branch,
    spellings,
    abbreviations: spellings.flatMap(listAbbreviations),
  };
}
