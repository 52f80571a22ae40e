import type { CSSProperties } from 'satori/jsx';
import type { FlyerPiece, FlyerText } from '../rendering/flyer-text';
import { BODY_FONT_STYLE } from '../rendering/fonts';
import { createColumn, createPhrasedText, createRow, createText, type Box } from '../rendering/layout';
import type { BlockStyle } from './template';

export const GROUP_NAME_LETTER_SPACING_EM = 0.1;
const MAX_SINGLE_COLUMN_PIECE_COUNT = 6;

function getAlignmentStyle({ alignment }: BlockStyle): CSSProperties {
  return { textAlign: alignment, justifyContent: alignment === 'center' ? 'center' : 'flex-start' };
}

export function createGroupName({ groupName }: FlyerText, style: BlockStyle): Box {
  const lineStyle = {
    textAlign: style.alignment,
    letterSpacing: `${GROUP_NAME_LETTER_SPACING_EM}em`,
    lineHeight: 1.25,
  };
  return createColumn({ ...style.displayFont.style, color: style.textColor }, [
    createPhrasedText({ ...lineStyle, ...style.groupNameStyle }, groupName),
  ]);
}

export function createTitle({ title, subtitle }: FlyerText, style: BlockStyle): Box {
  const textAlign = style.alignment;
  return createColumn({ ...style.displayFont.style, lineHeight: 1.18, gap: '0.14em' }, [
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
    color: style.onAccentColor,
  };
  return createColumn(
    { ...style.displayFont.style, color: style.textColor, textAlign: style.alignment, lineHeight: 1.3, gap: '0.3em' },
    [
      createRow({ ...getAlignmentStyle(style), alignItems: 'flex-end', gap: '0.4em' }, [
        createText({ marginBottom: '0.1em' }, text.year),
        createText({ fontSize: '3.1em', lineHeight: 1 }, text.monthAndDay),
        createText(weekdayStyle, text.weekday),
        createText({ fontSize: '0.85em', margin: '0 0 0.2em 0.5em', textAlign: 'left' }, text.times),
      ]),
      createPhrasedText({ fontSize: '1.15em', textAlign: style.alignment }, text.venue),
      createText({ ...BODY_FONT_STYLE, fontSize: '0.68em', color: style.accentColor }, text.admissionNote),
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
      createRow(rowStyle, [createText(style.displayFont.style, title), createText({ fontSize: '0.72em' }, composer)]),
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
  const headingStyle = { ...style.displayFont.style, fontSize: 14, letterSpacing: 5, color: style.accentColor };
  return createColumn({ color: style.textColor, textAlign: style.alignment, gap: 8 }, [
    createText(headingStyle, pieces.length > 0 ? 'PROGRAM' : ''),
    createRow({ gap: '1.5em' }, columns),
  ]);
}
