// The words of school names, as normalizeName spells them: hiragana for katakana, lower case, 付 for 附.
import type { GroupType } from '@wind-band/contract/groups';
import type { SchoolKind } from '../../../database/schema';

/** Words that state a school's kind wherever they appear in a name. */
// prettier-ignore
export const KIND_WORDS: Record<string, SchoolKind> = {
  小学校: 'elementary', 小学部: 'elementary', 初等部: 'elementary', 初等科: 'elementary', 初等学校: 'elementary',
  中学校: 'junior_high', 中学: 'junior_high', 中学部: 'junior_high', 中等部: 'junior_high', 中等科: 'junior_high',
  義務教育学校: 'compulsory', 小中学校: 'compulsory',
  高等学校: 'high', 高校: 'high', 高等部: 'high', 高等科: 'high', 高等学部: 'high', 高等学院: 'high',
  中等教育学校: 'secondary',
  工業高等専門学校: 'technical_college', 高等専門学校: 'technical_college',
  工業高専: 'technical_college', 高専: 'technical_college',
  短期大学: 'junior_college', 短期大学部: 'junior_college', 短大: 'junior_college',
  大学: 'university',
};

/** Abbreviations that can also be the end of a proper name: 府中, 穂高. */
// prettier-ignore
export const SHORT_KIND_WORDS: Record<string, SchoolKind> = {
  小: 'elementary', 中: 'junior_high', 義務: 'compulsory', 小中: 'compulsory', 高: 'high', 高等: 'high',
  中等: 'secondary', 中等教育: 'secondary', 短期大: 'junior_college', 大: 'university',
};

/** The kinds of school that play in the divisions of each group type. */
export const KINDS_BY_GROUP_TYPE: Record<GroupType, SchoolKind[]> = {
  junior_high: ['junior_high', 'compulsory', 'secondary'],
  high: ['high', 'secondary'],
  university: ['university', 'junior_college', 'technical_college'],
  workplace: [],
  community: [],
  other: ['elementary', 'compulsory'],
};

/** Courses and sections, which share their school's code. */
// prettier-ignore
export const COURSE_WORDS = [
  '前期課程', '後期課程', '全日制', '定時制', '通信制', '課程', '男子部', '女子部', '第一部', '第二部',
];

/** Student bodies whose name precedes a club's name. */
// prettier-ignore
export const ASSOCIATION_WORDS = [
  '応援団', '応援部', '応援指導部', '文化会', '学友会', '体育会', '文化総部', '文化部', '学術文化局', '文化団体連合会',
  '文化連盟', '音楽研究会', '学生会', '総部', '応援團', '体育連合会', '文化連合会', '文化団体連盟', '校友会', '自治会',
];

/** A club's name is one of these words and one of CLUB_WORDS: 吹奏楽部, 管楽器クラブ. */
// prettier-ignore
export const ACTIVITY_WORDS = [
  '吹奏楽', '交響吹奏楽', '音楽', '器楽', '管楽', '管楽器', '管弦楽', '管楽合奏', '合奏', '金管', 'ぶらす', 'まーちんぐ',
];

export const CLUB_WORDS = ['部', '団', '班', '局', '研究会', '研究部', '同好会', 'くらぶ'];

/** Names of bands that need no club word. */
// prettier-ignore
export const BAND_WORDS = [
  '金管ばんど', 'ぶらすばんど', 'まーちんぐばんど', 'しんふおにつくばんど', 'しんふおにつくおーけすとら',
  'ういんどおーけすとら', 'ういんどあんさんぶる', 'すくーるばんど',
];

/** A name with one of these words belongs to a band of adults, even if it starts with a school's name. */
// prettier-ignore
export const ALUMNI_WORDS = [
  'ob', 'og', 'pta', 'alumni', 'おーびー', 'おーじー', 'あるむない', 'まま', '卒業', '同窓', '保護者', '職員',
];

/** The source of a regular expression for the direction or ordinal that tells the schools of one place apart. */
export const SERIES_WORD_SOURCE = '(?:[東西南北]|中央|第?[一二三四五六七八九十]+)';

/** Applied in order to both sides of a comparison, so that a name and its abbreviation become equal. */
export const ABBREVIATIONS: [pattern: RegExp, replacement: string][] = [
  [/高等学校|高校/g, '高'],
  [/大学/g, '大'],
  [/(?<=大).{1,8}学[部群類域](?=付)/g, ''],
  [/付属/g, '付'],
  [/(?<=大)付|高(?=付$)/g, ''],
  [/第(?=[一二三四五六七八九十])/g, ''],
  [/([商工農実産])業/g, '$1'],
  [/工科$/g, '工'],
  [/水産$/g, '水'],
  [/女子/g, '女'],
  [/(?<=[一-鿿々])け(?=[一-鿿])/g, ''],
  [/之/g, 'の'],
];

/** Shortens the university in an abbreviated name to its initials: 愛知工大 to 愛工大, 近畿大 to 近大. */
export const UNIVERSITY_INITIALS: [pattern: RegExp, replacement: string][] = [
  [/日本大/, '日大'],
  [/(?=商科|音楽|国立|教育|経済|体育|芸術)(.).大/, '$1大'],
  [/^([一-鿿])[一-鿿]{1,2}?([商工農産女]?)大/, '$1$2大'],
  [/^([一-鿿])[一-鿿]{1,2}(?=教育|学芸|経済|体育|音楽|芸術|理科|学院)(.).大/, '$1$2大'],
];
