import { implement } from '@orpc/server';
import { apiContract } from '@wind-band/contract/api';
import type { RequestContext } from '../context';
import { requireEditor, requireGuestOrUser, requireUser } from './authentication';

// Every route is implemented on one of these four. The role is checked before the input is validated.

export const forAnyone = implement(apiContract).$context<RequestContext>();

export const forGuestOrUser = forAnyone.use(async ({ context, next }) =>
  next({ context: { user: await requireGuestOrUser(context) } }),
);

export const forUser = forAnyone.use(async ({ context, next }) =>
  next({ context: { user: await requireUser(context) } }),
);

export const forEditor = forAnyone.use(async ({ context, next }) =>
  next({ context: { user: await requireEditor(context) } }),
);
