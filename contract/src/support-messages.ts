import { oc } from '@orpc/contract';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { Cursor, Id, NoContent, Text, Timestamp } from './fields';
import { Author, ModerationStatus } from './moderation';
import { type } from './schema';

/** In grapheme clusters, so that an emoji is one character. */
export const MAX_SUPPORT_MESSAGE_LENGTH = 200;
export const MAX_DAILY_SUPPORT_MESSAGE_COUNT = 10;

// One grapheme cluster can hold any number of combining marks. The longest emoji has 15 UTF-16 code units.
const MAX_BODY_CODE_UNIT_COUNT = MAX_SUPPORT_MESSAGE_LENGTH * 15;

export const SUPPORT_MESSAGES_ERRORS = { DAILY_LIMIT_EXCEEDED: 429 } as const;

/** Returns the length that MAX_SUPPORT_MESSAGE_LENGTH limits. */
export function getMessageLength(body: string): number {
  return countGraphemes(body.trim());
}

const Body = Text.to(
  type('string >= 1').narrow(
    (body, context) =>
      (body.length <= MAX_BODY_CODE_UNIT_COUNT && getMessageLength(body) <= MAX_SUPPORT_MESSAGE_LENGTH) ||
      context.reject({ code: 'maxLength', rule: MAX_SUPPORT_MESSAGE_LENGTH }),
  ),
);

const SupportMessage = type({
  id: Id,
  author: Author,
  body: 'string',
  status: ModerationStatus,
  /** Null if the message links none, or if that competition is no longer published. */
  competition: type({ id: Id, name: 'string' }).or('null'),
  createdAt: Timestamp,
});
export type SupportMessage = typeof SupportMessage.infer;

export const SupportMessageInput = type({
  /** Chosen by the client, so that a retried request cannot store a second message. */
  messageId: Id,
  groupId: Id,
  competitionId: Id.or('null'),
  body: Body,
});
export type SupportMessageInput = typeof SupportMessageInput.infer;

export const supportMessagesContract = {
  list: oc
    .route({ method: 'GET', path: '/public/groups/{groupId}/support-messages' })
    .input(type({ groupId: Id, 'cursor?': Cursor }))
    .output(type({ items: SupportMessage.array(), nextCursor: 'string | null' })),
  listOwnHidden: oc
    .route({ method: 'GET', path: '/me/groups/{groupId}/hidden-support-messages' })
    .input(type({ groupId: Id }))
    .output(SupportMessage.array()),
  send: oc
    .route({ method: 'PUT', path: '/me/support-messages/{messageId}' })
    .input(SupportMessageInput)
    .output(type({ status: ModerationStatus })),
  remove: oc
    .route({ method: 'DELETE', path: '/me/support-messages/{messageId}' })
    .input(type({ messageId: Id }))
    .output(NoContent),
};
