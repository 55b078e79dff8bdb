import { Loaded } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { ActDetails } from '@/components/venues/inbox/ActDetails';
import { RequestCards } from '@/components/venues/inbox/RequestCards';
import { useInboxRequest } from '@/hooks/useBookingRequests';
import { useVenue } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';

export function BookingRequestScreen({ route }: ScreenProps<'BookingRequest'>) {
  const query = useInboxRequest(useVenue().id, route.params.requestId);
  return (
    <Screen header={<BackHeader title="Request" />} onRefresh={query.refetch}>
      <Loaded query={query} rows={3}>
        {(request) => (
          <>
            <RequestCards requests={[request]} pitch="whole" />
            <ActDetails request={request} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
