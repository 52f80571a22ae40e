import type { ProgramFields, ProgramItem } from '@wind-band/contract/programs';

function buildPart(title: string, notes = ''): ProgramItem {
  return { kind: 'part', title, composer: '', arranger: '', notes };
}

function buildPiece(title: string, composer: string, details: Partial<ProgramItem> = {}): ProgramItem {
  return { kind: 'piece', title, composer, arranger: '', notes: '', ...details };
}

export const SAMPLE_PROGRAM: ProgramFields = {
  greeting:
    '本日はご来場いただき、ありがとうございます。3年生にとっては最後の舞台です。この一年で育ててきた私たちの音を、どうぞ最後までお楽しみください。',
  items: [
    buildPart('第1部', 'クラシックステージ'),
    buildPiece('行進曲「桜川の朝」', '高瀬 遼', { notes: '創部40周年の記念に、卒業生が書いてくれた行進曲です。' }),
    buildPiece('吹奏楽のための第1組曲', 'G. ホルスト', {
      notes: '冒頭で低音が示す主題が、三つの楽章を通して姿を変えていきます。',
    }),
    buildPart('休憩', '15分'),
    buildPart('第2部', '物語の音楽'),
    buildPiece('バレエ音楽「くるみ割り人形」より 花のワルツ', 'P. チャイコフスキー', { arranger: '水野 千尋' }),
    buildPiece('組曲「展覧会の絵」より', 'M. ムソルグスキー', { arranger: '高瀬 遼' }),
  ],
  members: [
    { instrument: '指揮', names: ['水野 千尋'] },
    { instrument: 'フルート', names: ['青井 陽菜', '川瀬 美月', '森下 凛'] },
    { instrument: 'クラリネット', names: ['石渡 結衣', '小暮 葵', '戸川 悠真', '早瀬 さくら'] },
    { instrument: 'サクソフォン', names: ['朝倉 湊', '西野 芽依'] },
    { instrument: 'トランペット', names: ['大庭 蓮', '桐谷 心春', '堀江 大和'] },
    { instrument: 'ホルン', names: ['白川 紬', '真鍋 樹'] },
    { instrument: 'トロンボーン', names: ['笠井 陸', '藤崎 杏'] },
    { instrument: 'テューバ', names: ['熊谷 颯太'] },
    { instrument: '打楽器', names: ['榊 ひかり', '若林 奏'] },
  ],
  showsMembersOnWeb: false,
};
