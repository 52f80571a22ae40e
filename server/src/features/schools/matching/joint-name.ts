import { MAX_GROUPS_PER_PERFORMANCE } from '@wind-band/contract/performances';
import { splitPublicFounder } from './founder';
import { splitAtKindWord } from './kind-word';
import {
  FINAL_KIND_WORD_PATTERN,
  KIND_WORD_SOURCE,
  SEPARATOR,
  splitAfterKindWords,
  splitSeriesWord,
} from './name-text';
import { KIND_WORDS, SHORT_KIND_WORDS } from './vocabulary';

/** One school of a joint name. */
export interface JointMember {
  /** The complete names that the school can have, the most likely first. */
  names: string[];
  /** True for the 中学校 of 活水高等学校・中学校, which must belong with the school before it. */
  isAffiliate: boolean;
}

interface Segment {
  stem: string;
  /** The kind word and what follows it. Empty if the segment has no kind word. */
  ending: string;
}

const AFFILIATE_PATTERN = /^(?:付属?)?$/;
const JOINT_WORD_PATTERN = /^合同(?:ばんど|ちーむ)・?|・?(?:[二三四五六]校)?合同(?:ばんど|ちーむ|吹奏楽[部団])?$/;

/** The position between two schools that have no separator: 盈進中学|高等学校, 土佐女子中|高. */
const IMPLICIT_SEPARATOR_PATTERN = new RegExp(
  `(?<=[小中]学校|高等学校|高校|[中高]等部)(?=[^・]*${KIND_WORD_SOURCE})|(?<=中学?)(?=高等学校|高校|高$)|(?<=小)(?=中学校|中$)`,
  'g',
);

function parseSegment(text: string): Segment {
  const finalWordIndex = FINAL_KIND_WORD_PATTERN.exec(text)?.index;
  const kindSplit = splitAtKindWord(text);
  const stemLength =
    finalWordIndex ?? (kindSplit?.kind === 'university' ? undefined : kindSplit?.stem.length) ?? text.length;
  return { stem: text.slice(0, stemLength), ending: text.slice(stemLength) };
}

/** A joint band can include schools of another kind than its division's, which only a full kind word can name. */
function expandKindWord(ending: string): string {
  return Object.keys(KIND_WORDS).find((word) => KIND_WORDS[word] === SHORT_KIND_WORDS[ending]) ?? ending;
}

function findEnding(segments: Segment[]): string {
  return segments.find((segment) => segment.ending !== '')?.ending ?? '';
}

function findPrecedingFounder(precedingSegments: Segment[]): string {
  for (const { stem } of precedingSegments.toReversed()) {
    const split = splitPublicFounder(stem);
    if (split !== null) return stem.slice(0, stem.length - split.properName.length);
  }
  return '';
}

/** Returns the 札幌 of 札幌東・西, which a segment that is only a direction or ordinal shares. Otherwise empty. */
function findSharedPlaceName(segment: Segment, preceding: Segment[]): string {
  const isSeriesWord = ({ stem }: Segment): boolean => splitSeriesWord(stem)?.placeName === '';
  const { stem = '' } = preceding.findLast((other) => !isSeriesWord(other)) ?? {};
  // The 城 of 城西 is not a place.
  const hasPlaceName = (splitPublicFounder(stem)?.properName ?? stem).length > 2;
  return isSeriesWord(segment) && hasPlaceName ? (splitSeriesWord(stem)?.placeName ?? '') : '';
}

/** The first segment takes its kind word, or else its campus, from the segments that follow it. */
function completeFirstSegment({ stem, ending }: Segment, following: Segment[]): string[] {
  const nextEnding = findEnding(following);
  if (ending === '') return [stem + nextEnding];
  if (following[0]?.stem === '') return [stem + expandKindWord(ending) + (splitAtKindWord(nextEnding)?.branch ?? '')];
  // In 府中・東中学校, the first 中 is not a kind word.
  return [stem + expandKindWord(ending), stem + ending + nextEnding];
}

/** A later segment takes its founder, or its whole proper name, from the segments that precede it. */
function completeSegment(segment: Segment, preceding: Segment[], following: Segment[]): string[] {
  const previous = preceding.at(-1);
  if (previous === undefined) return completeFirstSegment(segment, following);

  const ending = findEnding([segment, ...following]);
  const name = segment.stem + expandKindWord(ending);
  const siblingName = previous.stem + name;
  const affiliateName = previous.stem + previous.ending + name;
  if (segment.stem === '') return [affiliateName, siblingName, `${previous.stem}${previous.ending}付属${name}`];
  if (AFFILIATE_PATTERN.test(segment.stem)) return [siblingName, affiliateName];

  const sharedPlaceName = findSharedPlaceName(segment, preceding);
  if (sharedPlaceName !== '') return [sharedPlaceName + name];

  const ownNames = [...new Set([name, segment.stem + ending])];
  if (splitPublicFounder(segment.stem) !== null) return ownNames;
  const founder = findPrecedingFounder(preceding);
  return founder === '' ? [...ownNames, siblingName] : [...ownNames.map((ownName) => founder + ownName), ...ownNames];
}

/**
 * Lists the ways to read a normalized name as several schools. A separator after a kind word always separates
 * schools; any other can be part of a name (ラ・サール中学校・高等学校) or not (中部・浜の宮中学校).
 */
export function splitJointName(normalizedName: string): JointMember[][] {
  const text = normalizedName.replace(JOINT_WORD_PATTERN, '').replace(IMPLICIT_SEPARATOR_PATTERN, SEPARATOR);
  const coarseParts = splitAfterKindWords(text);
  const fineParts = text.split(SEPARATOR);

  return (coarseParts.length === fineParts.length ? [fineParts] : [coarseParts, fineParts])
    .filter((parts) => parts.length > 1 && parts.length <= MAX_GROUPS_PER_PERFORMANCE)
    .map((parts) => parts.map(parseSegment))
    .map((segments) =>
      segments.map((segment, index) => ({
        names: completeSegment(segment, segments.slice(0, index), segments.slice(index + 1)),
        isAffiliate: AFFILIATE_PATTERN.test(segment.stem),
      })),
    );
}
