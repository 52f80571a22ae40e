import type { Database } from '../../database/connection';
import { loadTextFilter } from './word-queries';

/**
 * Checks the lines of `editedText` that `publicText` lacks, so that a line that an editor accepted survives later
 * edits. Contact details pass, because a band needs them to recruit.
 */
export async function hasNewBlockedWord(database: Database, editedText: string, publicText: string): Promise<boolean> {
  const publicLines = new Set(publicText.split('\n'));
  const newLines = editedText.split('\n').filter((line) => !publicLines.has(line));
  return (await loadTextFilter(database)).hasBlockedWord(newLines.join('\n'));
}
