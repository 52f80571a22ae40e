import {
  MAX_BLOCKED_USER_COUNT,
  type ContentStatusInput,
  type ReportedContent,
  type ReportInput,
  type WordInput,
} from '@wind-band/contract/moderation';
import type { ServerContext, UserContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { HOUR_SECONDS, type RateLimit } from '../../http/rate-limiter';
import { lockUser } from '../account/queries';
import { insertBlock, listBlockedUsers } from './block-queries';
import { findContent, updateContentStatus } from './content-queries';
import { closeOpenReports, countOpenReports, findReportTarget, insertReport } from './report-queries';
import { isWordListed } from './word-entries';
import { getWordLists, insertWord } from './word-queries';

const REPORTS_PER_USER: RateLimit = { name: 'reports_per_user', maxCount: 30, windowSeconds: HOUR_SECONDS };

export async function reportContent(
  { database, clock, rateLimiter, user }: UserContext,
  input: ReportInput,
): Promise<void> {
  await rateLimiter.consume(REPORTS_PER_USER, user.id);
  const content = await findContent(database, input);
  if (content?.status !== 'visible') throw new ApiError('NOT_FOUND', `no visible ${input.kind} has id=${input.id}`);

  await insertReport(database, { ...input, reporterId: user.id, createdAt: clock.getCurrentTime() });
}

export async function getReportedContent({ database }: ServerContext, reportId: string): Promise<ReportedContent> {
  const target = await findReportTarget(database, reportId);
  const content = target && (await findContent(database, target));
  if (content === undefined) throw new ApiError('NOT_FOUND', `reportId=${reportId} does not exist`);

  return { content, openReasons: await countOpenReports(database, content) };
}

async function requireUnchangedContent(transaction: Database, input: ContentStatusInput): Promise<void> {
  const revision = (await findContent(transaction, input))?.revision;
  if (input.expectedRevision === undefined || input.expectedRevision === revision) return;
  throw new ApiError('CONFLICT', `id=${input.id} has revision=${revision}, expected ${input.expectedRevision}`);
}

/** An editor's decision about the content also settles all its open reports. */
export async function setContentStatus({ database }: ServerContext, input: ContentStatusInput): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    if (!(await updateContentStatus(transaction, input))) {
      throw new ApiError('NOT_FOUND', `no ${input.kind} has id=${input.id}`);
    }
    // The update has locked the row, so no save can follow this check.
    if (input.status === 'visible') await requireUnchangedContent(transaction, input);
    await closeOpenReports(transaction, input, input.status === 'hidden' ? 'upheld' : 'dismissed');
  });
}

export async function blockUser({ database, user }: UserContext, blockedUserId: string): Promise<void> {
  if (blockedUserId === user.id) throw new ApiError('INVALID_INPUT', "userId must differ from the caller's id");

  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    const isInserted = await insertBlock(transaction, user.id, blockedUserId);
    if (isInserted && (await listBlockedUsers(transaction, user.id)).length > MAX_BLOCKED_USER_COUNT) {
      throw new ApiError('BLOCK_LIMIT_EXCEEDED', `a user can block at most ${MAX_BLOCKED_USER_COUNT} users`);
    }
  });
}

export async function addWord({ database }: ServerContext, input: WordInput): Promise<void> {
  if (isWordListed(await getWordLists(database), input)) {
    throw new ApiError('DUPLICATE_WORD', 'word, or a width, kana or spacing variant of it, is already on a list');
  }
  await insertWord(database, input);
}
