import { APP_NAMES } from '@wind-band/contract/app-identity';
import { CODE_LIFETIME_MINUTES } from '@wind-band/contract/auth';
import type { Locale } from '@wind-band/contract/fields';
import type { ChallengePurpose } from '../../database/schema';
import type { Mail } from '../../ports/mailer';

interface Recipient {
  email: string;
  locale: Locale;
}

type CodeMailTopic = ChallengePurpose | 'repeated_sign_up';

const TEXTS = {
  ja: {
    codeSubject: '確認コード',
    sign_up: '登録を完了するには、次の確認コードをアプリに入力してください。',
    repeated_sign_up:
      'このメールアドレスはすでに登録されています。次の確認コードを入力すると、登録済みのアカウントにログインします。パスワードを入力した場合は、そのパスワードに変更されます。',
    sign_in: 'ログインするには、次の確認コードをアプリに入力してください。',
    password_reset: 'パスワードを変更するには、次の確認コードをアプリに入力してください。',
    account_deletion: 'アカウントを削除するには、次の確認コードを入力してください。削除は取り消せません。',
    codeNotice: `有効期限は${CODE_LIFETIME_MINUTES}分です。コードはほかの人に教えないでください。`,
    unknownAddressSubject: 'アカウントが見つかりません',
    unknownAddress:
      'このメールアドレスのアカウントはありません。はじめてご利用の場合は、アプリの「新規登録」からお進みください。',
    ignoreNotice: 'お心当たりがない場合は、このメールを破棄してください。',
  },
  en: {
    codeSubject: 'Your code',
    sign_up: 'Enter this code in the app to finish signing up.',
    repeated_sign_up:
      'This address already has an account. Enter this code to sign in to it. If you chose a password, it replaces the old one.',
    sign_in: 'Enter this code in the app to sign in.',
    password_reset: 'Enter this code in the app to change your password.',
    account_deletion: 'Enter this code to delete your account. This cannot be undone.',
    codeNotice: `It expires in ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
    unknownAddressSubject: 'No account found',
    unknownAddress: 'There is no account for this address. If you are new, choose "Sign up" in the app.',
    ignoreNotice: 'If you did not ask for this, you can ignore this mail.',
  },
};

export function buildCodeMail({ email, locale }: Recipient, topic: CodeMailTopic, code: string): Mail {
  const texts = TEXTS[locale];
  return {
    to: email,
    subject: `[${APP_NAMES[locale]}] ${texts.codeSubject}`,
    text: `${texts[topic]}\n\n${code}\n\n${texts.codeNotice}\n${texts.ignoreNotice}\n`,
  };
}

export function buildUnknownAddressMail({ email, locale }: Recipient): Mail {
  const texts = TEXTS[locale];
  return {
    to: email,
    subject: `[${APP_NAMES[locale]}] ${texts.unknownAddressSubject}`,
    text: `${texts.unknownAddress}\n\n${texts.ignoreNotice}\n`,
  };
}
