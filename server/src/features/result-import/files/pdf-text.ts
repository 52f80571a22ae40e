import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { MAX_SHEET_PAGE_COUNT } from '@wind-band/contract/result-import';
import { getDocumentProxy } from 'unpdf';
import { ApiError } from '../../../http/api-error';
import { resolvePackageFile } from '../../../package-files';
import { REPLACEMENT_CHARACTER } from '../parser/text';
import { requireBoundedPdf } from './expansion-limits';
import { readBorders, type PdfPage } from './pdf-borders';
import { layOutPage } from './pdf-layout';
import type { TextBox } from './text-boxes';

/** A page with more lines holds a drawing, and comparing each with every run of text would block the event loop. */
const MAX_BORDER_COUNT = 10_000;

/** Many Japanese PDFs refer to Adobe's character maps, which pdfjs-dist ships and unpdf does not. */
function findCharacterMapDirectory(): string {
  return `${path.dirname(resolvePackageFile('pdfjs-dist/package.json'))}/cmaps/`;
}

async function readTextBoxes(page: PdfPage): Promise<TextBox[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();

  return items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    // The viewport applies the page's rotation.
    const origin = viewport.convertToViewportPoint(Number(item.transform[4]), Number(item.transform[5]));
    const [left, bottom] = [Number(origin[0]), Number(origin[1])];
    return { text: item.str, left, right: left + item.width, top: bottom - item.height, bottom };
  });
}

async function readPageTexts(content: Buffer): Promise<string[]> {
  const document = await getDocumentProxy(new Uint8Array(content), {
    verbosity: 0,
    // Reading the borders would otherwise decode every image.
    maxImageSize: 0,
    cMapUrl: findCharacterMapDirectory(),
  });
  try {
    if (document.numPages > MAX_SHEET_PAGE_COUNT) {
      throw new ApiError(
        'SHEET_TOO_LARGE',
        `the PDF has ${document.numPages} pages; the limit is ${MAX_SHEET_PAGE_COUNT}`,
      );
    }
    const pageTexts: string[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
      const page = await document.getPage(pageNumber);
      const borders = await readBorders(page);
      pageTexts.push(layOutPage(await readTextBoxes(page), borders.length > MAX_BORDER_COUNT ? [] : borders));
      // PDF.js resolves its promises without yielding to other requests.
      await setImmediate();
    }
    return pageTexts;
  } finally {
    await document.destroy();
  }
}

/** Returns one line per table row. A page without text leaves a line that the parser reports as unreadable. */
export async function readPdfText(content: Buffer): Promise<string> {
  requireBoundedPdf(content);
  const pageTexts = await readPageTexts(content).catch((error: unknown) => {
    if (error instanceof ApiError) throw error;
    throw new ApiError('SHEET_FILE_UNREADABLE', `the PDF is damaged or password-protected: ${String(error)}`);
  });
  if (pageTexts.every((text) => text === '')) {
    throw new ApiError(
      'SHEET_PDF_WITHOUT_TEXT',
      'the PDF has no text layer, as in a scan; run OCR on it or paste its text',
    );
  }
  return pageTexts.map((text, pageIndex) => text || `${REPLACEMENT_CHARACTER} PDF page ${pageIndex + 1}`).join('\n');
}
