import satori, { type Font } from 'satori';
import { BODY_FONT_STYLE } from './fonts';
import { createBox, createColumn, PAGE_HEIGHT, PAGE_WIDTH, type Box, type Region } from './layout';

const MIN_SHRINK_FACTOR = 0.95;

async function measureHeight({ width, content }: Region, fontSize: number, fonts: Font[]): Promise<number> {
  let height = 0;
  await satori(createColumn({ ...BODY_FONT_STYLE, fontSize }, [content]), {
    width,
    fonts,
    embedFont: false,
    pointScaleFactor: 0,
    onNodeDetected(node) {
      height = Math.max(height, node.height);
    },
  });
  return height;
}

/** Returns a font size, at most `region.maxFontSize`, at which the content fits the region. */
async function fitFontSize(region: Region, fonts: Font[]): Promise<number> {
  let fontSize = region.maxFontSize;
  let height = await measureHeight(region, fontSize, fonts);
  while (height > region.height) {
    // The height of wrapped text grows roughly with the square of its font size.
    fontSize *= Math.min(MIN_SHRINK_FACTOR, Math.sqrt(region.height / height));
    height = await measureHeight(region, fontSize, fonts);
  }
  return fontSize;
}

/** Returns the text of a page as SVG outlines. */
export async function typesetRegions(regions: Region[], fonts: Font[]): Promise<string> {
  const boxes: Box[] = [];
  for (const region of regions) {
    const { content, maxFontSize, ...placement } = region;
    boxes.push(
      createColumn({ ...placement, position: 'absolute', fontSize: await fitFontSize(region, fonts) }, [content]),
    );
  }
  const size = { width: PAGE_WIDTH, height: PAGE_HEIGHT };
  const page = createBox({ ...BODY_FONT_STYLE, ...size, position: 'relative' }, boxes);
  return satori(page, { ...size, fonts, pointScaleFactor: 0 });
}
