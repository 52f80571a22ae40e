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

export function buildReplacementMail(concertTitle: string): LocalizedMail {
  return {
    ja: {
      subject: '演奏会の主催者が交代しました',
      text: `編集部が引き継ぎの申請を承認し、「${concertTitle}」の主催者が別の方に交代しました。プログラム・チケット・アンケートは、新しい主催者が管理します。\n\nお心当たりがない場合は、演奏会のページの「主催者を引き継ぐ」から編集部にお知らせください。`,
    },
    en: {
      subject: 'Your concert has a new organizer',
      text: `An editor approved someone else's request to take over "${concertTitle}". They now manage its program, tickets and survey.\n\nIf this is a mistake, tell the editors with "Take over as organizer" on the concert's page.`,
    },
  };
}
