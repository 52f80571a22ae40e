import { oc } from '@orpc/contract';
import { Cursor, Id, NoContent, Revision, Text, Timestamp } from './fields';
import { SearchText } from './groups';
import { RejectionReason } from './review';
import { type } from './schema';

export const MAX_WORD_LENGTH = 50;
export const MAX_BLOCKED_USER_COUNT = 500;

export const MODERATION_ERRORS = {
  BLOCK_LIMIT_EXCEEDED: 409,
  DISPLAY_NAME_NOT_ALLOWED: 400,
  DUPLICATE_WORD: 409,
  POSTING_SUSPENDED: 403,
} as const;

export const ModerationStatus = type("'visible' | 'hidden'");
export type ModerationStatus = typeof ModerationStatus.infer;

export const CONTENT_KINDS = ['supportMessage', 'article'] as const;
const ContentKind = type.enumerated(...CONTENT_KINDS);
export type ContentKind = typeof ContentKind.infer;

const ContentReference = type({ kind: ContentKind, id: Id });
export type ContentReference = typeof ContentReference.infer;

/** What everyone can see of a user. */
export const Author = type({ id: Id, displayName: 'string' });
export type Author = typeof Author.infer;

/** A user as editors see them. The two suspension fields are null unless the user is suspended from posting. */
const ModeratedUser = Author.merge({ suspendedAt: Timestamp.or('null'), suspensionReason: 'string | null' });
export type ModeratedUser = typeof ModeratedUser.infer;

const UserReference = type({ userId: Id });

const SuspensionInput = UserReference.merge({ reason: RejectionReason });
export type SuspensionInput = typeof SuspensionInput.infer;

/** A message or article as editors see it. `text` is the body of a message or the title of an article. */
const ModeratedContent = ContentReference.merge({
  text: 'string',
  status: ModerationStatus,
  authorId: Id,
  authorName: 'string',
  groupName: 'string',
  postedAt: Timestamp,
  /** Always 1 for a message, which cannot be edited. */
  revision: 'number',
});
export type ModeratedContent = typeof ModeratedContent.infer;

/** `userId` keeps only the posts of that author. */
const ContentListInput = type({ kind: ContentKind, 'status?': ModerationStatus, 'userId?': Id, 'cursor?': Cursor });
export type ContentListInput = typeof ContentListInput.infer;

const ContentStatusInput = ContentReference.merge({
  status: ModerationStatus,
  /** The revision that the editor loaded. An article that was saved since then is not made visible. */
  'expectedRevision?': Revision,
});
export type ContentStatusInput = typeof ContentStatusInput.infer;

export const REPORT_REASONS = ['abuse', 'personal_information', 'sexual', 'spam', 'other'] as const;
const ReportReason = type.enumerated(...REPORT_REASONS);
export type ReportReason = typeof ReportReason.infer;

const ReportInput = ContentReference.merge({ reason: ReportReason });
export type ReportInput = typeof ReportInput.infer;

/** The reported content, with all its open reports counted by reason. Only the filter reports `blocked_word`. */
const ReportedContent = type({
  content: ModeratedContent,
  openReasons: type({ reason: ReportReason.or("'blocked_word'"), reportCount: 'number' }).array(),
});
export type ReportedContent = typeof ReportedContent.infer;

export const WORD_LISTS = ['blocked', 'allowed'] as const;
const WordList = type.enumerated(...WORD_LISTS);
export type WordList = typeof WordList.infer;

export const WordInput = type({
  list: WordList,
  // The filter compares letters and digits only. \p{Lm} is left out because a lone ー is no letter to it.
  word: Text.to(
    type(`string <= ${MAX_WORD_LENGTH}`).narrow(
      (word, context) => /[\p{Lu}\p{Ll}\p{Lo}\p{Nd}]/u.test(word) || context.mustBe('a word with a letter or digit'),
    ),
  ),
});
export type WordInput = typeof WordInput.infer;

const ListedWord = type({ id: Id, word: 'string' });
export type ListedWord = typeof ListedWord.infer;

const WordListInput = type({ list: WordList, 'text?': SearchText, 'cursor?': Cursor });
export type WordListInput = typeof WordListInput.infer;

export const moderationContract = {
  report: oc.route({ method: 'POST', path: '/me/reports' }).input(ReportInput).output(NoContent),
  listBlockedUsers: oc.route({ method: 'GET', path: '/me/blocked-users' }).output(Author.array()),
  blockUser: oc.route({ method: 'PUT', path: '/me/blocked-users/{userId}' }).input(UserReference).output(NoContent),
  unblockUser: oc
    .route({ method: 'DELETE', path: '/me/blocked-users/{userId}' })
    .input(UserReference)
    .output(NoContent),
  getReport: oc
    .route({ method: 'GET', path: '/editor/reports/{reportId}' })
    .input(type({ reportId: Id }))
    .output(ReportedContent),
  listContent: oc
    .route({ method: 'GET', path: '/editor/moderated-content' })
    .input(ContentListInput)
    .output(type({ items: ModeratedContent.array(), nextCursor: 'string | null' })),
  setContentStatus: oc
    .route({ method: 'PUT', path: '/editor/moderated-content/{id}/status' })
    .input(ContentStatusInput)
    .output(NoContent),
  getUser: oc.route({ method: 'GET', path: '/editor/users/{userId}' }).input(UserReference).output(ModeratedUser),
  listSuspendedUsers: oc
    .route({ method: 'GET', path: '/editor/suspended-users' })
    .input(type({ 'cursor?': Cursor }))
    .output(type({ items: ModeratedUser.array(), nextCursor: 'string | null' })),
  suspendUser: oc
    .route({ method: 'PUT', path: '/editor/suspended-users/{userId}' })
    .input(SuspensionInput)
    .output(NoContent),
  liftSuspension: oc
    .route({ method: 'DELETE', path: '/editor/suspended-users/{userId}' })
    .input(UserReference)
    .output(NoContent),
  listWords: oc
    .route({ method: 'GET', path: '/editor/moderation-words' })
    .input(WordListInput)
    .output(type({ items: ListedWord.array(), nextCursor: 'string | null' })),
  addWord: oc.route({ method: 'POST', path: '/editor/moderation-words' }).input(WordInput).output(NoContent),
  removeWord: oc
    .route({ method: 'DELETE', path: '/editor/moderation-words/{wordId}' })
    .input(type({ wordId: Id }))
    .output(NoContent),
};
