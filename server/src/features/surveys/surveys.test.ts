import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@wind-band/contract/fields';
import { MAX_ANSWER_COUNT } from '@wind-band/contract/surveys';
import { createOrganizer } from '../../../../test/factories/organizers';
import { expirePlan } from '../../../../test/factories/plans';
import { answerSurvey, buildQuestion, createSurvey, getSurveyOverview } from '../../../../test/factories/surveys';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function createSurveyOrganizer(questions = [buildQuestion('text')], concertValues = {}) {
  const organizer = await createOrganizer(server, concertValues);
  await createSurvey(organizer, questions);
  return organizer;
}

test('counts the answers and options of each question, leaving out skipped ones', async () => {
  const organizer = await createSurveyOrganizer(
    ['singleChoice', 'multipleChoice', 'rating', 'text'].map((kind) => buildQuestion(kind)),
  );
  await answerSurvey(server, organizer.concertId, [[0], [0, 2], [4], '最高でした']);
  await answerSurvey(server, organizer.concertId, [[], [2], [3], '']);

  expect(await getSurveyOverview(organizer)).toMatchObject({
    answerCount: 2,
    results: [
      { answerCount: 1, optionCounts: [1, 0, 0] },
      { answerCount: 2, optionCounts: [1, 0, 2] },
      { answerCount: 2, optionCounts: [0, 0, 0, 1, 1] },
      { answerCount: 1, optionCounts: [] },
    ],
  });
});

test("lists one question's written answers", async () => {
  const { client, concertId } = await createSurveyOrganizer([buildQuestion('text'), buildQuestion('text')]);
  await answerSurvey(server, concertId, ['宝島', 'また来ます']);
  await answerSurvey(server, concertId, ['組曲', '']);

  const { items } = await client.surveys.listTextAnswers({ concertId, questionIndex: 1 });

  expect(items).toMatchObject([{ text: 'また来ます' }]);
});

test('the second page of written answers holds the oldest', async () => {
  const { client, concertId } = await createSurveyOrganizer();
  await answerSurvey(server, concertId, ['最初']);
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => answerSurvey(server, concertId, ['最高'])));
  const query = { concertId, questionIndex: 0 };

  const { nextCursor: cursor } = await client.surveys.listTextAnswers(query);

  expect((await client.surveys.listTextAnswers({ ...query, cursor })).items).toMatchObject([{ text: '最初' }]);
});

test.each([
  ['11 questions', Array(11).fill(buildQuestion('text'))],
  ['a choice with one option', [buildQuestion('singleChoice', { options: ['はい'] })]],
  ['a rating with options', [buildQuestion('rating', { options: ['良い', '悪い'] })]],
])('rejects a survey of %s', async (_description, questions) => {
  await expect(createSurveyOrganizer(questions)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

test.each([
  ['a skipped required question', buildQuestion('text', { isRequired: true }), [' ']],
  ['two options of a single choice', buildQuestion('singleChoice'), [[0, 1]]],
  ['a repeated option', buildQuestion('multipleChoice'), [[1, 1]]],
  ['a rating above 5', buildQuestion('rating'), [[5]]],
  ['text for a choice', buildQuestion('singleChoice'), ['宝島']],
  ['more answers than questions', buildQuestion('text'), ['一', '二']],
])('rejects %s', async (_description, question, values) => {
  const { concertId } = await createSurveyOrganizer([question]);

  await expect(answerSurvey(server, concertId, values)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

test('rejects an answer that skips every question', async () => {
  const { concertId } = await createSurveyOrganizer();

  await expect(answerSurvey(server, concertId, [''])).rejects.toMatchObject({ code: 'SURVEY_ANSWER_EMPTY' });
});

test('simultaneous retries store one answer', async () => {
  const organizer = await createSurveyOrganizer();
  const requestId = randomUUID();

  await Promise.all([1, 2, 3].map(() => answerSurvey(server, organizer.concertId, ['最高'], { requestId })));

  expect(await getSurveyOverview(organizer)).toMatchObject({ answerCount: 1 });
});

test('the same answers from two respondents count twice', async () => {
  const organizer = await createSurveyOrganizer();

  await answerSurvey(server, organizer.concertId, ['最高']);
  await answerSurvey(server, organizer.concertId, ['最高']);

  expect(await getSurveyOverview(organizer)).toMatchObject({ answerCount: 2 });
});

test('a form submitted again with other answers counts twice', async () => {
  const organizer = await createSurveyOrganizer();
  const requestId = randomUUID();

  for (const text of ['最高', '感動']) await answerSurvey(server, organizer.concertId, [text], { requestId });

  expect(await getSurveyOverview(organizer)).toMatchObject({ answerCount: 2 });
});

test('of two simultaneous answers, a survey with room for one stores one', async () => {
  const organizer = await createSurveyOrganizer();
  const { id: surveyId } = await server.database.selectFrom('survey').select('id').executeTakeFirstOrThrow();
  const earlierAnswer = { surveyId, requestId: randomUUID(), answers: '[]', createdAt: new Date() };
  await server.database
    .insertInto('surveyAnswer')
    .values(Array(MAX_ANSWER_COUNT - 1).fill(earlierAnswer))
    .execute();

  await Promise.allSettled(['最高', '感動'].map((text) => answerSurvey(server, organizer.concertId, [text])));

  expect(await getSurveyOverview(organizer)).toMatchObject({ answerCount: MAX_ANSWER_COUNT });
});

test('questions cannot change under existing answers', async () => {
  const organizer = await createSurveyOrganizer([buildQuestion('text')]);
  await answerSurvey(server, organizer.concertId, ['最高']);

  await expect(createSurvey(organizer, [buildQuestion('rating')])).rejects.toMatchObject({
    code: 'SURVEY_HAS_ANSWERS',
  });
  expect((await getSurveyOverview(organizer)).results).toMatchObject([{ question: { kind: 'text' } }]);
});

test('questions can change after the answers are deleted', async () => {
  const organizer = await createSurveyOrganizer([buildQuestion('text')]);
  await answerSurvey(server, organizer.concertId, ['テスト']);

  await organizer.client.surveys.deleteAnswers({ concertId: organizer.concertId });
  await createSurvey(organizer, [buildQuestion('rating')]);

  expect((await getSurveyOverview(organizer)).results).toMatchObject([{ question: { kind: 'rating' } }]);
});

test('a save from a stale revision is refused', async () => {
  const { client, concertId } = await createSurveyOrganizer();

  const response = client.surveys.save({ concertId, expectedRevision: 0, questions: [buildQuestion('rating')] });

  await expect(response).rejects.toMatchObject({ code: 'EDIT_CONFLICT' });
});

test('a retried save succeeds, even after the first answer', async () => {
  const questions = [buildQuestion('text')];
  const { client, concertId } = await createSurveyOrganizer(questions);
  await answerSurvey(server, concertId, ['最高']);

  await expect(client.surveys.save({ concertId, expectedRevision: 0, questions })).resolves.toBeUndefined();
});

test('rejects an answer that was written for earlier questions', async () => {
  const organizer = await createSurveyOrganizer([buildQuestion('singleChoice', { options: ['はい', 'いいえ'] })]);
  await createSurvey(organizer, [buildQuestion('singleChoice', { options: ['いいえ', 'はい'] })]);

  const response = answerSurvey(server, organizer.concertId, [[0]], { revision: 1 });

  await expect(response).rejects.toMatchObject({ code: 'SURVEY_CHANGED' });
});

test('the survey of an unpublished concert is not public', async () => {
  const { concertId } = await createSurveyOrganizer([buildQuestion('text')], { status: 'submitted' });

  expect(await server.client.surveys.getOpen({ concertId })).toEqual({ survey: null });
  expect((await fetch(`${server.url}/concerts/${concertId}/survey`)).status).toBe(404);
});

test('rejects an answer for an unpublished concert', async () => {
  const { concertId } = await createSurveyOrganizer([buildQuestion('text')], { status: 'withdrawn' });

  await expect(answerSurvey(server, concertId, ['最高'])).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a survey without saved questions cannot be opened', async () => {
  const { client, concertId } = await createOrganizer(server);

  await expect(client.surveys.open({ concertId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

describe("another concert's survey", () => {
  let organizer;
  let otherOrganizer;

  beforeEach(async () => {
    [organizer, otherOrganizer] = [await createSurveyOrganizer(), await createSurveyOrganizer()];
    await answerSurvey(server, otherOrganizer.concertId, ['最高']);
  });

  test('is not counted', async () => {
    expect(await getSurveyOverview(organizer)).toMatchObject({ answerCount: 0, results: [{ answerCount: 0 }] });
  });

  test('is not among the written answers', async () => {
    const { client, concertId } = organizer;

    expect((await client.surveys.listTextAnswers({ concertId, questionIndex: 0 })).items).toEqual([]);
  });

  test.each(['close', 'deleteAnswers'])('is not changed by %s', async (name) => {
    await organizer.client.surveys[name]({ concertId: organizer.concertId });

    expect(await getSurveyOverview(otherOrganizer)).toMatchObject({ isOpen: true, answerCount: 1 });
  });
});

test.each(['getOverview', 'save', 'open', 'close', 'listTextAnswers', 'deleteAnswers'])(
  '%s refuses another organizer',
  async (name) => {
    const { concertId } = await createSurveyOrganizer();
    const { client } = await createOrganizer(server);

    const response = client.surveys[name]({
      concertId,
      expectedRevision: 1,
      questions: [buildQuestion('rating')],
      questionIndex: 0,
    });

    await expect(response).rejects.toMatchObject({ code: 'FORBIDDEN' });
  },
);

test.each(['save', 'open', 'deleteAnswers'])('%s is refused after the plan expires', async (name) => {
  const organizer = await createSurveyOrganizer();
  await expirePlan(server, organizer);

  const response = organizer.client.surveys[name]({
    concertId: organizer.concertId,
    expectedRevision: 1,
    questions: [buildQuestion('rating')],
  });

  await expect(response).rejects.toMatchObject({ code: 'PLAN_REQUIRED' });
});

test('closing stops answers, also after the plan expires', async () => {
  const organizer = await createSurveyOrganizer();
  await expirePlan(server, organizer);

  await organizer.client.surveys.close({ concertId: organizer.concertId });

  await expect(answerSurvey(server, organizer.concertId, ['最高'])).rejects.toMatchObject({ code: 'SURVEY_CLOSED' });
});

test("deleting the organizer's account removes the survey and its answers", async () => {
  const { client, concertId } = await createSurveyOrganizer();
  await answerSurvey(server, concertId, ['最高']);

  await client.account.remove();

  expect(await server.database.selectFrom('survey').selectAll().execute()).toEqual([]);
  expect(await server.database.selectFrom('surveyAnswer').selectAll().execute()).toEqual([]);
});
