import { SANS_BLACK } from '../rendering/fonts';
import { BEAMED_NOTES, drawImage, EIGHTH_NOTE, drawShapes, SPARKLE } from './shapes';
import type { FlyerTemplate } from './template';

const YELLOW = '#FFD23F';
const RED = '#D9362B';
const TEAL = '#0F9B9B';
const INK = '#1B1F3B';
const CREAM = '#FFFAEC';

const LOWER_PANEL = `
  <path d="M0 596L840 536V1188H0z" fill="${INK}"/>
  <path d="M0 606L840 546V1188H0z" fill="${CREAM}"/>
  <path d="M0 1176H840" stroke="${RED}" stroke-width="24"/>
  <path d="M0 1176H840" stroke="${YELLOW}" stroke-width="24" stroke-dasharray="40"/>`;

const VALVE = `
  <rect x="-9" y="-22" width="18" height="100" rx="5" fill="${CREAM}" stroke="${INK}" stroke-width="6"/>
  <rect x="-3" y="-42" width="6" height="20"/><rect x="-12" y="-48" width="24" height="9" rx="4"/>`;

const TRUMPET = `
  <path d="M0-14q18 2 26 9H250q84-2 122-62V67Q334 7 250 7H26q-8 6-26 8z"/>
  <rect x="76" y="22" width="204" height="42" rx="21" fill="none" stroke="${INK}" stroke-width="11"/>
  <ellipse cx="374" rx="15" ry="68" fill="${CREAM}" stroke="${INK}" stroke-width="7"/>
  ${drawShapes(VALVE, INK, [
    [146, 0, 1, 0],
    [176, 0, 1, 0],
    [206, 0, 1, 0],
  ])}`;

export const popTemplate: FlyerTemplate = {
  style: {
    displayFont: SANS_BLACK,
    titleColor: INK,
    textColor: INK,
    accentColor: RED,
    onAccentColor: CREAM,
    alignment: 'left',
    groupNameStyle: { alignSelf: 'flex-start', padding: '0.25em 0.6em', backgroundColor: INK, color: CREAM },
  },
  margin: 64,
  areas: {
    groupName: { top: 48, height: 64 },
    title: { top: 116, height: 284 },
    schedule: { top: 614, height: 174 },
    pieces: { top: 798, height: 192 },
  },

  drawArtwork: () => `
    <rect width="100%" height="620" fill="${YELLOW}"/>
    <circle cx="690" cy="560" r="330" fill="#FFDF6E"/>
    <circle cx="690" cy="560" r="240" fill="#FFEB9F"/>
    <circle cx="690" cy="560" r="156" fill="${RED}"/>
    ${LOWER_PANEL}
    ${drawShapes(TRUMPET, INK, [[250, 522, 1, -8]])}
    ${drawShapes(BEAMED_NOTES, CREAM, [[690, 508, 1.15, 8]])}
    ${drawShapes(EIGHTH_NOTE, CREAM, [[780, 522, 0.75, 16]])}
    ${drawShapes(EIGHTH_NOTE, TEAL, [[78, 540, 1.3, -12]])}
    ${drawShapes(BEAMED_NOTES, RED, [[156, 500, 0.95, -8]])}
    ${drawShapes(SPARKLE, CREAM, [
      [186, 552, 1.4, 0],
      [282, 452, 1.7, 0],
      [34, 440, 1.1, 0],
      [796, 54, 1.8, 0],
    ])}`,

  drawBackground: (imageUrl) => `
    ${drawImage(imageUrl, 620)}
    <linearGradient id="scrim" x2="0" y2="1">
      <stop offset="0" stop-color="${CREAM}" stop-opacity="0.8"/>
      <stop offset="0.8" stop-color="${CREAM}" stop-opacity="0.6"/>
      <stop offset="1" stop-color="${CREAM}" stop-opacity="0"/>
    </linearGradient>
    <rect width="100%" height="480" fill="url(#scrim)"/>
    ${LOWER_PANEL}`,
};
