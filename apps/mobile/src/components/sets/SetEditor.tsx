import { useNavigation } from '@react-navigation/native';
import { addToSet, type SetList } from '@roomtone/core';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Button, EmptyNote, IconButton, SectionHeading } from '@/components/common';
import { useFootroom } from '@/components/layout';
import { usePullToRefresh } from '@/components/layout/usePullToRefresh';
import { EditNotices } from '@/components/offline/EditNotices';
import { OfflineBadge } from '@/components/offline/OfflineBadge';
import { SongPickerSheet } from '@/components/songs/SongPickerSheet';
import { useSheet } from '@/hooks/useSheet';
import { refresh } from '@/services/queryClient';
import { arrangeSet } from '@/services/sets/setEdits';
import { SetItemSheet } from './SetItemSheet';
import { SetOrder } from './SetOrder';
import { SetStats } from './SetStats';

/** A set list to read and rearrange. Each change is saved as it is made. */
export function SetEditor({ set }: { set: SetList }) {
  const navigation = useNavigation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const footroom = useFootroom();
  const adding = useSheet();
  const [songId, setSongId] = useState<string>();

  return (
    <Animated.ScrollView
      ref={scrollRef}
      showsVerticalScrollIndicator={false}
      refreshControl={usePullToRefresh(() => refresh([set.bandId]))}
    >
      <View className="gap-3 px-gutter pt-1" style={{ paddingBottom: footroom }}>
        <SectionHeading large title={set.name}>
          <OfflineBadge kind="set" record={set} />
        </SectionHeading>
        <EditNotices kind="set" record={set} />
        {set.items.length ? (
          <>
            <SetStats items={set.items} />
            <SectionHeading title="Main">
              <IconButton icon="add" label="Add songs" ground="soft" onPress={adding.show} />
              <Button
                small
                kind="soft"
                icon="play"
                label="Perform"
                onPress={() => navigation.navigate('Perform', { setId: set.id })}
              />
            </SectionHeading>
            <SetOrder set={set} scrollRef={scrollRef} footroom={footroom} onOpenSong={setSongId} />
          </>
        ) : (
          <EmptyNote
            icon="musical-notes"
            title="No songs in this set"
            message="Pick a few, then drag them into order."
            action={{ label: 'Add songs', icon: 'add', onPress: adding.show }}
          />
        )}
      </View>
      <SongPickerSheet
        {...adding.props}
        bandId={set.bandId}
        excludeIds={set.items.map((item) => item.songId)}
        onPickSeveral={(songs) => arrangeSet(set, addToSet(set.items, songs))}
      />
      <SetItemSheet
        open={songId !== undefined}
        onClose={() => setSongId(undefined)}
        set={set}
        songId={songId}
      />
    </Animated.ScrollView>
  );
}
