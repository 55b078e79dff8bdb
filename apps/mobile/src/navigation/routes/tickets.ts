import type { ScreenTable } from '../screenTable';

export type TicketRoutes = Record<never, never>;

export const ticketScreens: ScreenTable<TicketRoutes> = {};
