import { countOf, formatClock, formatDay, joinDetails } from '@roomtone/core';
import { View } from 'react-native';
import { Icon, Row, RowCard, Sheet, SongTile } from '@/components/common';
import { useSheet } from '@/hooks/useSheet';
import { skipTo } from '@/services/listening/playback';
import { trackLabel, trackName, trackTitle } from '@/services/listening/tracks';
import { useNextTrack, usePlayerStore } from '@/stores/playerStore';

function QueueRows({ onDone }: { onDone: () => void }) {
  const { queue, index } = usePlayerStore();

  function choose(place: number) {
    if (place !== index) skipTo(place);
    onDone();
  }

  return (
    <View role="radiogroup" className="-my-2">
      {queue.map((track, place) => (
        <Row
          key={track.id}
          role="radio"
          aria-checked={place === index}
          leading={<SongTile song={track.song} size={40} />}
          title={trackTitle(track)}
          caption={joinDetails(
            trackLabel(track),
            formatDay(track.sessionDate, 'brief'),
            track.durationSec && formatClock(track.durationSec),
          )}
          trailing={place === index && <Icon name="volume-high" size={20} />}
          onPress={() => choose(place)}
        />
      ))}
    </View>
  );
}

/** What comes next. A tap shows the whole queue. */
export function Queue() {
  const sheet = useSheet();
  const length = usePlayerStore((player) => player.queue.length);
  const upcoming = useNextTrack();
  if (length < 2) return null;
  return (
    <>
      <RowCard>
        <Row
          icon="list"
          title="Queue"
          caption={upcoming ? `Next: ${trackName(upcoming)}` : 'This is the last take'}
          chevron
          onPress={sheet.show}
        />
      </RowCard>
      <Sheet {...sheet.props} title="Queue" caption={countOf(length, 'take')}>
        <QueueRows onDone={sheet.close} />
      </Sheet>
    </>
  );
}
