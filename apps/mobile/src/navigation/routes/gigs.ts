import type { AdvancePart } from '@roomtone/core';
import { ActAdvanceScreen } from '@/screens/app/gigs/ActAdvanceScreen';
import { AdvancePartScreen } from '@/screens/app/gigs/AdvancePartScreen';
import { GigScreen } from '@/screens/app/gigs/GigScreen';
import { GigsScreen } from '@/screens/app/gigs/GigsScreen';
import type { ScreenTable } from '../screenTable';

export type GigRoutes = {
  Gigs: { section?: 'upcoming' | 'requests' | 'past' } | undefined;
  Gig: { gigId: string };
  ActAdvance: { gigId: string; actId: string };
  AdvancePart: { gigId: string; actId: string; part: AdvancePart };
};

export const gigScreens: ScreenTable<GigRoutes> = {
  Gigs: { component: GigsScreen, tab: 'Gigs' },
  Gig: { component: GigScreen, path: 'gig/:gigId' },
  ActAdvance: { component: ActAdvanceScreen, path: 'gig/:gigId/act/:actId' },
  AdvancePart: {
    component: AdvancePartScreen,
    path: 'advance/:gigId/:actId/:part(runOfShow|bio|photos|stagePlot|guestList)',
    cover: 'side',
  },
};
