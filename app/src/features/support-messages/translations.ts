import { MAX_DAILY_SUPPORT_MESSAGE_COUNT } from '@wind-band/contract/support-messages';

export const en = {
  sendSupport: 'Send support',
  body: 'Message',
  placeholder: 'Good luck at the competition!',
  counterLabel: '{{length}} of {{limit}} characters',
  publicHint: 'Everyone can read it, with your display name. Do not include contact details.',
  competition: 'Competition (optional)',
  noCompetition: 'None',
  send: 'Send',
  signInToSend: 'Sign in to send',
  sent: 'Message sent',
  sentHidden:
    'Your message is not shown to others, because it may contain offensive words, contact details or a link. An editor can restore it if this is a mistake.',
  hidden: 'Hidden from others',
  deleteMessage: 'Delete message',
  confirmDelete: 'Delete this message?',
  confirmDeleteMessage: 'It still counts towards your limit for the day.',
  deleted: 'Message deleted',
  empty: 'No support messages yet',
  emptyHint: 'Be the first to cheer this group on.',
  errors: {
    DAILY_LIMIT_EXCEEDED: `You have reached the limit of ${MAX_DAILY_SUPPORT_MESSAGE_COUNT} support messages a day. You can send more tomorrow.`,
  },
};

export const ja: typeof en = {
  sendSupport: '応援メッセージを送る',
  body: 'メッセージ',
  placeholder: '本番、応援しています！',
  counterLabel: '{{limit}}文字中{{length}}文字',
  publicHint: '表示名とともに公開されます。連絡先は書かないでください。',
  competition: '大会（任意）',
  noCompetition: '指定しない',
  send: '送信する',
  signInToSend: 'ログインして送信',
  sent: '送信しました',
  sentHidden:
    '不適切な言葉や連絡先、リンクが含まれている可能性があるため、このメッセージはほかの人には表示されません。誤りの場合は、編集部が表示に戻すことがあります。',
  hidden: 'ほかの人には非表示',
  deleteMessage: 'メッセージを削除',
  confirmDelete: 'このメッセージを削除しますか？',
  confirmDeleteMessage: '削除しても、1日に送れる件数は戻りません。',
  deleted: '削除しました',
  empty: '応援メッセージはまだありません',
  emptyHint: '最初のエールを送りましょう。',
  errors: {
    DAILY_LIMIT_EXCEEDED: `応援メッセージは1日${MAX_DAILY_SUPPORT_MESSAGE_COUNT}件までです。また明日送ってください。`,
  },
};
