export const en = {
  title: 'Organizer tools',
  concertTitle: 'Manage concert',
  upgrade: {
    overline: 'Upgrade to use organizer tools',
    title: 'Run your concert from one phone',
    message: 'Your audience books, reads the program and answers the survey with no app and no account.',
  },
  empty: 'Start with your concert',
  emptyHint: 'Create it, or claim it if it is already listed. Then build its program, tickets, survey and flyer.',
  findListed: 'Find a listed concert',
  statuses: { submitted: 'In review', published: 'Listed', rejected: 'Rejected', withdrawn: 'Withdrawn' },
  statusNotices: {
    submitted:
      'An editor is checking this concert. You can prepare everything now; the audience sees it once it is listed.',
    rejected: 'This concert was not listed. Edit its details to send it again. Reason: {{reason}}',
    withdrawn: 'This concert is not listed. To list it again, edit its details and send it for review.',
  },
  tools: {
    title: 'Prepare',
    programHint: 'Pieces, notes and members',
    ticketsHint: 'Booking, QR list and door staff',
    survey: 'Survey',
    surveyHint: 'Questions and results',
    flyer: 'Flyer generator',
    flyerHint: 'An A4 flyer from a template',
  },
  sharing: {
    title: 'Tell your audience',
    share: 'Share the concert page',
    shareHint: 'It opens without the app',
    poster: 'Print its QR code',
    posterHint: 'An A4 PDF for the lobby',
    openPage: 'View the web page',
  },
  withdrawal: {
    title: 'Withdraw this concert?',
    message:
      'It disappears from the app and the web, with its program, booking and survey. Ticket holders are notified in the app; tell those who booked on the web yourself. Listing it again needs an editor’s review.',
    confirm: 'Withdraw the listing',
  },
};

export const ja: typeof en = {
  title: '主催者ツール',
  concertTitle: '演奏会の管理',
  upgrade: {
    overline: 'アップグレードで使えます',
    title: '演奏会の運営をスマホで',
    message: 'お客さまはアプリも会員登録もなしで、予約・プログラムの閲覧・アンケートの回答ができます。',
  },
  empty: 'まず演奏会を登録しましょう',
  emptyHint: '掲載済みの演奏会は、そのページから主催者として登録できます。登録後、プログラムやチケットを作成できます。',
  findListed: '掲載済みの演奏会をさがす',
  statuses: { submitted: '確認中', published: '掲載中', rejected: '不採用', withdrawn: '取り下げ済み' },
  statusNotices: {
    submitted: '編集部が確認しています。準備は今から進められ、掲載後にお客さまに表示されます。',
    rejected: '掲載されませんでした。情報を編集すると、もう一度申請できます。理由：{{reason}}',
    withdrawn: '現在は掲載されていません。再掲載するには、情報を編集して申請してください。',
  },
  tools: {
    title: '準備する',
    programHint: '曲目・解説・出演者',
    ticketsHint: '予約・QRコード一覧・受付スタッフ',
    survey: 'アンケート',
    surveyHint: '質問の作成と集計',
    flyer: 'チラシ作成',
    flyerHint: 'テンプレートからA4チラシを作成',
  },
  sharing: {
    title: 'お客さまに知らせる',
    share: '演奏会ページを共有',
    shareHint: 'アプリがなくても開けます',
    poster: 'QRコードを印刷',
    posterHint: 'ロビー掲示用のPDF（A4）',
    openPage: 'ウェブページを見る',
  },
  withdrawal: {
    title: '掲載を取り下げますか？',
    message:
      'プログラム・予約・アンケートとともに、アプリとウェブに表示されなくなります。アプリでチケットをお持ちの方には通知されますが、ウェブで予約した方には別途ご連絡ください。再掲載には編集部の確認が必要です。',
    confirm: '掲載を取り下げる',
  },
};
