export const en = {
  title: 'Group',
  tabs: { results: 'Results', concerts: 'Concerts', about: 'About', support: 'Support' },
};

export const ja: typeof en = {
  title: '団体',
  tabs: { results: '成績', concerts: '演奏会', about: '紹介', support: '応援' },
};
