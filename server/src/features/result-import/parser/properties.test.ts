import { PerformanceInput } from '@wind-band/contract/performances';
import { stringify } from 'csv-stringify/sync';
import Encoding from 'encoding-japanese';
import fc from 'fast-check';
import { readSheetFile } from '../files/sheet-file';
import { parseResultSheet } from './parse-result-sheet';

const TODAY = '2026-08-10';
const GROUP_ID = '00000000-0000-4000-8000-000000000000';
const PARAMETERS = { seed: 20260810, numRuns: 300 };

// prettier-ignore
const fragment = fc.constantFrom(
  '\n', '\n', '\n', '\r\n', '\t', '\t', ',', '"', ' ', ' ', '　', '、', '。', '（', '）', '【', '】', '◎', '※', '▽', '・', '：', '〃',
  '1', '２', '0', '99999', 'Ⅲ', '金賞', '銀', '代表', '◎は代表', '順', '団体名', '賞', '自由曲', '作曲者', '休憩', '前半', '中学校の部',
  '8月10日', '青葉中学校', '若松', '長野', '金八',
);
const arbitraryText = fc
  .array(fc.oneof({ arbitrary: fragment, weight: 9 }, fc.string({ unit: 'binary' })), { size: 'medium' })
  .map((fragments) => fragments.join(''));

const arbitraryTable = fc
  .array(
    fc.tuple(
      fc.constantFrom('青葉市立東中学校', '県立髙松高校', '金曜ブラス', 'Aoba Wind Orchestra'),
      fc.constantFrom('Ⅲ', '2', ''),
      fc.constantFrom('風紋', '交響詩「海」より, 対話', '"春" の歌; 終曲', '序曲\n第2番', ''),
      fc.constantFrom('金賞', '銀・代表', '失格', ''),
    ),
    { minLength: 1 },
  )
  .map((rows) => [
    ['中学校の部'],
    ['出演順', '団体名', '課題曲', '自由曲', '賞'],
    ...rows.map((row, index) => [index + 1, ...row]),
  ]);

const ENCODERS = {
  'UTF-8': (text: string) => Buffer.from(text),
  'UTF-8 with BOM': (text: string) => Buffer.from(`\ufeff${text}`),
  'UTF-16LE': (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'UTF-16BE': (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  CP932: (text: string) => Buffer.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' })),
};

test('accounts for every non-empty line of arbitrary text', () => {
  const property = fc.property(arbitraryText, (text) => {
    const { rows, errors, otherLines } = parseResultSheet(text, TODAY);

    const lineNumbers = text
      .split(/\r\n?|[\n\u0085\u2028\u2029]/)
      .flatMap((line, index) => (/[\p{L}\p{N}\p{P}\p{S}]/u.test(line) ? [index + 1] : []));
    expect([...rows, ...errors, ...otherLines].map((item) => item.lineNumber)).toEqual(
      expect.arrayContaining(lineNumbers),
    );
  });

  fc.assert(property, PARAMETERS);
});

test('reads only rows that can be saved from arbitrary text', () => {
  const property = fc.property(arbitraryText, (text) => {
    for (const row of parseResultSheet(text, TODAY).rows)
      PerformanceInput.assert({ ...row, id: null, groupIds: [GROUP_ID] });
  });

  fc.assert(property, PARAMETERS);
});

test('reads or reports a result row after arbitrary text', () => {
  const property = fc.property(arbitraryText, (text) => {
    const { rows, errors } = parseResultSheet(`${text}\n7 白鳥高等学校 銅賞`, TODAY);

    expect([...rows.map((row) => row.sourceText), ...errors.map((error) => error.text)].join()).toContain(
      '白鳥高等学校',
    );
  });

  fc.assert(property, PARAMETERS);
});

test('gives the same rows for any separator, quoting, encoding and line ending', async () => {
  const property = fc.asyncProperty(
    arbitraryTable,
    fc.record({ delimiter: fc.constantFrom(',', '\t', ';'), quoted: fc.boolean() }),
    fc.constantFrom('\n', '\r\n', '\r'),
    fc.constantFrom(...Object.keys(ENCODERS)),
    async (table, options, lineEnding, encoding) => {
      const content = ENCODERS[encoding](stringify(table, { ...options }).replaceAll('\n', lineEnding));

      const { rows } = parseResultSheet(await readSheetFile(content), TODAY);

      expect(rows).toHaveLength(table.length - 2);
      expect(rows).toEqual(parseResultSheet(stringify(table), TODAY).rows);
    },
  );

  await fc.assert(property, PARAMETERS);
});
