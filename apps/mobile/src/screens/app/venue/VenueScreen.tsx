import { IconButton, Segments } from '@/components/common';
import { Screen, WorkspaceHeader } from '@/components/layout';
import { OpenMicsSection } from '@/components/openMics/OpenMicsSection';
import { CalendarSection } from '@/components/venues/calendar/CalendarSection';
import { InboxSection } from '@/components/venues/inbox/InboxSection';
import { usePendingRequestCount } from '@/hooks/useVenueSettings';
import { useVenue } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';
import { refresh } from '@/services/queryClient';

export function VenueScreen({ navigation, route }: ScreenProps<'Venue'>) {
  const venue = useVenue();
  const pending = usePendingRequestCount();
  const section = route.params?.section ?? 'calendar';

  return (
    <Screen
      key={venue.id}
      onRefresh={() => refresh([venue.id])}
      header={
        <WorkspaceHeader workspace={venue}>
          <IconButton
            icon="settings-outline"
            label="Venue settings"
            onPress={() => navigation.navigate('VenueSettings')}
          />
        </WorkspaceHeader>
      }
    >
      <Segments
        value={section}
        onChange={(next) => navigation.setParams({ section: next })}
        options={[
          { value: 'calendar', label: 'Calendar' },
          { value: 'requests', label: 'Requests', badge: pending },
          { value: 'open-mics', label: 'Open mics' },
        ]}
      />
      {section === 'calendar' && <CalendarSection />}
      {section === 'requests' && <InboxSection />}
      {section === 'open-mics' && <OpenMicsSection />}
    </Screen>
  );
}
