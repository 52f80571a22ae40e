import { JAPANESE_COMPOSERS } from './vocabulary/composers';
import {
  FOREIGN_NAME_PATTERN,
  GIVEN_NAME_PATTERN,
  INITIALS_PATTERN,
  PERSON_NAME_PATTERN,
  SURNAME_PATTERN,
} from './vocabulary/names';

/** True if the first two words are one person's name: 保科 洋, A. リード. */
export function isSpacedPersonName([first = '', second = '']: string[]): boolean {
  return (
    (SURNAME_PATTERN.test(first) && GIVEN_NAME_PATTERN.test(second)) || (INITIALS_PATTERN.test(first) && second !== '')
  );
}

export function isPersonName(text: string): boolean {
  return PERSON_NAME_PATTERN.test(text.replace(' ', '')) || isSpacedPersonName(text.split(' '));
}

/** Conductors have Japanese names, so any other name is a composer's. */
export function isComposerName(text: string): boolean {
  return FOREIGN_NAME_PATTERN.test(text) || JAPANESE_COMPOSERS.has(text.replace(' ', ''));
}
