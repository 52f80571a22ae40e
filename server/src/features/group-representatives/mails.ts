import type { LocalizedMail } from '../notifications/user-mail';

export function buildApprovalMail(groupName: string): LocalizedMail {
  return {
    ja: {
      subject: '代表者の申請を承認しました',
      text: `「${groupName}」の代表者として承認しました。\nアプリのマイページから、プロフィールの編集や記事の投稿ができます。`,
    },
    en: {
      subject: 'Your representative application was approved',
      text: `You now represent ${groupName}.\nOpen My Page in the app to edit its profile and post articles.`,
    },
  };
}

export function buildRejectionMail(groupName: string, reason: string): LocalizedMail {
  return {
    ja: {
      subject: '代表者の申請を承認できませんでした',
      text: `「${groupName}」の代表者の申請は、承認できませんでした。\n\n理由：${reason}\n\nアプリからもう一度申請できます。`,
    },
    en: {
      subject: 'Your representative application was not approved',
      text: `We could not approve your application for ${groupName}.\n\nReason: ${reason}\n\nYou can apply again in the app.`,
    },
  };
}

export function buildRevocationMail(groupName: string, reason: string): LocalizedMail {
  return {
    ja: {
      subject: '代表者の権限を取り消しました',
      text: `「${groupName}」の代表者の権限を取り消しました。\n\n理由：${reason}`,
    },
    en: {
      subject: 'Your representative access was revoked',
      text: `You no longer represent ${groupName}.\n\nReason: ${reason}`,
    },
  };
}
