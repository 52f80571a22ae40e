export const en = {
  title: 'Notifications',
  groups: 'Schools/Groups',
  groupsHint: 'Results and concerts of your favorites, and changes to concerts you booked',
  other: 'Other',
  otherHint: 'Announcements and columns',
  denied: 'Notifications are turned off for this app. Allow them in Settings to receive results.',
  allow: 'Allow notifications',
  allowHint: 'Until you do, this phone gets no result notifications.',
};

export const ja: typeof en = {
  title: '通知',
  groups: '学校・団体',
  groupsHint: 'お気に入りの団体の結果と演奏会、予約した演奏会の変更',
  other: 'その他',
  otherHint: 'お知らせとコラム',
  denied: 'このアプリの通知がオフになっています。結果を受け取るには、端末の設定で許可してください。',
  allow: '通知を許可する',
  allowHint: '許可すると、この端末に結果の通知が届きます。',
};
