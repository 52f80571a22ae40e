import { MAX_APPLICATION_COUNT, type ApplicationInput } from '@wind-band/contract/group-representatives';
import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { lockUser } from '../account/queries';
import { requireOwnImages } from '../media/service';
import { deletePendingApplication, insertApplication, listUserApplications, type ApplicationRow } from './queries';

type ApplicationTarget = Pick<ApplicationInput, 'groupId' | 'newGroup'>;

function hasTarget({ groupId, group }: ApplicationRow, target: ApplicationTarget): boolean {
  if (target.newGroup === null) return groupId === target.groupId;
  return group.name === target.newGroup.name && group.prefecture === target.newGroup.prefecture;
}

/** Throws if one of a user's `applications` for `target` is pending or approved. */
export function requireNoOpenApplication(applications: ApplicationRow[], target: ApplicationTarget): void {
  const duplicate = applications
    .filter(({ status }) => status === 'pending' || status === 'approved')
    .find((application) => hasTarget(application, target));
  if (duplicate !== undefined) {
    throw new ApiError('DUPLICATE_APPLICATION', `applicationId=${duplicate.id} for this group is ${duplicate.status}`);
  }
}

/** Repeating an `applicationId` replaces the application while it is pending, because the form may have been edited. */
export async function submitApplication(
  { database, clock, user }: UserContext,
  input: ApplicationInput,
): Promise<void> {
  if ((input.groupId === null) === (input.newGroup === null)) {
    throw new ApiError('INVALID_INPUT', 'exactly one of groupId and newGroup must be null');
  }

  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    await deletePendingApplication(transaction, user.id, input.applicationId);
    const applications = await listUserApplications(transaction, user.id);
    const isDecided = applications.some((application) => application.id === input.applicationId);
    if (isDecided) return;

    requireNoOpenApplication(applications, input);
    if (applications.length >= MAX_APPLICATION_COUNT) {
      throw new ApiError('APPLICATION_LIMIT_EXCEEDED', `a user can have at most ${MAX_APPLICATION_COUNT} applications`);
    }
    await requireOwnImages(transaction, user.id, [input.proofId]);
    await insertApplication(transaction, { ...input, userId: user.id, createdAt: clock.getCurrentTime() });
  });
}
