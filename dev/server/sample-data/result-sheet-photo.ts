import { OUTCOME_LABELS } from '@wind-band/contract/outcome-labels';
import type { PerformanceFields } from '@wind-band/contract/performances';
import { createColumn, createRow, createText } from '@wind-band/server/features/flyer-generator/rendering/layout';
import { createFontLoader } from '@wind-band/server/rendering/fonts';
import satori from 'satori';
import sharp from 'sharp';

const loadFonts = createFontLoader(['sans']);

/** Draws a result sheet as if photographed on a wall. */
export async function drawResultSheetPhoto(title: string, rows: PerformanceFields[]): Promise<Buffer> {
  const sheet = createColumn({ padding: 48, backgroundColor: '#FAF8F2', fontSize: 34 }, [
    createText({ marginBottom: 24, textAlign: 'center' }, title),
    ...rows.map((row) =>
      createRow({ padding: 10, borderTop: '2px solid #444' }, [
        createText({ width: 70 }, String(row.order)),
        createText({ flex: 1 }, row.groupName),
        createText({ width: 170 }, `${OUTCOME_LABELS.ja[row.award]} ${row.representative ? '代表' : ''}`),
      ]),
    ),
  ]);
  const svg = await satori(sheet, { width: 1000, fonts: await loadFonts() });
  return sharp(Buffer.from(svg)).rotate(1.5, { background: '#8A7A66' }).jpeg().toBuffer();
}
