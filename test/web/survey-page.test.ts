import { createOrganizer } from '../factories/organizers';
import { buildProgramItem, saveProgram } from '../factories/programs';
import { buildQuestion, createSurvey, getSurveyOverview } from '../factories/surveys';
import { createTicketOrganizer, getTicketOverview } from '../factories/tickets';
import { setUpTestServer } from '../server/test-server';
import { setUpBrowser } from './browser';

const server = setUpTestServer();
const browser = setUpBrowser();

const MARKUP = '"></textarea><img src=x><i>太字</i>';

async function openSurveyPage(questions = [buildQuestion('text')]) {
  const organizer = await createOrganizer(server);
  await createSurvey(organizer, questions);
  return { organizer, page: await browser.openPage(`${server.url}/concerts/${organizer.concertId}/survey`) };
}

async function submitText(page, text: string) {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: 'Send answers' }).click();
  await page.waitForLoadState();
}

test('an audience member books a ticket, opens the program and answers the survey', async () => {
  const organizer = await createTicketOrganizer(server);
  await saveProgram(organizer, { items: [buildProgramItem({ title: '春の猟犬' })] });
  await createSurvey(organizer, [buildQuestion('rating'), buildQuestion('multipleChoice'), buildQuestion('text')]);
  const page = await browser.openPage(`${server.url}/concerts/${organizer.concertId}`);

  await page.getByRole('link', { name: 'Book tickets' }).click();
  await page.getByLabel('Your name').fill('佐藤 太郎');
  await page.getByRole('button', { name: 'Book' }).click();
  await page.getByRole('img', { name: 'QR code' }).waitFor();
  await page.getByRole('link', { name: 'Concert details and program' }).click();
  await page.getByText('春の猟犬').waitFor();
  await page.getByRole('link', { name: 'Answer the survey' }).first().click();
  await page.getByRole('radio', { name: '5' }).check();
  await page.getByRole('checkbox', { name: '宝島' }).check();
  await page.getByRole('checkbox', { name: 'アルメニアン・ダンス' }).check();
  await submitText(page, '最高でした');
  await page.getByText('Thank you. Your answers were sent.').waitFor();

  expect(await getTicketOverview(organizer)).toMatchObject({ issuedCount: 1 });
  expect((await getSurveyOverview(organizer)).results).toMatchObject([
    { optionCounts: [0, 0, 0, 0, 1] },
    { optionCounts: [1, 0, 1] },
    { answerCount: 1 },
  ]);
});

test('a form that is submitted twice and then reloaded answers once', async () => {
  const { organizer, page } = await openSurveyPage();
  const submission = page.waitForRequest((request) => request.method() === 'POST');
  await submitText(page, '最高でした');

  await page.request.fetch(await submission);
  await page.reload();

  expect(await getSurveyOverview(organizer)).toMatchObject({ answerCount: 1 });
});

test('a skipped required question is marked and the other answers are kept', async () => {
  const { page } = await openSurveyPage([
    buildQuestion('rating', { isRequired: true }),
    buildQuestion('singleChoice'),
    buildQuestion('text'),
  ]);

  await page.getByRole('radio', { name: '宝島' }).check();
  await submitText(page, '最高でした');

  expect(await page.locator('.field-error').innerText()).toBe('Please answer this question.');
  expect(await page.getByRole('radio', { name: '宝島' }).isChecked()).toBe(true);
  expect(await page.getByRole('textbox').inputValue()).toBe('最高でした');
});

test('markup in questions, options and answers appears as text', async () => {
  const { page } = await openSurveyPage([
    buildQuestion('singleChoice', { options: [MARKUP, 'その他'], isRequired: true }),
    buildQuestion('text', { text: MARKUP }),
  ]);

  await submitText(page, MARKUP);

  expect(await page.getByRole('radio', { name: MARKUP }).count()).toBe(1);
  expect(await page.getByRole('textbox', { name: MARKUP }).inputValue()).toBe(MARKUP);
  expect(await page.locator('img, i').count()).toBe(0);
});

test('an answer of 1,001 characters is marked as too long', async () => {
  const { page } = await openSurveyPage();

  await submitText(page, 'あ'.repeat(1001));

  expect(await page.locator('.field-error').innerText()).toBe('Use at most 1000 characters.');
});

test('after the questions change, the page shows the new ones and the unsent text', async () => {
  const { organizer, page } = await openSurveyPage();
  await createSurvey(organizer, [buildQuestion('rating', { text: '満足度' })]);

  await submitText(page, '最高でした');

  expect(await page.getByRole('alert').innerText()).toContain('The organizer changed the questions.');
  expect(await page.locator('main').innerText()).toMatch(/最高でした.*満足度/s);
});

test('after the survey closes, the page says so and shows the unsent text', async () => {
  const { organizer, page } = await openSurveyPage();
  await organizer.client.surveys.close({ concertId: organizer.concertId });

  await submitText(page, '最高でした');

  expect(await page.getByRole('alert').innerText()).toBe('This survey is not taking answers now.');
  expect(await page.locator('main').innerText()).toContain('最高でした');
});
