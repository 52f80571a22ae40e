import { randomUUID } from 'node:crypto';
import { generateSecretCode } from '@wind-band/server/features/tickets/codes';
import { insertInvitation } from '@wind-band/server/features/tickets/invitation-queries';
import { insertTicketBatch } from '@wind-band/server/features/tickets/issuance';
import { updateBookingState, upsertSettings } from '@wind-band/server/features/tickets/settings-queries';
import { SAMPLE_ORGANIZER_CONCERT_ID } from './organizer-concert';
import type { Sample } from './sample';

const CAPACITY = 800;
const INVITED_NAMES = ['桜川中学校 吹奏楽部 顧問 中村 誠', 'OB会会長 髙橋 健一', '保護者会 渡邉 由美'];
const PARTY_SIZES_BY_NAME = { '鈴木 陽子': 3, '田中 翔太': 1, '伊藤 美咲': 2, '山本 大輔': 4, 'Emma Clark': 1 };

export async function insertTickets({ database, clock, userIds }: Sample): Promise<void> {
  const concertId = SAMPLE_ORGANIZER_CONCERT_ID;
  const insertBatch = (holderNames: string[], bookingCode: string | null, userId: string | null): Promise<void> =>
    insertTicketBatch(database, { concertId, requestId: randomUUID(), holderNames, bookingCode, userId }, CAPACITY);

  await upsertSettings(database, { concertId, capacity: CAPACITY, maxPartySize: 4 });
  await updateBookingState(database, concertId, true);
  await insertBatch(INVITED_NAMES, null, null);
  for (const [holderName, partySize] of Object.entries(PARTY_SIZES_BY_NAME)) {
    await insertBatch(Array<string>(partySize).fill(holderName), generateSecretCode(), null);
  }
  await insertBatch(['小林 恵', '小林 恵'], generateSecretCode(), userIds.fan);

  await insertInvitation(database, {
    id: randomUUID(),
    concertId,
    code: generateSecretCode(),
    label: '正面入口',
    createdAt: clock.getCurrentTime(),
  });
}
