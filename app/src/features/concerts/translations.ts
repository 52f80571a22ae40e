export const en = {
  errors: { CONCERT_ALREADY_REVIEWED: 'Another editor has already reviewed this concert.' },
};

export const ja: typeof en = {
  errors: { CONCERT_ALREADY_REVIEWED: 'この演奏会は、ほかの編集者がすでに確認しました。' },
};
