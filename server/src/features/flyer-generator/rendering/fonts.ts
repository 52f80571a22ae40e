import { createFontLoader } from '../../../rendering/fonts';

export const SANS = { fontFamily: 'Noto Sans JP', fontWeight: 400 } as const;
export const SANS_BLACK = { fontFamily: 'Noto Sans JP', fontWeight: 900 } as const;
export const SERIF = { fontFamily: 'Noto Serif JP', fontWeight: 700 } as const;

export const loadFonts = createFontLoader(['sans', 'sansBlack', 'serifBold']);
