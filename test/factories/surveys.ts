import { randomUUID } from 'node:crypto';
import { isChoiceKind, type QuestionKind, type SurveyQuestion } from '@wind-band/contract/surveys';
import type { TestServer } from '../server/test-server';
import type { TestOrganizer } from './organizers';

export function buildQuestion(kind: QuestionKind, values: Partial<SurveyQuestion> = {}): SurveyQuestion {
  const options = isChoiceKind(kind) ? ['宝島', '吹奏楽のための第一組曲', 'アルメニアン・ダンス'] : [];
  return { kind, text: 'ご感想', options, isRequired: false, ...values };
}

/** Saves the questions and opens the survey. */
export async function createSurvey(
  { client, concertId }: TestOrganizer,
  questions = [buildQuestion('text')],
): Promise<void> {
  const { revision } = await client.surveys.getOverview({ concertId });
  await client.surveys.save({ concertId, expectedRevision: revision, questions });
  await client.surveys.open({ concertId });
}

/** Each of `values` answers one question, with its text or its option indexes. */
export function answerSurvey(
  server: TestServer,
  concertId: string,
  values: (string | number[])[],
  { requestId = randomUUID(), revision = 1 } = {},
): Promise<void> {
  const answers = values.map((value) =>
    typeof value === 'string' ? { optionIndexes: [], text: value } : { optionIndexes: value, text: '' },
  );
  return server.client.surveys.answer({ concertId, requestId, revision, answers });
}

export function getSurveyOverview({ client, concertId }: TestOrganizer) {
  return client.surveys.getOverview({ concertId });
}
