import { PerformScreen } from '@/screens/app/sets/PerformScreen';
import { SetListScreen } from '@/screens/app/sets/SetListScreen';
import { SetsScreen } from '@/screens/app/sets/SetsScreen';
import type { ScreenTable } from '../screenTable';

export type SetRoutes = {
  Sets: undefined;
  SetList: { setId: string };
  /** Starts at `songId`, or else at the top. */
  Perform: { setId: string; songId?: string };
};

export const setScreens: ScreenTable<SetRoutes> = {
  Sets: { component: SetsScreen, tab: 'Sets', needs: 'band' },
  SetList: { component: SetListScreen, path: 'set/:setId', needs: 'band' },
  Perform: {
    component: PerformScreen,
    path: 'perform/:setId',
    cover: 'below',
    needs: 'band',
    alwaysDark: true,
  },
};
