import type { SchoolKind } from '../../../database/schema';
import { buildAlternation, KIND_WORD_SOURCE } from './name-text';
import {
  ACTIVITY_WORDS,
  ALUMNI_WORDS,
  ASSOCIATION_WORDS,
  BAND_WORDS,
  CLUB_WORDS,
  COURSE_WORDS,
  KIND_WORDS,
} from './vocabulary';

export interface KindSplit {
  /** The text before the kind word. */
  stem: string;
  kind: SchoolKind;
  /** The text after the kind word, without course and club: a campus, or a word that the vocabulary lacks. */
  branch: string;
}

const KIND_WORD_PATTERN = new RegExp(KIND_WORD_SOURCE, 'g');
const ALUMNI_PATTERN = new RegExp(buildAlternation(ALUMNI_WORDS));
const COURSE_PATTERN = new RegExp(`${buildAlternation(COURSE_WORDS)}{1,2}$`);

const CLUB_WORD_SOURCE = buildAlternation(CLUB_WORDS);
const CLUB_NAME_SOURCE = `(?:${buildAlternation(ACTIVITY_WORDS)}${CLUB_WORD_SOURCE}|${buildAlternation(BAND_WORDS)}${CLUB_WORD_SOURCE}?)`;

/** A club's name can include a nickname: ぱいおにあ吹奏楽団, 吹奏楽部ujb. */
const CLUB_PATTERN = new RegExp(
  `${buildAlternation(ASSOCIATION_WORDS)}{0,3}[ぁ-ゖー]*${CLUB_NAME_SOURCE}[a-zぁ-ゖー]*$`,
);
const TEAM_LETTER_PATTERN = /(?<![a-z])[a-f](?:ちーむ|組)?$/;

/** Removes the words that say nothing about which school is meant, where a name has no kind word. */
export function removeClubAndCourse(text: string): string {
  // Only 部 marks a school's club: 秋田吹奏楽団 is a community band, not the band of 秋田高等学校.
  return text
    .replace(TEAM_LETTER_PATTERN, '')
    .replace(/吹奏楽部$/, '')
    .replace(COURSE_PATTERN, '');
}

/** Removes any club, team and course from the end of a name that a kind word marks as a school's. */
export function removeSchoolSuffix(text: string): string {
  if (ALUMNI_PATTERN.test(text)) return text;
  return text.replace(CLUB_PATTERN, '').replace(TEAM_LETTER_PATTERN, '').replace(COURSE_PATTERN, '');
}

function parseBranch(suffix: string): string {
  return removeSchoolSuffix(suffix).replace(/(?:分校|校舎|学舎|きゃんぱす)$/, '校');
}

/** Removes legal terms that precede a proper name: 学校法人, and the 義務教育学校 of 市立義務教育学校玉湯学園. */
export function removeLegalTerms(text: string): string {
  return text.replace(/^学校法人|(?<=^|立)義務教育学校(?=.)/, '');
}

/** Splits at the last kind word: 東海大学付属相模高等学校中等部 is a junior high school. */
export function splitAtKindWord(text: string): KindSplit | null {
  const match = [...text.matchAll(KIND_WORD_PATTERN)].at(-1);
  const kind = KIND_WORDS[match?.[0] ?? ''];
  if (match === undefined || kind === undefined) return null;

  const suffix = text.slice(match.index + match[0].length);
  return { stem: text.slice(0, match.index), kind, branch: suffix && parseBranch(suffix) };
}
