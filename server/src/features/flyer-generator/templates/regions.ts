import type { FlyerText } from '../rendering/flyer-text';
import { createColumn, createText, PAGE_WIDTH, type PhrasedText, type Region } from '../rendering/layout';
import { createGroupName, createPieceList, createSchedule, createTitle, GROUP_NAME_LETTER_SPACING_EM } from './blocks';
import { QR_CODE_AREA, type FlyerTemplate } from './template';

const LATIN_CHARACTER_WIDTH_EM = 0.72;

interface HeadingMetrics {
  minFontSize: number;
  maxFontSize: number;
  letterSpacingEm: number;
  /** The width that a template's padding can take from a line. */
  paddingEm: number;
}

const TITLE_METRICS: HeadingMetrics = { minFontSize: 56, maxFontSize: 132, letterSpacingEm: 0, paddingEm: 0 };
const GROUP_NAME_METRICS: HeadingMetrics = {
  minFontSize: 20,
  maxFontSize: 30,
  letterSpacingEm: GROUP_NAME_LETTER_SPACING_EM,
  paddingEm: 1.2,
};

function estimatePhraseWidthEm(phrase: string, { letterSpacingEm, paddingEm }: HeadingMetrics): number {
  const characterWidths = [...phrase].map((character) => (character <= '~' ? LATIN_CHARACTER_WIDTH_EM : 1));
  return characterWidths.reduce((sum, characterWidth) => sum + characterWidth + letterSpacingEm, paddingEm);
}

/** Returns the largest font size within `metrics` at which no phrase of `heading` is split across lines of `width`. */
function getHeadingFontSize(heading: PhrasedText, metrics: HeadingMetrics, width: number): number {
  const maxPhraseWidthEm = Math.max(...heading.flat().map((phrase) => estimatePhraseWidthEm(phrase, metrics)));
  return Math.max(metrics.minFontSize, Math.min(metrics.maxFontSize, Math.floor(width / maxPhraseWidthEm)));
}

/** The note at the bottom left, and the label under the QR code. */
function listFooterRegions({ note, qrCodeLabel }: FlyerText, color: string): Region[] {
  const { left, top, size } = QR_CODE_AREA;
  return [
    {
      left: 64,
      top: top + 24,
      width: left - 88,
      height: size,
      justifyContent: 'flex-end',
      maxFontSize: 16,
      content: createColumn({ color, lineHeight: 1.55 }, [createText({}, note)]),
    },
    {
      left,
      top: top + size,
      width: size,
      height: 24,
      justifyContent: 'center',
      maxFontSize: 12,
      content: createColumn({ color, textAlign: 'center' }, [createText({}, qrCodeLabel)]),
    },
  ];
}

export function listRegions({ style, margin, areas }: FlyerTemplate, text: FlyerText): Region[] {
  const column = { left: margin, width: PAGE_WIDTH - 2 * margin, justifyContent: 'center' } as const;
  const groupNameFontSize = getHeadingFontSize(text.groupName, GROUP_NAME_METRICS, column.width);
  const titleFontSize = getHeadingFontSize(text.title, TITLE_METRICS, column.width);
  return [
    { ...column, ...areas.groupName, maxFontSize: groupNameFontSize, content: createGroupName(text, style) },
    { ...column, ...areas.title, maxFontSize: titleFontSize, content: createTitle(text, style) },
    { ...column, ...areas.schedule, maxFontSize: 30, content: createSchedule(text, style) },
    { ...column, ...areas.pieces, maxFontSize: 22, content: createPieceList(text, style) },
    ...listFooterRegions(text, style.textColor),
  ];
}
