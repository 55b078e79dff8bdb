import { songKey } from '@roomtone/core';
import { Loaded, Sheet } from '@/components/common';
import { useSong } from '@/hooks/useSongs';
import { Chart } from './Chart';

function SheetChart({ bandId, songId }: { bandId: string; songId: string }) {
  const song = useSong(bandId, songId);
  return <Loaded query={song}>{(loaded) => <Chart body={loaded.body} songKey={songKey(loaded)} />}</Loaded>;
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
