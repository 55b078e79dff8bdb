import type { ScreenTable } from '../screenTable';

export type VenueRoutes = Record<never, never>;

export const venueScreens: ScreenTable<VenueRoutes> = {};
