import type { Competition } from '@wind-band/contract/competitions';
import { formatCompetitionDate, formatTimestamp } from '@wind-band/contract/date-format';
import { Id, type Locale } from '@wind-band/contract/fields';
import type { Performance } from '@wind-band/contract/performances';
import { html } from 'hono/html';
import { getPageLocale, renderPage, type Markup } from '../../web/page';
import { createPageRoutes, parsePathParameter } from '../../web/page-routes';
import { buildPerformanceMarkup, PERFORMANCE_STYLES } from './performance-markup';
import { getPublishedCompetition } from './service';

const TEXTS = {
  ja: {
    entries: '出演団体',
    awaitingResults: '結果待ち：発表されしだい、ここに掲載します。',
    corrected: '結果を訂正しました：',
    source: '出典',
    openSource: '連盟の発表を見る',
  },
  en: {
    entries: 'All entries',
    awaitingResults: 'Awaiting results: they appear here as soon as they are announced.',
    corrected: 'Corrected on ',
    source: 'Source',
    openSource: 'Open the federation’s page',
  },
};

/** A joint band's printed name stands for several groups, so each is linked below it. */
function buildGroupLinks({ groupName, groups }: Performance): Markup {
  const [group, ...otherGroups] = groups;
  if (group !== undefined && otherGroups.length === 0) return html`<a href="/groups/${group.id}">${groupName}</a>`;

  return html`<strong>${groupName}</strong>
    ${groups.map(({ id, name }) => html`<p class="caption"><a href="/groups/${id}">${name}</a></p>`)}`;
}

function buildRow(performance: Performance, locale: Locale): Markup {
  return html`<li class="performance">
    <span class="order">${performance.order ?? '–'}</span>
    <div class="details">${buildPerformanceMarkup(performance, buildGroupLinks(performance), locale)}</div>
  </li>`;
}

function buildBlocks(performances: Performance[], locale: Locale): Markup[] {
  const blockLabels = [...new Set(performances.map((performance) => performance.blockLabel))];
  return blockLabels.map(
    (blockLabel) =>
      html`<h2>${blockLabel ?? TEXTS[locale].entries}</h2>
        <ul class="list">
          ${performances.filter((row) => row.blockLabel === blockLabel).map((row) => buildRow(row, locale))}
        </ul>`,
  );
}

function formatDateAndVenue(competition: Competition, locale: Locale): string {
  return [formatCompetitionDate(competition, locale), competition.venue].filter(Boolean).join(' · ');
}

function buildBody(competition: Competition, locale: Locale): Markup {
  const texts = TEXTS[locale];
  const { correctedAt, sourceUrl } = competition;
  return html`<header class="masthead">
      <h1 lang="ja">${competition.name}</h1>
      <p><strong>${competition.division}</strong></p>
      <p class="caption">${formatDateAndVenue(competition, locale)}</p>
    </header>
    ${competition.isAwaitingResults && html`<p class="notice">${texts.awaitingResults}</p>`}
    ${correctedAt && html`<p class="notice">${texts.corrected}${formatTimestamp(correctedAt, locale)}</p>`}
    ${buildBlocks(competition.performances, locale)}
    <h2>${texts.source}</h2>
    <p>${competition.sourceNote}</p>
    ${sourceUrl && html`<a class="button secondary" href="${sourceUrl}">${texts.openSource}</a>`}`;
}

export const competitionsPages = createPageRoutes().get('/competitions/:competitionId', async (http) => {
  const locale = getPageLocale(http);
  const competitionId = parsePathParameter(Id, http.req.param('competitionId'));
  const competition = await getPublishedCompetition(http.var.context, competitionId);

  return renderPage(http, {
    title: `${competition.name} ${competition.division}`,
    description: formatDateAndVenue(competition, locale),
    appPath: `competitions/${competition.id}`,
    isIndexed: true,
    extraStyles: PERFORMANCE_STYLES,
    body: buildBody(competition, locale),
  });
});
