import type { ScreenTable } from '../screenTable';

export type SetRoutes = Record<never, never>;

export const setScreens: ScreenTable<SetRoutes> = {};
