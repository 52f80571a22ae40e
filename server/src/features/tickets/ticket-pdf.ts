import type { TicketConcert } from '@wind-band/contract/tickets';
import { grayscale, PageSizes, PDFDocument, type PDFEmbeddedPage } from 'pdf-lib';
import { drawQrCode } from '../../rendering/pdf-qr-code';
import type { PdfPosition } from '../../rendering/pdf-shape';
import { createPdfTextWriter } from '../../rendering/pdf-text';
import { formatSchedule } from '../concerts/schedule';

// All lengths are in points.
const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const PAGE_MARGIN = 28;
const COLUMN_COUNT = 2;
const ROW_COUNT = 5;
const CARDS_PER_PAGE = COLUMN_COUNT * ROW_COUNT;
const CARD_WIDTH = (PAGE_WIDTH - 2 * PAGE_MARGIN) / COLUMN_COUNT;
const CARD_HEIGHT = (PAGE_HEIGHT - 2 * PAGE_MARGIN) / ROW_COUNT;
const CARD_PADDING = 13;
const QR_CODE_SIZE = 92;
const TEXT_WIDTH = CARD_WIDTH - QR_CODE_SIZE - 3 * CARD_PADDING;
const RULE_Y = 68;

export interface TicketList {
  concert: TicketConcert;
  tickets: { serialNumber: number; holderName: string; url: string }[];
}

/** Draws what every card has in common, so that the document stores it once. */
async function embedCardTemplate(document: PDFDocument, concert: TicketConcert): Promise<PDFEmbeddedPage> {
  const templateDocument = await PDFDocument.create();
  const card = templateDocument.addPage([CARD_WIDTH, CARD_HEIGHT]);
  const drawText = createPdfTextWriter(templateDocument);
  const column = { x: CARD_PADDING, width: TEXT_WIDTH };

  drawText(card, concert.groupName ?? '', { ...column, y: 148, fontSize: 7.5, maxLineCount: 1 });
  drawText(card, concert.title, { ...column, y: 137, fontSize: 11, maxLineCount: 2 });
  drawText(card, formatSchedule(concert, 'ja'), { ...column, y: 104, fontSize: 8, maxLineCount: 1 });
  drawText(card, concert.venue, { ...column, y: 92, fontSize: 7.5, maxLineCount: 2 });
  card.drawLine({ start: { x: column.x, y: RULE_Y }, end: { x: column.x + TEXT_WIDTH, y: RULE_Y }, thickness: 0.5 });
  card.drawRectangle({ width: CARD_WIDTH, height: CARD_HEIGHT, borderColor: grayscale(0.7), borderWidth: 0.5 });
  return document.embedPage(card);
}

/** Returns the bottom left corner of a card. */
function getCardPosition(cardIndex: number): PdfPosition {
  return {
    x: PAGE_MARGIN + (cardIndex % COLUMN_COUNT) * CARD_WIDTH,
    y: PAGE_HEIGHT - PAGE_MARGIN - (Math.floor(cardIndex / COLUMN_COUNT) + 1) * CARD_HEIGHT,
  };
}

/** Renders A4 pages of cards that can be cut apart, one per ticket. */
export async function renderTicketPdf({ concert, tickets }: TicketList): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.setTitle(concert.title);
  const template = await embedCardTemplate(document, concert);
  const drawText = createPdfTextWriter(document);

  for (let startIndex = 0; startIndex < tickets.length; startIndex += CARDS_PER_PAGE) {
    const page = document.addPage(PageSizes.A4);
    for (const [cardIndex, ticket] of tickets.slice(startIndex, startIndex + CARDS_PER_PAGE).entries()) {
      const { x, y } = getCardPosition(cardIndex);
      const column = { x: x + CARD_PADDING, width: TEXT_WIDTH };
      page.drawPage(template, { x, y });
      drawText(page, `No. ${ticket.serialNumber}`, { ...column, y: y + 62, fontSize: 8, maxLineCount: 1 });
      drawText(page, ticket.holderName, { ...column, y: y + 47, fontSize: 14, maxLineCount: 2 });
      drawQrCode(page, ticket.url, {
        x: x + CARD_WIDTH - CARD_PADDING - QR_CODE_SIZE,
        y: y + (CARD_HEIGHT + QR_CODE_SIZE) / 2,
        size: QR_CODE_SIZE,
      });
    }
  }
  return document.save({ useObjectStreams: false });
}
