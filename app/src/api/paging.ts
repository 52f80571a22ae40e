import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page } from '@wind-band/contract/fields';

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>, unknown>>;

export type PageCursor = string | undefined;

/** Spread into `infiniteOptions` of a route that takes `cursor` and returns `nextCursor`. */
export const CURSOR_PAGING = {
  initialPageParam: undefined,
  getNextPageParam: (page: Page<unknown>): PageCursor => page.nextCursor ?? undefined,
};
