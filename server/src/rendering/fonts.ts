import { readFile } from 'node:fs/promises';
import type { Font } from 'satori';
import { resolvePackageFile } from '../package-files';

const FONT_FACES = {
  sans: { name: 'Noto Sans JP', weight: 400, file: 'noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf' },
  sansBlack: { name: 'Noto Sans JP', weight: 900, file: 'noto-sans-jp/900Black/NotoSansJP_900Black.ttf' },
  serifBold: { name: 'Noto Serif JP', weight: 700, file: 'noto-serif-jp/700Bold/NotoSerifJP_700Bold.ttf' },
} as const;

type FontFaceName = keyof typeof FONT_FACES;

export async function readFont(faceName: FontFaceName): Promise<Font> {
  const { file, ...face } = FONT_FACES[faceName];
  const filePath = resolvePackageFile(`@expo-google-fonts/${file}`);
  return { ...face, data: await readFile(filePath) };
}

/**
 * Returns a function that reads the fonts for satori on its first call.
 * Every call resolves with the same array, which is the key of satori's cache of parsed fonts.
 */
export function createFontLoader(faceNames: FontFaceName[]): () => Promise<Font[]> {
  let fonts: Promise<Font[]> | undefined;
  return () => (fonts ??= Promise.all(faceNames.map(readFont)));
}
