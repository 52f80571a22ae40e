import { PAGE_SIZE, type Page } from '@wind-band/contract/fields';
import type { SupportMessage } from '@wind-band/contract/support-messages';
import { sql, type Insertable, type Selectable, type SelectQueryBuilder } from 'kysely';
import { jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection';
import { buildPage, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import type { DB } from '../../database/schema';

type MessageTable = DB['supportMessage'];

function selectGroupMessages(
  database: Database,
  groupId: string,
): SelectQueryBuilder<DB, 'supportMessage' | 'appUser', SupportMessage> {
  return database
    .selectFrom('supportMessage')
    .innerJoin('appUser', 'appUser.id', 'supportMessage.userId')
    .select((builder) => [
      'supportMessage.id',
      'body',
      'status',
      'supportMessage.createdAt',
      jsonBuildObject({ id: builder.ref('appUser.id'), displayName: builder.ref('displayName') }).as('author'),
      jsonObjectFrom(
        builder
          .selectFrom('competition')
          .select(['competition.id', 'competition.name'])
          .whereRef('competition.id', '=', 'supportMessage.competitionId')
          .where('competition.status', '=', 'published'),
      ).as('competition'),
    ])
    .where('groupId', '=', groupId)
    .orderBy('supportMessage.createdAt', 'desc')
    .orderBy('supportMessage.id', 'desc');
}

export async function listVisibleMessages(
  database: Database,
  { groupId, cursor }: { groupId: string; cursor?: string },
): Promise<Page<SupportMessage>> {
  const rows = await selectGroupMessages(database, groupId)
    .where('status', '=', 'visible')
    .where(isBelowCursor(['supportMessage.createdAt', 'supportMessage.id'], cursor))
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(rows, (row) => [row.createdAt, row.id]);
}

/** Lists the latest PAGE_SIZE hidden messages that a user sent to a group. */
export function listHiddenMessages(database: Database, userId: string, groupId: string): Promise<SupportMessage[]> {
  return selectGroupMessages(database, groupId)
    .where('userId', '=', userId)
    .where('status', '=', 'hidden')
    .limit(PAGE_SIZE)
    .execute();
}

export function findMessage(database: Database, messageId: string): Promise<Selectable<MessageTable> | undefined> {
  return database.selectFrom('supportMessage').selectAll().where('id', '=', messageId).executeTakeFirst();
}

export async function insertMessage(database: Database, message: Insertable<MessageTable>): Promise<void> {
  await database.insertInto('supportMessage').values(message).execute();
}

export async function deleteMessage(database: Database, messageId: string): Promise<void> {
  await database.deleteFrom('supportMessage').where('id', '=', messageId).execute();
}

/** Counts one more message of the user on `date`, and returns the new count. */
export async function incrementDailyCount(database: Database, userId: string, date: string): Promise<number> {
  const { messageCount } = await database
    .insertInto('supportMessageQuota')
    .values({ userId, date, messageCount: 1 })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({
        date,
        messageCount: sql`case when support_message_quota.date = ${date} then support_message_quota.message_count + 1 else 1 end`,
      }),
    )
    .returning('messageCount')
    .executeTakeFirstOrThrow();
  return messageCount;
}
