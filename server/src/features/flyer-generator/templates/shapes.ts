import { PAGE_WIDTH } from '../rendering/layout';

/** The position, scale and rotation in degrees of one shape. */
type ShapeTransform = [x: number, y: number, scale: number, rotation: number];

export const EIGHTH_NOTE = `
  <ellipse rx="11" ry="8" transform="rotate(-22)"/>
  <path d="M7.6-3V-56h3c1 13 19 17 15 38c-1-12-8-19-15-21V-3z"/>`;

export const BEAMED_NOTES = `
  <ellipse rx="11" ry="8" transform="rotate(-22)"/>
  <ellipse rx="11" ry="8" transform="translate(36 -8) rotate(-22)"/>
  <path d="M7.6-3V-54l39-9V-11h-3V-52l-33 8V-3z"/>`;

export const SPARKLE = '<path d="M0-12Q1-1 12 0Q1 1 0 12Q-1 1-12 0Q-1-1 0-12z"/>';

export function drawShapes(shape: string, fill: string, transforms: ShapeTransform[]): string {
  return transforms
    .map(
      ([x, y, scale, rotation]) =>
        `<g fill="${fill}" transform="translate(${x} ${y}) scale(${scale}) rotate(${rotation})">${shape}</g>`,
    )
    .join('');
}

/** Covers the page from its top down to `height`, cropping the image. */
export function drawImage(imageUrl: string, height: number): string {
  return `<image href="${imageUrl}" width="${PAGE_WIDTH}" height="${height}" preserveAspectRatio="xMidYMid slice"/>`;
}
