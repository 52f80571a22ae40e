import type { LocalizedDocument } from './legal-document';

export const COMMERCIAL_NOTICE: LocalizedDocument = {
  ja: {
    title: '特定商取引法に基づく表記',
    sections: {
      販売価格: ['各プランの月額（税込）を、アプリのプラン画面と、ストアの購入確認画面に表示します。'],
      販売価格以外の費用: ['通信料はお客様のご負担となります。'],
      支払いの方法と時期: [
        'App StoreまたはGoogle Playに登録した方法でお支払いいただきます。購入時と、その後1か月ごとの自動更新時に請求されます。',
      ],
      提供の時期: ['購入の確認後、すぐにご利用いただけます。'],
      解約: [
        '次の更新日の24時間前までに、ストアのサブスクリプション管理画面で解約してください。解約後も、支払い済みの期間が終わるまでご利用いただけます。',
        'アプリやアカウントを削除しても、解約にはなりません。',
      ],
      返品と返金: [
        'デジタルサービスのため、お客様のご都合による返品や日割りでの返金はお受けできません。返金は各ストアの規定に従います。',
      ],
      未成年の方: ['18歳未満の方は、購入の前に保護者の同意を得てください。'],
      動作環境: ['各ストアのアプリのページに記載しているiOSまたはAndroidの端末でご利用いただけます。'],
    },
  },
  en: {
    title: 'Notice under the Specified Commercial Transactions Act',
    sections: {
      Price: [
        'The monthly price of each plan, including tax, is shown on the app’s Plan screen and on the store’s purchase confirmation.',
      ],
      'Other costs': ['You pay for your own data connection.'],
      'How and when you pay': [
        'The App Store or Google Play charges your payment method at purchase, and at each automatic monthly renewal.',
      ],
      Delivery: ['The plan is available as soon as the purchase is confirmed.'],
      Cancellation: [
        'Cancel in the store’s subscription settings at least 24 hours before the next renewal. You keep the plan until the end of the period you paid for.',
        'Deleting the app or your account does not cancel the subscription.',
      ],
      'Returns and refunds': [
        'As this is a digital service, we accept no returns and give no partial refunds for a change of mind. Refunds follow each store’s policy.',
      ],
      Minors: ['If you are under 18, get a parent’s or guardian’s consent before you buy.'],
      Requirements: ['An iOS or Android device as listed on the app’s store page.'],
    },
  },
};
