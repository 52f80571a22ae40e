import type { Font } from 'satori';
import type { CSSProperties } from 'satori/jsx';
import { createFontLoader } from '../../../rendering/fonts';

export const BODY_FONT_STYLE = { fontFamily: 'Noto Sans JP', fontWeight: 400 } as const;

/** The face of a template's headings. */
export interface DisplayFont {
  style: CSSProperties;
  /** Loads this face and the body's, and no other, because satori parses every font that it is given. */
  loadFonts: () => Promise<Font[]>;
}

export const SANS_BLACK: DisplayFont = {
  style: { fontFamily: 'Noto Sans JP', fontWeight: 900 },
  loadFonts: createFontLoader(['sans', 'sansBlack']),
};

export const SERIF: DisplayFont = {
  style: { fontFamily: 'Noto Serif JP', fontWeight: 700 },
  loadFonts: createFontLoader(['sans', 'serifBold']),
};
