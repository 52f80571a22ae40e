import type { LocalizedMail } from '../notifications/user-mail';

export function buildTakedownMail(concertTitle: string, reason: string): LocalizedMail {
  return {
    ja: {
      subject: 'プログラムの公開を停止しました',
      text: `編集部が「${concertTitle}」のプログラムの公開を停止しました。\n\n理由：${reason}\n\n内容は主催者ツールに残っています。再公開をご希望の場合は、修正のうえ、利用規約に記載の連絡先までご連絡ください。`,
    },
    en: {
      subject: 'Your program was taken down',
      text: `An editor took down the program of "${concertTitle}".\n\nReason: ${reason}\n\nIt is still in your organizer tools. To publish it again, correct it and write to the address in the terms of use.`,
    },
  };
}
