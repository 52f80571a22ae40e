// After a space, ・ or 第25回; between クリスマス and コンサート; before 〜春の響き〜 or （大ホール）.
const PHRASE_BOUNDARY_PATTERN = /(?<=[\s・]|第[\d０-９]+回)(?!\s)|(?<=[ァ-ヶー])(?=コンサート)|(?=[〜～].+[〜～]|（)/;

interface MeasuredGlyph {
  widthEm: number;
}

/** Splits a title, name or venue where a line may break. */
export function splitPhrases(text: string): string[] {
  return text.split(PHRASE_BOUNDARY_PATTERN);
}

export function measureWidthEm(glyphs: MeasuredGlyph[]): number {
  return glyphs.reduce((widthEm, glyph) => widthEm + glyph.widthEm, 0);
}

/** Fills lines with whole phrases. Only a phrase that is wider than `maxWidthEm` breaks between its glyphs. */
export function wrapPhrases<Glyph extends MeasuredGlyph>(phrases: Glyph[][], maxWidthEm: number): Glyph[][] {
  const runs = phrases.flatMap((phrase) =>
    measureWidthEm(phrase) <= maxWidthEm ? [phrase] : phrase.map((glyph) => [glyph]),
  );
  const lines: Glyph[][] = [];
  for (const run of runs) {
    const line = lines.at(-1);
    if (line !== undefined && measureWidthEm(line) + measureWidthEm(run) <= maxWidthEm) line.push(...run);
    else lines.push([...run]);
  }
  return lines;
}
