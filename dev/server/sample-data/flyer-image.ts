import { readFont } from '@wind-band/server/rendering/fonts';
import { createElement, type CSSProperties, type ReactElement } from 'react';
import satori from 'satori';
import sharp from 'sharp';

interface SampleFlyer {
  groupName: string;
  title: string;
  detailLines: string[];
  /** From 0 to 360. */
  hue: number;
}

function createLine(text: string, style: CSSProperties): ReactElement {
  return createElement('div', { key: text, style }, text);
}

/** Draws a flyer with the proportions of A4 paper and returns it as a PNG file. */
export async function drawFlyer({ groupName, title, detailLines, hue }: SampleFlyer): Promise<Buffer> {
  const style: CSSProperties = {
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    width: '100%',
    height: '100%',
    color: 'white',
    backgroundImage: `linear-gradient(160deg, hsl(${hue}, 55%, 42%), hsl(${hue + 30}, 60%, 16%))`,
  };
  const flyer = createElement('div', { style }, [
    createLine(groupName, { fontSize: 44 }),
    createLine('♪', { fontSize: 300, color: `hsl(${hue}, 80%, 82%)` }),
    createLine(title, { fontSize: Math.min(88, 740 / title.length), marginBottom: 48 }),
    ...detailLines.map((line) => createLine(line, { fontSize: 36 })),
  ]);

  const svg = await satori(flyer, { width: 840, height: 1188, fonts: [await readFont('serifBold')] });
  return sharp(Buffer.from(svg)).png().toBuffer();
}
