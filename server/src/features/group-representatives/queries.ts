import type { Page } from '@wind-band/contract/fields';
import type {
  ApplicationDetail,
  ApplicationInput,
  RepresentativeListInput,
} from '@wind-band/contract/group-representatives';
import type { GroupInput } from '@wind-band/contract/groups';
import { sql, type SelectQueryBuilder, type Updateable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { toJsonb } from '../../database/column-types';
import type { Database } from '../../database/connection';
import { buildPage, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { hasCharacters } from '../../database/ranked-search';
import type { DB, RepresentativeApplication } from '../../database/schema';
import { normalizeSearchText } from '../groups/search-text';
import { selectImage } from '../media/queries';

export interface ApplicationRow extends ApplicationDetail {
  userId: string;
  group: GroupInput;
}

function selectApplications(database: Database): SelectQueryBuilder<DB, 'representativeApplication', ApplicationRow> {
  return database
    .selectFrom('representativeApplication')
    .select(['id', 'userId', 'groupId', 'roleTitle', 'note', 'status', 'reason', 'createdAt'])
    .select((builder) => [
      sql<GroupInput>`coalesce(new_group, (
        select to_jsonb(listed_group) from (
          select name, kana, prefecture, municipality, type from band_group where band_group.id = group_id
        ) as listed_group
      ))`.as('group'),
      jsonObjectFrom(
        builder.selectFrom('appUser').select(['displayName', 'email']).whereRef('appUser.id', '=', 'userId'),
      )
        .$notNull()
        .as('applicant'),
      selectImage('proofId').as('proof'),
    ]);
}

export function listUserApplications(database: Database, userId: string): Promise<ApplicationRow[]> {
  return selectApplications(database).where('userId', '=', userId).orderBy('createdAt', 'desc').execute();
}

export async function listRepresentatives(
  database: Database,
  { text = '', cursor }: RepresentativeListInput,
): Promise<Page<ApplicationRow>> {
  const searchText = normalizeSearchText(text);
  const matchingGroupIds = database
    .selectFrom('bandGroup')
    .select('id')
    .where(hasCharacters(searchText))
    .where('searchText', 'like', `%${searchText}%`);
  const applications = await selectApplications(database)
    .where('status', '=', 'approved')
    .$if(searchText !== '', (query) => query.where('groupId', 'in', matchingGroupIds))
    .where(isBelowCursor(['createdAt', 'id'], cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(applications, (application) => [application.createdAt, application.id]);
}

export function findApplication(database: Database, applicationId: string): Promise<ApplicationRow | undefined> {
  return selectApplications(database).where('id', '=', applicationId).executeTakeFirst();
}

export function lockApplication(transaction: Database, applicationId: string): Promise<ApplicationRow | undefined> {
  return selectApplications(transaction).where('id', '=', applicationId).forUpdate().executeTakeFirst();
}

export async function insertApplication(
  database: Database,
  { applicationId, newGroup, ...values }: ApplicationInput & { userId: string; createdAt: Date },
): Promise<void> {
  await database
    .insertInto('representativeApplication')
    .values({ ...values, id: applicationId, newGroup: newGroup && toJsonb(newGroup) })
    .execute();
}

export async function updateApplication(
  database: Database,
  applicationId: string,
  values: Updateable<RepresentativeApplication>,
): Promise<void> {
  await database.updateTable('representativeApplication').set(values).where('id', '=', applicationId).execute();
}

export async function deletePendingApplication(
  database: Database,
  userId: string,
  applicationId: string,
): Promise<void> {
  await database
    .deleteFrom('representativeApplication')
    .where('id', '=', applicationId)
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .execute();
}
