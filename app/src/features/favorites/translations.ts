import { MAX_FAVORITE_COUNT } from '@wind-band/contract/favorites';

export const en = {
  title: 'Favorites',
  empty: 'Follow groups from their pages.',
  emptyHint: 'You will be notified the moment their results are published. No sign-up is needed.',
  findGroups: 'Find groups',
  follow: 'Follow',
  following: 'Following',
  noResult: 'No results yet',
  errors: { FAVORITE_LIMIT_EXCEEDED: `You can follow up to ${MAX_FAVORITE_COUNT} groups.` },
};

export const ja: typeof en = {
  title: 'お気に入り',
  empty: 'お気に入りの団体はまだありません',
  emptyHint: '団体のページから追加すると、結果の公開と同時に通知が届きます。会員登録は必要ありません。',
  findGroups: '団体をさがす',
  follow: 'お気に入りに追加',
  following: 'お気に入り登録済み',
  noResult: 'まだ結果がありません',
  errors: { FAVORITE_LIMIT_EXCEEDED: `お気に入りに追加できるのは${MAX_FAVORITE_COUNT}団体までです。` },
};
