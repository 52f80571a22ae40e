import { CalendarDate, Text } from './fields';
import { type } from './schema';

export const MAX_FLYER_LINE_LENGTH = 200;
export const MAX_FLYER_NOTE_LENGTH = 300;
export const MAX_FLYER_PIECE_COUNT = 30;
export const MAX_FLYER_PIECES_LENGTH = 1500;
export const MAX_BACKGROUND_PROMPT_LENGTH = 300;
export const MAX_DAILY_BACKGROUND_COUNT = 10;

export const FLYER_GENERATOR_ERRORS = {} as const;

export const FLYER_TEMPLATES = ['classic', 'pop', 'sakura'] as const;
export const FlyerTemplateName = type.enumerated(...FLYER_TEMPLATES);
export type FlyerTemplateName = typeof FlyerTemplateName.infer;

const Line = Text.to(`string <= ${MAX_FLYER_LINE_LENGTH}`);

/** The text of a flyer. */
export const FlyerFields = type({
  groupName: Line,
  title: Text.to(`1 <= string <= ${MAX_FLYER_LINE_LENGTH}`),
  subtitle: Line,
  date: CalendarDate,
  doorsTime: 'string | null',
  startTime: 'string | null',
  venue: Line,
  admissionNote: Text.to(`string <= ${MAX_FLYER_NOTE_LENGTH}`),
  /** One piece a line, as `title／composer`. */
  pieces: Text.to(`string <= ${MAX_FLYER_PIECES_LENGTH}`),
  note: Text.to(`string <= ${MAX_FLYER_NOTE_LENGTH}`),
});
export type FlyerFields = typeof FlyerFields.infer;

export const flyerGeneratorContract = {};
