import { insertConcert, updateConcertState } from '@wind-band/server/features/concerts/queries';
import { upsertPendingClaim } from '@wind-band/server/features/organizers/claim-queries';
import { upsertProgram } from '@wind-band/server/features/programs/queries';
import { SAMPLE_PROGRAM } from './program';
import type { Sample } from './sample';

export const SAMPLE_ORGANIZER_CONCERT_ID = '5a3b1e00-0000-4000-8000-000000000042';

/** The organizer asks for the latest concert of a group that they do not represent. */
async function insertPendingClaim({ database, clock, userIds, featuredGroup }: Sample): Promise<void> {
  const concert = await database
    .selectFrom('concert')
    .select('id')
    .where('status', '=', 'published')
    .where('organizerId', 'is', null)
    .where('groupId', '!=', featuredGroup.id)
    .orderBy('date', 'desc')
    .executeTakeFirst();
  if (concert === undefined) return;

  await upsertPendingClaim(database, {
    concertId: concert.id,
    userId: userIds.organizer,
    note: 'この演奏会の実行委員で、受付を担当します。団体の事務局（office@example.com）にご確認ください。',
    createdAt: clock.getCurrentTime(),
  });
}

/** The organizer asks to take over the featured group's other concert from the representative, who has no plan. */
async function insertHandoverClaim({ database, clock, userIds, featuredGroup }: Sample): Promise<void> {
  const concert = await database
    .updateTable('concert')
    .set({ organizerId: userIds.representative })
    .where('groupId', '=', featuredGroup.id)
    .where('organizerId', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow();

  await upsertPendingClaim(database, {
    concertId: concert.id,
    userId: userIds.organizer,
    note: '今年度から、顧問に代わって実行委員会が運営します。学校の代表番号から顧問にご確認ください。',
    createdAt: clock.getCurrentTime(),
  });
}

export async function insertOrganizerConcert(sample: Sample): Promise<void> {
  const { database, clock, userIds, featuredGroup, getDateFromToday } = sample;
  const createdAt = clock.getCurrentTime();
  await insertConcert(database, {
    id: SAMPLE_ORGANIZER_CONCERT_ID,
    groupId: featuredGroup.id,
    title: '第42回定期演奏会',
    type: 'regular',
    date: getDateFromToday(14),
    startTime: '14:00',
    venue: '桜川市民文化会館 大ホール',
    prefecture: featuredGroup.prefecture,
    admissionNote: '13:30開場。入場無料・全席自由（要予約）。未就学のお子さまもご入場いただけます。',
    flyerMediaId: null,
    submittedBy: userIds.organizer,
    organizerId: userIds.organizer,
    createdAt,
  });
  await updateConcertState(database, SAMPLE_ORGANIZER_CONCERT_ID, { status: 'published', notifiedAt: createdAt });
  await upsertProgram(database, { ...SAMPLE_PROGRAM, concertId: SAMPLE_ORGANIZER_CONCERT_ID, published: true });
  await insertPendingClaim(sample);
  await insertHandoverClaim(sample);
}
