import {
  dayIn,
  formatDay,
  formatSlotHours,
  joinDetails,
  type MemberAvailability,
  type PollSlot,
} from '@roomtone/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { whoIsAway } from '@/components/rehearsals/wording';
import { useBand } from '@/hooks/useWorkspaces';
import { tallyInWords } from './answers';

interface SlotHeadingProps {
  slot: PollSlot;
  members: MemberAvailability[];
  /** A pill at the end. */
  children?: ReactNode;
}

export function SlotHeading({ slot, members, children }: SlotHeadingProps) {
  const { timeZone } = useBand();
  const day = dayIn(slot.startsAt, timeZone);
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="strong">{formatDay(day)}</Text>
          <Text variant="label" color="primary">
            {formatSlotHours(slot, timeZone)}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {joinDetails(tallyInWords(slot), whoIsAway(members, day))}
        </Text>
      </View>
      {children}
    </View>
  );
}
