import type { LocalizedMail } from '../notifications/user-mail';

export function buildClaimApprovalMail(concertTitle: string): LocalizedMail {
  return {
    ja: {
      subject: '主催者の申請を承認しました',
      text: `「${concertTitle}」の主催者として登録しました。マイページの「主催者ツール」から、プログラムやチケットを準備できます。`,
    },
    en: {
      subject: 'Your organizer request was approved',
      text: `You are now the organizer of "${concertTitle}". Open Organizer tools on My Page to prepare its program and tickets.`,
    },
  };
}

export function buildClaimRejectionMail(concertTitle: string, reason: string): LocalizedMail {
  return {
    ja: {
      subject: '主催者の申請を承認できませんでした',
      text: `「${concertTitle}」の主催者の申請を承認できませんでした。\n\n理由：${reason}\n\n演奏会のページから、もう一度申請できます。`,
    },
    en: {
      subject: 'Your organizer request was not approved',
      text: `Your request to organize "${concertTitle}" was not approved.\n\nReason: ${reason}\n\nYou can ask again from the concert's page.`,
    },
  };
}

export function buildOtherOrganizerMail(concertTitle: string): LocalizedMail {
  return {
    ja: {
      subject: '別の方が主催者として登録されました',
      text: `「${concertTitle}」には別の方が主催者として登録されたため、申請の受付を終了しました。`,
    },
    en: {
      subject: 'Someone else is now the organizer',
      text: `Your request was closed, because someone else has been confirmed as the organizer of "${concertTitle}".`,
    },
  };
}
