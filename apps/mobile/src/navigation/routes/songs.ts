import type { ScreenTable } from '../screenTable';

export type SongRoutes = Record<never, never>;

export const songScreens: ScreenTable<SongRoutes> = {};
