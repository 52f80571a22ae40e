import { SERIF } from '../rendering/fonts';
import { PAGE_HEIGHT } from '../rendering/layout';
import { drawImage, EIGHTH_NOTE, drawShapes } from './shapes';
import type { FlyerTemplate } from './template';

const PLUM = '#43222F';
const ROSE = '#B02F5B';
const PAPER = '#FFFAF7';

const PETAL = '<path d="M0 0C-17-11-18-31-6-41L0-34L6-41C18-31 17-11 0 0z"/>';
const STAMEN = `<path d="M0 0V-13" stroke="${ROSE}" stroke-width="0.9"/><circle cy="-14" r="1.7" fill="${ROSE}"/>`;
const BLOSSOM = [PETAL, STAMEN]
  .flatMap((shape) => [0, 72, 144, 216, 288].map((angle) => `<g transform="rotate(${angle})">${shape}</g>`))
  .join('');

const BRANCH = `
  <g fill="none" stroke="#6B4646" stroke-linecap="round">
    <path d="M860 20C760 70 680 66 580 96" stroke-width="13"/>
    <path d="M580 96C490 124 420 96 330 118" stroke-width="8"/>
    <path d="M330 118C270 134 220 116 160 140M720 66C700 120 730 160 690 200M470 110C440 70 400 60 380 34" stroke-width="4"/>
  </g>`;

const SCHEDULE_RULES = `<path d="M130 594H710M130 788H710" stroke="${ROSE}" stroke-width="1.2"/>`;

export const sakuraTemplate: FlyerTemplate = {
  style: {
    displayFont: SERIF,
    titleColor: ROSE,
    textColor: PLUM,
    accentColor: ROSE,
    onAccentColor: PAPER,
    alignment: 'center',
  },
  margin: 84,
  areas: {
    groupName: { top: 228, height: 60 },
    title: { top: 292, height: 282 },
    schedule: { top: 602, height: 174 },
    pieces: { top: 800, height: 190 },
  },

  drawArtwork: () => `
    <linearGradient id="sky" x2="0" y2="1">
      <stop offset="0" stop-color="#CFE7F5"/><stop offset="0.26" stop-color="${PAPER}"/>
      <stop offset="0.7" stop-color="${PAPER}"/><stop offset="1" stop-color="#FAD5DF"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    ${drawShapes(BLOSSOM, '#FDE9EE', [
      [800, 150, 1.5, 10],
      [640, 24, 1.3, 40],
      [520, 168, 0.9, 20],
      [280, 60, 1, 0],
      [40, 40, 1.5, 25],
    ])}
    ${BRANCH}
    ${drawShapes(BLOSSOM, '#F9C4D2', [
      [776, 62, 1.35, 30],
      [612, 128, 1.15, 5],
      [470, 66, 0.95, 50],
      [336, 136, 0.9, 15],
      [160, 138, 0.7, 40],
      [18, 700, 1.2, 10],
      [826, 900, 1.1, 30],
    ])}
    ${drawShapes(BLOSSOM, '#F4A3BA', [
      [700, 112, 0.95, 55],
      [692, 198, 0.65, 20],
      [548, 76, 0.85, 25],
      [412, 120, 0.7, 0],
      [378, 34, 0.65, 30],
      [244, 118, 0.6, 10],
      [46, 764, 0.6, 40],
      [806, 842, 0.55, 0],
    ])}
    ${drawShapes(PETAL, '#F6B3C5', [
      [96, 210, 0.55, -50],
      [44, 330, 0.5, 30],
      [792, 290, 0.6, 60],
      [806, 460, 0.45, -30],
      [50, 520, 0.4, 110],
      [780, 660, 0.5, 140],
      [40, 950, 0.5, 70],
    ])}
    ${drawShapes(EIGHTH_NOTE, '#EE93AE', [
      [788, 570, 0.6, 14],
      [36, 440, 0.55, -12],
    ])}
    ${SCHEDULE_RULES}`,

  drawBackground: (imageUrl) => `
    ${drawImage(imageUrl, PAGE_HEIGHT)}
    <rect x="40" y="200" width="760" height="952" rx="6" fill="${PAPER}" fill-opacity="0.86"/>
    ${SCHEDULE_RULES}`,
};
