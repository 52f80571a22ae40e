import { fireEvent, screen } from '@testing-library/react-native';
import { chooseOption, pressButton, setSwitch, typeText } from '../../../../test/app/actions';
import { renderApp, waitForToast } from '../../../../test/app/render-app';
import { createOrganizer, type TestOrganizer } from '../../../../test/factories/organizers';
import { answerSurvey, buildQuestion, createSurvey, getSurveyOverview } from '../../../../test/factories/surveys';
import { setUpTestServer } from '../../../../test/server/test-server';
import { waitUntil } from '../../../../test/server/wait-until';

const server = setUpTestServer();

function openManagement(organizer: TestOrganizer) {
  return renderApp(server, { user: organizer, linkPath: `organizer/concerts/${organizer.concertId}/survey` });
}

async function saveQuestions(organizer: TestOrganizer) {
  await pressButton('Save');
  await screen.findByLabelText('Accept answers');
  return (await getSurveyOverview(organizer)).results.map((result) => result.question);
}

test('the organizer adds a question with one option per line', async () => {
  const organizer = await createOrganizer(server);
  await openManagement(organizer);
  await pressButton('Create survey');

  await pressButton('Add question');
  await typeText('Question', '好きな曲');
  await typeText('Options', '宝島\n組曲\n');
  await pressButton('Done');
  await screen.findByText('1. 好きな曲');

  expect(await saveQuestions(organizer)).toMatchObject([
    { kind: 'singleChoice', text: '好きな曲', options: ['宝島', '組曲'] },
  ]);
});

test('the organizer moves a new question up', async () => {
  const organizer = await createOrganizer(server);
  await createSurvey(organizer, [buildQuestion('text')]);
  await openManagement(organizer);
  await pressButton('Edit questions');
  await pressButton('Add question');
  await typeText('Question', '満足度');
  await chooseOption('Rating');
  await pressButton('Done');

  await pressButton('Move up: 2. 満足度');

  expect(await saveQuestions(organizer)).toMatchObject([{ kind: 'rating', text: '満足度' }, { kind: 'text' }]);
});

test('the organizer deletes a question', async () => {
  const organizer = await createOrganizer(server);
  await createSurvey(organizer, [buildQuestion('text'), buildQuestion('rating', { text: '満足度' })]);
  await openManagement(organizer);
  await pressButton('Edit questions');
  await pressButton('2. 満足度');

  await pressButton('Delete');
  await screen.findByText('Questions (1 of 10)');

  expect(await saveQuestions(organizer)).toMatchObject([{ kind: 'text' }]);
});

test('the organizer opens a closed survey', async () => {
  const organizer = await createOrganizer(server);
  const { concertId } = organizer;
  await createSurvey(organizer, [buildQuestion('rating')]);
  await organizer.client.surveys.close({ concertId });
  await openManagement(organizer);

  await setSwitch('Accept answers', true);

  await waitUntil(async () => (await getSurveyOverview(organizer)).isOpen);
  expect((await server.client.surveys.getOpen({ concertId })).survey).not.toBeNull();
});

test('a signed-out fan answers from the concert screen', async () => {
  const organizer = await createOrganizer(server);
  await createSurvey(organizer, [buildQuestion('rating'), buildQuestion('multipleChoice'), buildQuestion('text')]);
  const device = await renderApp(server, { linkPath: `concerts/${organizer.concertId}` });
  await pressButton('Answer the survey');

  await chooseOption('4');
  fireEvent.press(screen.getByRole('checkbox', { name: '宝島' }));
  await typeText('ご感想', '最高でした');
  await pressButton('Send answers');

  await waitForToast(device, 'Thank you');
  expect((await getSurveyOverview(organizer)).results).toMatchObject([
    { optionCounts: [0, 0, 0, 1, 0] },
    { optionCounts: [1, 0, 0] },
    { answerCount: 1 },
  ]);
});

test('a skipped required question is marked', async () => {
  const organizer = await createOrganizer(server);
  await createSurvey(organizer, [buildQuestion('rating', { isRequired: true })]);
  await renderApp(server, { linkPath: `concerts/${organizer.concertId}/survey` });

  await pressButton('Send answers');

  expect(await screen.findByText('Please answer this question.')).toBeOnTheScreen();
});

test('the chart of a rating shows its average and the share of each value', async () => {
  const organizer = await createOrganizer(server);
  await createSurvey(organizer, [buildQuestion('rating')]);
  for (const rating of [5, 5, 5, 3]) await answerSurvey(server, organizer.concertId, [[rating - 1]]);

  await openManagement(organizer);

  expect(await screen.findByText('Average 4.5')).toBeOnTheScreen();
  expect(screen.getByText('3 (75%)')).toBeOnTheScreen();
});
