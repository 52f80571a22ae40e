import { APP_NAMES } from '@wind-band/contract/app-identity';
import type { Locale } from '@wind-band/contract/fields';
import { toJsonb } from '../../database/column-types';
import type { Database } from '../../database/connection';
import { enqueueJob, type Job } from '../../jobs/job';

export type LocalizedMail = Record<Locale, { subject: string; text: string }>;

export const sendUserMailJob: Job<{ mailId: string }> = {
  name: 'send_user_mail',
  async run({ database, mailer }, { mailId }) {
    const mail = await database
      .selectFrom('pendingMail')
      .innerJoin('appUser', 'appUser.id', 'pendingMail.userId')
      .select(['email', 'locale', 'content'])
      .$narrowType<{ content: LocalizedMail }>()
      .where('pendingMail.id', '=', mailId)
      .executeTakeFirst();

    if (mail?.email) {
      const { subject, text } = mail.content[mail.locale];
      await mailer.send({ to: mail.email, subject: `[${APP_NAMES[mail.locale]}] ${subject}`, text });
    }
    await database.deleteFrom('pendingMail').where('id', '=', mailId).execute();
  },
};

/** Mails a user in their language. The text waits in a table, not in the job, so that it is deleted with the account. */
export async function enqueueUserMail(transaction: Database, userId: string, content: LocalizedMail): Promise<void> {
  const { id } = await transaction
    .insertInto('pendingMail')
    .values({ userId, content: toJsonb(content) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, sendUserMailJob, { mailId: id });
}
