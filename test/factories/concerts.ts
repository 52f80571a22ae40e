import { randomUUID } from 'node:crypto';
import type { Concert, ConcertFields, ConcertStatus, FlyerInput } from '@wind-band/contract/concerts';
import { addDays, getTokyoDate } from '@wind-band/contract/tokyo-time';
import { getConcert, insertConcert, updateConcertState } from '@wind-band/server/features/concerts/queries';
import type { TestServer } from '../server/test-server';
import { createImage } from './media';
import type { TestUser } from './users';

interface ConcertValues extends Partial<ConcertFields> {
  status?: ConcertStatus;
  organizerId?: string;
  submittedBy?: string;
}

/** The default date is 30 days after the real date. */
export function buildConcertFields(values: Partial<ConcertFields> = {}): ConcertFields {
  return {
    groupId: null,
    title: '第30回定期演奏会',
    type: 'regular',
    date: addDays(getTokyoDate(new Date()), 30),
    startTime: '14:00',
    venue: '青葉市民会館',
    prefecture: '大阪府',
    admissionNote: '',
    flyerMediaId: null,
    ...values,
  };
}

/** Creates a concert, published by default, without sending a push. */
export async function createConcert(server: TestServer, values: ConcertValues = {}): Promise<Concert> {
  const { status = 'published', organizerId = null, submittedBy = organizerId, ...fields } = values;
  const id = randomUUID();
  const createdAt = server.clock.getCurrentTime();
  await insertConcert(server.database, { ...buildConcertFields(fields), id, organizerId, submittedBy, createdAt });
  await updateConcertState(server.database, id, { status });
  return getConcert(server.database, id);
}

/** Uploads a photo and submits it as a flyer through the API. Returns the input that was sent. */
export async function submitFlyer(
  server: TestServer,
  sender: TestUser,
  values: Partial<FlyerInput> = {},
): Promise<FlyerInput> {
  const image = await createImage(server, sender);
  const flyer = { concertId: randomUUID(), flyerMediaId: image.id, title: '', date: null, venue: '', ...values };
  await sender.client.concerts.submitFlyer(flyer);
  return flyer;
}
