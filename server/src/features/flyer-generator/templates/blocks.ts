import type { CSSProperties } from 'satori/jsx';
import type { FlyerPiece, FlyerText } from '../rendering/flyer-text';
import { SANS } from '../rendering/fonts';
import {
  createColumn,
  createPhrasedText,
  createRow,
  createText,
  type Box,
  type PhrasedText,
  type Region,
} from '../rendering/layout';
import { QR_CODE_AREA } from './template';

const MIN_TITLE_FONT_SIZE = 56;
const MAX_TITLE_FONT_SIZE = 132;
const LATIN_CHARACTER_WIDTH_EM = 0.72;
const MAX_SINGLE_COLUMN_PIECE_COUNT = 6;

export interface BlockStyle {
  displayFont: CSSProperties;
  titleColor: string;
  textColor: string;
  accentColor: string;
  /** The colour of text on `accentColor`. */
  paperColor: string;
  alignment: 'left' | 'center';
}

function getAlignmentStyle({ alignment }: BlockStyle): CSSProperties {
  return { textAlign: alignment, justifyContent: alignment === 'center' ? 'center' : 'flex-start' };
}

/** Returns the largest font size at which no phrase of `title` is split across lines of `width`. */
export function getTitleFontSize(title: PhrasedText, width: number): number {
  const phraseWidths = title
    .flat()
    .map((phrase) =>
      [...phrase].reduce((sum, character) => sum + (character <= '~' ? LATIN_CHARACTER_WIDTH_EM : 1), 0),
    );
  return Math.max(MIN_TITLE_FONT_SIZE, Math.min(MAX_TITLE_FONT_SIZE, Math.floor(width / Math.max(...phraseWidths))));
}

export function createGroupName({ groupName }: FlyerText, style: BlockStyle): Box {
  return createColumn({ ...style.displayFont, color: style.textColor }, [
    createPhrasedText({ textAlign: style.alignment, letterSpacing: '0.12em', lineHeight: 1.25 }, groupName),
  ]);
}

export function createTitle({ title, subtitle }: FlyerText, style: BlockStyle): Box {
  const textAlign = style.alignment;
  return createColumn({ ...style.displayFont, lineHeight: 1.18, gap: '0.14em' }, [
    createPhrasedText({ textAlign, color: style.titleColor }, title),
    createPhrasedText({ textAlign, color: style.textColor, fontSize: 'min(0.5em, 27px)' }, subtitle),
  ]);
}

export function createSchedule(text: FlyerText, style: BlockStyle): Box {
  const weekdayStyle = {
    padding: '0.15em 0.35em',
    marginBottom: '0.2em',
    borderRadius: '1em',
    backgroundColor: style.accentColor,
    color: style.paperColor,
  };
  return createColumn(
    { ...style.displayFont, color: style.textColor, textAlign: style.alignment, lineHeight: 1.3, gap: '0.3em' },
    [
      createRow({ ...getAlignmentStyle(style), alignItems: 'flex-end', gap: '0.4em' }, [
        createText({ marginBottom: '0.1em' }, text.year),
        createText({ fontSize: '3.1em', lineHeight: 1 }, text.monthAndDay),
        createText(weekdayStyle, text.weekday),
        createText({ fontSize: '0.85em', margin: '0 0 0.2em 0.5em', textAlign: 'left' }, text.times),
      ]),
      createPhrasedText({ fontSize: '1.15em', textAlign: style.alignment }, text.venue),
      createText({ ...SANS, fontSize: '0.68em', color: style.accentColor }, text.admissionNote),
    ],
  );
}

function createPieceColumn(pieces: FlyerPiece[], style: BlockStyle): Box {
  const rowStyle: CSSProperties = {
    ...getAlignmentStyle(style),
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: '0.8em',
  };
  return createColumn(
    { flex: 1, minWidth: 0, gap: '0.35em', lineHeight: 1.25 },
    pieces.map(({ title, composer }) =>
      createRow(rowStyle, [createText(style.displayFont, title), createText({ fontSize: '0.72em' }, composer)]),
    ),
  );
}

export function createPieceList({ pieces }: FlyerText, style: BlockStyle): Box {
  const firstColumnLength = Math.ceil(pieces.length / 2);
  const columns =
    pieces.length <= MAX_SINGLE_COLUMN_PIECE_COUNT
      ? [createPieceColumn(pieces, style)]
      : [pieces.slice(0, firstColumnLength), pieces.slice(firstColumnLength)].map((columnPieces) =>
          createPieceColumn(columnPieces, { ...style, alignment: 'left' }),
        );
  const headingStyle = { ...style.displayFont, fontSize: 14, letterSpacing: 5, color: style.accentColor };
  return createColumn({ color: style.textColor, textAlign: style.alignment, gap: 8 }, [
    createText(headingStyle, pieces.length > 0 ? 'PROGRAM' : ''),
    createRow({ gap: '1.5em' }, columns),
  ]);
}

/** The note at the bottom left, and the label under the QR code. */
export function listFooterRegions({ note, qrCodeLabel }: FlyerText, color: string): Region[] {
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
