import { getOptionLabels, SKIPPED_ANSWER, type QuestionAnswer, type SurveyQuestion } from '@wind-band/contract/surveys';
import { getTokyoDate, getTokyoTime } from '@wind-band/contract/tokyo-time';
import { stringify, type Options } from 'csv-stringify/sync';
import type { StoredAnswer } from './answer-queries';

const TIME_COLUMN_TITLE = '回答日時';

// With a CRLF record delimiter, csv-stringify would leave a cell with a bare LF unquoted, and Excel would split the row.
const CSV_OPTIONS: Options = { record_delimiter: 'windows', quoted: true, escape_formulas: true };

function formatCell(question: SurveyQuestion, { optionIndexes, text }: QuestionAnswer): string {
  if (question.kind === 'text') return text;
  return getOptionLabels(question)
    .filter((_label, optionIndex) => optionIndexes.includes(optionIndex))
    .join('; ');
}

/** Yields a header and one line per answer. Without the byte order mark, Japanese Excel would read it as Shift_JIS. */
export async function* generateAnswerCsv(
  questions: SurveyQuestion[],
  storedAnswers: AsyncIterable<StoredAnswer>,
): AsyncGenerator<Buffer> {
  const titles = [TIME_COLUMN_TITLE, ...questions.map((question) => question.text)];
  yield Buffer.from(stringify([titles], { ...CSV_OPTIONS, bom: true }));

  for await (const { answers, createdAt } of storedAnswers) {
    const instant = new Date(createdAt);
    const cells = questions.map((question, index) => formatCell(question, answers[index] ?? SKIPPED_ANSWER));
    yield Buffer.from(stringify([[`${getTokyoDate(instant)} ${getTokyoTime(instant)}`, ...cells]], CSV_OPTIONS));
  }
}
