export const en = {
  title: 'Groups',
  search: 'Name, reading or nickname',
  division: 'Division',
  noMatch: 'No groups found',
  noMatchHint: 'Try a shorter part of the name, or other filters.',
  clearFilters: 'Clear filters',
  choose: 'Choose a group',
  create: 'New group',
  submitCreation: 'Create group',
  created: 'Group created',
  name: 'Group name',
  kana: 'Reading (optional)',
  municipality: 'City or town (optional)',
  types: {
    junior_high: 'Junior high',
    high: 'High school',
    university: 'University',
    workplace: 'Workplace',
    community: 'Community',
    other: 'Other',
  },
  errors: {
    DUPLICATE_GROUP:
      'A group with this name already exists in this prefecture. If it is a different one, enter its city or town.',
  },
};

export const ja: typeof en = {
  title: '団体をさがす',
  search: '団体名・よみがな・略称',
  division: '部門',
  noMatch: '団体が見つかりません',
  noMatchHint: '名前の一部だけを入力するか、条件を変えてお試しください。',
  clearFilters: '条件をクリア',
  choose: '団体を選択',
  create: '団体を新規作成',
  submitCreation: '作成する',
  created: '団体を作成しました',
  name: '団体名',
  kana: 'よみがな（任意）',
  municipality: '市区町村（任意）',
  types: {
    junior_high: '中学',
    high: '高校',
    university: '大学',
    workplace: '職場',
    community: '一般',
    other: 'その他',
  },
  errors: {
    DUPLICATE_GROUP: 'この都道府県には同じ名前の団体がすでにあります。別の団体の場合は、市区町村を入力してください。',
  },
};
