import type { Locale } from '@wind-band/contract/fields';
import type { FlyerContent } from '@wind-band/contract/flyer-generator';
import { splitPhrases } from '../../../rendering/line-wrapping';
import type { PhrasedText } from './layout';

const LABELS = {
  ja: { doors: '開場', start: '開演', qrCode: '詳細はこちら' },
  en: { doors: 'Doors', start: 'Starts', qrCode: 'Details' },
};

export interface FlyerPiece {
  title: string;
  composer: string;
}

/** The strings that a template prints. */
export interface FlyerText {
  groupName: PhrasedText;
  title: PhrasedText;
  subtitle: PhrasedText;
  year: string;
  /** As in 3.21. */
  monthAndDay: string;
  weekday: string;
  times: string;
  venue: PhrasedText;
  admissionNote: string;
  pieces: FlyerPiece[];
  note: string;
  qrCodeLabel: string;
}

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

function parsePiece(line: string): FlyerPiece {
  const [title = '', ...credits] = line.split(/／| \/ /);
  return { title: title.trim(), composer: credits.join('／').trim() };
}

export function buildFlyerText(
  content: FlyerContent,
  locale: Locale,
  parsePhrases: (text: string) => string[],
): FlyerText {
  // BudouX alone does not split 第25回定期演奏会.
  const parseLines = (text: string): PhrasedText =>
    splitLines(text).map((line) => splitPhrases(line).flatMap(parsePhrases));
  const labels = LABELS[locale];
  const date = new Date(`${content.date}T00:00:00Z`);

  return {
    groupName: parseLines(content.groupName),
    title: parseLines(content.title),
    subtitle: parseLines(content.subtitle),
    year: String(date.getUTCFullYear()),
    monthAndDay: `${date.getUTCMonth() + 1}.${date.getUTCDate()}`,
    weekday: date.toLocaleDateString(locale, { weekday: 'short', timeZone: 'UTC' }),
    times: [
      content.doorsTime && `${labels.doors} ${content.doorsTime}`,
      content.startTime && `${labels.start} ${content.startTime}`,
    ]
      .filter(Boolean)
      .join('\n'),
    venue: parseLines(content.venue),
    admissionNote: splitLines(content.admissionNote).join('\n'),
    pieces: splitLines(content.pieces).map(parsePiece),
    note: splitLines(content.note).join('\n'),
    qrCodeLabel: labels.qrCode,
  };
}
