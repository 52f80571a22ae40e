import type { Locale } from '@wind-band/contract/fields';
import { formatCredits, type InstrumentSection, type Program, type ProgramItem } from '@wind-band/contract/programs';
import { html } from 'hono/html';
import type { Markup } from '../../web/page';
import { CONCERT_PAGE_TEXTS } from './page-texts';

export const PROGRAM_STYLES = `
.list > .part { padding: 1rem; background: none; text-align: center; }
.part h3, .piece-title { margin: 0; font: 600 1.125rem/1.45 var(--serif); }
.part h3 { color: var(--accent); }
.names { display: flex; flex-wrap: wrap; column-gap: 1.5rem; }
`;

function renderPart({ title, notes }: ProgramItem): Markup {
  return html`<li class="part">
    <h3>${title}</h3>
    ${notes && html`<p class="caption multiline">${notes}</p>`}
  </li>`;
}

function renderPiece(piece: ProgramItem, locale: Locale): Markup {
  const credits = formatCredits(piece, locale);
  return html`<li>
    <p class="piece-title">${piece.title}</p>
    ${credits && html`<p class="caption">${credits}</p>`}
    ${piece.notes && html`<p class="multiline">${piece.notes}</p>`}
  </li>`;
}

function renderInstrumentSection({ instrument, names }: InstrumentSection): Markup {
  return html`<li>
    <p class="overline">${instrument}</p>
    <p class="names">${names.map((name) => html`<span>${name}</span>`)}</p>
  </li>`;
}

function renderMembers({ members, showsMembersOnWeb }: Program, locale: Locale): Markup {
  const texts = CONCERT_PAGE_TEXTS[locale];
  const content = showsMembersOnWeb
    ? html`<ul class="list">
        ${members.map(renderInstrumentSection)}
      </ul>`
    : html`<p class="caption">${texts.membersInApp}</p>`;
  return html`<h2>${texts.members}</h2>
    ${content}`;
}

export function renderProgram(program: Program, locale: Locale): Markup {
  const texts = CONCERT_PAGE_TEXTS[locale];
  const { greeting, items, members } = program;
  return html`
    ${
      greeting &&
      html`<h2>${texts.greeting}</h2>
        <p class="multiline">${greeting}</p>`
    }
    <h2>${texts.program}</h2>
    <ol class="list">
      ${items.map((item) => (item.kind === 'part' ? renderPart(item) : renderPiece(item, locale)))}
    </ol>
    ${members.length > 0 && renderMembers(program, locale)}
  `;
}
