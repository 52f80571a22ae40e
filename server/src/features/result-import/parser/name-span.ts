import { compactText } from './text';
import { isWord, type Token } from './tokens';
import {
  COMPLETE_NAME_PATTERN,
  INCOMPLETE_NAME_PATTERN,
  INDEPENDENT_NAME_PATTERN,
  NAME_PREFIX_PATTERN,
  NAME_SUFFIX_PATTERN,
} from './vocabulary/names';

const LATIN_WORD_BREAK_PATTERN = /[A-Za-z]{2}[.’']?s? [A-Za-z&]|[&s] [A-Za-z]/;

/** True if `token` continues a name that `previousToken` is part of. */
export function isNamePart(previousToken: Token | undefined, token: Token | undefined): boolean {
  if (previousToken === undefined || token === undefined) return false;
  const previousWord = compactText(previousToken.text);
  const word = compactText(token.text);
  if (!isWord(previousToken)) return false;
  if (NAME_SUFFIX_PATTERN.test(word)) return isWord(token) || token.kind === 'division';
  if (!isWord(token) || COMPLETE_NAME_PATTERN.test(previousWord)) return false;
  if (INCOMPLETE_NAME_PATTERN.test(previousWord)) return true;
  if (token.kind === 'name' && NAME_PREFIX_PATTERN.test(previousWord)) return !INDEPENDENT_NAME_PATTERN.test(word);
  if (previousToken.kind === 'name') return false;
  return !token.startsCell || LATIN_WORD_BREAK_PATTERN.test(`${previousWord} ${word}`);
}

/** Each is true if the header has no other column for words on that side of the name. */
interface NameSpanOptions {
  takesWordsBefore: boolean;
  takesWordsAfter: boolean;
}

/** Returns the range of the tokens that make up the group's name, or null if no token can be a name. */
export function findNameSpan(
  tokens: Token[],
  { takesWordsBefore, takesWordsAfter }: NameSpanOptions,
): { startIndex: number; endIndex: number } | null {
  // A school can be called after its prefecture or area: 山口, 中央.
  const index = ['name', 'text', 'area', 'prefecture']
    .map((kind) => tokens.findIndex((token) => token.kind === kind))
    .find((tokenIndex) => tokenIndex >= 0);
  if (index === undefined) return null;

  let startIndex = index;
  let endIndex = index + 1;
  while (isNamePart(tokens[startIndex - 1], tokens[startIndex])) startIndex -= 1;
  while (isNamePart(tokens[endIndex - 1], tokens[endIndex])) endIndex += 1;
  while (takesWordsBefore && tokens[startIndex - 1]?.kind === 'text') startIndex -= 1;
  const isComplete =
    tokens[endIndex - 1]?.kind === 'name' && COMPLETE_NAME_PATTERN.test(tokens[endIndex - 1]?.text ?? '');
  while (takesWordsAfter && !isComplete && tokens[endIndex]?.kind === 'text') endIndex += 1;
  return { startIndex, endIndex };
}
