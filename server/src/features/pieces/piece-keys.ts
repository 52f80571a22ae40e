import { removeExcerpt } from '@wind-band/contract/pieces';
import { normalizeSearchText } from '../groups/search-text';

/** Keeps a row of piece_spelling within the size limit of a B-tree index entry. */
const MAX_NORMALIZED_LENGTH = 150;

/** Transliterations of a surname differ at the end: ドビュッシー, ドビュッシイ. */
const COMPOSER_KEY_LENGTH = 4;

// prettier-ignore
const KANA_VARIANTS: Record<string, string> = {
  ゔあ: 'ば', ゔい: 'び', ゔえ: 'べ', ゔお: 'ぼ', ゔ: 'ぶ', ゃ: 'や', ゅ: 'ゆ', ょ: 'よ', っ: 'つ',
};
const KANA_VARIANT_PATTERN = new RegExp(Object.keys(KANA_VARIANTS).join('|'), 'g');

const GENRE_PATTERN = /^(?:喜?歌劇|楽劇|バレエ(?:音楽|組曲)?|交響詩|ミュージカル)\s*(?=[「『《])/;
const GIVEN_NAMES_PATTERN = /^.*[.・=](?=.)/;

/** Like normalizeSearchText, and also ignores the differences between transliterations: ラヴェル, ラベル. */
export function normalizePieceText(text: string): string {
  const normalizedText = normalizeSearchText(text).replace(KANA_VARIANT_PATTERN, (kana) => KANA_VARIANTS[kana] ?? kana);
  return [...normalizedText].slice(0, MAX_NORMALIZED_LENGTH).join('');
}

/** 歌劇「トゥーランドット」より and トゥーランドット have one key. */
export function buildTitleKey(title: string): string {
  return normalizePieceText(removeExcerpt(title.normalize('NFKC').replace(GENRE_PATTERN, '')));
}

/** P.スパーク and フィリップ・スパーク have one key. */
export function buildComposerKey(composer: string): string {
  const surname = normalizePieceText(composer.normalize('NFKC').replace(GIVEN_NAMES_PATTERN, ''));
  return [...surname].slice(0, COMPOSER_KEY_LENGTH).join('');
}

/** Identifies a required piece, which most sheets print as a number only. */
export function buildNumberKey(year: number, requiredPieceNumber: number): string {
  return `${year}-${requiredPieceNumber}`;
}
