import { IconButton } from '@/components/common';
import { BackHeader, Page } from '@/components/layout';
import { LoadedScreen } from '@/components/layout/LoadedScreen';
import { SongViewer } from '@/components/songs/viewer/SongViewer';
import { useChartSettings } from '@/hooks/useChartSettings';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useSong } from '@/hooks/useSongs';
import { useBand } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';

export function SongScreen({ navigation, route }: ScreenProps<'Song'>) {
  const { songId } = route.params;
  const band = useBand();
  const query = useSong(band.id, songId);
  const { ready, ...controls } = useChartSettings(band.id, songId);
  const edit = () => navigation.navigate('SongEditor', { songId });
  useScreenAwake();

  const header = (
    <BackHeader>
      <IconButton icon="create-outline" label="Edit song" onPress={edit} />
    </BackHeader>
  );
  return (
    <LoadedScreen query={query}>
      {(song) => (
        <Page header={header}>{ready && <SongViewer song={song} controls={controls} onEdit={edit} />}</Page>
      )}
    </LoadedScreen>
  );
}
