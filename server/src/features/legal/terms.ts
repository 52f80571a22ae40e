import { MAX_DAILY_SUPPORT_MESSAGE_COUNT } from '@wind-band/contract/support-messages';
import type { LocalizedDocument } from './legal-document';

export const TERMS: LocalizedDocument = {
  ja: {
    title: '利用規約',
    sections: {
      この規約について: [
        'この規約は、ページの最後に記載する運営者が提供するアプリとウェブページ（以下「本サービス」）を利用するすべての方に適用されます。',
        '18歳未満の方は、保護者の同意を得てから登録や購入をしてください。',
      ],
      掲載している情報: [
        '大会の結果は、各連盟の発表をもとに編集部が入力したものです。本サービスは連盟の公式サービスではありません。内容が異なる場合は、連盟の発表が優先します。',
        '演奏会の日時や会場は変更されることがあります。主催者の案内もご確認ください。',
      ],
      アカウント: [
        'パスワードや確認コードを、ほかの人に教えないでください。',
        'アカウントは、マイページまたはアカウント削除ページから、いつでも削除できます。',
      ],
      禁止事項: [
        '不適切な投稿や迷惑行為は一切認めません。次のことをしてはいけません。',
        [
          '悪口、いじめ、おどし、差別、性的な内容を投稿すること。',
          '応援メッセージに連絡先やリンクを書くこと。宣伝や勧誘をしたり、出会いを求めたりすること。',
          '本人（未成年者の場合は保護者）の同意なく、氏名や写真などの個人情報を公開すること。著作権など、ほかの人の権利を侵害すること。',
          '他人や団体の代表者になりすますこと、うその結果を投稿すること、本サービスの運営を妨げること。',
        ],
      ],
      投稿の扱い: [
        '投稿の権利は投稿した方に残ります。運営者は、本サービスで表示するために必要な範囲で、投稿を無償で利用できます。採用された結果・プログラム・チラシは、アカウントの削除後も匿名で掲載を続けます。',
        `応援メッセージは1日${MAX_DAILY_SUPPORT_MESSAGE_COUNT}件まで送れます。不適切な言葉や連絡先を含む可能性があるものは、自動で非表示になります。`,
        '記事と団体プロフィールには、団体の連絡先を載せられます。18歳未満の方の個人の連絡先は載せないでください。不適切な言葉を含む可能性がある記事は、編集部が確認するまで表示されません。',
        'メッセージや記事はだれでも通報でき、投稿者をブロックできます。この規約に反する場合、運営者は投稿の非表示、投稿機能の停止、代表者の承認の取り消しを行うことがあります。',
        'ポイントとメダルに金銭的な価値はなく、交換や譲渡はできません。',
      ],
      有料プラン: [
        '有料プランは、App StoreまたはGoogle Playの月額サブスクリプションで、解約するまで自動で更新されます。アプリやアカウントを削除しても解約にはなりません。',
        'プランの終了後も作成した内容は残りますが、主催者ツールでの編集はできなくなります。',
      ],
      演奏会とチケット: [
        'チケットは入場の予約であり、運営者は代金を受け取りません。入場料や開催・中止については、主催者が責任を負います。',
        '主催者は、予約した方の氏名やアンケートの回答を、その演奏会の運営以外の目的に使ってはいけません。',
      ],
      サービスの変更と責任: [
        '保守や障害のため、本サービスを中断することがあります。通知は遅れたり、届かなかったりすることがあります。',
        '運営者に故意または重大な過失がある場合を除き、運営者の賠償責任は、通常生じる直接の損害に限ります。',
        'この規約を変更するときは、アプリのお知らせで事前に告知します。この規約には日本法が適用されます。',
      ],
    },
  },
  en: {
    title: 'Terms of use',
    sections: {
      'About these terms': [
        'These terms apply to everyone who uses the app and its web pages (the “service”), provided by the operator named at the end of this page.',
        'If you are under 18, get a parent’s or guardian’s consent before you sign up or buy a plan.',
      ],
      'The information we publish': [
        'Our editors enter results from what each federation publishes. This is not an official service of any federation. Where the two differ, the federation’s publication prevails.',
        'Concert dates and venues can change. Check the organizer’s own announcements too.',
      ],
      'Your account': [
        'Do not share your password or confirmation codes.',
        'You can delete your account at any time on My Page or on the account deletion page.',
      ],
      'What is not allowed': [
        'We do not tolerate objectionable content or abusive behaviour. You must not:',
        [
          'Post insults, bullying, threats, discrimination or sexual content.',
          'Put contact details or links in a support message, advertise, solicit or seek dates.',
          'Publish a person’s name, photo or other personal information without their consent (for a minor, a guardian’s), or infringe copyright or other rights.',
          'Impersonate a person or a group’s representative, submit false results or disrupt the service.',
        ],
      ],
      'What you post': [
        'You keep the rights to what you post, and let the operator use it free of charge as far as needed to show it in the service. Accepted results, programs and flyers stay published, anonymously, after you delete your account.',
        `You can send ${MAX_DAILY_SUPPORT_MESSAGE_COUNT} support messages a day. One that may contain offensive words or contact details is hidden automatically.`,
        'Articles and group profiles may give a band’s contact details, but never those of a person under 18. An article that may contain offensive words is not shown until an editor has checked it.',
        'Anyone can report a message or article and block its author. If you break these terms, the operator may hide your posts, suspend you from posting and revoke your approval as a representative.',
        'Points and medals have no monetary value and cannot be exchanged or transferred.',
      ],
      'Paid plans': [
        'A paid plan is a monthly subscription through the App Store or Google Play, and renews until you cancel it there. Deleting the app or your account does not cancel it.',
        'When a plan ends, what you created stays, but the organizer tools become read-only.',
      ],
      'Concerts and tickets': [
        'A ticket is a reservation; the operator takes no money for it. The organizer is responsible for admission fees and for holding or cancelling the concert.',
        'An organizer may use ticket holders’ names and survey answers only to run that concert.',
      ],
      'Changes and liability': [
        'The service may be interrupted by maintenance or faults, and notifications can be late or lost.',
        'Except in cases of intent or gross negligence, the operator is liable only for ordinary, direct damage.',
        'We announce changes to these terms in the app beforehand. Japanese law governs these terms.',
      ],
    },
  },
};
