import type { ReactNode } from 'react';
import { Loaded, type Loadable } from '@/components/common';
import { BackHeader } from './BackHeader';
import { Screen } from './Screen';

/** For a form that is a whole `Screen` and starts from loaded data. Until then: Back, and a skeleton or Retry. */
export function LoadedScreen<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<BackHeader />}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}
