export const en = {
  title: 'Review queue',
  queues: {
    contributions: 'Results',
    concerts: 'Flyers',
    applications: 'Applications',
    reports: 'Reports',
    claims: 'Organizer requests',
  },
  queueWithCount: '{{name}} ({{itemCount}})',
  today: "Today's competitions",
  otherDays: 'Other competitions',
  unlisted: 'Not listed',
  photoOnly: 'Photo only',
  empty: 'Nothing to review',
  emptyHint: 'Pull down to check again.',
};

export const ja: typeof en = {
  title: '確認待ち',
  queues: {
    contributions: '結果',
    concerts: 'チラシ・演奏会',
    applications: '代表者申請',
    reports: '通報',
    claims: '主催者申請',
  },
  queueWithCount: '{{name}} {{itemCount}}',
  today: '今日の大会',
  otherDays: 'その他の大会',
  unlisted: '未掲載',
  photoOnly: '写真のみ',
  empty: '確認待ちはありません',
  emptyHint: '下に引くと更新できます。',
};
