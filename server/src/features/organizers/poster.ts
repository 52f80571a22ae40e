import type { Concert } from '@wind-band/contract/concerts';
import { PageSizes, PDFDocument } from 'pdf-lib';
import { drawQrCode } from '../../rendering/pdf-qr-code';
import { createPdfTextWriter } from '../../rendering/pdf-text';
import { formatSchedule } from '../concerts/schedule';

const MARGIN = 56;
const QR_CODE_SIZE = 300;
const QR_CODE_Y = 500;
const DOUBLE_RULE_Y_VALUES = [556, 553];

export interface Poster {
  concert: Concert;
  /** What the QR code opens. */
  pageUrl: string;
}

/** Renders an A4 sign for the lobby. */
export async function renderPoster({ concert, pageUrl }: Poster): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.setTitle(concert.title);
  const page = document.addPage(PageSizes.A4);
  const width = page.getWidth() - 2 * MARGIN;
  const drawText = createPdfTextWriter(document);

  const textBlocks = [
    { text: concert.group?.name ?? '', y: 770, fontSize: 20, maxLineCount: 1 },
    { text: concert.title, y: 725, fontSize: 36, maxLineCount: 2 },
    { text: formatSchedule(concert, 'ja'), y: 620, fontSize: 16, maxLineCount: 1 },
    { text: concert.venue, y: 595, fontSize: 16, maxLineCount: 1 },
    { text: '演奏会のご案内・プログラムはこちら', y: 155, fontSize: 22, maxLineCount: 1 },
    { text: 'カメラで読み取れます（アプリ不要） / Scan with your camera', y: 118, fontSize: 13, maxLineCount: 1 },
    { text: pageUrl, y: 80, fontSize: 10, maxLineCount: 1 },
  ];
  for (const { text, ...box } of textBlocks) drawText(page, text, { ...box, x: MARGIN, width, align: 'center' });
  for (const y of DOUBLE_RULE_Y_VALUES) {
    page.drawLine({ start: { x: MARGIN, y }, end: { x: MARGIN + width, y }, thickness: 0.5 });
  }
  drawQrCode(page, pageUrl, { x: (page.getWidth() - QR_CODE_SIZE) / 2, y: QR_CODE_Y, size: QR_CODE_SIZE });
  return document.save();
}
