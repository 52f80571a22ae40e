import type { FlyerContent } from '@wind-band/contract/flyer-generator';
import satori, { type Font } from 'satori';
import { BODY_FONT_STYLE } from './fonts';
import { createText, PAGE_WIDTH } from './layout';

const TEXT_FIELD_NAMES = ['groupName', 'title', 'subtitle', 'venue', 'admissionNote', 'pieces', 'note'] as const;

function splitGraphemes(text: string): string[] {
  return Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
}

/** Lists the graphemes of `text` that none of the fonts can draw, such as emoji. */
async function listMissingCharacters(text: string, fonts: Font[]): Promise<string[]> {
  const graphemes = [...new Set(splitGraphemes(text))].filter((grapheme) => grapheme.trim() !== '');
  let missingText = '';
  await satori(createText(BODY_FONT_STYLE, graphemes.join(' ')), {
    width: PAGE_WIDTH,
    fonts,
    embedFont: false,
    loadAdditionalAsset(_languageCode, segment) {
      missingText += segment;
      return Promise.resolve([]);
    },
  });
  return splitGraphemes(missingText);
}

/** A missing Latin letter loses its accent (ř becomes r); any other missing character is left out. */
export async function replaceMissingCharacters(
  content: FlyerContent,
  fonts: Font[],
): Promise<{ printableContent: FlyerContent; missingCharacters: string[] }> {
  const text = TEXT_FIELD_NAMES.map((name) => content[name]).join('\n');
  const missingCharacters = await listMissingCharacters(text, fonts);
  const replaceGrapheme = (grapheme: string): string =>
    missingCharacters.includes(grapheme) ? grapheme.normalize('NFKD').replace(/[^ -~]/g, '') : grapheme;

  const printableContent = { ...content };
  for (const name of TEXT_FIELD_NAMES) {
    printableContent[name] = splitGraphemes(content[name]).map(replaceGrapheme).join('');
  }
  return { printableContent, missingCharacters };
}
