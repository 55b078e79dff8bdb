import { LoadedScreen } from '@/components/layout/LoadedScreen';
import { OpenMicEditor } from '@/components/openMics/editor/OpenMicEditor';
import { useOpenMic } from '@/hooks/useOpenMics';
import { useVenue } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';

function ExistingNight({ id }: { id: string }) {
  const query = useOpenMic(useVenue().id, id);
  return <LoadedScreen query={query}>{(night) => <OpenMicEditor night={night} />}</LoadedScreen>;
}

export function OpenMicEditorScreen({ route }: ScreenProps<'OpenMicEditor'>) {
  const id = route.params?.openMicId;
  return id ? <ExistingNight id={id} /> : <OpenMicEditor />;
}
