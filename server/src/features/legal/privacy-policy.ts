import type { LocalizedDocument } from './legal-document';

export const PRIVACY_POLICY: LocalizedDocument = {
  ja: {
    title: 'プライバシーポリシー',
    sections: {
      はじめに: [
        '結果や演奏会は、登録しなくても見られます。広告や行動解析のツールは使わず、位置情報や端末の連絡先は取得しません。個人情報を販売することはありません。',
        '18歳未満の方は、保護者といっしょに読んでから登録してください。',
      ],
      取得する情報と目的: [
        [
          'アカウント：ログインとご連絡のため、メールアドレス、表示名、言語、パスワード（元に戻せない形式）を保存します。ゲストには、ランダムなIDだけを割り当てます。',
          '通知：お気に入りの団体、通知の設定、端末のプッシュトークンを保存します。',
          '投稿：掲載と確認のため、応援メッセージ、記事、写真、結果やチラシの投稿、ポイント、通報、ブロックを保存します。写真に含まれる位置情報は、保存する前に取り除きます。',
          '代表者・主催者の申請：確認のため、役職、連絡方法、確認用の写真を保存します。見られるのは、ご本人と編集部だけです。',
          'チケットとアンケート：予約のお名前と入場時刻は、主催者と受付の担当者に表示されます。アンケートの回答は、アカウントと結びつけずに主催者へ届けます。',
          '有料プラン：プランの種類と有効期限を保存します。カード番号などの支払い情報は受け取りません。',
          '不正利用の防止：操作の回数を数えるため、IPアドレスを元に戻せない形式で短期間保存します。投稿機能を停止している間は、その日時と理由を保存します。',
        ],
      ],
      公開される情報: [
        '応援メッセージと記事は、表示名とともにだれでも見られます。表示名に本名を使う必要はありません。',
        '公開されたプログラムの出演者名は、アプリに表示されます。ウェブページには主催者が選んだ場合にだけ表示し、検索エンジンには登録しないよう指定します。',
      ],
      外部のサービス: [
        '通知の配信のためAppleとGoogleに、メールの配信のためメール配信事業者に、宛先と本文を送ります。',
        '購入の管理には、RevenueCat（米国）を利用します。中断された購入を完了できるよう、RevenueCatのSDKは、登録や購入をしていない方も含め、すべての方の端末でアプリの起動時に動作します。このとき、SDKが作る匿名のID、IPアドレス、端末の機種（iOSではベンダー識別子も）、OSとアプリのバージョン、言語、ストアの国がRevenueCatに送られます。',
        '購入や購入の復元をすると、RevenueCatはこの匿名のIDを購入専用のIDと結びつけ、購入履歴を保存します。メールアドレスや表示名は送りません。',
        'チラシの背景をAIで作るときは、入力した説明文を画像生成サービスに送ります。',
        'これらの事業者は、米国など日本国外で情報を処理することがあります。このほかには、法令に基づく場合を除き、第三者に提供しません。',
      ],
      削除と開示の請求: [
        'アカウントは、マイページまたはアカウント削除ページから削除できます。ゲストのデータもマイページから削除できます。',
        '削除すると、プロフィール、お気に入り、端末の情報、メッセージ、記事、申請とその写真を消去します。採用された投稿、編集した団体プロフィール、送った通報は、ご本人との結びつきをなくして残ります。ストアとRevenueCatが保存する購入履歴は、アカウントを削除しても消えません。',
        '開示、訂正、利用停止のご請求やお問い合わせは、下記の運営者までご連絡ください。',
      ],
    },
  },
  en: {
    title: 'Privacy policy',
    sections: {
      'In short': [
        'You can read results and concerts without signing up. We use no advertising or analytics tools, collect neither your location nor your phone’s contacts, and never sell personal information.',
        'If you are under 18, read this with a parent or guardian before you sign up.',
      ],
      'What we collect and why': [
        [
          'Account: your email address, display name, language and password (as an irreversible hash), to sign you in and send you notices. A guest gets only a random id.',
          'Notifications: your favorites, notification settings and your phone’s push token.',
          'Posts: support messages, articles, photos, contributed results and flyers, points, reports and blocks, to publish and review them. Location data is removed from photos before they are stored.',
          'Applications as a representative or organizer: your role, contact note and proof photo. Only you and our editors can see them.',
          'Tickets and surveys: the name on a ticket and its check-in time are shown to the organizer and door staff. Survey answers reach the organizer with no link to your account.',
          'Paid plans: your plan and its expiry. We never receive card numbers or other payment details.',
          'Abuse prevention: your IP address is kept briefly, as an irreversible hash, to count requests. While you are suspended from posting, we keep the time and the reason.',
        ],
      ],
      'What is public': [
        'Anyone can read your support messages and articles, with your display name. It need not be your real name.',
        'Members’ names in a published program appear in the app. They appear on the web only if the organizer chooses so, and search engines are told not to index them.',
      ],
      'Other companies': [
        'Apple and Google receive the recipient and text of notifications, and our mail provider those of mails, in order to deliver them.',
        'RevenueCat (United States) manages purchases. So that an interrupted purchase can complete, its SDK starts with the app for every user, including those who never sign up or buy. RevenueCat then receives an anonymous id that the SDK creates, your IP address, phone model (on iOS also the identifier for vendors), system and app versions, language and store country.',
        'When you buy or restore a plan, RevenueCat links that anonymous id to an id used only for billing, and keeps your purchase history. It does not receive your email address or display name.',
        'If you create a flyer background with AI, your description is sent to an image generation service.',
        'These companies may process data outside Japan, including in the United States. We disclose nothing else to third parties unless the law requires it.',
      ],
      'Deletion and your rights': [
        'You can delete your account on My Page or on the account deletion page. Guests can delete their data on My Page.',
        'Deletion erases your profile, favorites, devices, messages, articles, applications and their photos. Accepted contributions, group profiles you edited and reports you sent stay, with no link to you. The purchase records of the store and of RevenueCat are not deleted with your account.',
        'To ask for access, correction or suspension of use, or with any question, contact the operator below.',
      ],
    },
  },
};
