import { createHash } from 'node:crypto';
import type { ImageGenerator } from '@wind-band/server/ports/image-generator';
import sharp from 'sharp';

const CIRCLE_COUNT = 20;

export interface FakeImageGenerator extends ImageGenerator {
  receivedPrompts: string[];
  /** Makes every request reject with `error`, until it is set to null. */
  setFailure(error: Error | null): void;
  resetState(): void;
}

/** Draws translucent circles on a gradient. The prompt's hash chooses the colors and positions. */
function drawAbstractImage(prompt: string): Promise<Buffer> {
  const hash = createHash('sha512').update(prompt).digest();
  const hue = hash.readUInt16BE() % 360;
  const circles = Array.from({ length: CIRCLE_COUNT }, (_, circleIndex) => {
    const [x = 0, y = 0, diameter = 0] = hash.subarray(circleIndex * 3);
    return `<circle cx="${x * 4}" cy="${y * 6}" r="${30 + diameter / 2}" fill="white" fill-opacity="0.2"/>`;
  });
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1536">
      <linearGradient id="gradient" y2="1">
        <stop stop-color="hsl(${hue}, 75%, 55%)"/><stop offset="1" stop-color="hsl(${hue + 70}, 70%, 40%)"/>
      </linearGradient>
      <rect width="100%" height="100%" fill="url(#gradient)"/>${circles.join('')}
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export function createFakeImageGenerator(): FakeImageGenerator {
  const receivedPrompts: string[] = [];
  let failure: Error | null = null;

  return {
    receivedPrompts,
    generateImage(prompt) {
      receivedPrompts.push(prompt);
      return failure === null ? drawAbstractImage(prompt) : Promise.reject(failure);
    },
    setFailure(error) {
      failure = error;
    },
    resetState() {
      receivedPrompts.length = 0;
      failure = null;
    },
  };
}
