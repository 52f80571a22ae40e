import { APP_LINK_PREFIX } from '@wind-band/contract/app-identity';
import type { GroupResult } from '@wind-band/contract/competitions';
import type { Concert } from '@wind-band/contract/concerts';
import { formatCompetitionDate, formatDate } from '@wind-band/contract/date-format';
import { Id, type Locale } from '@wind-band/contract/fields';
import { formatOutcome } from '@wind-band/contract/outcome-labels';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { html } from 'hono/html';
import { getPageLocale, renderPage, type Markup } from '../../web/page';
import { createPageRoutes, parsePathParameter } from '../../web/page-routes';
import { listGroupResults } from '../competitions/group-result-queries';
import { buildPerformanceMarkup, PERFORMANCE_STYLES } from '../competitions/performance-markup';
import { listConcerts } from '../concerts/list-queries';
import { getGroup } from '../groups/service';

const TEXTS = {
  ja: {
    concerts: 'これからの演奏会',
    results: '最近の大会結果',
    noResults: 'まだ結果がありません。',
    appBenefit:
      'アプリでは、すべての結果、記事、応援メッセージを読めます。お気に入りに追加すると、結果の通知が届きます。',
    openInApp: 'アプリでこの団体を見る',
  },
  en: {
    concerts: 'Upcoming concerts',
    results: 'Latest results',
    noResults: 'No results yet.',
    appBenefit:
      'The app has this group’s full history, articles and support messages, and notifies you of new results.',
    openInApp: 'See this group in the app',
  },
};

function buildConcertSection(concerts: Concert[], locale: Locale): Markup {
  return html`<h2>${TEXTS[locale].concerts}</h2>
    <ul class="list">
      ${concerts.map(
        ({ id, title, date, startTime, venue }) =>
          html`<li>
            <a href="/concerts/${id}">${title}</a>
            <p class="caption">${formatDate(date, locale)} ${startTime} · ${venue}</p>
          </li>`,
      )}
    </ul>`;
}

function buildResultRow(result: GroupResult, locale: Locale): Markup {
  const { id, name, division } = result.competition;
  const heading = html`<a href="/competitions/${id}">${name}</a>
    <p class="caption">${formatCompetitionDate(result.competition, locale)} · ${division}</p>`;
  return html`<li>${buildPerformanceMarkup(result, heading, locale)}</li>`;
}

// Articles and support messages stay in the app, where readers can report them and search engines cannot index them.
export const groupPages = createPageRoutes().get('/groups/:groupId', async (http) => {
  const { context } = http.var;
  const locale = getPageLocale(http);
  const texts = TEXTS[locale];
  const group = await getGroup(context, parsePathParameter(Id, http.req.param('groupId')));
  const today = getTokyoDate(context.clock.getCurrentTime());
  const { items: concerts } = await listConcerts(context.database, { groupId: group.id }, today);
  const { items: results } = await listGroupResults(context.database, { groupId: group.id });

  const [latestResult] = results;
  const location = group.prefecture + (group.municipality ?? '');
  const appPath = `groups/${group.id}`;
  return renderPage(http, {
    title: group.name,
    description: latestResult ? `${latestResult.competition.name} ${formatOutcome(latestResult, locale)}` : location,
    appPath,
    isIndexed: true,
    extraStyles: PERFORMANCE_STYLES,
    body: html`<header class="masthead">
        <p class="overline">${location}</p>
        <h1 lang="ja">${group.name}</h1>
        ${group.kana && html`<p class="caption">${group.kana}</p>`}
      </header>
      ${group.intro && html`<p class="multiline">${group.intro}</p>`}
      ${concerts.length > 0 && buildConcertSection(concerts, locale)}
      <h2>${texts.results}</h2>
      ${results.length === 0 && html`<p>${texts.noResults}</p>`}
      <ul class="list">
        ${results.map((result) => buildResultRow(result, locale))}
      </ul>
      <p class="caption">${texts.appBenefit}</p>
      <a class="button" href="${APP_LINK_PREFIX + appPath}">${texts.openInApp}</a>`,
  });
});
