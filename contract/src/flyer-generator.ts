import { oc } from '@orpc/contract';
import { ConcertReference, MAX_ADMISSION_NOTE_LENGTH, MAX_CONCERT_TEXT_LENGTH, TimeOfDay } from './concerts';
import { CalendarDate, Id, Locale, NoContent, NullableText, Text } from './fields';
import { Image } from './media';
import { API_PREFIX } from './route';
import { type } from './schema';

export const MAX_FLYER_LINE_COUNT = 6;
const MAX_FLYER_NOTE_LENGTH = 300;
export const MAX_FLYER_PIECE_COUNT = 30;
const MAX_FLYER_PIECES_LENGTH = 1500;
const MAX_BACKGROUND_PROMPT_LENGTH = 300;
export const MAX_DAILY_BACKGROUND_COUNT = 10;

/** How long a client should wait for a rendered flyer or a generated background. */
export const FLYER_REQUEST_TIMEOUT_MS = 120_000;

/** POST a FlyerDesign as JSON to this path. The response is an A4 JPEG at 300 dpi. */
export const FLYER_FILE_PATH = `${API_PREFIX}/organizer/flyer.jpg`;

export const FLYER_GENERATOR_ERRORS = {
  BACKGROUND_LIMIT_EXCEEDED: 429,
  BACKGROUND_PROMPT_REFUSED: 422,
  BACKGROUND_UNAVAILABLE: 424,
} as const;

export const FLYER_TEMPLATES = ['classic', 'pop', 'sakura'] as const;
export const FlyerTemplateName = type.enumerated(...FLYER_TEMPLATES);
export type FlyerTemplateName = typeof FlyerTemplateName.infer;

const Lines = Text.narrow(
  (text, context) =>
    text.split('\n').length <= MAX_FLYER_LINE_COUNT || context.mustBe(`at most ${MAX_FLYER_LINE_COUNT} lines`),
);
const PieceLines = Text.narrow(
  (text, context) =>
    text.split('\n').length <= MAX_FLYER_PIECE_COUNT || context.mustBe(`at most ${MAX_FLYER_PIECE_COUNT} lines`),
);

/** The text of a flyer. */
export const FlyerContent = type({
  groupName: Lines.to(`string <= ${MAX_CONCERT_TEXT_LENGTH}`),
  title: Lines.to(`1 <= string <= ${MAX_CONCERT_TEXT_LENGTH}`),
  subtitle: Lines.to(`string <= ${MAX_CONCERT_TEXT_LENGTH}`),
  date: CalendarDate,
  doorsTime: NullableText.to(TimeOfDay.or('null')),
  startTime: NullableText.to(TimeOfDay.or('null')),
  venue: Lines.to(`string <= ${MAX_CONCERT_TEXT_LENGTH}`),
  admissionNote: Lines.to(`string <= ${MAX_ADMISSION_NOTE_LENGTH}`),
  /** One piece a line, as `title／composer`. */
  pieces: PieceLines.to(`string <= ${MAX_FLYER_PIECES_LENGTH}`),
  note: Lines.to(`string <= ${MAX_FLYER_NOTE_LENGTH}`),
});
export type FlyerContent = typeof FlyerContent.infer;

export const FlyerDesign = type({
  concertId: Id,
  template: FlyerTemplateName,
  /** The id of one of the concert's `backgrounds`, or null for the template's own artwork. */
  backgroundId: Id.or('null'),
  /** The language of the weekday and the labels. */
  locale: Locale,
  content: FlyerContent,
});
export type FlyerDesign = typeof FlyerDesign.infer;

export const FlyerSetup = type({
  /** Filled from the concert and its program. `pieces` can exceed its limit, so that the organizer chooses which to omit. */
  content: FlyerContent.merge({ pieces: 'string' }),
  /** The backgrounds generated for the concert, newest first. */
  backgrounds: Image.array(),
  /** How many more the user can generate today. Null if no image service is configured. */
  remainingBackgroundCount: 'number | null',
});
export type FlyerSetup = typeof FlyerSetup.infer;

export const FlyerPreview = type({
  jpegBase64: 'string',
  /** The characters that were replaced or left out because the fonts lack them. */
  missingCharacters: 'string[]',
});
export type FlyerPreview = typeof FlyerPreview.infer;

export const BackgroundInput = type({
  concertId: Id,
  prompt: Text.to(`1 <= string <= ${MAX_BACKGROUND_PROMPT_LENGTH}`),
});
export type BackgroundInput = typeof BackgroundInput.infer;

export const flyerGeneratorContract = {
  getSetup: oc
    .route({ method: 'GET', path: '/organizer/concerts/{concertId}/flyer-setup' })
    .input(ConcertReference)
    .output(FlyerSetup),
  generateBackground: oc
    .route({ method: 'POST', path: '/organizer/concerts/{concertId}/flyer-backgrounds' })
    .input(BackgroundInput)
    .output(Image),
  preview: oc
    .route({ method: 'POST', path: '/organizer/concerts/{concertId}/flyer-preview' })
    .input(FlyerDesign)
    .output(FlyerPreview),
  setConcertFlyer: oc
    .route({ method: 'PUT', path: '/organizer/concerts/{concertId}/generated-flyer' })
    .input(FlyerDesign)
    .output(NoContent),
};
