import { MAX_SHEET_LINE_LENGTH } from '@wind-band/contract/result-import';
import { parseResultSheet } from './parse-result-sheet';

function parseLines(...lines: string[]) {
  return parseResultSheet(lines.join('\n'), '2026-08-10');
}

test.each([
  ['UNKNOWN_MARK', ['1 ◎青葉中学校 金賞']],
  ['UNKNOWN_MARK', ['◎は代表', '◎は朝日賞', '1 ◎青葉中学校 金賞']],
  ['UNKNOWN_AWARD', ['順\t団体名\t賞', '1\t青葉中学校\t佳作']],
  ['UNKNOWN_AWARD', ['1 青葉中学校 金賞 銀賞']],
  ['UNREAD_TEXT', ['順\t団体名\t賞\t備考', '1\t青葉中学校\t金\t順番変更']],
  ['MISSING_AWARD', ['1 若松中学校 金賞', '2 青葉中学校']],
  ['INHERITED_AWARD', ['金賞 若松中学校', '青葉中学校']],
  ['DUPLICATE_ORDER', ['1 若松中学校 金賞', '1 青葉中学校 金賞']],
  ['DUPLICATE_NAME', ['【金賞】青葉、若松', '【銀賞】白鳥、青葉']],
  ['GUESSED_COLUMNS', ['【金賞】', '白鳥　青葉大学附属　若松']],
  ['GUESSED_COLUMNS', ['団体名 自由曲 作曲者 編曲者 賞', '青葉高校 舞曲 パラフレーズ ファリャ 金賞']],
  ['MISSING_ORDER', ['1 若松中学校 金賞', '青葉中学校 金賞']],
  ['JOINED_LINES', ['1 青葉中学校', '金賞']],
  ['MISSING_HEADER', ['1 青葉中学校 風紋 保科洋 金賞']],
  ['GUESSED_COLUMNS', ['1 青葉中学校 交響詩「海」 より ドビュッシー 金賞']],
  ['GUESSED_ADVANCEMENT', ['金賞 若松高校', '金賞 青葉高校（山形県代表）']],
  ['GUESSED_ADVANCEMENT', ['順,団体名,賞,代表', '1,若松高校,金,◎', '2,青葉高校,金,○']],
  ['UNREAD_TEXT', ['順,団体名,賞,Rep', '1,青葉高校,金,Yes']],
  ['UNREAD_TEXT', ['順,団体名,時刻,賞', '1,青葉高校,10:00 辞退,金']],
  ['UNREAD_TEXT', ['順,団体名,指揮者,賞', '1,青葉高校,若松高等学校,金']],
  ['UNKNOWN_MARK', ['◎＝高校Aは県代表', '1 ◎青葉高校 金賞']],
  ['GUESSED_ADVANCEMENT', ['1 青葉高校 銅賞 代表']],
  ['GUESSED_COLUMNS', ['順,団体名,曲名', '1,若松高校,風紋', '2,白鳥高校,復興', '3,青葉高校,舞曲（ダンス）']],
  ['INHERITED_AWARD', ['【金賞】', '若松中学校', '【佳良】', '青葉中学校']],
  ['INHERITED_AWARD', ['【金賞】', '若松中学校', '佳良', '青葉中学校']],
  ['INHERITED_AWARD', ['【金賞】', '若松中学校', '8月11日 出演団体', '青葉中学校']],
  ['MISSING_AWARD', ['【金賞】青葉中学校', '【指揮者賞】見本太郎（青葉中学校）']],
  ['GUESSED_ADVANCEMENT', ['順,団体名,賞,代表', '1,若松高校,金,○', '2,青葉高校,金,（○）']],
  ['UNKNOWN_MARK', ['◎は県代表', '◎金賞 若松、青葉']],
  ['UNKNOWN_AWARD', ['順,団体名,地区大会成績', '1,青葉高校,金賞']],
  ['UNKNOWN_AWARD', ['順,団体名,県大会,結果', '1,青葉高校,金賞,']],
])('flags %s on the last row of %j', (warning, lines) => {
  expect(parseLines(...lines).rows.at(-1).warnings).toEqual([warning]);
});

test.each([
  ['UNREADABLE_LINE', '打楽器搬入'],
  ['UNREADABLE_LINE', '3 金賞'],
  ['UNREADABLE_LINE', '【銅賞】'],
  ['UNREADABLE_LINE', '3 白鳥（昨年金賞）ブラス'],
  ['UNAPPLIED_NOTE', '※青葉市立東中学校は代表を辞退しました。'],
  ['UNAPPLIED_NOTE', '※金賞の団体は県大会に出場します。'],
  ['UNAPPLIED_NOTE', '（太字は県代表）'],
  ['UNAPPLIED_NOTE', '以上2団体が県代表'],
  ['UNAPPLIED_NOTE', '※白鳥中学校を追加'],
  ['UNAPPLIED_NOTE', '銀賞に訂正しました。'],
  ['UNRESOLVED_REFERENCE', '代表：東中'],
  ['UNRESOLVED_REFERENCE', '代表：白鳥中学校'],
  ['TEXT_TOO_LONG', `3 ${'青'.repeat(200)}中学校 金賞`],
  ['TEXT_TOO_LONG', '青'.repeat(MAX_SHEET_LINE_LENGTH + 1)],
])('reports %s with the line number (case %#)', (code, line) => {
  const { errors } = parseLines('1 青葉市立東中学校 金賞', '2 若松市立東中学校 金賞', '', line);

  expect(errors).toMatchObject([{ lineNumber: 4, code }]);
});

test.each(['四日市', '南部', '青葉フェスティバルブラス', '青葉プラザ'])(
  'reports %s under an award, where it can be a name or a heading',
  (word) => {
    expect(parseLines('【金賞】', '若松', word).errors).toMatchObject([{ lineNumber: 3, code: 'UNREADABLE_LINE' }]);
  },
);

test.each(['昼休みの会', 'おとのわ。'])(
  'reports %s under an award instead of taking it for a break or a note',
  (line) => {
    expect(parseLines('【金賞】', '青葉吹奏楽団', line).errors).toMatchObject([{ lineNumber: 3 }]);
  },
);

test('reports a sentence about advancement that names a row without it', () => {
  const { errors } = parseLines('青葉、若松の2校が県代表に選ばれた。', '【金賞】青葉（代表）、若松');

  expect(errors).toMatchObject([{ lineNumber: 1, code: 'UNAPPLIED_NOTE' }]);
});

test('accepts a sentence about advancement that agrees with the rows', () => {
  expect(parseLines('青葉が県代表に選ばれた。', '【金賞】青葉（代表）、若松').errors).toEqual([]);
});

test("accepts a judge's school in the credits", () => {
  expect(parseLines('審査員：見本太郎（白鳥高等学校）', '1 青葉中学校 金賞').errors).toEqual([]);
});

test.each([
  '大阪府吹奏楽コンクール プログラム',
  '大阪府吹奏楽コンクール 高校の部 出演順',
  '大阪府吹奏楽コンクール 出場団体 結果',
])('reads %s as a title, although its words can head columns', (line) => {
  expect(parseLines(line).title).toBe('大阪府吹奏楽コンクール');
});

test('leaves the reason out of a disqualification', () => {
  expect(parseLines('1 青葉中学校 失格 タイムオーバー').rows).toMatchObject([{ awardLabel: '失格' }]);
});

test('reads the look-alike of ・ in PDF text', () => {
  expect(parseLines('1 青葉中学校\u2027高等学校 金賞').rows).toMatchObject([{ groupName: '青葉中学校・高等学校' }]);
});

test('does not take a mark without a legend for advancement', () => {
  expect(parseLines('1 ◎青葉中学校 金賞').rows).toMatchObject([{ groupName: '青葉中学校', representative: false }]);
});

test('does not take a first appearance (初出場) for advancement', () => {
  expect(parseLines('☆は初出場', '1 ☆青葉中学校 金賞').rows).toMatchObject([{ representative: false, warnings: [] }]);
});

test('reads the radicals that PDF text has in place of kanji', () => {
  expect(parseLines('1 \u2ed8\u2f3e\u2fbc校 \u2fa6賞').rows).toMatchObject([{ groupName: '青戸高校', award: 'gold' }]);
});

test.each([
  ['令和元年８月３日（土）', '2019-08-03'],
  ['2025年（令和7年）7月30日', '2025-07-30'],
  ['8月11日(火)', '2026-08-11'],
  ['12月20日', '2025-12-20'],
  ['令和7年度 アンサンブルコンテスト\n1月24日', '2026-01-24'],
  ['2026年2月30日', null],
  ['2026年8月9日\n2026/08/10 19:32 審査結果', '2026-08-09'],
  ['2026/08/09 10:00～', '2026-08-09'],
])('reads the date in %j as %s on 2026-08-10', (text, date) => {
  expect(parseLines(text).date).toBe(date);
});
