import { randomUUID } from 'node:crypto';
import { listGroupResults } from '@wind-band/server/features/competitions/group-result-queries';
import { insertReport } from '@wind-band/server/features/moderation/report-queries';
import { setSuspension } from '@wind-band/server/features/moderation/suspension-queries';
import { loadTextFilter } from '@wind-band/server/features/moderation/word-queries';
import { insertMessage } from '@wind-band/server/features/support-messages/queries';
import { insertAccount } from './accounts';
import type { Sample } from './sample';

const MESSAGE_INTERVAL_MS = 197 * 60 * 1000;

/** Three friendly messages, one that passed the filter and was reported, and a hidden one by a suspended user. */
export async function insertSupportMessages({ database, clock, userIds, featuredGroup }: Sample): Promise<void> {
  const filter = await loadTextFilter(database);
  const [latestResult] = (await listGroupResults(database, { groupId: featuredGroup.id })).items;
  const strangerId = await insertAccount(database, { email: 'stranger@example.com', displayName: '通りすがり' });
  const spammerId = await insertAccount(database, { email: 'spammer@example.com', displayName: '楽器買取センター' });
  const reportedMessageId = randomUUID();
  const currentTime = clock.getCurrentTime();

  const messages = [
    {
      userId: userIds.fan,
      body: '毎朝の練習、本当におつかれさま。ホルンのソロで涙が出ました📯✨',
      competitionId: latestResult?.competition.id,
    },
    { userId: userIds.contributor, body: 'アレグロに入ってからの低音の一体感が最高でした。次の舞台も応援しています！' },
    { userId: userIds.organizer, body: 'OB・OG一同、客席から応援しています。思いきり楽しんできてください。' },
    { userId: strangerId, body: '2列目の子がいなければもっと上に行けたのにね', id: reportedMessageId },
    { userId: spammerId, body: '楽器を安く売ります。090-0000-0000 まで' },
  ];
  for (const [messageIndex, message] of messages.entries()) {
    await insertMessage(database, {
      ...message,
      id: message.id ?? randomUUID(),
      groupId: featuredGroup.id,
      status: filter.getStatus(message.body),
      createdAt: new Date(currentTime.getTime() - (messageIndex + 1) * MESSAGE_INTERVAL_MS),
    });
  }

  await setSuspension(database, { userId: spammerId, reason: '応援メッセージで宣伝を繰り返したため' }, currentTime);
  await insertReport(database, {
    kind: 'supportMessage',
    id: reportedMessageId,
    reason: 'abuse',
    reporterId: userIds.fan,
    createdAt: currentTime,
  });
}
