import { randomUUID } from 'node:crypto';
import type { ApplicationInput } from '@wind-band/contract/group-representatives';
import { updateGroupProfile } from '@wind-band/server/features/group-representatives/profile-queries';
import { insertApplication, updateApplication } from '@wind-band/server/features/group-representatives/queries';
import { storeImage } from '@wind-band/server/features/media/service';
import sharp from 'sharp';
import type { Sample } from './sample';

const FEATURED_GROUP_INTRO = '部員72名で、平日4日と土曜の午前に練習しています。毎年3月に定期演奏会を開いています。';

const STAFF_CARD_SVG = `<svg width="860" height="540">
  <rect width="860" height="540" fill="#eef1f6"/><rect width="860" height="110" fill="#23406e"/>
  <g fill="#aab3c5"><circle cx="170" cy="260" r="65"/><path d="M60 460a110 120 0 0 1 220 0z"/>
  <path d="M350 210h420v40H350zM350 300h320v26H350zM350 370h370v26H350z"/></g>
</svg>`;

async function insertPendingApplication(
  sample: Sample,
  userId: string,
  fields: Omit<ApplicationInput, 'applicationId' | 'proofId'>,
): Promise<string> {
  const applicationId = randomUUID();
  const proof = await storeImage(sample, userId, await sharp(Buffer.from(STAFF_CARD_SVG)).jpeg().toBuffer());
  const createdAt = sample.clock.getCurrentTime();
  await insertApplication(sample.database, { ...fields, applicationId, userId, proofId: proof.id, createdAt });
  return applicationId;
}

async function insertRepresentative(sample: Sample, userId: string, roleTitle: string): Promise<void> {
  const fields = {
    groupId: sample.featuredGroup.id,
    newGroup: null,
    roleTitle,
    note: '学校の代表番号へお電話ください。',
  };
  const applicationId = await insertPendingApplication(sample, userId, fields);
  await updateApplication(sample.database, applicationId, { status: 'approved' });
}

export async function insertGroupRepresentatives(sample: Sample): Promise<void> {
  const { database, featuredGroup, userIds } = sample;
  await updateGroupProfile(database, featuredGroup, { kana: featuredGroup.kana, intro: FEATURED_GROUP_INTRO });
  await insertRepresentative(sample, userIds.representative, '顧問');
  await insertRepresentative(sample, userIds.organizer, '定期演奏会 実行委員長');
  await insertPendingApplication(sample, userIds.contributor, {
    groupId: null,
    newGroup: {
      name: '星ヶ浜ブラスの会',
      kana: null,
      prefecture: '愛知県',
      municipality: '星ヶ浜市',
      type: 'community',
    },
    roleTitle: '団長',
    note: '星ヶ浜公民館の登録団体です。公民館の窓口でご確認いただけます。',
  });
}
