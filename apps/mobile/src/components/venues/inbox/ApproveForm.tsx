import {
  billTitle,
  countOf,
  formatDay,
  requestApprovalSchema,
  weeklyTargetWarnings,
  type CalendarShow,
  type Day,
  type InboxRequest,
} from '@roomtone/core';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button, ChoiceRow, FormField, Notice, Segments, useSheetGuard } from '@/components/common';
import { DateTile } from '@/components/gigs/DateTile';
import { useApproveRequest, useInboxRequest } from '@/hooks/useBookingRequests';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useVenueSettings } from '@/hooks/useVenueSettings';
import { showToast } from '@/stores/toastStore';
import { toggled } from '@/utils/toggled';

const WAYS = [
  { value: 'confirmed', label: 'Confirmed' },
  { value: 'hold', label: 'Hold' },
] as const;

const describeBill = ({ status, bill }: CalendarShow) =>
  `Already ${status === 'hold' ? 'on hold' : 'booked'}: ${billTitle(bill)}`;

interface ApproveFormProps {
  request: InboxRequest;
  /** The dates that were ticked on the request's card. */
  picked: Day[];
  onDone: () => void;
}

export function ApproveForm({ request, picked, onDone }: ApproveFormProps) {
  const { id, venueId, actName } = request;
  const approve = useApproveRequest(venueId, id);
  const target = useVenueSettings().data?.targetPerWeek ?? Infinity;
  const { nearbyShows } = useInboxRequest(venueId, id).data ?? request;
  const booked = nearbyShows.map((show) => show.day);

  const form = useSchemaForm(
    requestApprovalSchema,
    { dates: picked, as: 'confirmed', note: '' },
    async (approval) => {
      await approve({ ...approval, joinBillOn: approval.dates.filter((day) => booked.includes(day)) });
      showToast(`Approved ${countOf(approval.dates.length, 'date')} for ${actName}`);
      onDone();
    },
  );
  const { field: dates, fieldState } = useController({ control: form.control, name: 'dates' });
  const { field: way } = useController({ control: form.control, name: 'as' });
  useSheetGuard(form.unsaved && Boolean(form.formState.dirtyFields.note));

  return (
    <>
      <Segments inset options={WAYS} value={way.value ?? 'confirmed'} onChange={way.onChange} />
      <View className="-my-2">
        {request.dates.map((day) => {
          const show = nearbyShows.find((each) => each.day === day);
          return (
            <ChoiceRow
              key={day}
              role="checkbox"
              leading={<DateTile day={day} solid={Boolean(show)} />}
              title={show ? `Add to the bill on ${formatDay(day)}` : formatDay(day, 'long')}
              caption={show ? describeBill(show) : 'Makes a new gig'}
              chosen={dates.value.includes(day)}
              onPress={() => dates.onChange(toggled(dates.value, day))}
            />
          );
        })}
      </View>
      <Notice tone="waiting" message={weeklyTargetWarnings(target, booked, dates.value).join(' ')} />
      <FormField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="Set length, door split, load-in"
      />
      <Notice message={fieldState.error?.message ?? form.problem} />
      <Button
        label={
          dates.value.length
            ? `${way.value === 'hold' ? 'Hold' : 'Confirm'} ${countOf(dates.value.length, 'date')}`
            : 'Pick a date'
        }
        disabled={!dates.value.length}
        onPress={form.submit}
      />
    </>
  );
}
