export const en = {
  title: 'Notifications',
  groups: 'Schools/Groups',
  groupsHint: 'Results and concerts of your favorites',
  other: 'Other',
  otherHint: 'Announcements and columns',
  denied: 'Notifications are turned off for this app. Allow them in Settings to use these switches.',
  allow: 'Allow notifications',
};

export const ja: typeof en = {
  title: '通知',
  groups: '学校・団体',
  groupsHint: 'お気に入りの団体の結果と演奏会',
  other: 'その他',
  otherHint: 'お知らせとコラム',
  denied: 'このアプリの通知が許可されていません。端末の設定で通知を許可すると切り替えられます。',
  allow: '通知を許可する',
};
