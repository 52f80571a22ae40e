import { DAY_MS } from '@wind-band/contract/tokyo-time';
import type { Job, ScheduledJob } from '../../jobs/job';
import { deleteChallengesExpiredBefore, findChallenge, updateChallenge } from './challenge-queries';
import { generateCode, hashCode } from './email-code';
import { buildCodeMail, buildUnknownAddressMail } from './mails';
import { findCredentials } from './queries';

// An expired challenge is kept this long so that its code can still be resent.
const EXPIRED_CHALLENGE_RETENTION_MS = DAY_MS;

/** Generates the code itself, so that the job queue never holds a code in plain text. */
export const sendCodeMailJob: Job<{ challengeId: string }> = {
  name: 'send_code_mail',
  async run({ database, config, mailer }, { challengeId }) {
    const challenge = await findChallenge(database, challengeId);
    if (challenge === undefined) return;

    const hasAccount = (await findCredentials(database, challenge.email)) !== undefined;
    if (!hasAccount && challenge.purpose !== 'sign_up') {
      await mailer.send(buildUnknownAddressMail(challenge));
      return;
    }

    const code = generateCode();
    await updateChallenge(database, challengeId, { codeHash: hashCode(config.authSecret, challengeId, code) });
    const topic = hasAccount && challenge.purpose === 'sign_up' ? 'repeated_sign_up' : challenge.purpose;
    await mailer.send(buildCodeMail(challenge, topic, code));
  },
};

export const deleteExpiredChallengesJob: ScheduledJob = {
  name: 'delete_expired_challenges',
  schedule: '20 * * * *',
  run: ({ database, clock }) =>
    deleteChallengesExpiredBefore(
      database,
      new Date(clock.getCurrentTime().getTime() - EXPIRED_CHALLENGE_RETENTION_MS),
    ),
};

export const authJobs = [sendCodeMailJob, deleteExpiredChallengesJob];
