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
    abbreviation.replace(/(?<=..)学[園院](?=[^大].)/, ''),
    ...(hasUniversity ? UNIVERSITY_INITIALS.map(([pattern, initials]) => abbreviation.replace(pattern, initials)) : []),
  ];
}

/** Returns 鹿児島情報 for 原田学園鹿児島情報, and any other name unchanged. */
export function removeCorporation(properName: string): string {
  return properName.replace(/^.{2,}?学園(?!大学|付属|女子|高等|短期)(?=..)/, '');
}

/** Returns 春日丘 for 中部大学春日丘, and any other name unchanged. */
export function removeUniversity(properName: string): string {
  return properName.replace(/^.{2,}大学(?:.*付属)?(?!付属)(?=..)/, '');
}
