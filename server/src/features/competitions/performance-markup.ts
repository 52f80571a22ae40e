import type { Locale } from '@wind-band/contract/fields';
import { listOutcomeParts } from '@wind-band/contract/outcome-labels';
import { formatRequiredPieceNumber, type PerformanceFields } from '@wind-band/contract/performances';
import { html } from 'hono/html';
import type { Markup } from '../../web/page';

const TEXTS = {
  ja: { requiredPiece: '課題曲', freePiece: '自由曲', formatArranger: (name: string): string => `${name} 編` },
  en: { requiredPiece: 'Required', freePiece: 'Free', formatArranger: (name: string): string => `arr. ${name}` },
};

export const PERFORMANCE_STYLES = `
.performance { display: flex; align-items: flex-start; gap: .5rem; }
.performance .order { min-width: 1.375rem; color: var(--text-secondary); font-family: var(--serif); text-align: center; }
.performance .details { flex: 1; }
.list a { color: inherit; font-weight: 600; text-decoration-color: var(--control-border); text-underline-offset: .2em; }
.outcome { display: flex; flex-wrap: wrap; align-items: flex-start; justify-content: space-between; gap: .25rem .5rem; }
.badges { display: flex; flex-wrap: wrap; gap: .25rem; }
.badge { padding: .1rem .5rem; border-radius: 3px; background: var(--pressed); font-size: .8125rem; font-weight: 700; }
.badge.gold { background: #F2C94C; color: #14213D; }
.badge.silver { background: #D3D8E0; color: #14213D; }
.badge.bronze { background: #DDA47E; color: #14213D; }
.badge.representative { background: var(--primary); color: var(--on-primary); }
.piece-label { margin-right: .25rem; color: var(--accent); }
`;

function buildPieceLine(label: string, text: string): Markup {
  return html`<p class="caption"><span class="piece-label">${label}</span> ${text}</p>`;
}

/** `heading` and the outcome's badges, on one line if they fit, with the pieces below. It needs PERFORMANCE_STYLES. */
export function buildPerformanceMarkup(performance: PerformanceFields, heading: Markup, locale: Locale): Markup {
  const texts = TEXTS[locale];
  const { requiredPieceNumber, requiredPiece, freePiece, composer, arranger, instrumentation } = performance;
  const requiredText = [requiredPieceNumber && formatRequiredPieceNumber(requiredPieceNumber), requiredPiece]
    .filter(Boolean)
    .join(' ');
  const freeText = [freePiece, composer, arranger && texts.formatArranger(arranger)].filter(Boolean).join(' / ');
  const badges = listOutcomeParts(performance, locale).map(
    ({ kind, text }) => html`<span class="badge ${kind}">${text}</span>`,
  );

  return html`<div class="outcome">
      <div>${heading}</div>
      <div class="badges">${badges}</div>
    </div>
    ${requiredText && buildPieceLine(texts.requiredPiece, requiredText)}
    ${(freeText || instrumentation) && buildPieceLine(instrumentation ?? texts.freePiece, freeText)}`;
}
