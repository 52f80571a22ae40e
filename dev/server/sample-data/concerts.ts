import { randomUUID } from 'node:crypto';
import type { ConcertFields } from '@wind-band/contract/concerts';
import { formatDate } from '@wind-band/contract/date-format';
import { insertConcert, updateConcertState, upsertFlyerConcert } from '@wind-band/server/features/concerts/queries';
import { recordFlyerContribution } from '@wind-band/server/features/contributions/flyer-contributions';
import { storeImage } from '@wind-band/server/features/media/service';
import { drawFlyer } from './flyer-image';
import { FEATURED_GROUP_NAME } from './groups';
import type { Sample } from './sample';

interface SampleConcert extends Pick<ConcertFields, 'title' | 'type' | 'startTime' | 'venue' | 'admissionNote'> {
  groupName: string;
  daysFromToday: number;
  /** A concert without one has no flyer. */
  flyerHue?: number;
}

// prettier-ignore
const POPS_CONCERT: SampleConcert =
  { groupName: '若鮎学院大学', title: 'ポップスコンサート', type: 'other', daysFromToday: 20, startTime: '18:30', venue: '若鮎学院大学 記念講堂', admissionNote: '入場無料' };

// prettier-ignore
const PUBLISHED_CONCERTS: SampleConcert[] = [
  { groupName: '星ヶ浜ウインドオーケストラ', title: '第27回定期演奏会', type: 'regular', daysFromToday: 3, startTime: '14:00', venue: '星ヶ浜芸術劇場 大ホール', admissionNote: '一般1,000円・高校生以下無料', flyerHue: 205 },
  { groupName: '鵜ノ瀬市立第一中学校', title: '鵜ノ瀬まつりパレード', type: 'parade', daysFromToday: 9, startTime: '10:30', venue: '鵜ノ瀬駅前通り', admissionNote: '観覧自由・雨天中止', flyerHue: 10 },
  POPS_CONCERT,
  { groupName: FEATURED_GROUP_NAME, title: '桜川祭 吹奏楽ステージ', type: 'festival', daysFromToday: 38, startTime: '13:00', venue: '桜川高等学校 体育館', admissionNote: '上履きをご持参ください', flyerHue: 320 },
  { groupName: '茶ノ原電機吹奏楽団', title: 'ファミリーコンサート', type: 'other', daysFromToday: 52, startTime: null, venue: '茶ノ原市民センター', admissionNote: '0歳から入場できます' },
  { groupName: '静岡県立朝凪高等学校', title: '第35回定期演奏会', type: 'regular', daysFromToday: -12, startTime: '17:00', venue: '朝凪文化会館', admissionNote: '全席自由 500円' },
];

// The second shows a concert that is already listed, so that the review points out a duplicate.
// prettier-ignore
const SUBMITTED_FLYERS: Required<SampleConcert>[] = [
  { groupName: '霧ヶ森ウインドオーケストラ', title: '第12回定期演奏会', type: 'regular', daysFromToday: 45, startTime: '13:30', venue: '霧ヶ森音楽堂', admissionNote: '全席自由 800円', flyerHue: 140 },
  { ...POPS_CONCERT, flyerHue: 265 },
];

async function storeFlyer(sample: Sample, ownerId: string, concert: SampleConcert, hue: number): Promise<string> {
  const schedule = `${formatDate(sample.getDateFromToday(concert.daysFromToday), 'ja')} ${concert.startTime}開演`;
  const content = await drawFlyer({ ...concert, hue, detailLines: [schedule, concert.venue, concert.admissionNote] });
  const image = await storeImage(sample, ownerId, content);
  return image.id;
}

async function insertPublishedConcert(sample: Sample, concert: SampleConcert): Promise<void> {
  const { groupName, daysFromToday, flyerHue, ...fields } = concert;
  const group = sample.groups.find(({ name }) => name === groupName);
  if (group === undefined) throw new Error(`sample.groups has no group with name=${groupName}`);

  const id = randomUUID();
  const createdAt = sample.clock.getCurrentTime();
  await insertConcert(sample.database, {
    ...fields,
    id,
    groupId: group.id,
    date: sample.getDateFromToday(daysFromToday),
    prefecture: group.prefecture,
    flyerMediaId: flyerHue === undefined ? null : await storeFlyer(sample, sample.userIds.editor, concert, flyerHue),
    submittedBy: sample.userIds.editor,
    organizerId: null,
    createdAt,
  });
  await updateConcertState(sample.database, id, { status: 'published', notifiedAt: createdAt });
}

async function insertSubmittedFlyer(sample: Sample, concert: Required<SampleConcert>): Promise<void> {
  const userId = sample.userIds.fan;
  const concertId = randomUUID();
  const submittedAt = sample.clock.getCurrentTime();
  await upsertFlyerConcert(sample.database, {
    concertId,
    flyerMediaId: await storeFlyer(sample, userId, concert, concert.flyerHue),
    title: concert.title,
    date: sample.getDateFromToday(concert.daysFromToday),
    venue: '',
    submittedBy: userId,
    createdAt: submittedAt,
  });
  await recordFlyerContribution(sample.database, { userId, concertId, submittedAt });
}

export async function insertConcerts(sample: Sample): Promise<void> {
  for (const concert of PUBLISHED_CONCERTS) await insertPublishedConcert(sample, concert);
  for (const concert of SUBMITTED_FLYERS) await insertSubmittedFlyer(sample, concert);
}
