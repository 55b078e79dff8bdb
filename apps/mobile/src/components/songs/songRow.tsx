import { formatClock, formatKey, joinDetails, songKey, type SongSummary } from '@roomtone/core';
import { SongTile, type RowProps } from '@/components/common';

/** What any row says of a song: its key on a tile, its title and its details. */
export function songRow(song: SongSummary): RowProps {
  const { id, title, artist, bpm, durationSec } = song;
  const key = songKey(song);
  const caption = joinDetails(artist, bpm && `${bpm} BPM`, durationSec && formatClock(durationSec));
  return {
    title,
    caption,
    leading: <SongTile song={{ id, key }} />,
    'aria-label': joinDetails(title, key && formatKey(key), caption),
  };
}
