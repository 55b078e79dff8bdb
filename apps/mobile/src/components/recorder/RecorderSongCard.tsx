import { joinDetails, sessionDateOf, type Take } from '@roomtone/core';
import { useState } from 'react';
import { Button, Card, Row, SongTile } from '@/components/common';
import { useLiveTake } from '@/hooks/useRecorder';
import { useSessions } from '@/hooks/useTakes';
import { usePendingUploads } from '@/hooks/useUploads';
import { useBand } from '@/hooks/useWorkspaces';

/** The number that a song's next take will have tonight, as far as this phone knows. */
function useTakeNumber(bandId: string, songId: string): number {
  const { timeZone } = useBand();
  const [date] = useState(() => sessionDateOf(new Date(), timeZone));
  const uploaded = useSessions(bandId, { songId, date }).data?.[0]?.takes ?? [];
  const onPhone = usePendingUploads(bandId).flatMap((upload) =>
    upload.sessionDate === date ? upload.parts : [],
  );
  const justPlayed = useLiveTake()?.parts.slice(0, -1) ?? [];
  return [...uploaded, ...onPhone, ...justPlayed].filter(({ song }) => song?.id === songId).length + 1;
}

interface RecorderSongCardProps {
  bandId: string;
  song: Take['song'];
  chartShown: boolean;
  onChoose: () => void;
  onToggleChart: () => void;
}

function ChosenSong({
  bandId,
  song,
  chartShown,
  onChoose,
  onToggleChart,
}: RecorderSongCardProps & { song: object }) {
  const takeNumber = useTakeNumber(bandId, song.id);
  return (
    <Row
      leading={<SongTile song={song} />}
      title={song.title}
      caption={joinDetails(`Take ${takeNumber}`, song.bpm && `${song.bpm} BPM`)}
      aria-label={`${song.title}, change song`}
      onPress={onChoose}
      action={
        <Button
          small
          kind="soft"
          label={chartShown ? 'Hide' : 'Chart'}
          aria-label={chartShown ? 'Hide chart' : 'Chart'}
          onPress={onToggleChart}
        />
      }
    />
  );
}

export function RecorderSongCard({ song, ...card }: RecorderSongCardProps) {
  return (
    <Card className="px-3">
      {song ? (
        <ChosenSong song={song} {...card} />
      ) : (
        <Row
          leading={<SongTile song={null} />}
          title="Pick a song"
          caption="Now, or after you save"
          aria-label="Pick a song"
          onPress={card.onChoose}
          chevron
        />
      )}
    </Card>
  );
}
