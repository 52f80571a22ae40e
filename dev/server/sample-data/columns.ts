import { randomUUID } from 'node:crypto';
import type { Plan } from '@wind-band/contract/account';
import { getTokyoDayStart } from '@wind-band/contract/tokyo-time';
import { insertColumn, recordFirstPublication } from '@wind-band/server/features/columns/queries';
import { buildSampleBody } from './rich-text';
import type { Sample } from './sample';

const COLUMNS: { title: string; minPlan: Plan; ageDays: number; blocks: string[] }[] = [
  {
    title: '今シーズンの結果速報について',
    minPlan: 'free',
    ageDays: 2,
    blocks: [
      '各連盟の発表を確認し、当日中に掲載します。',
      '誤りを見つけたときは、大会のページから訂正をお寄せください。',
    ],
  },
  {
    title: '本番前の30分、何を合わせる？',
    minPlan: 'partLeader',
    ageDays: 6,
    blocks: [
      'チューニング室でできることは多くありません。やることを三つに絞りましょう。',
      '# 三つだけ確かめる',
      '- 楽器を温めてから音程を合わせる\n- 曲の最初の一音を三回吹く\n- テンポが変わる箇所を歌う',
      '> 最後の5分は、吹かずに唇を休ませます。',
    ],
  },
  {
    title: '定期演奏会の受付を詰まらせない方法',
    minPlan: 'concertmaster',
    ageDays: 20,
    blocks: [
      '行列の原因は、ひとつの机に仕事が集まることです。',
      '# 机を分ける',
      '- チケットの読み取り\n- 当日の申し込み\n- 贈り物のお預かり',
    ],
  },
];

export async function insertColumns({ database, getDateFromToday }: Sample): Promise<void> {
  for (const { ageDays, blocks, ...fields } of COLUMNS) {
    const columnId = randomUUID();
    const publishedAt = getTokyoDayStart(getDateFromToday(-ageDays));
    await insertColumn(
      database,
      { ...fields, columnId, status: 'published', body: buildSampleBody(blocks) },
      publishedAt,
    );
    await recordFirstPublication(database, columnId, publishedAt);
  }
}
