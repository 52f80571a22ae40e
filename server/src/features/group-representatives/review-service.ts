import type { ApplicationStatus, ApprovalInput, DecisionInput } from '@wind-band/contract/group-representatives';
import type { ServerContext, UserContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { createGroup } from '../groups/service';
import { enqueueUserMail } from '../notifications/user-mail';
import { buildApprovalMail, buildRejectionMail, buildRevocationMail } from './mails';
import {
  findApplication,
  listUserApplications,
  lockApplication,
  updateApplication,
  type ApplicationRow,
} from './queries';
import { requireNoOpenApplication } from './service';

export async function getApplication(database: Database, applicationId: string): Promise<ApplicationRow> {
  const application = await findApplication(database, applicationId);
  if (application === undefined) throw new ApiError('NOT_FOUND', `applicationId=${applicationId} does not exist`);
  return application;
}

async function lockApplicationInStatus(
  transaction: Database,
  applicationId: string,
  expectedStatus: ApplicationStatus,
): Promise<ApplicationRow> {
  const application = await lockApplication(transaction, applicationId);
  if (application === undefined) throw new ApiError('NOT_FOUND', `applicationId=${applicationId} does not exist`);
  if (application.status !== expectedStatus) {
    throw new ApiError('CONFLICT', `the application has status=${application.status}, expected ${expectedStatus}`);
  }
  return application;
}

/** Returns the id of the group that the applicant will represent, creating an unlisted band if necessary. */
async function resolveGroupId(
  context: ServerContext,
  application: ApplicationRow,
  assignedGroupId: string | undefined,
): Promise<string> {
  if (application.groupId !== null) return application.groupId;
  if (assignedGroupId === undefined) return (await createGroup(context, application.group)).id;

  const applications = await listUserApplications(context.database, application.userId);
  requireNoOpenApplication(applications, { groupId: assignedGroupId, newGroup: null });
  return assignedGroupId;
}

function buildReview({ user, clock }: UserContext): { reviewerId: string; reviewedAt: Date } {
  return { reviewerId: user.id, reviewedAt: clock.getCurrentTime() };
}

export async function approveApplication(context: UserContext, input: ApprovalInput): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const application = await lockApplicationInStatus(transaction, input.applicationId, 'pending');
    if (input.expectedCreatedAt !== undefined && input.expectedCreatedAt !== application.createdAt) {
      throw new ApiError(
        'CONFLICT',
        `the application has createdAt=${application.createdAt}, expected ${input.expectedCreatedAt}`,
      );
    }

    const groupId = await resolveGroupId({ ...context, database: transaction }, application, input.groupId);
    await updateApplication(transaction, application.id, {
      ...buildReview(context),
      status: 'approved',
      groupId,
      newGroup: null,
    });

    const { userId, group } = await getApplication(transaction, application.id);
    await enqueueUserMail(transaction, userId, buildApprovalMail(group.name));
  });
}

export async function rejectApplication(context: UserContext, { applicationId, reason }: DecisionInput): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const { userId, group } = await lockApplicationInStatus(transaction, applicationId, 'pending');
    await updateApplication(transaction, applicationId, { ...buildReview(context), status: 'rejected', reason });
    await enqueueUserMail(transaction, userId, buildRejectionMail(group.name, reason));
  });
}

export async function revokeApplication(context: UserContext, { applicationId, reason }: DecisionInput): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const { userId, group } = await lockApplicationInStatus(transaction, applicationId, 'approved');
    await updateApplication(transaction, applicationId, { ...buildReview(context), status: 'revoked', reason });
    await enqueueUserMail(transaction, userId, buildRevocationMail(group.name, reason));
  });
}
