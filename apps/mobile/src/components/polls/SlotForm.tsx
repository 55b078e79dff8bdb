import { timeSlotSchema, type TimeSlot } from '@roomtone/core';
import { useState } from 'react';
import { Button, useSheetGuard } from '@/components/common';
import { SlotFields } from '@/components/rehearsals/SlotFields';

interface SlotFormProps {
  slot: TimeSlot;
  /** Gets what takes the slot's place: the changed one, or both. */
  onDone: (slots: TimeSlot[]) => void;
}

export function SlotForm({ slot, onDone }: SlotFormProps) {
  const [draft, setDraft] = useState(slot);
  const problem = timeSlotSchema.safeParse(draft).error?.issues[0]?.message;
  const changed = draft.startsAt !== slot.startsAt || draft.endsAt !== slot.endsAt;
  const disabled = !changed || Boolean(problem);
  useSheetGuard(changed);
  return (
    <>
      <SlotFields value={draft} onChange={setDraft} error={problem} />
      <Button label="Change this slot" disabled={disabled} onPress={() => onDone([draft])} />
      <Button
        kind="soft"
        label="Add as another slot"
        disabled={disabled}
        onPress={() => onDone([slot, draft])}
      />
    </>
  );
}
