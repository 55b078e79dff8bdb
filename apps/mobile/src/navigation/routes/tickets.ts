import { DoorListScreen } from '@/screens/app/tickets/DoorListScreen';
import { TicketEditorScreen } from '@/screens/app/tickets/TicketEditorScreen';
import { TicketOrdersScreen } from '@/screens/app/tickets/TicketOrdersScreen';
import { TicketSalesScreen } from '@/screens/app/tickets/TicketSalesScreen';
import type { ScreenTable } from '../screenTable';

export type TicketRoutes = {
  TicketSales: { gigId: string };
  TicketEditor: { gigId: string };
  TicketOrders: { gigId: string; only?: 'owed' };
  DoorList: { gigId: string };
};

export const ticketScreens: ScreenTable<TicketRoutes> = {
  TicketSales: { component: TicketSalesScreen, path: 'tickets/:gigId', needs: 'venue' },
  TicketEditor: { component: TicketEditorScreen, path: 'ticket-page/:gigId', cover: 'side', needs: 'venue' },
  TicketOrders: { component: TicketOrdersScreen, path: 'orders/:gigId', needs: 'venue' },
  DoorList: { component: DoorListScreen, path: 'door/:gigId', needs: 'venue' },
};
