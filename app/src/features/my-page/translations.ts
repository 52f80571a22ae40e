export const en = {
  title: 'My Page',
  staff: 'Staff',
  account: 'Account',
};

export const ja: typeof en = {
  title: 'マイページ',
  staff: '運営',
  account: 'アカウント',
};
