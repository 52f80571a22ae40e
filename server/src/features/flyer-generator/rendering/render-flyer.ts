import type { Locale } from '@wind-band/contract/fields';
import type { FlyerContent, FlyerPreview, FlyerTemplateName } from '@wind-band/contract/flyer-generator';
import { loadDefaultJapaneseParser } from 'budoux';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { classicTemplate } from '../templates/classic';
import { popTemplate } from '../templates/pop';
import { listRegions } from '../templates/regions';
import { sakuraTemplate } from '../templates/sakura';
import { QR_CODE_AREA, type FlyerTemplate } from '../templates/template';
import { buildFlyerText } from './flyer-text';
import { PAGE_HEIGHT, PAGE_WIDTH } from './layout';
import { replaceMissingCharacters } from './missing-characters';
import { typesetRegions } from './typesetting';

const A4_WIDTH_INCHES = 210 / 25.4;
const A4_HEIGHT_INCHES = 297 / 25.4;

const TEMPLATES: Record<FlyerTemplateName, FlyerTemplate> = {
  classic: classicTemplate,
  pop: popTemplate,
  sakura: sakuraTemplate,
};

export interface Flyer {
  template: FlyerTemplateName;
  content: FlyerContent;
  locale: Locale;
  /** What the QR code opens. */
  url: string;
  /** A JPEG that replaces the template's own artwork. */
  backgroundBase64: string | null;
  dotsPerInch: number;
}

async function drawQrCode(url: string): Promise<string> {
  const { left, top, size } = QR_CODE_AREA;
  return `<g transform="translate(${left} ${top})">${await QRCode.toString(url, { type: 'svg', width: size })}</g>`;
}

/** Renders an A4 page. The user's text reaches the SVG only as outlines. */
export async function renderFlyer(flyer: Flyer): Promise<FlyerPreview> {
  const { backgroundBase64, dotsPerInch } = flyer;
  const template = TEMPLATES[flyer.template];
  const fonts = await template.style.displayFont.loadFonts();
  const { printableContent, missingCharacters } = await replaceMissingCharacters(flyer.content, fonts);
  const phraseParser = loadDefaultJapaneseParser();
  const text = buildFlyerText(printableContent, flyer.locale, (line) => phraseParser.parse(line));
  const backdrop =
    backgroundBase64 === null
      ? template.drawArtwork()
      : template.drawBackground(`data:image/jpeg;base64,${backgroundBase64}`);

  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}" preserveAspectRatio="none"
      width="${Math.round(A4_WIDTH_INCHES * dotsPerInch)}" height="${Math.round(A4_HEIGHT_INCHES * dotsPerInch)}">
      ${backdrop}
      ${await typesetRegions(listRegions(template, text), fonts)}
      ${await drawQrCode(flyer.url)}
    </svg>`;
  const jpeg = await sharp(Buffer.from(svg))
    .withMetadata({ density: dotsPerInch })
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  return { jpegBase64: jpeg.toString('base64'), missingCharacters };
}
