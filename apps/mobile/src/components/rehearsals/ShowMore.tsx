import { Button } from '@/components/common';

interface Pages {
  hasNextPage: boolean;
  fetchNextPage: (options: { throwOnError: boolean }) => Promise<unknown>;
}

export function ShowMore({ of: { hasNextPage, fetchNextPage } }: { of: Pages }) {
  if (!hasNextPage) return null;
  return <Button kind="plain" label="Show more" onPress={() => fetchNextPage({ throwOnError: true })} />;
}
