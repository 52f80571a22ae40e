import { randomUUID } from 'node:crypto';
import type { SupportMessageInput } from '@wind-band/contract/support-messages';
import type { TestUser } from './users';

/** Sends a message through the API, so that it is filtered and counts towards the daily limit. */
export async function sendSupportMessage(
  author: TestUser,
  group: { id: string },
  values: Partial<SupportMessageInput> = {},
) {
  const input = { messageId: randomUUID(), groupId: group.id, competitionId: null, body: 'がんばって', ...values };
  const { status } = await author.client.supportMessages.send(input);
  return { id: input.messageId, status };
}

export function sendSupportMessages(author: TestUser, group: { id: string }, messageCount: number) {
  return Promise.all(Array.from({ length: messageCount }, () => sendSupportMessage(author, group)));
}
