import { randomUUID } from 'node:crypto';
import type { SurveyQuestion } from '@wind-band/contract/surveys';
import { toJsonb } from '@wind-band/server/database/column-types';
import { insertAnswer } from '@wind-band/server/features/surveys/answer-queries';
import { SAMPLE_ORGANIZER_CONCERT_ID } from './organizer-concert';
import type { Sample } from './sample';

const QUESTIONS: SurveyQuestion[] = [
  { kind: 'rating', text: '本日の演奏会はいかがでしたか？', options: [], isRequired: true },
  {
    kind: 'multipleChoice',
    text: 'この演奏会を何で知りましたか？',
    options: ['家族・知人', 'チラシ・ポスター', 'SNS', 'このアプリ'],
    isRequired: false,
  },
  {
    kind: 'singleChoice',
    text: 'ご来場は何回目ですか？',
    options: ['初めて', '2〜3回目', '4回目以上'],
    isRequired: false,
  },
  { kind: 'text', text: '部員へのメッセージをお願いします。', options: [], isRequired: false },
];

/** `choices` holds the option indexes for the first three questions. */
const RESPONSES = [
  { choices: [[4], [0], [2]], text: '3年生のみなさん、お疲れさまでした。最後の曲で涙が出ました。' },
  { choices: [[4], [0, 1], [1]], text: '' },
  { choices: [[3], [2], [0]], text: '中学でクラリネットを吹いています。この高校に入りたくなりました！' },
  { choices: [[4], [0, 3], [0]], text: '打楽器のソロがかっこよかったです。' },
  { choices: [[2], [1], [0]], text: '休憩がもう少し長いと助かります。' },
  { choices: [[3], [0, 2], []], text: '' },
  { choices: [[4], [3], [1]], text: '来年も楽しみにしています。' },
];

export async function insertSurveys({ database, clock }: Sample): Promise<void> {
  const { id: surveyId } = await database
    .insertInto('survey')
    .values({ concertId: SAMPLE_ORGANIZER_CONCERT_ID, questions: toJsonb(QUESTIONS), isOpen: true })
    .returning('id')
    .executeTakeFirstOrThrow();

  for (const { choices, text } of RESPONSES) {
    const answers = [...choices.map((optionIndexes) => ({ optionIndexes, text: '' })), { optionIndexes: [], text }];
    await insertAnswer(database, { surveyId, requestId: randomUUID(), answers }, clock.getCurrentTime());
  }
}
