import { text as readText } from 'node:stream/consumers';
import { PAGE_SIZE } from '@wind-band/contract/fields';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { createOrganizer } from '../../../../test/factories/organizers';
import { answerSurvey, buildQuestion, createSurvey } from '../../../../test/factories/surveys';
import { setUpTestServer } from '../../../../test/server/test-server';
import { generateAnswerCsv } from './answer-csv';

const server = setUpTestServer();

function fetchCsv({ concertId, token }: { concertId: string; token: string }): Promise<Response> {
  return fetch(`${server.url}/api/v1/organizer/concerts/${concertId}/survey/answers.csv`, {
    headers: { authorization: `Bearer ${token}` },
  });
}

/** Exports one written answer and returns its cell as a CSV parser reads it. */
async function exportCell(text: string): Promise<string> {
  const storedAnswer = { createdAt: '2030-03-20T07:00:00Z', answers: [{ optionIndexes: [], text }] };
  const [, [, cell]] = parse(await readText(generateAnswerCsv([buildQuestion('text')], [storedAnswer])));
  return cell;
}

test('exports UTF-8 with a byte order mark, CRLF, Asia/Tokyo times and option labels', async () => {
  const organizer = await createOrganizer(server);
  await createSurvey(organizer, [
    buildQuestion('multipleChoice', { text: '好きな曲', options: ['宝島', '組曲', '序曲'] }),
    buildQuestion('rating', { text: '満足度' }),
    buildQuestion('text', { text: 'ご感想' }),
  ]);
  server.clock.setTime('2030-03-20T07:05:00Z');
  await answerSurvey(server, organizer.concertId, [[2, 0], [4], '最高🎺\nまた来ます']);

  const bytes = await (await fetchCsv(organizer)).arrayBuffer();

  expect(Buffer.from(bytes).toString()).toBe(
    '\uFEFF"回答日時","好きな曲","満足度","ご感想"\r\n"2030-03-20 16:05","宝島; 序曲","5","最高🎺\nまた来ます"\r\n',
  );
});

test('exports every answer of several pages that share one timestamp', async () => {
  const organizer = await createOrganizer(server);
  await createSurvey(organizer);
  server.clock.setTime('2030-03-20T07:05:00Z');
  const texts = Array.from({ length: PAGE_SIZE + 5 }, (_value, index) => `感想${index}`);
  await Promise.all(texts.map((text) => answerSurvey(server, organizer.concertId, [text])));

  const [, ...rows] = parse(await (await fetchCsv(organizer)).text());

  expect(rows.map(([, text]) => text).sort()).toEqual(texts.sort());
});

test("omits the answers of another concert's survey", async () => {
  const [organizer, otherOrganizer] = [await createOrganizer(server), await createOrganizer(server)];
  await Promise.all([createSurvey(organizer), createSurvey(otherOrganizer)]);
  await answerSurvey(server, otherOrganizer.concertId, ['最高']);

  expect(parse(await (await fetchCsv(organizer)).text())).toEqual([['回答日時', 'ご感想']]);
});

test('refuses another organizer', async () => {
  const organizer = await createOrganizer(server);
  await createSurvey(organizer);

  const response = await fetchCsv({ concertId: organizer.concertId, token: (await createOrganizer(server)).token });

  expect(response.status).toBe(403);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1'])('keeps the formula %s as text', async (formula) => {
  expect(await exportCell(formula)).toBe(`'${formula}`);
});

test('text with quotes, commas and line breaks stays in one cell', async () => {
  const suffixes = fc.string({ unit: fc.constantFrom('"', ',', '\n', '\r', '=', 'あ', '𠮷') });

  await fc.assert(
    fc.asyncProperty(suffixes, async (suffix) => {
      expect(await exportCell(`感想${suffix}`)).toBe(`感想${suffix}`);
    }),
    { seed: 1 },
  );
});
