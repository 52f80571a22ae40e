import { oc } from '@orpc/contract';
import { GroupResult } from './competitions';
import { Concert } from './concerts';
import { Id, NoContent } from './fields';
import { GroupSummary } from './groups';
import { type } from './schema';

export const MAX_FAVORITE_COUNT = 300;

export const FAVORITES_ERRORS = { FAVORITE_LIMIT_EXCEEDED: 409 } as const;

export const Favorite = type({
  group: GroupSummary,
  latestResult: GroupResult.or('null'),
  nextConcert: Concert.or('null'),
});
export type Favorite = typeof Favorite.infer;

const FavoriteInput = type({ groupId: Id });

export const favoritesContract = {
  list: oc.route({ method: 'GET', path: '/me/favorites' }).output(Favorite.array()),
  add: oc.route({ method: 'PUT', path: '/me/favorites/{groupId}' }).input(FavoriteInput).output(NoContent),
  remove: oc.route({ method: 'DELETE', path: '/me/favorites/{groupId}' }).input(FavoriteInput).output(NoContent),
};
