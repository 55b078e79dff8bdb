import { dayIn, formatDay, type BookingRequest } from '@roomtone/core';
import { Avatar, Button, Card, Row, Text } from '@/components/common';
import { useWithdrawRequest } from '@/hooks/useBookingRequests';
import { useBand } from '@/hooks/useWorkspaces';
import { confirm } from '@/stores/confirmStore';
import { RequestStatusPill, RequestSummary } from './RequestSummary';

export function SentRequestCard({ request }: { request: BookingRequest }) {
  const band = useBand();
  const withdrawRequest = useWithdrawRequest(band.id);
  const { id, venueId, venueName, status, message, createdAt } = request;

  async function withdraw() {
    const sure = await confirm({
      title: 'Withdraw this request?',
      message: `${venueName} will no longer be able to approve it.`,
      action: 'Withdraw',
      destructive: true,
    });
    if (sure) await withdrawRequest(id);
  }

  return (
    <Card className="gap-2 px-4 pb-4 pt-1">
      <Row
        leading={<Avatar id={venueId} name={venueName} />}
        title={venueName}
        caption={`Sent ${formatDay(dayIn(createdAt, band.timeZone), 'brief')}`}
        trailing={<RequestStatusPill status={status} />}
      />
      <RequestSummary request={request} />
      {status === 'pending' && (
        <>
          {message ? (
            <Text color="muted" numberOfLines={2}>
              {message}
            </Text>
          ) : null}
          <Button kind="soft" label="Withdraw request" className="mt-1" onPress={withdraw} />
        </>
      )}
    </Card>
  );
}
