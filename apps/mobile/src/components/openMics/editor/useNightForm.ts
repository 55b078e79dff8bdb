import { StackActions, type NavigationAction } from '@react-navigation/native';
import {
  addDays,
  dayIn,
  momentAt,
  OPEN_MIC_KIND_LABELS,
  openMicInputSchema,
  type OpenMic,
  type OpenMicInput,
} from '@roomtone/core';
import { useState } from 'react';
import { useGuardedExit } from '@/hooks/useGuardedExit';
import { useSaveOpenMic } from '@/hooks/useOpenMics';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useVenue } from '@/hooks/useWorkspaces';

function tomorrowNight(timeZone: string): OpenMicInput {
  const at = (time: string) =>
    momentAt(addDays(dayIn(new Date(), timeZone), 1), time, timeZone).toISOString();
  return openMicInputSchema.parse({
    title: OPEN_MIC_KIND_LABELS.mic,
    startsAt: at('19:00'),
    lockAt: at('18:00'),
    slotCount: 12,
    slotMinutes: 10,
  });
}

export function useNightForm(night: OpenMic | undefined) {
  const venue = useVenue();
  const save = useSaveOpenMic(venue.id, night?.id);
  const start = night ? openMicInputSchema.parse(night) : tomorrowNight(venue.timeZone);
  const [exit, leave] = useState<NavigationAction>();
  const form = useSchemaForm(openMicInputSchema, start, async (input) => {
    const { id } = await save(input);
    leave(night ? StackActions.pop() : StackActions.replace('OpenMic', { openMicId: id }));
  });
  useGuardedExit(form.unsaved, exit);
  return form;
}

export type NightForm = ReturnType<typeof useNightForm>;
