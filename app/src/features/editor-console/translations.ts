export const en = {
  title: 'Editor console',
  results: 'Results',
  groups: 'Groups',
};

export const ja: typeof en = {
  title: '編集者メニュー',
  results: '大会結果',
  groups: '団体',
};
