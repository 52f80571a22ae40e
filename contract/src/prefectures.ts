import { type } from './schema';

/** The 47 prefectures in JIS X 0401 order: the code of each is its index plus one. */
// prettier-ignore
export const PREFECTURES = [
  '北海道', '青森県', '岩手県', '宮城県', '秋田県', '山形県', '福島県', '茨城県', '栃木県', '群馬県',
  '埼玉県', '千葉県', '東京都', '神奈川県', '新潟県', '富山県', '石川県', '福井県', '山梨県', '長野県',
  '岐阜県', '静岡県', '愛知県', '三重県', '滋賀県', '京都府', '大阪府', '兵庫県', '奈良県', '和歌山県',
  '鳥取県', '島根県', '岡山県', '広島県', '山口県', '徳島県', '香川県', '愛媛県', '高知県', '福岡県',
  '佐賀県', '長崎県', '熊本県', '大分県', '宮崎県', '鹿児島県', '沖縄県',
] as const;
export const Prefecture = type.enumerated(...PREFECTURES);
export type Prefecture = typeof Prefecture.infer;

/** The regions (支部) of the All Japan Band Association. */
export const REGIONS = [
  { name: '北海道', prefectures: ['北海道'] },
  { name: '東北', prefectures: ['青森県', '岩手県', '宮城県', '秋田県', '山形県', '福島県'] },
  { name: '東関東', prefectures: ['茨城県', '栃木県', '千葉県', '神奈川県'] },
  { name: '西関東', prefectures: ['群馬県', '埼玉県', '新潟県', '山梨県'] },
  { name: '東京', prefectures: ['東京都'] },
  { name: '北陸', prefectures: ['富山県', '石川県', '福井県'] },
  { name: '東海', prefectures: ['長野県', '岐阜県', '静岡県', '愛知県', '三重県'] },
  { name: '関西', prefectures: ['滋賀県', '京都府', '大阪府', '兵庫県', '奈良県', '和歌山県'] },
  { name: '中国', prefectures: ['鳥取県', '島根県', '岡山県', '広島県', '山口県'] },
  { name: '四国', prefectures: ['徳島県', '香川県', '愛媛県', '高知県'] },
  { name: '九州', prefectures: ['福岡県', '佐賀県', '長崎県', '熊本県', '大分県', '宮崎県', '鹿児島県', '沖縄県'] },
] as const satisfies { name: string; prefectures: Prefecture[] }[];
export type RegionName = (typeof REGIONS)[number]['name'];
