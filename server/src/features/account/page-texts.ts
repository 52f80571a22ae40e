import { CODE_LIFETIME_MINUTES } from '@wind-band/contract/auth';

const en = {
  title: 'Delete your account',
  introduction:
    'You can delete your account here without the app. If you use the app as a guest, choose “Delete my data” on My Page instead.',
  removedHeading: 'What is deleted',
  removed: [
    'Your email address, display name, points and medal',
    'Favorites, notification settings, blocked users and the tickets you booked in the app',
    'Your support messages, articles and their photos',
    'Representative applications, proof photos and contributions that were not accepted',
  ],
  keptHeading: 'What stays',
  kept: 'Accepted results, programs and flyers, and group profiles you edited, stay public with no link to you.',
  organizerWarning:
    'If you organize concerts, their programs, all issued tickets and all survey answers are deleted too. To keep them, wait until a successor’s “Take over as organizer” request is approved. Only those who booked in the app are notified. The concerts’ listings stay.',
  subscriptionNotice:
    'Deleting your account does not cancel a paid plan. Cancel the subscription separately in the App Store or Google Play.',
  email: 'Email address of your account',
  invalidEmail: 'Enter an email address.',
  sendCode: 'Send a confirmation code',
  codeSent: `If the address has an account, we have sent it a six-digit code, valid for ${CODE_LIFETIME_MINUTES} minutes.`,
  code: 'Confirmation code',
  invalidCode: 'This code is wrong or has expired.',
  irreversible: 'Your account is deleted at once. This cannot be undone.',
  deleteAccount: 'Delete my account',
  startOver: 'Request a new code',
  deleted: 'Your account has been deleted.',
};

const ja: typeof en = {
  title: 'アカウントの削除',
  introduction:
    'アプリがなくても、このページからアカウントを削除できます。ゲストとしてご利用の場合は、アプリのマイページで「データを削除」を選んでください。',
  removedHeading: '削除されるもの',
  removed: [
    'メールアドレス、表示名、ポイント、メダル',
    'お気に入り、通知設定、ブロック、アプリで予約したチケット',
    '応援メッセージ、記事とその写真',
    '代表者の申請と確認用の写真、採用されていない投稿',
  ],
  keptHeading: '残るもの',
  kept: '採用された結果・プログラム・チラシと、編集した団体プロフィールは、匿名で掲載を続けます。',
  organizerWarning:
    '演奏会を主催している場合は、プログラム、発行済みのチケット、アンケートの回答もすべて削除されます。残すには、後任の方の「主催者を引き継ぐ」申請が承認されてから削除してください。通知が届くのは、アプリで予約した方だけです。演奏会の掲載は残ります。',
  subscriptionNotice:
    'アカウントを削除しても、有料プランは解約されません。App StoreまたはGoogle Playで別途解約してください。',
  email: '登録したメールアドレス',
  invalidEmail: 'メールアドレスを正しく入力してください。',
  sendCode: '確認コードを送る',
  codeSent: `登録済みのメールアドレスであれば、6桁の確認コードをお送りしました。有効期限は${CODE_LIFETIME_MINUTES}分です。`,
  code: '確認コード',
  invalidCode: '確認コードが正しくないか、有効期限が切れています。',
  irreversible: 'アカウントはすぐに削除されます。この操作は取り消せません。',
  deleteAccount: 'アカウントを削除する',
  startOver: '確認コードを送り直す',
  deleted: 'アカウントを削除しました。',
};

export const DELETION_TEXTS = { ja, en };
