import { countOf, joinDetails, type Song } from '@roomtone/core';
import { SectionHeading } from '@/components/common';
import { OfflineBadge } from '@/components/offline/OfflineBadge';
import { usePlayStats } from '@/hooks/usePlayHistory';

export function SongHeading({ song }: { song: Song }) {
  const playCount = usePlayStats(song.id).data?.playCount;
  const caption = joinDetails(
    song.artist,
    song.bpm && `${song.bpm} BPM`,
    playCount && `played ${countOf(playCount, 'time')}`,
  );
  return (
    <SectionHeading large title={song.title} caption={caption}>
      <OfflineBadge kind="song" record={song} />
    </SectionHeading>
  );
}
