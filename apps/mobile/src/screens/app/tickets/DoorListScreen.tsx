import type { DoorEntry } from '@roomtone/core';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { CardSlice, EmptyNote, IconButton, SearchField } from '@/components/common';
import { BackHeader, ListScreen } from '@/components/layout';
import { DoorCountHero } from '@/components/tickets/door/DoorCountHero';
import { DoorFlagSheet } from '@/components/tickets/door/DoorFlagSheet';
import { DoorRow } from '@/components/tickets/door/DoorRow';
import { useDebounced } from '@/hooks/useDebounced';
import { printDoorList, useCheckIn, useDoorCount, useDoorList, useUndoCheckIn } from '@/hooks/useDoor';
import { useSheet } from '@/hooks/useSheet';
import type { ScreenProps } from '@/navigation/routes';

const { Success, Error: Stop } = Haptics.NotificationFeedbackType;

export function DoorListScreen({
  route: {
    params: { gigId },
  },
}: ScreenProps<'DoorList'>) {
  const [search, setSearch] = useState('');
  const list = useDoorList(gigId, useDebounced(search, 120));
  const { data: count } = useDoorCount(gigId);
  const checkIn = useCheckIn(gigId);
  const undo = useUndoCheckIn(gigId);
  const flag = useSheet<DoorEntry>();

  /** The row shows the outcome. A toast would cover the search field, which the next in line is waiting for. */
  async function admit(entryId: string) {
    const entry = await checkIn(entryId);
    const flagged = entry.refunded || entry.uses > 1;
    void Haptics.notificationAsync(flagged ? Stop : Success);
    if (flagged) flag.show(entry);
    else AccessibilityInfo.announceForAccessibility(`${entry.name}: admit ${entry.people}`);
  }

  return (
    <>
      <ListScreen
        header={
          <>
            <BackHeader title="Door list">
              <IconButton icon="print-outline" label="Print door list" onPress={() => printDoorList(gigId)} />
            </BackHeader>
            <SearchField label="Name, e-mail or code" value={search} onChange={setSearch} />
          </>
        }
        query={list}
        items={list.data}
        top={count && !search && <DoorCountHero count={count} />}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={item === list.data?.at(-1)}>
            <DoorRow entry={item} onPress={() => admit(item.id)} />
          </CardSlice>
        )}
        empty={
          search ? (
            <EmptyNote
              icon="search"
              title="Not on the list"
              message="Try part of the name, the buyer’s e-mail or the order code."
            />
          ) : (
            <EmptyNote
              icon="people"
              title="Nobody on the list yet"
              message="Buyers appear as they pay, and guests once an act sends its advance."
            />
          )
        }
      />
      <DoorFlagSheet sheet={flag} onUndo={undo} />
    </>
  );
}
