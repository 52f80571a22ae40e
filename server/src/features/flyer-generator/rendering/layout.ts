import type { CSSProperties } from 'satori/jsx';

// A4 in layout units of 0.25 mm.
export const PAGE_WIDTH = 840;
export const PAGE_HEIGHT = 1188;

/** Lines, each split into phrases. */
export type PhrasedText = string[][];

/** An element as satori takes it. */
export interface Box {
  type: 'div';
  key: null;
  props: { style: CSSProperties; children: string | Box[] };
}

/** A fixed area of the page. Sizes within `content` are in em, so that one font size scales all of it. */
export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
  /** Where content that is shorter than `height` sits. */
  justifyContent: 'flex-start' | 'center' | 'flex-end';
  maxFontSize: number;
  content: Box;
}

export function createBox(style: CSSProperties, children: (Box | null)[] = []): Box {
  return { type: 'div', key: null, props: { style, children: children.filter((child) => child !== null) } };
}

export function createColumn(style: CSSProperties, children: (Box | null)[]): Box {
  return createBox({ display: 'flex', flexDirection: 'column', ...style }, children);
}

export function createRow(style: CSSProperties, children: (Box | null)[]): Box {
  return createBox({ display: 'flex', ...style }, children);
}

/** Returns null for empty text. */
export function createText(style: CSSProperties, text: string): Box | null {
  if (text === '') return null;
  const wrapping: CSSProperties = { whiteSpace: 'pre-line', overflowWrap: 'anywhere' };
  return { type: 'div', key: null, props: { style: { ...wrapping, ...style }, children: text } };
}

/** Like createText, but a line breaks inside a phrase only if the phrase is wider than the line. */
export function createPhrasedText(style: CSSProperties, lines: PhrasedText): Box | null {
  if (lines.length === 0) return null;
  const lineStyle: CSSProperties = {
    flexWrap: 'wrap',
    justifyContent: style.textAlign === 'center' ? 'center' : 'flex-start',
  };
  const createPhrase = (phrase: string): Box | null =>
    createText({ marginRight: /\s$/.test(phrase) ? '0.3em' : 0 }, phrase.trim());
  return createColumn(
    style,
    lines.map((phrases) => createRow(lineStyle, phrases.map(createPhrase))),
  );
}
