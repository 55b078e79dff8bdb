import { PLATFORM_FEE_CENTS, SALES_NOT_SET_UP, type PayoutStatus } from '@roomtone/core';
import { View } from 'react-native';
import { Button, Loaded, SectionHeading } from '@/components/common';
import { useConnectPayouts, usePayouts } from '@/hooks/useTickets';
import { useVenue, useWorkspaces } from '@/hooks/useWorkspaces';
import { StatusCard, type Status } from './StatusCard';

const STATUSES: Record<PayoutStatus, Status & { action?: string }> = {
  unavailable: { label: 'Not set up', tone: 'neutral', text: `${SALES_NOT_SET_UP}.` },
  none: {
    label: 'Not connected',
    tone: 'waiting',
    text: 'Ticket money goes straight into the venue’s own Stripe account.',
    action: 'Connect Stripe',
  },
  incomplete: {
    label: 'Unfinished',
    tone: 'waiting',
    text: 'Stripe needs more details before this account can take charges.',
    action: 'Continue with Stripe',
  },
  pending: {
    label: 'In review',
    tone: 'waiting',
    text: 'Stripe is checking the details. This account cannot take charges yet.',
  },
  active: {
    label: 'Connected',
    tone: 'good',
    text: 'This account can take charges. Payouts to your bank are in your Stripe dashboard.',
  },
  rejected: {
    label: 'Refused',
    tone: 'bad',
    text: 'Stripe will not let this account take charges. Your Stripe dashboard says why.',
  },
  disconnected: {
    label: 'Disconnected',
    tone: 'bad',
    text: 'Roomtone has lost access to the account, so sales have stopped.',
    action: 'Connect again',
  },
};

export function PayoutsCard({ venueId }: { venueId: string }) {
  const payouts = usePayouts(venueId);
  const connect = useConnectPayouts(venueId);
  const isOwner = useWorkspaces().data?.some(({ id, role }) => id === venueId && role === 'owner');

  return (
    <Loaded query={payouts} rows={1}>
      {({ status }) => {
        const { text, action, ...pill } = STATUSES[status];
        return (
          <StatusCard
            icon="card-outline"
            title="Stripe"
            text={action && !isOwner ? `${text} Only the owner can connect it.` : text}
            {...pill}
          >
            {action && isOwner ? (
              <Button label={action} icon="open-outline" onPress={() => connect()} />
            ) : null}
            {(status === 'incomplete' || status === 'pending') && (
              <Button
                kind="soft"
                label="Check again"
                onPress={() => payouts.refetch({ throwOnError: true })}
              />
            )}
          </StatusCard>
        );
      }}
    </Loaded>
  );
}

export function PayoutsSection() {
  return (
    <View className="gap-3">
      <SectionHeading
        title="Payouts"
        caption={`Roomtone takes ${PLATFORM_FEE_CENTS}¢ a ticket, and nothing else.`}
      />
      <PayoutsCard venueId={useVenue().id} />
    </View>
  );
}
