import { randomUUID } from 'node:crypto';
import { MEDIA_PATH } from '@wind-band/contract/media';
import { buildConcertFields, submitFlyer } from '../factories/concerts';
import { reportCompetition } from '../factories/contributions';
import { buildJpeg } from '../factories/media';
import { createOrganizer } from '../factories/organizers';
import { answerSurvey, createSurvey } from '../factories/surveys';
import { setUpTestServer } from '../server/test-server';

const server = setUpTestServer();

/** Keyed by the name of a rate limit: its maximum, and a request that counts against it. */
const RATE_LIMITS = {
  guests_per_address: [5000, () => server.client.auth.createGuest()],
  sign_in_requests_per_address: [2000, ({ email }) => server.client.auth.requestSignInCode({ email, locale: 'ja' })],
  code_requests_per_email: [10, ({ email }) => server.client.auth.requestSignInCode({ email, locale: 'ja' })],
  uploads_per_user: [100, uploadImage],
  flyers_per_user: [30, (user) => submitFlyer(server, user)],
  contributions_per_user: [50, (user) => reportCompetition(user, [])],
  billing_requests_per_user: [60, ({ client }) => client.plans.startRestore()],
  claims_per_user: [20, ({ client, concertId }) => client.organizers.submitClaim({ concertId, note: '顧問です' })],
  concert_saves_per_user: [
    100,
    ({ client }) =>
      client.organizers.saveConcert({ ...buildConcertFields(), concertId: randomUUID(), expectedRevision: 0 }),
  ],
  survey_answers_per_address: [500, ({ concertId }) => answerSurvey(server, concertId, ['最高'])],
  background_attempts_per_user: [
    30,
    ({ client, concertId }) => client.flyerGenerator.generateBackground({ concertId, prompt: '星空' }),
  ],
};

async function uploadImage({ token }) {
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(server.url + MEDIA_PATH, { method: 'POST', headers, body: await buildJpeg() });
  if (!response.ok) throw await response.json();
}

test.each(Object.entries(RATE_LIMITS))(
  '%s refuses only the request past its maximum',
  async (limitName, [maxCount, sendRequest]) => {
    const organizer = await createOrganizer(server);
    await createSurvey(organizer);
    await sendRequest(organizer);
    await server.database
      .updateTable('rateLimit')
      .set({ points: maxCount - 1 })
      .where('key', 'like', `${limitName}:%`)
      .execute();

    await sendRequest(organizer);

    await expect(sendRequest(organizer)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  },
);
