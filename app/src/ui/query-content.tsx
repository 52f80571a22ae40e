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

/**
 * Like QueryContent, but waits for data fetched after mounting, as a form's initial values must be. Use `staleTime: 0`.
 * It keeps that data if the server refuses a later refetch, so that the form and its input stay.
 */
export function FreshQueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data> & { query: { dataUpdatedAt: number } }): ReactNode {
  const [dataTime, setDataTime] = useState(query.dataUpdatedAt);
  const [data, setData] = useState<Data>();
  if (query.dataUpdatedAt !== dataTime) {
    setDataTime(query.dataUpdatedAt);
    setData(query.data);
  }
  return <QueryContent query={{ data, error: query.error, refetch: query.refetch }}>{children}</QueryContent>;
}
