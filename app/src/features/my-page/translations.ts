export const en = {
  title: 'My Page',
  staff: 'Staff',
  concerts: 'Concerts',
  organizerTools: 'Organizer tools',
  membership: 'Reading and plan',
  columns: 'Columns and announcements',
  plan: 'Plan',
  account: 'Account',
  blockedUsers: 'Blocked users',
  about: 'About',
  commercialNotice: 'Legal notice for paid plans',
};

export const ja: typeof en = {
  title: 'マイページ',
  staff: '運営',
  concerts: '演奏会',
  organizerTools: '主催者ツール',
  membership: '読みもの・プラン',
  columns: 'コラム・お知らせ',
  plan: 'プラン',
  account: 'アカウント',
  blockedUsers: 'ブロック中のユーザー',
  about: 'このアプリについて',
  commercialNotice: '特定商取引法に基づく表記',
};
