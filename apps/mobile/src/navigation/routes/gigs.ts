import { GigsScreen } from '@/screens/app/gigs/GigsScreen';
import type { ScreenTable } from '../screenTable';

export type GigRoutes = {
  Gigs: undefined;
};

export const gigScreens: ScreenTable<GigRoutes> = {
  Gigs: { component: GigsScreen, tab: 'Gigs' },
};
