import { useInfiniteQuery } from '@tanstack/react-query';
import type { ArticleKind, ArticleSummary } from '@wind-band/contract/articles';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { CURSOR_PAGING, type PageCursor, type PagedQuery } from '../../api/paging';
import { useFormatters } from '../../i18n/use-formatters';
import { useServices } from '../../services-context';

export function useGroupArticles(groupId: string, kind?: ArticleKind): PagedQuery<ArticleSummary> {
  const { api } = useServices();
  return useInfiniteQuery(
    api.articles.list.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ groupId, kind, cursor }),
    }),
  );
}

/** Returns a function that formats the date of first publication, or of the last change before that. */
export function useFormatPostDate(): (post: Pick<ArticleSummary, 'publishedAt' | 'updatedAt'>) => string {
  const { formatDate } = useFormatters();
  return ({ publishedAt, updatedAt }) => formatDate(getTokyoDate(new Date(publishedAt ?? updatedAt)));
}
