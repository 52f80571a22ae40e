import { forAnyone, forGuestOrUser } from '../../http/access';
import { resendCode } from './challenges';
import { deleteSession } from './queries';
import {
  createGuest,
  requestPasswordReset,
  requestSignInCode,
  signInWithCode,
  signInWithPassword,
  signUp,
} from './service';

export const authRoutes = {
  createGuest: forAnyone.auth.createGuest.handler(({ context }) => createGuest(context)),
  signUp: forAnyone.auth.signUp.handler(({ context, input }) => signUp(context, input)),
  signInWithPassword: forAnyone.auth.signInWithPassword.handler(({ context, input }) =>
    signInWithPassword(context, input),
  ),
  requestSignInCode: forAnyone.auth.requestSignInCode.handler(({ context, input }) =>
    requestSignInCode(context, input),
  ),
  requestPasswordReset: forAnyone.auth.requestPasswordReset.handler(({ context, input }) =>
    requestPasswordReset(context, input),
  ),
  resendCode: forAnyone.auth.resendCode.handler(({ context, input }) => resendCode(context, input.challengeId)),
  verifyCode: forAnyone.auth.verifyCode.handler(({ context, input }) => signInWithCode(context, input)),
  signOut: forGuestOrUser.auth.signOut.handler(({ context }) =>
    deleteSession(context.database, context.user.sessionId),
  ),
};
