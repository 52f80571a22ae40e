import { getTokyoDayStart } from '@wind-band/contract/tokyo-time';
import type { Sample } from './sample';

/** The fake payment provider starts with a Concertmaster subscription under this id. */
export const SAMPLE_BILLING_ID = 'sample-organizer';

export async function insertPlans({ database, userIds, getDateFromToday }: Sample): Promise<void> {
  await database
    .insertInto('billingAccount')
    .values({ userId: userIds.organizer, billingId: SAMPLE_BILLING_ID, willRenew: true })
    .execute();
  await database
    .updateTable('appUser')
    .set({ plan: 'concertmaster', planExpiresAt: getTokyoDayStart(getDateFromToday(30)) })
    .where('id', '=', userIds.organizer)
    .execute();
}
