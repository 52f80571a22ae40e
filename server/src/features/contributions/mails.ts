import type { Locale } from '@wind-band/contract/fields';
import type { LocalizedMail } from '../notifications/user-mail';
import type { StoredContribution } from './queries';

type MailedContribution = Pick<StoredContribution, 'kind' | 'title'>;

const JAPANESE_KIND_NAMES = { result: '結果', program: 'プログラム', flyer: 'チラシ' };

function describeContribution({ kind, title }: MailedContribution): Record<Locale, string> {
  return title === ''
    ? { ja: JAPANESE_KIND_NAMES[kind], en: kind }
    : { ja: `「${title}」の${JAPANESE_KIND_NAMES[kind]}`, en: `${kind} for "${title}"` };
}

export function buildAcceptanceMail(contribution: MailedContribution, points: number): LocalizedMail {
  const description = describeContribution(contribution);
  const outcome =
    points > 0
      ? { ja: `${points}ポイントを付与しました。`, en: `You earned ${points} points.` }
      : {
          ja: '先に採用された投稿と対象が重なるため、今回のポイントはありません。',
          en: 'An earlier contribution already covered it, so it earns no points.',
        };
  return {
    ja: {
      subject: '投稿が採用されました',
      text: `お送りいただいた${description.ja}を採用しました。ご協力ありがとうございます。\n\n${outcome.ja}`,
    },
    en: {
      subject: 'Your contribution was accepted',
      text: `An editor accepted your ${description.en}. Thank you.\n\n${outcome.en}`,
    },
  };
}

export function buildRejectionMail(contribution: MailedContribution, reason: string): LocalizedMail {
  const description = describeContribution(contribution);
  return {
    ja: {
      subject: '投稿は採用されませんでした',
      text: `お送りいただいた${description.ja}は、次の理由により採用を見送りました。\n\n${reason}`,
    },
    en: {
      subject: 'Your contribution was not accepted',
      text: `An editor could not accept your ${description.en}, for this reason:\n\n${reason}`,
    },
  };
}
