import { Loaded } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { SplitEditor } from '@/components/split/SplitEditor';
import { useSplittable } from '@/hooks/useSplits';
import { useBand } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';

export function SplitScreen({ route }: ScreenProps<'Split'>) {
  const query = useSplittable(useBand().id, route.params.takeId);
  const header = <BackHeader title="Split and trim" />;
  if (query.data) return <SplitEditor header={header} splittable={query.data} />;
  return (
    <Screen header={header}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
