import { useQuery, useQueryClient } from '@tanstack/react-query';
import { storageOf } from '@/services/account/accountStorage';
import { useAccountStore } from '@/stores/accountStore';
import { showError } from '@/stores/toastStore';

export interface ChartSettings {
  steps: number;
  /** Null follows the suggestion for the key. */
  capo: number | null;
  /** Whether the chart names the shapes behind the capo instead of the chords that sound. */
  showShapes: boolean;
  speed: number;
  fontSize: number;
}

export const USUAL_CHART_SETTINGS: ChartSettings = {
  steps: 0,
  capo: null,
  showShapes: false,
  speed: 4,
  fontSize: 18,
};

export interface ChartControls {
  settings: ChartSettings;
  change: (changes: Partial<ChartSettings>) => void;
}

/** How this person likes to see one song on this phone. `ready` once that has been read. */
export function useChartSettings(bandId: string, songId: string): ChartControls & { ready: boolean } {
  const storage = storageOf(useAccountStore((account) => account.session?.user.id ?? ''));
  const name = `${bandId}/viewer/${songId}`;
  const queryKey = [bandId, 'viewer', songId];
  const queryClient = useQueryClient();
  const { data: settings = USUAL_CHART_SETTINGS, isPending } = useQuery({
    queryKey,
    queryFn: async () => (await storage.read<ChartSettings>(name)) ?? USUAL_CHART_SETTINGS,
    staleTime: 'static',
  });

  function change(changes: Partial<ChartSettings>) {
    const changed = { ...settings, ...queryClient.getQueryData<ChartSettings>(queryKey), ...changes };
    queryClient.setQueryData(queryKey, changed);
    storage.write(name, changed).catch(showError);
  }

  return { settings, change, ready: !isPending };
}
