import type { ModerationStatus } from '@wind-band/contract/moderation';
import { MAX_DAILY_SUPPORT_MESSAGE_COUNT, type SupportMessageInput } from '@wind-band/contract/support-messages';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import type { AuthenticatedUser, UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { lockUser } from '../account/queries';
import { loadTextFilter } from '../moderation/word-queries';
import { deleteMessage, findMessage, incrementDailyCount, insertMessage } from './queries';

const MAX_LINE_COUNT = 10;

/** Drops empty lines and joins those past MAX_LINE_COUNT, so that one message cannot fill several screens. */
function limitLines(body: string): string {
  const lines = body.split(/[\n\v\f\r\u0085\u2028\u2029]/).filter((line) => line.trim() !== '');
  const lastLine = lines.slice(MAX_LINE_COUNT - 1).join(' ');
  return [...lines.slice(0, MAX_LINE_COUNT - 1), lastLine].join('\n').trim();
}

function requireAuthor(user: AuthenticatedUser, message: { id: string; userId: string }): void {
  if (message.userId !== user.id) throw new ApiError('FORBIDDEN', `messageId=${message.id} belongs to another user`);
}

/** Repeating a `messageId` returns the status of the stored message and changes nothing. */
export async function sendMessage(
  { database, clock, user }: UserContext,
  { messageId, ...fields }: SupportMessageInput,
): Promise<{ status: ModerationStatus }> {
  const body = limitLines(fields.body);
  const status = (await loadTextFilter(database)).getStatus(body);

  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    const storedMessage = await findMessage(transaction, messageId);
    if (storedMessage !== undefined) {
      requireAuthor(user, storedMessage);
      return { status: storedMessage.status };
    }

    const createdAt = clock.getCurrentTime();
    const date = getTokyoDate(createdAt);
    if ((await incrementDailyCount(transaction, user.id, date)) > MAX_DAILY_SUPPORT_MESSAGE_COUNT) {
      throw new ApiError(
        'DAILY_LIMIT_EXCEEDED',
        `the user has sent ${MAX_DAILY_SUPPORT_MESSAGE_COUNT} messages on date=${date}`,
      );
    }
    await insertMessage(transaction, { ...fields, body, id: messageId, userId: user.id, status, createdAt });
    return { status };
  });
}

export async function removeMessage({ database, user }: UserContext, messageId: string): Promise<void> {
  const message = await findMessage(database, messageId);
  if (message === undefined) return;

  requireAuthor(user, message);
  await deleteMessage(database, messageId);
}
