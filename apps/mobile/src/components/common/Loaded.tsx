import type { ReactNode } from 'react';
import { ErrorNote } from './ErrorNote';
import { Skeleton } from './Skeleton';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Shows a query's data; until there is some, a skeleton or the error with Retry. */
export function Loaded<Data>({
  query,
  rows,
  children,
}: {
  query: Loadable<Data>;
  rows?: number;
  children: (data: Data) => ReactNode;
}) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorNote error={query.error} onRetry={query.refetch} /> : <Skeleton rows={rows} />;
}
