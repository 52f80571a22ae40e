const en = {
  addToCalendar: 'Add to calendar',
  openMap: 'Open the map',
  flyer: 'Flyer',
  ended: 'This concert has ended.',
  book: 'Book tickets',
  soldOut: 'This concert is fully booked.',
  answerSurvey: 'Answer the survey',
  greeting: 'Greeting',
  program: 'Program',
  members: 'Members',
  membersInApp: 'The members are listed in the app.',
};

const ja: typeof en = {
  addToCalendar: 'カレンダーに追加',
  openMap: '地図で見る',
  flyer: 'チラシ',
  ended: 'この演奏会は終了しました。',
  book: 'チケットを予約する',
  soldOut: '満席のため、予約の受付を終了しています。',
  answerSurvey: 'アンケートに回答する',
  greeting: 'ごあいさつ',
  program: 'プログラム',
  members: '出演者',
  membersInApp: '出演者はアプリでご覧いただけます。',
};

export const CONCERT_PAGE_TEXTS = { en, ja };
