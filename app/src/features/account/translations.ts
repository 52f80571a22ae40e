export const en = {
  editProfile: 'Change display name',
  guest: 'Guest',
  signInBenefit: 'Sign in to keep your favorites when you change phones, send support messages and earn points.',
  suspended: 'The editors have suspended you from posting.\nReason: {{reason}}',
  deletion: {
    user: {
      title: 'Delete account',
      confirmTitle: 'Delete your account for good?',
      removed: [
        'Your email address, display name, points and medal',
        'Favorites, notification settings, blocked users and the tickets you booked',
        'Your support messages, articles and their photos',
        'Representative applications, proof photos and contributions that were not accepted',
        'Your drafts and saved data on this phone',
      ],
    },
    guest: {
      title: 'Delete my data',
      confirmTitle: 'Delete your data for good?',
      removed: [
        'Favorites, notification settings, blocked users and the tickets you booked',
        'Your drafts and saved data on this phone',
      ],
    },
    removedHeading: 'What is deleted',
    keptHeading: 'What stays',
    kept: 'Accepted results, programs and flyers, and group profiles you edited, stay public with no link to you.',
    organizerWarning_one:
      'You organize {{count}} concert. Its program, all issued tickets and all survey answers are deleted too. To keep them, wait until a successor’s “Take over as organizer” request is approved. Only those who booked in the app are notified. The concert’s listing stays.',
    organizerWarning_other:
      'You organize {{count}} concerts. Their programs, all issued tickets and all survey answers are deleted too. To keep them, wait until a successor’s “Take over as organizer” request is approved. Only those who booked in the app are notified. The concerts’ listings stay.',
    subscriptionNotice:
      'Deleting your account does not cancel a paid plan. Cancel the subscription separately in the App Store or Google Play, or you will still be charged.',
    irreversible: 'This cannot be undone.',
    deleted: 'Your data was deleted',
  },
};

export const ja: typeof en = {
  editProfile: '表示名の変更',
  guest: 'ゲスト',
  signInBenefit: 'ログインすると、機種変更してもお気に入りを引き継げます。応援メッセージや結果の投稿もできます。',
  suspended: '編集部により、投稿機能が停止されています。\n理由：{{reason}}',
  deletion: {
    user: {
      title: 'アカウントを削除',
      confirmTitle: 'アカウントを完全に削除しますか？',
      removed: [
        'メールアドレス、表示名、ポイント、メダル',
        'お気に入り、通知設定、ブロック、予約したチケット',
        '応援メッセージ、記事とその写真',
        '代表者の申請と確認用の写真、採用されていない投稿',
        'この端末の下書きと保存済みのデータ',
      ],
    },
    guest: {
      title: 'データを削除',
      confirmTitle: 'データを完全に削除しますか？',
      removed: ['お気に入り、通知設定、ブロック、予約したチケット', 'この端末の下書きと保存済みのデータ'],
    },
    removedHeading: '削除されるもの',
    keptHeading: '残るもの',
    kept: '採用された結果・プログラム・チラシと、編集した団体プロフィールは、匿名で掲載を続けます。',
    organizerWarning_one:
      '主催している演奏会が{{count}}件あります。プログラム、発行済みのチケット、アンケートの回答もすべて削除されます。残すには、後任の方の「主催者を引き継ぐ」申請が承認されてから削除してください。通知が届くのは、アプリで予約した方だけです。演奏会の掲載は残ります。',
    organizerWarning_other:
      '主催している演奏会が{{count}}件あります。プログラム、発行済みのチケット、アンケートの回答もすべて削除されます。残すには、後任の方の「主催者を引き継ぐ」申請が承認されてから削除してください。通知が届くのは、アプリで予約した方だけです。演奏会の掲載は残ります。',
    subscriptionNotice:
      'アカウントを削除しても、有料プランは解約されません。請求を止めるには、App StoreまたはGoogle Playで別途解約してください。',
    irreversible: 'この操作は取り消せません。',
    deleted: '削除しました',
  },
};
