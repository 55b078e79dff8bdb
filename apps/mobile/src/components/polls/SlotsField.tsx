import {
  dayIn,
  formatDay,
  formatSlotHours,
  formatTimeSlot,
  fromWallSlot,
  joinDetails,
  MAX_POLL_SLOTS,
  TOO_MANY_POLL_SLOTS,
  toWallSlot,
  type Day,
  type TimeSlot,
} from '@roomtone/core';
import { useState } from 'react';
import { IconButton, Row, RowCard, Sheet } from '@/components/common';
import { DayPicker } from '@/components/rehearsals/DayPicker';
import { HoursFields, type Hours } from '@/components/rehearsals/SlotFields';
import { whoIsAway } from '@/components/rehearsals/wording';
import { useAvailability } from '@/hooks/useRehearsals';
import { useSheet } from '@/hooks/useSheet';
import { useBand } from '@/hooks/useWorkspaces';
import { showToast } from '@/stores/toastStore';
import { SlotForm } from './SlotForm';

interface SlotsFieldProps {
  slots: TimeSlot[];
  usualHours: Hours;
  onChange: (slots: TimeSlot[]) => void;
}

/** A tap on a day offers it at the hours above the calendar. Any slot can then be given hours of its own. */
export function SlotsField({ slots, usualHours, onChange }: SlotsFieldProps) {
  const { id: bandId, timeZone } = useBand();
  const { data: members } = useAvailability(bandId);
  const [hours, setHours] = useState(usualHours);
  const { subject: edited, ...editor } = useSheet<TimeSlot>();
  const dayOf = (slot: TimeSlot) => dayIn(slot.startsAt, timeZone);
  const without = (slot: TimeSlot) => slots.filter((other) => other !== slot);

  function offer(next: TimeSlot[]) {
    if (next.length > MAX_POLL_SLOTS) showToast(TOO_MANY_POLL_SLOTS, { tone: 'neutral' });
    else onChange(next.sort((a, b) => a.startsAt.localeCompare(b.startsAt)));
  }

  function toggle(day: Day) {
    const others = slots.filter((slot) => dayOf(slot) !== day);
    offer(others.length < slots.length ? others : [...slots, fromWallSlot({ ...hours, day }, timeZone)]);
  }

  function changeHours(next: Hours) {
    setHours(next);
    offer(
      slots.map((slot) => {
        const { day, from, to } = toWallSlot(slot, timeZone);
        return from === hours.from && to === hours.to ? fromWallSlot({ ...next, day }, timeZone) : slot;
      }),
    );
  }

  return (
    <>
      <HoursFields value={hours} onChange={changeHours} />
      <DayPicker picked={slots.map(dayOf)} pickedLabel="In the poll" members={members} onToggle={toggle} />
      {slots.length > 0 && (
        <RowCard>
          {slots.map((slot, index) => (
            <Row
              key={index}
              icon="create-outline"
              title={formatDay(dayOf(slot), 'long')}
              caption={joinDetails(formatSlotHours(slot, timeZone), whoIsAway(members, dayOf(slot)))}
              aria-label={`Change ${formatTimeSlot(slot, timeZone)}`}
              onPress={() => editor.show(slot)}
              action={
                <IconButton
                  icon="close"
                  label={`Remove ${formatTimeSlot(slot, timeZone)}`}
                  ground="none"
                  color="muted"
                  className="-mr-2"
                  onPress={() => offer(without(slot))}
                />
              }
            />
          ))}
        </RowCard>
      )}
      {edited && (
        <Sheet {...editor.props} title="Change slot">
          <SlotForm
            slot={edited}
            onDone={(replacements) => {
              editor.close();
              offer([...without(edited), ...replacements]);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
