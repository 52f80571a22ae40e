import { randomUUID } from 'node:crypto';
import type { ArticleSaveInput } from '@wind-band/contract/articles';
import { getTokyoDayStart } from '@wind-band/contract/tokyo-time';
import { insertArticle, replaceArticlePhotos } from '@wind-band/server/features/articles/queries';
import { hideArticleForReview } from '@wind-band/server/features/articles/review';
import { storeImage } from '@wind-band/server/features/media/service';
import sharp from 'sharp';
import { buildSampleBody } from './rich-text';
import type { Sample } from './sample';

interface SampleArticle extends Pick<ArticleSaveInput, 'kind' | 'title' | 'status'> {
  ageDays: number;
  blocks: string[];
  /** The background of the article's picture, if it has one. */
  photoColor?: string;
  isInReview?: boolean;
}

const ARTICLES: SampleArticle[] = [
  {
    kind: 'intro',
    status: 'published',
    ageDays: 90,
    title: '桜川高校吹奏楽部へようこそ',
    photoColor: '#7a3b2e',
    blocks: [
      '夏のコンクールと春の定期演奏会を柱に、地域のお祭りや福祉施設でも演奏しています。',
      '# 部のモットー',
      '> となりの音を聴こう。',
      '練習メニューは、パートリーダーが毎週話し合って決めています。',
    ],
  },
  {
    kind: 'recruitment',
    status: 'published',
    ageDays: 12,
    title: '新入部員を募集しています（初心者歓迎）',
    blocks: [
      '部員の3人に1人は、高校から楽器を始めました。楽器は学校のものを使えます。',
      '# とくに募集しているパート',
      '- オーボエ\n- コントラバス\n- 打楽器',
      '# 見学',
      '火曜と木曜の放課後、3階の音楽室へお越しください。',
    ],
  },
  {
    kind: 'activity',
    status: 'published',
    ageDays: 4,
    title: 'ホール練習を行いました',
    photoColor: '#23406e',
    blocks: [
      '市民会館の大ホールで、本番と同じ並びの通し練習をしました。',
      '客席で交代に聴き合い、低音の響かせ方を見直しました。',
    ],
  },
  {
    kind: 'activity',
    status: 'published',
    ageDays: 2,
    title: '3年生からのメッセージ',
    isInReview: true,
    blocks: ['入部した日、自分の音に「へたくそ」と言いました。', '3年間続けて、本当によかったです。'],
  },
  {
    kind: 'activity',
    status: 'draft',
    ageDays: 1,
    title: '定期演奏会の曲が決まりました',
    blocks: ['第2部は映画音楽の特集です。'],
  },
];

/** Draws a band seated in three arcs on a stage. */
function drawStage(color: string): Promise<Buffer> {
  const players = [8, 12, 16].flatMap((playerCount) =>
    Array.from({ length: playerCount }, (_, index) => {
      const angle = (Math.PI * index) / (playerCount - 1);
      const [x, y] = [600 + playerCount * 30 * Math.cos(angle), 620 - playerCount * 24 * Math.sin(angle)];
      return `<circle cx="${x}" cy="${y}" r="26" fill="#e8c872"/>`;
    }),
  );
  const svg = `<svg width="1200" height="800"><rect width="1200" height="800" fill="${color}"/>${players.join('')}<circle cx="600" cy="640" r="32" fill="white"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function insertArticles(sample: Sample): Promise<void> {
  const authorId = sample.userIds.representative;
  for (const { ageDays, blocks, photoColor, isInReview, ...fields } of ARTICLES) {
    const article = {
      ...fields,
      articleId: randomUUID(),
      groupId: sample.featuredGroup.id,
      body: buildSampleBody(blocks),
    };
    const updatedAt = getTokyoDayStart(sample.getDateFromToday(-ageDays));
    await insertArticle(sample.database, article, { authorId, updatedAt });
    if (isInReview) await hideArticleForReview(sample.database, article.articleId, updatedAt);
    if (photoColor === undefined) continue;

    const photo = await storeImage(sample, authorId, await drawStage(photoColor));
    await replaceArticlePhotos(sample.database, article.articleId, [photo.id]);
  }
}
