import type { GroupProfile, GroupProfileInput } from '@wind-band/contract/group-representatives';
import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { requireRetry } from '../articles/stale-save';
import { getGroup } from '../groups/service';
import { hasNewBlockedWord } from '../moderation/edited-text';
import { requireGroupRepresentative } from './access';
import { findGroupProfile, updateGroupProfile } from './profile-queries';

/** An editor may change any profile, in order to remove unsuitable text. */
async function requireProfileAccess({ database, user }: UserContext, groupId: string): Promise<void> {
  if (!user.isEditor) await requireGroupRepresentative(database, user.id, groupId);
}

function getProfileText({ kana, intro }: Pick<GroupProfile, 'kana' | 'intro'>): string {
  return [kana, intro].join('\n');
}

export async function getGroupProfile(context: UserContext, groupId: string): Promise<GroupProfile> {
  await requireProfileAccess(context, groupId);

  const profile = await findGroupProfile(context.database, groupId);
  if (profile === undefined) throw new ApiError('NOT_FOUND', `groupId=${groupId} does not exist`);
  return profile;
}

export async function saveGroupProfile(context: UserContext, input: GroupProfileInput): Promise<void> {
  const { database, user } = context;
  const { groupId, expectedRevision, ...content } = input;
  await requireProfileAccess(context, groupId);

  const group = await getGroup(context, groupId);
  if (!user.isEditor && (await hasNewBlockedWord(database, getProfileText(content), getProfileText(group)))) {
    throw new ApiError('PROFILE_NOT_ALLOWED', 'kana or intro holds a blocked word');
  }

  const isWritten = await updateGroupProfile(database, group, input);
  if (!isWritten) requireRetry(await getGroupProfile(context, groupId), content, expectedRevision);
}
