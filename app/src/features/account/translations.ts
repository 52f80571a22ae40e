export const en = {
  editProfile: 'Change display name',
  guest: 'Guest',
  signInBenefit: 'Sign in to keep your favorites when you change phones, send support messages and earn points.',
};

export const ja: typeof en = {
  editProfile: '表示名の変更',
  guest: 'ゲスト',
  signInBenefit: 'ログインすると、機種変更してもお気に入りを引き継げます。応援メッセージや結果の投稿もできます。',
};
