import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createElement, type CSSProperties, type ReactElement } from 'react';
import satori from 'satori';
import sharp from 'sharp';

const FONT_MODULE = '@expo-google-fonts/noto-serif-jp/700Bold/NotoSerifJP_700Bold.ttf';

export interface FlyerDesign {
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
export async function drawFlyer({ groupName, title, detailLines, hue }: FlyerDesign): Promise<Buffer> {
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

  const font = await readFile(createRequire(path.resolve('package.json')).resolve(FONT_MODULE));
  const svg = await satori(flyer, { width: 840, height: 1188, fonts: [{ name: 'Noto Serif JP', data: font }] });
  return sharp(Buffer.from(svg)).png().toBuffer();
}
