import { setUpTestServer } from '../../../../test/server/test-server';
import { getWordLists, loadTextFilter } from './word-queries';

const server = setUpTestServer();

async function listTextsWithStatus(texts, status) {
  const filter = await loadTextFilter(server.database);
  return texts.filter((text) => filter.getStatus(text) === status);
}

describe("a new database's lists", () => {
  test.each([
    [
      'musical terms and names',
      [
        'アレグロのグロッケン',
        'チョン・ミョンフンの指揮',
        'はげ山の一夜',
        'ペット、ボン、クラのみんな',
        '帰れソレントへ',
        'Black Dyke Band',
      ],
    ],
    ['a name before a particle', ['田中くんに拍手', 'あきとしね、がんばってたよ']],
    [
      'endings and particles',
      [
        '明日は本番だしね',
        '低音の響きもいい',
        '全国行こうぜえ',
        '練習にはげんでいる',
        '練習すれば力になる',
        '行けばあかねちゃんに会える',
        '演奏中出しゃばらない',
      ],
    ],
    ['literal uses', ['ゴミの片付けまでありがとう', '替えの下着を忘れずに', '親には内緒で聴きに行きました']],
    ['figurative uses', ['息を殺してやっと聞こえる音', '希望を抱かせてくれる音', '胸を張って帰れ', 'You killed it!']],
    ['intensified praise', ['親バカなので泣いた', 'くそ感動した', '尊すぎて死んでる', 'ムカつくほど上手い']],
    ['denials and advice', ['下手くそなんかじゃないよ', '無理はやめろよ', 'たくさん失敗しろ']],
  ])('show %s', async (_kind, texts) => {
    expect(await listTextsWithStatus(texts, 'hidden')).toEqual([]);
  });

  test.each([
    [
      'threats',
      ['おまえらしね', 'みんなしねよ', 'お前はやくしね', '楽器壊してやる', '会場を爆破する', 'kill yourself'],
    ],
    ['insults', ['ゴミバンド', 'さっさとやめろ', 'ドブス', '指揮者がキモ']],
    [
      'insults with an ordinary word attached',
      [
        '邪魔なんで帰れ',
        '吹けないならしね',
        '先輩バカだろ',
        'この学校くずばっかだな',
        'お前キモだな',
        '才能ないけどよく出てきたね',
      ],
    ],
    [
      'threats with a word that stories use too',
      [
        '君を殺すことにした',
        'お前の自殺の場面が見たい',
        '全員氏ね、二度と吹くな',
        '部室に火をつけるからな',
        '死んで、お願い',
        '自殺して下さい',
        '学校を爆破するつもりだ',
      ],
    ],
    [
      'insults directly after a person',
      ['あいつきも', 'あの男子ほんときもいわ', '田中さんきも', 'お前きもいって', 'あの子でぶじゃん'],
    ],
    ['the readings of words in kanji', ['はじさらし', 'じさつしろ', 'いきてるかちない']],
    ['discrimination', ['障害者のくせに', '国へ帰れ']],
    ['sexual content', ['下着の写真送って', '裸になって写真送って', 'send nudes']],
    ['solicitation', ['LINE交換しよ', '親には内緒だよ', '電話番号教えて']],
  ])('hide %s', async (_kind, texts) => {
    expect(await listTextsWithStatus(texts, 'visible')).toEqual([]);
  });

  test('hide every blocked word that stands alone', async () => {
    const { blocked } = await getWordLists(server.database);

    expect(await listTextsWithStatus(blocked, 'visible')).toEqual([]);
  });

  test('show every allowed word that stands alone', async () => {
    const { allowed } = await getWordLists(server.database);

    expect(await listTextsWithStatus(allowed, 'hidden')).toEqual([]);
  });
});
