import { joinDetails, type Take } from '@roomtone/core';
import { EmptyNote, IconButton } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { Notes } from '@/components/player/Notes';
import { PracticeTools } from '@/components/player/PracticeTools';
import { Queue } from '@/components/player/Queue';
import { TrackHeading } from '@/components/player/TrackHeading';
import { Transport } from '@/components/player/Transport';
import { WaveformCard } from '@/components/player/WaveformCard';
import { sessionTitle } from '@/components/takes/sessionWords';
import { TakeMenu } from '@/components/takes/TakeMenu';
import { useSheet } from '@/hooks/useSheet';
import type { ScreenProps } from '@/navigation/routes';
import { isTake, useCurrentTrack, usePlayerStore, type Track } from '@/stores/playerStore';

function Player({ track }: { track: Track }) {
  const menu = useSheet<Take>();
  const place = usePlayerStore(({ queue, index }) => queue.length > 1 && `${index + 1} of ${queue.length}`);
  const take = isTake(track) ? track : undefined;
  return (
    <Screen
      header={
        <BackHeader down title={joinDetails(sessionTitle(track.sessionDate), place)}>
          {take && (
            <IconButton
              icon="ellipsis-horizontal"
              label="More for this take"
              onPress={() => menu.show(take)}
            />
          )}
        </BackHeader>
      }
    >
      <TrackHeading track={track} />
      <WaveformCard track={track} />
      <Transport track={track} />
      <PracticeTools track={track} />
      {take && <Notes take={take} />}
      <Queue />
      <TakeMenu menu={menu} />
    </Screen>
  );
}

export function PlayerScreen({ navigation }: ScreenProps<'Player'>) {
  const track = useCurrentTrack();
  if (track) return <Player track={track} />;
  return (
    <Screen header={<BackHeader down title="Player" />}>
      <EmptyNote
        icon="headset-outline"
        title="Nothing is playing"
        message="Pick a take to listen, loop it and leave notes."
        action={{ label: 'Back to the takes', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
