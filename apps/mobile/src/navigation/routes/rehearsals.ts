import type { ScreenTable } from '../screenTable';

export type RehearsalRoutes = Record<never, never>;

export const rehearsalScreens: ScreenTable<RehearsalRoutes> = {};
