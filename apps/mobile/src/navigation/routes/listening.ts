import { RehearseScreen } from '@/screens/app/rehearse/RehearseScreen';
import type { ScreenTable } from '../screenTable';

export type ListeningRoutes = {
  Rehearse: undefined;
};

export const listeningScreens: ScreenTable<ListeningRoutes> = {
  Rehearse: { component: RehearseScreen, tab: 'Rehearse', needs: 'band' },
};
