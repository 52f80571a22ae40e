import { stringify } from 'csv-stringify/sync';

const DEFAULT_CELLS = {
  year: '2016',
  competition: '大阪府吹奏楽コンクール',
  category: 'concours',
  level: 'prefectural',
  division: '高校A',
  area: '大阪府',
  source_note: '連盟の記録',
  group_name: '青葉高等学校',
  award: '金賞',
};

/** Returns an archive CSV file. Each of `rows` overrides cells of a valid default row. */
export function buildArchiveFile(rows: Record<string, string>[], delimiter = ','): Buffer {
  const records = rows.map((cells) => ({ ...DEFAULT_CELLS, ...cells }));
  return Buffer.from(
    stringify(records, { delimiter, header: true, columns: [...new Set(records.flatMap(Object.keys))] }),
  );
}
