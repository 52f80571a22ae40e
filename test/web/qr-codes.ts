import path from 'node:path';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { launchChromium } from '../../scripts/chromium';

const PDFJS_DIRECTORY = 'node_modules/pdfjs-dist/build';

/** Returns the text of the QR code in an image file. */
export async function decodeQrCode(image: Buffer): Promise<string | undefined> {
  const { data, info } = await sharp(image).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** Renders the first page of a PDF as a PNG image at 144 dpi, with PDF.js on a canvas in Chromium. */
export async function renderPdfPage(pdf: Buffer): Promise<Buffer> {
  const viewerHtml = `<canvas></canvas><script type="module">
    import './pdf.worker.mjs';
    import { getDocument } from './pdf.mjs';
    const page = await (await getDocument({ data: atob('${pdf.toString('base64')}') }).promise).getPage(1);
    const viewport = page.getViewport({ scale: 2 });
    const canvas = Object.assign(document.querySelector('canvas'), { width: viewport.width, height: viewport.height });
    await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
    canvas.id = 'rendered';
  </script>`;

  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.route('**/*', (route) => route.fulfill({ contentType: 'text/html', body: viewerHtml }));
    await page.route('**/*.mjs', (route) =>
      route.fulfill({ path: path.join(PDFJS_DIRECTORY, path.basename(route.request().url())) }),
    );
    await page.goto('https://pdf-viewer.invalid/');
    return await page.locator('#rendered').screenshot();
  } finally {
    await browser.close();
  }
}
