import type { LocalizedMail } from '../notifications/user-mail';

export function buildAcceptanceMail(title: string, concertUrl: string): LocalizedMail {
  return {
    ja: {
      subject: '演奏会を掲載しました',
      text: `ご登録の「${title}」を編集部が確認し、掲載しました。\n\n${concertUrl}`,
    },
    en: {
      subject: 'Your concert is published',
      text: `An editor has checked and published “${title}”.\n\n${concertUrl}`,
    },
  };
}

export function buildRejectionMail(title: string, reason: string): LocalizedMail {
  return {
    ja: {
      subject: '演奏会を掲載できませんでした',
      text: `ご登録の「${title}」は、次の理由により掲載を見送りました。\n\n${reason}`,
    },
    en: {
      subject: 'Your concert was not published',
      text: `We could not publish “${title}”, for this reason:\n\n${reason}`,
    },
  };
}
