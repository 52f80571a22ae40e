import { SERIF } from '../rendering/fonts';
import { PAGE_HEIGHT } from '../rendering/layout';
import { BEAMED_NOTES, drawImage, EIGHTH_NOTE, drawShapes, SPARKLE } from './shapes';
import type { FlyerTemplate } from './template';

const NAVY = '#0A1530';
const GOLD = '#E0BC6E';
const IVORY = '#FBF5E6';

const FRAME = `
  <g fill="none" stroke="${GOLD}">
    <rect x="26" y="26" width="788" height="1136" stroke-width="2.5"/>
    <path d="M58 36H782a22 22 0 0 0 22 22V1130a22 22 0 0 0-22 22H58a22 22 0 0 0-22-22V58a22 22 0 0 0 22-22z"/>
  </g>`;

function drawStaff(): string {
  const lines = [0, 1, 2, 3, 4].map(
    (lineIndex) =>
      `<path d="M36 ${478 + lineIndex * 15}C260 ${610 + lineIndex * 8} 540 ${420 + lineIndex * 8} 804 ${484 + lineIndex * 15}"/>`,
  );
  return `<g fill="none" stroke="${GOLD}" stroke-opacity="0.6" stroke-width="1.2">${lines.join('')}</g>`;
}

export const classicTemplate: FlyerTemplate = {
  style: {
    displayFont: SERIF,
    titleColor: GOLD,
    textColor: IVORY,
    accentColor: GOLD,
    onAccentColor: NAVY,
    alignment: 'center',
  },
  margin: 76,
  areas: {
    groupName: { top: 66, height: 64 },
    title: { top: 134, height: 310 },
    schedule: { top: 590, height: 184 },
    pieces: { top: 786, height: 202 },
  },

  drawArtwork: () => `
    <radialGradient id="spotlight" cx="0.5" cy="0.22" r="0.75">
      <stop offset="0" stop-color="#24407C"/><stop offset="1" stop-color="${NAVY}"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#spotlight)"/>
    ${drawStaff()}
    ${drawShapes(EIGHTH_NOTE, GOLD, [
      [118, 548, 0.85, 10],
      [372, 548, 0.7, -6],
      [716, 514, 0.85, 6],
    ])}
    ${drawShapes(BEAMED_NOTES, GOLD, [
      [226, 562, 0.75, 4],
      [528, 522, 0.75, -6],
    ])}
    ${drawShapes(SPARKLE, GOLD, [
      [62, 446, 0.9, 0],
      [178, 492, 0.5, 0],
      [458, 478, 0.6, 0],
      [650, 548, 0.7, 0],
      [782, 440, 1, 0],
      [770, 574, 0.5, 0],
    ])}
    ${FRAME}`,

  drawBackground: (imageUrl) => `
    ${drawImage(imageUrl, PAGE_HEIGHT)}
    <linearGradient id="scrim" x2="0" y2="1">
      <stop offset="0.3" stop-color="${NAVY}" stop-opacity="0.62"/>
      <stop offset="0.43" stop-color="${NAVY}" stop-opacity="0.2"/>
      <stop offset="0.54" stop-color="${NAVY}" stop-opacity="0.75"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#scrim)"/>
    ${FRAME}`,
};
