import { SplitScreen } from '@/screens/app/rehearse/SplitScreen';
import type { ScreenTable } from '../screenTable';

export type SplittingRoutes = {
  Split: { takeId: string };
};

export const splittingScreens: ScreenTable<SplittingRoutes> = {
  Split: { component: SplitScreen, path: 'split/:takeId', cover: 'side', needs: 'band' },
};
