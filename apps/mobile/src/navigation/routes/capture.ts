import type { ScreenTable } from '../screenTable';

export type CaptureRoutes = Record<never, never>;

export const captureScreens: ScreenTable<CaptureRoutes> = {};
