import { insertConcert, updateConcertState } from '@wind-band/server/features/concerts/queries';
import type { Sample } from './sample';

export const SAMPLE_ORGANIZER_CONCERT_ID = '5a3b1e00-0000-4000-8000-000000000042';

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
}
