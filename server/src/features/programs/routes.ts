import { forAnyone, forEditor, forGuestOrUser, forUser } from '../../http/access';
import { forUnsuspendedUser } from '../moderation/access';
import { findProgram, updateProgramState } from './queries';
import {
  findPublicProgram,
  getOwnProgram,
  listPublishedMembers,
  saveProgram,
  takeDownProgram,
  unpublishProgram,
} from './service';

export const programsRoutes = {
  getPublished: forAnyone.programs.getPublished.handler(async ({ context, input }) => ({
    program: await findPublicProgram(context.database, input.concertId),
  })),
  listMembers: forGuestOrUser.programs.listMembers.handler(({ context, input }) =>
    listPublishedMembers(context.database, input.concertId),
  ),

  get: forUser.programs.get.handler(({ context, input }) => getOwnProgram(context, input.concertId)),
  save: forUnsuspendedUser.programs.save.handler(({ context, input }) => saveProgram(context, input)),
  unpublish: forUser.programs.unpublish.handler(({ context, input }) => unpublishProgram(context, input.concertId)),

  getTakedown: forEditor.programs.getTakedown.handler(async ({ context, input }) => {
    const program = await findProgram(context.database, input.concertId);
    return { reason: program?.takedownReason ?? null };
  }),
  takeDown: forEditor.programs.takeDown.handler(({ context, input }) =>
    takeDownProgram(context.database, input.concertId, input.reason),
  ),
  removeTakedown: forEditor.programs.removeTakedown.handler(({ context, input }) =>
    updateProgramState(context.database, input.concertId, { takedownReason: null }),
  ),
};
