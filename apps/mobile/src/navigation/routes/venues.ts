import { usePendingRequestCount } from '@/hooks/useVenueSettings';
import { DirectoryScreen } from '@/screens/app/directory/DirectoryScreen';
import { PublicVenueScreen } from '@/screens/app/directory/PublicVenueScreen';
import { RequestDatesScreen } from '@/screens/app/directory/RequestDatesScreen';
import { BookingRequestScreen } from '@/screens/app/venue/BookingRequestScreen';
import { DateRulesScreen } from '@/screens/app/venue/DateRulesScreen';
import { EmbedsScreen } from '@/screens/app/venue/EmbedsScreen';
import { ListingEditorScreen } from '@/screens/app/venue/ListingEditorScreen';
import { ListingScreen } from '@/screens/app/venue/ListingScreen';
import { VenueScreen } from '@/screens/app/venue/VenueScreen';
import { VenueSettingsScreen } from '@/screens/app/venue/VenueSettingsScreen';
import type { ScreenTable } from '../screenTable';

export type VenueRoutes = {
  Venue: { section?: 'calendar' | 'requests' | 'open-mics' } | undefined;
  BookingRequest: { requestId: string };
  VenueSettings: undefined;
  DateRules: undefined;
  Embeds: undefined;
  Listing: undefined;
  ListingEditor: undefined;
  Directory: { search?: string } | undefined;
  PublicVenue: { venueId: string };
  RequestDates: { venueId: string };
};

export const venueScreens: ScreenTable<VenueRoutes> = {
  Venue: { component: VenueScreen, tab: 'Venue', needs: 'venue', useBadge: usePendingRequestCount },
  BookingRequest: { component: BookingRequestScreen, path: 'request/:requestId', needs: 'venue' },
  VenueSettings: { component: VenueSettingsScreen, path: 'settings', needs: 'venue' },
  DateRules: { component: DateRulesScreen, path: 'date-rules', needs: 'venue', cover: 'side' },
  Embeds: { component: EmbedsScreen, path: 'embeds', needs: 'venue' },
  Listing: { component: ListingScreen, path: 'listing', needs: 'venue' },
  ListingEditor: { component: ListingEditorScreen, path: 'edit-listing', needs: 'venue', cover: 'side' },
  Directory: { component: DirectoryScreen, path: 'directory' },
  PublicVenue: { component: PublicVenueScreen, path: 'directory/:venueId' },
  RequestDates: {
    component: RequestDatesScreen,
    path: 'request-dates/:venueId',
    needs: 'band',
    cover: 'side',
  },
};
