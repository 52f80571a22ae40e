export const en = {
  title: 'My Page',
  staff: 'Staff',
  concerts: 'Concerts',
  membership: 'Columns and plan',
  account: 'Account',
  about: 'About',
};

export const ja: typeof en = {
  title: 'マイページ',
  staff: '運営',
  concerts: '演奏会',
  membership: '読みもの・プラン',
  account: 'アカウント',
  about: 'このアプリについて',
};
