// satori's font parser ships no types. These are the parts that pdf-glyph.ts uses, as they are for a TrueType font.
declare module '@shuding/opentype.js' {
  export type PathCommand =
    | { type: 'M' | 'L'; x: number; y: number }
    | { type: 'Q'; x1: number; y1: number; x: number; y: number }
    | { type: 'Z' };

  export interface Font {
    unitsPerEm: number;
    /** Returns the glyph of the first code point, or the font's placeholder glyph. */
    charToGlyph(character: string): { advanceWidth: number; path: { commands: PathCommand[] } };
  }

  export function parse(buffer: ArrayBuffer, options: { lowMemory: boolean }): Font;
}
