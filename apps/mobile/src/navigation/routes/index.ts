import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ScreenTable, TabName } from '../screenTable';
import { accountScreens, type AccountRoutes } from './account';
import { captureScreens, type CaptureRoutes } from './capture';
import { gigScreens, type GigRoutes } from './gigs';
import { listeningScreens, type ListeningRoutes } from './listening';
import { openMicScreens, type OpenMicRoutes } from './openMics';
import { rehearsalScreens, type RehearsalRoutes } from './rehearsals';
import { setScreens, type SetRoutes } from './sets';
import { songScreens, type SongRoutes } from './songs';
import { splittingScreens, type SplittingRoutes } from './splitting';
import { ticketScreens, type TicketRoutes } from './tickets';
import { venueScreens, type VenueRoutes } from './venues';

type AreaRoutes = AccountRoutes &
  CaptureRoutes &
  GigRoutes &
  ListeningRoutes &
  OpenMicRoutes &
  RehearsalRoutes &
  SetRoutes &
  SongRoutes &
  SplittingRoutes &
  TicketRoutes &
  VenueRoutes;

export const screens: ScreenTable<AreaRoutes> = {
  ...accountScreens,
  ...captureScreens,
  ...gigScreens,
  ...listeningScreens,
  ...openMicScreens,
  ...rehearsalScreens,
  ...setScreens,
  ...songScreens,
  ...splittingScreens,
  ...ticketScreens,
  ...venueScreens,
};

type TabRoutes = Record<`${TabName}Tab`, NavigatorScreenParams<AreaRoutes> | undefined>;

export type Routes = AreaRoutes &
  TabRoutes & { Home: NavigatorScreenParams<{ Tabs: NavigatorScreenParams<TabRoutes> }> | undefined };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
