import type { LocalizedMail } from '../notifications/user-mail';

export function buildSuspensionMail(reason: string, operatorEmail: string): LocalizedMail {
  return {
    ja: {
      subject: '投稿機能を停止しました',
      text: `利用規約に反する投稿があったため、アカウントの投稿機能を停止しました。\n\n理由：${reason}\n\n結果の閲覧、お気に入り、チケットは引き続きご利用いただけます。\nお心当たりがない場合は、${operatorEmail} までご連絡ください。`,
    },
    en: {
      subject: 'You are suspended from posting',
      text: `We have suspended your account from posting, because a post broke the terms of use.\n\nReason: ${reason}\n\nYou can still read results and use favorites and tickets.\nIf you think this is a mistake, write to ${operatorEmail}.`,
    },
  };
}

export const SUSPENSION_LIFTED_MAIL: LocalizedMail = {
  ja: { subject: '投稿停止を解除しました', text: '投稿停止を解除しました。これまでどおり投稿できます。' },
  en: { subject: 'You can post again', text: 'We have lifted your suspension from posting.' },
};
