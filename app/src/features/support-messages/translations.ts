export const en = {
  errors: {},
};

export const ja: typeof en = {
  errors: {},
};
