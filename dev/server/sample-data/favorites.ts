import { insertFavorite } from '@wind-band/server/features/favorites/queries';
import type { Sample } from './sample';

export async function insertFavorites({ database, userIds, groups, featuredGroup }: Sample): Promise<void> {
  const otherGroups = groups.filter((group) =>
    ['桜川市立第一中学校', '星ヶ浜ウインドオーケストラ'].includes(group.name),
  );
  for (const group of [featuredGroup, ...otherGroups]) await insertFavorite(database, userIds.fan, group.id);
}
