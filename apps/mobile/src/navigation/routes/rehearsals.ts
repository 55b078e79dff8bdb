import { DaysAwayScreen } from '@/screens/app/rehearsals/DaysAwayScreen';
import { NewPollScreen } from '@/screens/app/rehearsals/NewPollScreen';
import { PollScreen } from '@/screens/app/rehearsals/PollScreen';
import { RehearsalScreen } from '@/screens/app/rehearsals/RehearsalScreen';
import type { ScreenTable } from '../screenTable';

export type RehearsalRoutes = {
  Rehearsal: { rehearsalId: string };
  Poll: { pollId: string };
  NewPoll: undefined;
  DaysAway: undefined;
};

export const rehearsalScreens: ScreenTable<RehearsalRoutes> = {
  Rehearsal: { component: RehearsalScreen, path: 'rehearsal/:rehearsalId', needs: 'band' },
  Poll: { component: PollScreen, path: 'poll/:pollId', needs: 'band' },
  NewPoll: { component: NewPollScreen, path: 'new-poll', cover: 'side', needs: 'band' },
  DaysAway: { component: DaysAwayScreen, path: 'days-away', needs: 'band' },
};
