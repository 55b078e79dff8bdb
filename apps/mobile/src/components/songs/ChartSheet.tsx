import { EmptyNote, Loaded, Sheet } from '@/components/common';
import { useChartSettings } from '@/hooks/useChartSettings';
import { useSong } from '@/hooks/useSongs';
import { PersonalChart } from './viewer/PersonalChart';

function SheetChart({ bandId, songId }: { bandId: string; songId: string }) {
  const controls = useChartSettings(bandId, songId);
  return (
    <Loaded query={useSong(bandId, songId)}>
      {(song) =>
        song.body ? (
          <PersonalChart song={song} {...controls} />
        ) : (
          <EmptyNote
            icon="document-text-outline"
            title="No chart yet"
            message="Add this song’s words and chords under Songs."
          />
        )
      }
    </Loaded>
  );
}

interface ChartSheetProps {
  open: boolean;
  onClose: () => void;
  bandId: string;
  song: { id: string; title: string } | null | undefined;
}

/** A song's chart over the recorder or the player. */
export function ChartSheet({ bandId, song, ...sheet }: ChartSheetProps) {
  if (!song) return null;
  return (
    <Sheet {...sheet} title={song.title}>
      <SheetChart bandId={bandId} songId={song.id} />
    </Sheet>
  );
}
