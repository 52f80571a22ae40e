import type { InstrumentSection } from '@wind-band/contract/programs';

// Neither a space nor ・ separates names, because both occur within one: 山田 花子, ジョン・スミス.
const NAME_SEPARATOR = /[\r\n\t、,，/／]/;

/** Each pattern captures the instrument and the rest of the line. */
const INSTRUMENT_LINE_PATTERNS = [/^\s*[【[]([^】\]]*)[】\]](.*)$/, /^([^\t:：]*)[\t:：](.*)$/];

export function splitNames(text: string): string[] {
  return text
    .split(NAME_SEPARATOR)
    .map((name) => name.trim())
    .filter((name) => name !== '');
}

/** The instrument is empty if the line continues the previous one. */
function parseLine(line: string, isParagraphStart: boolean): InstrumentSection {
  for (const pattern of INSTRUMENT_LINE_PATTERNS) {
    const [, instrument, rest = ''] = pattern.exec(line) ?? [];
    if (instrument !== undefined) return { instrument: instrument.trim(), names: splitNames(rest) };
  }
  const names = splitNames(line);
  return isParagraphStart && names.length === 1 ? { instrument: line.trim(), names: [] } : { instrument: '', names };
}

/** Joins the sections of each instrument, in order of first appearance. */
export function mergeSections(sections: InstrumentSection[]): InstrumentSection[] {
  const namesByInstrument = new Map<string, string[]>();
  for (const { instrument, names } of sections) {
    namesByInstrument.set(instrument, [...(namesByInstrument.get(instrument) ?? []), ...names]);
  }
  return [...namesByInstrument].map(([instrument, names]) => ({ instrument, names }));
}

/**
 * Parses a pasted roster. An instrument precedes a colon or a tab, stands in brackets, or is alone on the first line
 * of a paragraph. Names before the first instrument get an empty one, for the organizer to fill in.
 */
export function parseMemberList(text: string): InstrumentSection[] {
  const sections: InstrumentSection[] = [];
  let isParagraphStart = true;
  for (const line of text.split(/\r\n|[\r\n]/)) {
    const isBlank = line.trim() === '';
    if (!isBlank) {
      const { instrument, names } = parseLine(line, isParagraphStart);
      sections.push({ instrument: instrument || (sections.at(-1)?.instrument ?? ''), names });
    }
    isParagraphStart = isBlank;
  }
  return mergeSections(sections);
}
