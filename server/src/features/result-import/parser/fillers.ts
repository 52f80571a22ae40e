import { compactText, splitWords } from './text';
import { isDivision, isGroupName } from './values';
import { BLOCK_PATTERN, BREAK_PATTERN, PAGE_NUMBER_PATTERN } from './vocabulary/headings';
import { AWARD_OR_WITHDRAWAL_PATTERN } from './vocabulary/outcomes';

/** True for a page number, a rule, or a timetable item such as 休憩. */
export function isFiller(text: string): boolean {
  const compactedText = compactText(text);
  if (!/[\p{L}\p{N}]/u.test(compactedText) || PAGE_NUMBER_PATTERN.test(compactedText)) return true;
  return (
    BREAK_PATTERN.test(compactedText.replace(/\d+分間?|[^\p{L}]/gu, '')) &&
    !AWARD_OR_WITHDRAWAL_PATTERN.test(text) &&
    !splitWords(text).some((word) => isGroupName(word) || isDivision(word) || BLOCK_PATTERN.test(word))
  );
}
