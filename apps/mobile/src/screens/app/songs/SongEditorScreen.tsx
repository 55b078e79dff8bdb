import { useState } from 'react';
import { LoadedScreen } from '@/components/layout/LoadedScreen';
import { SongEditor } from '@/components/songs/editor/SongEditor';
import { useLastKnown } from '@/hooks/useLastKnown';
import { useSong } from '@/hooks/useSongs';
import { useBand } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';
import { blankSong } from '@/services/songs/saveSong';

function ExistingSong({ bandId, songId }: { bandId: string; songId: string }) {
  const query = useSong(bandId, songId);
  // What is being typed stays, even if someone deletes the song meanwhile.
  const data = useLastKnown(query.data);
  return <LoadedScreen query={{ ...query, data }}>{(song) => <SongEditor song={song} />}</LoadedScreen>;
}

export function SongEditorScreen({ route }: ScreenProps<'SongEditor'>) {
  const band = useBand();
  const [blank] = useState(() => blankSong(band.id));
  const songId = route.params?.songId;
  return songId ? <ExistingSong bandId={band.id} songId={songId} /> : <SongEditor song={blank} isNew />;
}
