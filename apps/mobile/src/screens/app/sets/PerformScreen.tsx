import { useState } from 'react';
import { EmptyNote, Loaded } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { Performance } from '@/components/perform/Performance';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useSet } from '@/hooks/useSet';
import { useBand } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';

export function PerformScreen({ route: { params } }: ScreenProps<'Perform'>) {
  const query = useSet(useBand().id, params.setId);
  // The song and not its number, so that a bandmate's reordering does not turn the page.
  const [songId, setSongId] = useState(params.songId);
  useScreenAwake();

  const set = query.data;
  const current = set?.items.find((item) => item.songId === songId) ?? set?.items[0];
  if (set && current)
    return <Performance set={set} current={current} onTurnTo={(item) => setSongId(item.songId)} />;
  return (
    <Screen header={<BackHeader down />}>
      <Loaded query={query}>
        {() => (
          <EmptyNote
            icon="musical-notes"
            title="Nothing to play yet"
            message="Go back and add songs to this set."
          />
        )}
      </Loaded>
    </Screen>
  );
}
