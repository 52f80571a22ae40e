import { useState, type ReactNode } from 'react';
import { ErrorState, Skeleton } from './states';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, saved or fresh; without data, its error or a skeleton. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error === null ? <Skeleton /> : <ErrorState error={query.error} onRetry={() => query.refetch()} />;
}

/** Like QueryContent, but waits for data fetched after mounting, as a form's initial values must be. Use `staleTime: 0`. */
export function FreshQueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data> & { query: { dataUpdatedAt: number } }): ReactNode {
  const [cachedDataTime] = useState(query.dataUpdatedAt);
  const data = query.dataUpdatedAt === cachedDataTime ? undefined : query.data;
  return <QueryContent query={{ data, error: query.error, refetch: query.refetch }}>{children}</QueryContent>;
}
