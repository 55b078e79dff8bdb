import type { ScreenTable } from '../screenTable';

export type OpenMicRoutes = Record<never, never>;

export const openMicScreens: ScreenTable<OpenMicRoutes> = {};
