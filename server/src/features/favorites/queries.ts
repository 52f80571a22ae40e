import type { Favorite } from '@wind-band/contract/favorites';
import { jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection';
import { selectLatestGroupResult } from '../competitions/group-result-queries';
import { selectConcertSchedule } from '../concerts/list-queries';

/** Lists the groups with the most recent result first, then those without a result in the order followed. */
export async function listFavorites(database: Database, userId: string, today: string): Promise<Favorite[]> {
  const favorites = await database
    .selectFrom('favorite')
    .innerJoin('bandGroup', 'bandGroup.id', 'favorite.groupId')
    .select((builder) => [
      jsonBuildObject({
        id: builder.ref('id'),
        name: builder.ref('name'),
        prefecture: builder.ref('prefecture'),
        municipality: builder.ref('municipality'),
        type: builder.ref('type'),
      }).as('group'),
      jsonObjectFrom(selectLatestGroupResult(database, builder.ref('favorite.groupId'))).as('latestResult'),
      jsonObjectFrom(
        selectConcertSchedule(database, today).where('concert.groupId', '=', builder.ref('favorite.groupId')).limit(1),
      ).as('nextConcert'),
    ])
    .where('userId', '=', userId)
    .orderBy('favorite.createdAt')
    .execute();

  const getResultDate = (favorite: Favorite): string => favorite.latestResult?.competition.date ?? '';
  return favorites.sort((left, right) => getResultDate(right).localeCompare(getResultDate(left)));
}

export async function countFavorites(database: Database, userId: string): Promise<number> {
  const { favoriteCount } = await database
    .selectFrom('favorite')
    .select((builder) => builder.fn.countAll<number>().as('favoriteCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return favoriteCount;
}

/** Returns false if the favorite already exists. */
export async function insertFavorite(database: Database, userId: string, groupId: string): Promise<boolean> {
  const result = await database
    .insertInto('favorite')
    .values({ userId, groupId })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function deleteFavorite(database: Database, userId: string, groupId: string): Promise<void> {
  await database.deleteFrom('favorite').where('userId', '=', userId).where('groupId', '=', groupId).execute();
}
