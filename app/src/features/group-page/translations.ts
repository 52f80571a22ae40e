export const en = {
  title: 'Group',
  tabs: { results: 'Results', concerts: 'Concerts', about: 'About', support: 'Support' },
  recruiting: 'Recruiting members',
  noIntro: 'This band has not written a profile yet.',
  noArticlesHint: 'News and recruitment notices from the band’s representatives appear here.',
};

export const ja: typeof en = {
  title: '団体',
  tabs: { results: '成績', concerts: '演奏会', about: '紹介', support: '応援' },
  recruiting: '団員募集中',
  noIntro: 'プロフィールはまだ登録されていません。',
  noArticlesHint: '団体の代表者が投稿した活動報告や団員募集が、ここに表示されます。',
};
