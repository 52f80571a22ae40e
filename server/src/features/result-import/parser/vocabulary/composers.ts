/** The Japanese composers whom bands play most. Without a header, they tell a composer column from a conductor column. */
// prettier-ignore
export const JAPANESE_COMPOSERS = new Set([
  '樽屋雅徳', '福島弘和', '八木澤教司', '天野正道', '真島俊夫', '鈴木英史', '高昌帥', '長生淳', '保科洋', '清水大輔',
  '松下倫士', '田村文生', '中橋愛生', '大栗裕', '酒井格', '広瀬勇人', '片岡寛晶', '阿部勇一', '三善晃', '矢代秋雄',
  '伊藤康英', '坂井貴祐', '江原大介', '田村修平', '高橋伸哉', '和田直也', '西村朗', '久石譲', '福田洋介', '井澗昌樹',
]);
