export const en = {
  title: 'Piece',
  searchTitle: 'Search pieces',
  search: 'Title or composer',
  prompt: 'Who played it, and with what award?',
  promptHint: 'Enter part of a title or of a composer’s name.',
  noMatch: 'No pieces found',
  noMatchHint: 'Try a shorter part of the title, or only the composer’s surname.',
  requiredPiece: '{{year}} required piece {{numeral}}',
  performanceCount_one: '{{count}} performance',
  performanceCount_other: '{{count}} performances',
  noPerformances: 'No published performances',
};

export const ja: typeof en = {
  title: '曲の演奏記録',
  searchTitle: '曲をさがす',
  search: '曲名・作曲者',
  prompt: '演奏した団体と成績を調べる',
  promptHint: '曲名か作曲者名の一部を入力してください。',
  noMatch: '曲が見つかりません',
  noMatchHint: '曲名の一部だけ、または作曲者の姓だけでお試しください。',
  requiredPiece: '{{year}}年度 課題曲{{numeral}}',
  performanceCount_one: '演奏 {{count}}回',
  performanceCount_other: '演奏 {{count}}回',
  noPerformances: '公開中の演奏記録はありません',
};
