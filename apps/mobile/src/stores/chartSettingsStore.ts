import { create } from 'zustand';
import { storageOf } from '@/services/account/accountStorage';
import { showError } from './toastStore';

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

/** One person's view of one song. */
interface Viewing {
  userId: string;
  bandId: string;
  songId: string;
}

export const viewingKey = ({ userId, songId }: Viewing) => `${userId}/${songId}`;
const storedName = ({ bandId, songId }: Viewing) => `${bandId}/viewer/${songId}`;

/** The settings read so far, by `viewingKey`. */
export const useChartSettingsStore = create<Record<string, ChartSettings | undefined>>(() => ({}));

export async function loadChartSettings(viewing: Viewing): Promise<void> {
  const key = viewingKey(viewing);
  const stored = await storageOf(viewing.userId).read<ChartSettings>(storedName(viewing)).catch(showError);
  useChartSettingsStore.setState((all) => ({ [key]: all[key] ?? stored ?? USUAL_CHART_SETTINGS }));
}

export function changeChartSettings(viewing: Viewing, changes: Partial<ChartSettings>): void {
  const key = viewingKey(viewing);
  const settings = { ...USUAL_CHART_SETTINGS, ...useChartSettingsStore.getState()[key], ...changes };
  useChartSettingsStore.setState({ [key]: settings });
  storageOf(viewing.userId).write(storedName(viewing), settings).catch(showError);
}
