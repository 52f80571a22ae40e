import { getPlaceName } from './founder';
import { normalizeName } from './name-text';
import type { Location } from './types';
import { ABBREVIATIONS, UNIVERSITY_INITIALS } from './vocabulary';

export function abbreviateName(properName: string): string {
  return ABBREVIATIONS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), properName);
}

/** Lists the abbreviations under which sheets print a listed school: 愛知工大名電, 愛工大名電, 明秀日立. */
export function listAbbreviations(properName: string): string[] {
  const abbreviation = abbreviateName(properName);
  const hasUniversity = properName.includes('大学');
  return [
    abbreviation,
    abbreviation.replace(/(?<=..)(?:学園|学院|義塾)(?=[^大].)/, ''),
    ...(hasUniversity ? UNIVERSITY_INITIALS.map(([pattern, initials]) => abbreviation.replace(pattern, initials)) : []),
  ];
}

/** Returns 鹿児島情報 for 原田学園鹿児島情報, and any other name unchanged. */
export function removeCorporation(properName: string): string {
  return properName.replace(/^.{2,}?学園(?!大学|付属|女子|高等|短期)(?=..)/, '');
}

/** Returns 専修大学玉名 for 専修大学熊本玉名 and the place name 熊本, and any other name unchanged. */
function removePlaceAfterUniversity(properName: string, placeName: string): string {
  const [, university = '', ownName = ''] = /^(.+大学(?:付属)?)(.*)$/.exec(properName) ?? [];
  const remainder = ownName.slice(placeName.length);
  return ownName.startsWith(placeName) && remainder.length > 1 ? university + remainder : properName;
}

/** Lists a name's forms without its corporation, university or place: 春日丘 for 中部大学春日丘, 付属池田, 専修大玉名. */
export function listPartialNames(properName: string, { prefecture, municipality }: Location): string[] {
  const placeName = getPlaceName(normalizeName(municipality ?? ''));
  const [, affiliation = '', ownName = ''] = /^.{2,}大学(?:.*(付属))?(.*)$/.exec(properName) ?? [];
  // A place or an ordinal alone names a public school, not 近畿大学附属新宮 or 法政大学第二.
  const isDistinctive = ownName !== placeName && !ownName.startsWith('第') && !properName.includes('教育');
  return [
    removeCorporation(properName),
    isDistinctive ? ownName : '',
    affiliation && affiliation + ownName,
    removePlaceAfterUniversity(properName, getPlaceName(prefecture)),
    removePlaceAfterUniversity(properName, placeName),
  ]
    .filter((partialName) => partialName.length > 1 && partialName !== properName && partialName !== affiliation)
    .map(abbreviateName);
}
