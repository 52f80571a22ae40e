import { forEditor, forGuestOrUser } from '../../http/access';
import { deleteBlock, listBlockedUsers } from './block-queries';
import { listContent } from './content-queries';
import { addWord, blockUser, getReportedContent, reportContent, setContentStatus } from './service';
import { listSuspendedUsers } from './suspension-queries';
import { getModeratedUser, liftSuspension, suspendUser } from './suspension-service';
import { deleteWord, listWords } from './word-queries';

export const moderationRoutes = {
  report: forGuestOrUser.moderation.report.handler(({ context, input }) => reportContent(context, input)),
  listBlockedUsers: forGuestOrUser.moderation.listBlockedUsers.handler(({ context }) =>
    listBlockedUsers(context.database, context.user.id),
  ),
  blockUser: forGuestOrUser.moderation.blockUser.handler(({ context, input }) => blockUser(context, input.userId)),
  unblockUser: forGuestOrUser.moderation.unblockUser.handler(({ context, input }) =>
    deleteBlock(context.database, context.user.id, input.userId),
  ),
  getReport: forEditor.moderation.getReport.handler(({ context, input }) =>
    getReportedContent(context, input.reportId),
  ),
  listContent: forEditor.moderation.listContent.handler(({ context, input }) => listContent(context.database, input)),
  setContentStatus: forEditor.moderation.setContentStatus.handler(({ context, input }) =>
    setContentStatus(context, input),
  ),
  getUser: forEditor.moderation.getUser.handler(({ context, input }) =>
    getModeratedUser(context.database, input.userId),
  ),
  listSuspendedUsers: forEditor.moderation.listSuspendedUsers.handler(({ context, input }) =>
    listSuspendedUsers(context.database, input.cursor),
  ),
  suspendUser: forEditor.moderation.suspendUser.handler(({ context, input }) => suspendUser(context, input)),
  liftSuspension: forEditor.moderation.liftSuspension.handler(({ context, input }) =>
    liftSuspension(context, input.userId),
  ),
  listWords: forEditor.moderation.listWords.handler(({ context, input }) => listWords(context.database, input)),
  addWord: forEditor.moderation.addWord.handler(({ context, input }) => addWord(context, input)),
  removeWord: forEditor.moderation.removeWord.handler(({ context, input }) =>
    deleteWord(context.database, input.wordId),
  ),
};
