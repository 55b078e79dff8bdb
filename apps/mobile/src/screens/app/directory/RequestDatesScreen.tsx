import { useNavigation } from '@react-navigation/native';
import { formatLeadDays, newBookingRequestSchema, type PublicVenue, type SetSummary } from '@roomtone/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button, FormField, Notice, Row, RowCard, SectionHeading } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { LoadedScreen } from '@/components/layout/LoadedScreen';
import { SetPickerSheet } from '@/components/sets/SetPickerSheet';
import { DatePicker } from '@/components/venues/directory/DatePicker';
import { useRequestsWaitingAt, useSendRequest } from '@/hooks/useBookingRequests';
import { usePublicVenue } from '@/hooks/useDirectory';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSheet } from '@/hooks/useSheet';
import { useBand } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/stores/toastStore';

function RequestForm({ venue }: { venue: PublicVenue }) {
  const navigation = useNavigation();
  const band = useBand();
  const send = useSendRequest(band.id);
  const waiting = useRequestsWaitingAt(band.id, venue.id).flatMap((request) => request.dates);
  const setPicker = useSheet();
  const [linked, setLinked] = useState<SetSummary>();
  const form = useSchemaForm(
    newBookingRequestSchema,
    { venueId: venue.id, dates: [], message: '' },
    async (request) => {
      await send({ ...request, setListId: linked?.id ?? null });
      showToast('Request sent');
      navigation.goBack();
    },
  );
  const { field: dates, fieldState } = useController({ control: form.control, name: 'dates' });
  useLeaveGuard(form.unsaved);

  return (
    <Screen
      header={<BackHeader title="Request date" />}
      footer={
        <>
          <Notice message={fieldState.error?.message ?? form.problem} />
          <Button label="Send request" onPress={form.submit} />
        </>
      }
    >
      <SectionHeading large title={venue.name} caption={`Books ${formatLeadDays(venue)}`} />
      <DatePicker rules={venue} waiting={waiting} value={dates.value} onChange={dates.onChange} />
      <FormField
        control={form.control}
        name="message"
        label={`Message from ${band.name}`}
        placeholder="What you sound like, who you draw, where to listen"
        multiline
      />
      <RowCard>
        <Row
          icon="list-outline"
          title={linked?.name ?? 'Link a set list'}
          caption="The venue sees only its song titles and length"
          chevron
          onPress={setPicker.show}
        />
      </RowCard>
      <SetPickerSheet
        {...setPicker.props}
        bandId={band.id}
        chosenId={linked?.id}
        onPick={setLinked}
        onClear={() => setLinked(undefined)}
      />
    </Screen>
  );
}

export function RequestDatesScreen({ route }: ScreenProps<'RequestDates'>) {
  return (
    <LoadedScreen query={usePublicVenue(route.params.venueId)}>
      {(venue) => <RequestForm venue={venue} />}
    </LoadedScreen>
  );
}
