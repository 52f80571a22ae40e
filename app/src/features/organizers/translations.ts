export const en = {
  section: {
    title: 'For the organizer',
    manage: 'Manage this concert',
    claim: 'Is this your concert?',
    claimHint: 'Add a program, tickets and a survey',
    transfer: 'Take over as organizer',
    transferHint: 'For when the person in charge has changed',
  },
  form: {
    createTitle: 'New concert',
    editTitle: 'Edit details',
    reviewNotice:
      'If you are the approved representative of the group you choose, the concert is listed at once. Otherwise an editor checks it first.',
    rescheduleNotice: 'If you change the date, start time or venue, ticket holders are notified in the app.',
    create: 'Create concert',
    resubmit: 'Send for review',
  },
  claim: {
    title: 'Become the organizer',
    upgradeHint:
      'With the plan, the group’s approved representative can claim this concert at once. Anyone else needs an editor’s approval.',
    representativeIntro:
      'You represent this group, so you can start at once. A concert has one organizer, who manages its details, program, tickets and survey.',
    confirm: 'Claim this concert',
    requestIntro: 'An editor checks that you organize this concert, and you get the answer by email.',
    transferNotice:
      'This concert already has an organizer. If your request is approved, you take over its program, tickets and survey from them.',
    note: 'Role and contact details',
    noteHint: 'Say how we can confirm your role, such as the school’s phone number. Only editors read this.',
    send: 'Send request',
    sent: 'Request sent',
    pending: 'Your request is in review',
    pendingHint: 'We will email you once an editor has checked it.',
    approved: 'You are the organizer of this concert',
    rejected: 'Your last request was not approved. Reason: {{reason}}',
  },
  review: {
    title: 'Organizer request',
    claimant: 'Requested by',
    currentOrganizer: 'Organizer to be replaced',
    approve: 'Approve',
    approveTitle: 'Make {{name}} the organizer?',
    approveMessage: 'They can then edit this concert and issue its tickets. Other requests for it are closed.',
    transferMessage:
      'They take over the program, the tickets with their holders’ names, and the survey. The current organizer loses access and is told by email.',
    approved: 'Approved',
    reject: 'Reject',
    reasonHint: 'The applicant reads this.',
    rejected: 'Rejected',
  },
  errors: {
    EDIT_CONFLICT: 'This was changed on another phone after you opened it. Your input is kept.',
    CONCERT_HAS_ORGANIZER: 'This concert already has an organizer.',
    CLAIM_ALREADY_REVIEWED: 'This request has already been reviewed.',
    GROUP_CHANGE_FORBIDDEN: 'A listed concert can move only to a group that you represent.',
  },
};

export const ja: typeof en = {
  section: {
    title: '主催者の方へ',
    manage: 'この演奏会を管理する',
    claim: 'この演奏会の主催者ですか？',
    claimHint: 'プログラムやチケットを用意できます',
    transfer: '主催者を引き継ぐ',
    transferHint: '担当者が交代したときに申請できます',
  },
  form: {
    createTitle: '演奏会を登録',
    editTitle: '演奏会の情報を編集',
    reviewNotice: '選んだ団体の代表者として承認済みなら、すぐに掲載されます。それ以外は編集部の確認後に掲載されます。',
    rescheduleNotice: '開催日・開演時刻・会場を変更すると、アプリでチケットをお持ちの方に通知されます。',
    create: '登録する',
    resubmit: '掲載を申請する',
  },
  claim: {
    title: '主催者として登録',
    upgradeHint: 'プランに登録すると、団体の代表者はすぐに主催者になれます。それ以外の方は編集部の承認が必要です。',
    representativeIntro:
      'この団体の代表者として承認済みのため、すぐに登録できます。主催者は演奏会ごとに1人で、掲載情報・プログラム・チケット・アンケートを管理します。',
    confirm: '主催者になる',
    requestIntro: '主催者ご本人であることを編集部が確認し、結果をメールでお知らせします。',
    transferNotice:
      'この演奏会にはすでに主催者がいます。申請が承認されると、プログラム・チケット・アンケートをそのまま引き継ぎます。',
    note: '役職と連絡先',
    noteHint: '学校の電話番号など、確認できる方法をご記入ください。編集部だけが閲覧できます。',
    send: '編集部に申請する',
    sent: '申請しました',
    pending: '申請を確認中です',
    pendingHint: '結果はメールでお知らせします。',
    approved: 'この演奏会の主催者として登録されています',
    rejected: '前回の申請は承認されませんでした。理由：{{reason}}',
  },
  review: {
    title: '主催者の申請',
    claimant: '申請者',
    currentOrganizer: '現在の主催者（承認すると交代）',
    approve: '承認する',
    approveTitle: '{{name}}さんを主催者にしますか？',
    approveMessage: '演奏会の編集やチケットの発行ができるようになります。ほかの方の申請は締め切られます。',
    transferMessage:
      'プログラム、チケット（予約者名を含む）、アンケートが引き継がれます。現在の主催者は管理できなくなり、メールで通知されます。',
    approved: '承認しました',
    reject: '不承認にする',
    reasonHint: '入力した理由は申請者に届きます。',
    rejected: '不承認にしました',
  },
  errors: {
    EDIT_CONFLICT: '編集中に別の端末で変更されたため、保存していません。入力内容は残っています。',
    CONCERT_HAS_ORGANIZER: 'この演奏会にはすでに主催者が登録されています。',
    CLAIM_ALREADY_REVIEWED: 'この申請はすでに確認済みです。',
    GROUP_CHANGE_FORBIDDEN: '掲載中の演奏会は、ご自身が代表者の団体にのみ変更できます。',
  },
};
