import type { ScreenTable } from '../screenTable';

export type SplittingRoutes = Record<never, never>;

export const splittingScreens: ScreenTable<SplittingRoutes> = {};
