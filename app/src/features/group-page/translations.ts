export const en = {
  title: 'Group',
};

export const ja: typeof en = {
  title: '団体',
};
