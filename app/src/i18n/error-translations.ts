import type { AppErrorCode } from '../api/errors';
import * as articles from '../features/articles/translations';
import * as auth from '../features/auth/translations';
import * as competitionEditor from '../features/competitions/editor/translations';
import * as concerts from '../features/concerts/translations';
import * as contributions from '../features/contributions/translations';
import * as favorites from '../features/favorites/translations';
import * as flyerGenerator from '../features/flyer-generator/translations';
import * as groupRepresentatives from '../features/group-representatives/translations';
import * as groups from '../features/groups/translations';
import * as media from '../features/media/translations';
import * as moderation from '../features/moderation/translations';
import * as organizers from '../features/organizers/translations';
import * as plans from '../features/plans/translations';
import * as programs from '../features/programs/translations';
import * as resultImport from '../features/result-import/translations';
import * as supportMessages from '../features/support-messages/translations';
import * as surveys from '../features/surveys/translations';
import * as tickets from '../features/tickets/translations';

export const en: Record<AppErrorCode, string> = {
  NETWORK_ERROR: 'Could not reach the server. Check your connection and try again.',
  INVALID_INPUT: 'Something in your input is not valid. Check it and try again.',
  UNAUTHORIZED: 'Please sign in again.',
  SIGN_IN_REQUIRED: 'Please sign in to do this.',
  EDITOR_REQUIRED: 'Not permitted',
  FORBIDDEN: 'Not permitted',
  NOT_FOUND: 'This is not available. It may have been withdrawn or deleted.',
  CONFLICT: 'This was changed in the meantime. Reload and try again.',
  PAYLOAD_TOO_LARGE: 'This is too large to send.',
  RATE_LIMITED: 'Too many attempts. Wait a while and try again.',
  INTERNAL_SERVER_ERROR: 'Something went wrong. Please try again.',
  SERVICE_UNAVAILABLE: 'The service is busy. Please try again in a moment.',
  ...auth.en.errors,
  ...competitionEditor.en.errors,
  ...favorites.en.errors,
  ...groups.en.errors,
  ...resultImport.en.errors,
  ...media.en.errors,
  ...concerts.en.errors,
  ...contributions.en.errors,
  ...groupRepresentatives.en.errors,
  ...articles.en.errors,
  ...supportMessages.en.errors,
  ...moderation.en.errors,
  ...plans.en.errors,
  ...organizers.en.errors,
  ...programs.en.errors,
  ...tickets.en.errors,
  ...surveys.en.errors,
  ...flyerGenerator.en.errors,
};

export const ja: Record<AppErrorCode, string> = {
  NETWORK_ERROR: 'サーバーに接続できません。通信環境を確認して、もう一度お試しください。',
  INVALID_INPUT: '入力内容に誤りがあります。確認してもう一度お試しください。',
  UNAUTHORIZED: 'もう一度ログインしてください。',
  SIGN_IN_REQUIRED: 'この操作にはログインが必要です。',
  EDITOR_REQUIRED: '権限がありません',
  FORBIDDEN: '権限がありません',
  NOT_FOUND: '見つかりませんでした。公開が取り下げられたか、削除された可能性があります。',
  CONFLICT: '内容がすでに更新されています。読み込み直してからお試しください。',
  PAYLOAD_TOO_LARGE: 'サイズが大きすぎるため送信できません。',
  RATE_LIMITED: '操作の回数が上限に達しました。しばらく待ってからお試しください。',
  INTERNAL_SERVER_ERROR: 'エラーが発生しました。もう一度お試しください。',
  SERVICE_UNAVAILABLE: 'ただいま混み合っています。しばらくしてからお試しください。',
  ...auth.ja.errors,
  ...competitionEditor.ja.errors,
  ...favorites.ja.errors,
  ...groups.ja.errors,
  ...resultImport.ja.errors,
  ...media.ja.errors,
  ...concerts.ja.errors,
  ...contributions.ja.errors,
  ...groupRepresentatives.ja.errors,
  ...articles.ja.errors,
  ...supportMessages.ja.errors,
  ...moderation.ja.errors,
  ...plans.ja.errors,
  ...organizers.ja.errors,
  ...programs.ja.errors,
  ...tickets.ja.errors,
  ...surveys.ja.errors,
  ...flyerGenerator.ja.errors,
};
