import { formatClosedNights, formatLeadDays, joinDetails } from '@roomtone/core';
import { Loaded, Notice, Pill, Row, RowCard, SectionHeading } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { PayoutsSection } from '@/components/tickets/PayoutsSection';
import { LISTING_STATUSES } from '@/components/venues/listing/ListingStatus';
import { useVenueChanges, useVenueSettings } from '@/hooks/useVenueSettings';
import { useVenue } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';
import { refresh } from '@/services/queryClient';
import { confirm } from '@/stores/confirmStore';
import { showToast } from '@/stores/toastStore';

export function VenueSettingsScreen({ navigation }: ScreenProps<'VenueSettings'>) {
  const { id, name, role } = useVenue();
  const query = useVenueSettings();
  const { remove } = useVenueChanges();
  const isOwner = role === 'owner';

  async function deleteVenue() {
    const sure = await confirm({
      title: `Delete ${name}?`,
      message:
        'Its calendar, requests, open mics and listing are deleted for all staff. Coming gigs are cancelled, and acts and performers are told. This cannot be undone.',
      action: 'Delete venue',
      destructive: true,
    });
    if (!sure) return;
    await remove();
    showToast(`Deleted ${name}`);
  }

  return (
    <Screen header={<BackHeader title="Venue settings" />} onRefresh={() => refresh([id])}>
      <Loaded query={query}>
        {(venue) => (
          <>
            <SectionHeading large title={venue.name} caption={venue.city} />
            <RowCard>
              <Row
                icon="storefront-outline"
                title="Directory listing"
                caption="Name, address, photo"
                trailing={<Pill {...LISTING_STATUSES[venue.directoryStatus].pill} />}
                chevron
                onPress={() => navigation.navigate('Listing')}
              />
              <Row
                icon="calendar-outline"
                title="Date rules"
                caption={joinDetails(
                  formatLeadDays(venue),
                  `Target ${venue.targetPerWeek} a week`,
                  formatClosedNights(venue),
                )}
                chevron={isOwner}
                onPress={isOwner ? () => navigation.navigate('DateRules') : undefined}
              />
              <Row
                icon="people-outline"
                title="Staff"
                caption="People, roles and invites"
                chevron
                onPress={() => navigation.navigate('Members', { workspaceId: id })}
              />
              <Row
                icon="code-slash-outline"
                title="Embed codes"
                caption="For your own website"
                chevron
                onPress={() => navigation.navigate('Embeds')}
              />
            </RowCard>
            <PayoutsSection />
            {isOwner ? (
              <RowCard>
                <Row danger icon="trash-outline" title="Delete venue" onPress={deleteVenue} />
              </RowCard>
            ) : (
              <Notice
                tone="primary"
                message="Only an owner can change the listing, date rules, staff and payouts."
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
