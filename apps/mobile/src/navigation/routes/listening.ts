import { useWaitingPolls } from '@/hooks/usePolls';
import { PlayerScreen } from '@/screens/app/rehearse/PlayerScreen';
import { RehearseScreen, type RehearseSection } from '@/screens/app/rehearse/RehearseScreen';
import type { ScreenTable } from '../screenTable';

export type ListeningRoutes = {
  Rehearse: { section?: RehearseSection } | undefined;
  Player: undefined;
};

export const listeningScreens: ScreenTable<ListeningRoutes> = {
  Rehearse: { component: RehearseScreen, tab: 'Rehearse', needs: 'band', useBadge: useWaitingPolls },
  Player: { component: PlayerScreen, path: 'player', cover: 'below', needs: 'band' },
};
