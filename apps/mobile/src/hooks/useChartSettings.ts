import { useEffect, useMemo } from 'react';
import { useAccountStore } from '@/stores/accountStore';
import {
  changeChartSettings,
  loadChartSettings,
  useChartSettingsStore,
  USUAL_CHART_SETTINGS,
  viewingKey,
  type ChartSettings,
} from '@/stores/chartSettingsStore';

export interface ChartControls {
  settings: ChartSettings;
  change: (changes: Partial<ChartSettings>) => void;
}

/** How this person likes to see one song on this phone. `ready` once that has been read. */
export function useChartSettings(bandId: string, songId: string): ChartControls & { ready: boolean } {
  const userId = useAccountStore((account) => account.session?.user.id ?? '');
  const viewing = useMemo(() => ({ userId, bandId, songId }), [userId, bandId, songId]);
  const settings = useChartSettingsStore((all) => all[viewingKey(viewing)]);
  useEffect(() => void loadChartSettings(viewing), [viewing]);
  return {
    settings: settings ?? USUAL_CHART_SETTINGS,
    change: (changes) => changeChartSettings(viewing, changes),
    ready: settings !== undefined,
  };
}
