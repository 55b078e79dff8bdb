import { countOf, type HostedOpenMic, type Signup } from '@roomtone/core';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Button, EmptyNote, SectionHeading, Text } from '@/components/common';
import { SortableList } from '@/components/common/SortableList';
import { useFootroom } from '@/components/layout';
import { useReorderSignups } from '@/hooks/useOpenMics';
import { useSheet } from '@/hooks/useSheet';
import { PerformerCard } from './PerformerCard';
import { PerformerSheet } from './PerformerSheet';
import { WalkInSheet } from './WalkInSheet';
import { slotTime } from './wording';

interface RunningOrderProps extends Pick<ComponentProps<typeof SortableList>, 'scrollRef'> {
  night: HostedOpenMic;
}

export function RunningOrder({ night, scrollRef }: RunningOrderProps) {
  const reorder = useReorderSignups(night);
  const footroom = useFootroom();
  const walkIn = useSheet();
  const performer = useSheet<Signup>();
  const free = night.slotCount - night.taken;

  return (
    <>
      <SectionHeading title="Running order" caption={`${night.slotMinutes} min each`}>
        {free > 0 && <Button small kind="soft" icon="add" label="Walk-in" onPress={walkIn.show} />}
      </SectionHeading>
      {night.signups.length ? (
        <View className="gap-2">
          <SortableList
            items={night.signups}
            keyOf={(signup) => signup.id}
            nameOf={(signup) => signup.performerName}
            onReorder={reorder}
            scrollRef={scrollRef}
            footroom={footroom}
            renderItem={(signup, _, handle) => (
              <PerformerCard
                night={night}
                signup={signup}
                handle={handle}
                onPress={() => performer.show(signup)}
              />
            )}
          />
          <View className="rounded-card border border-dashed border-wave p-4">
            <Text variant="caption" color="muted" className="text-center">
              {free > 0
                ? `${countOf(free, 'slot')} free from ${slotTime(night, night.taken + 1)}`
                : 'Every slot is taken. Edit the night to add more.'}
            </Text>
          </View>
        </View>
      ) : (
        <EmptyNote
          icon="people-outline"
          title="Nobody on the list"
          message="Share the link, show the QR code, or add whoever walks in."
        />
      )}
      <WalkInSheet sheet={walkIn} night={night} />
      <PerformerSheet sheet={performer} night={night} />
    </>
  );
}
