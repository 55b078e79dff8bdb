import {
  itemsOfSetRows,
  MAYBE_LINE,
  rowsOfSet,
  totalsOfSet,
  type SetList,
  type SetRow,
} from '@roomtone/core';
import { memo, useMemo, type ComponentProps } from 'react';
import { View } from 'react-native';
import { SortableList } from '@/components/common/SortableList';
import { arrangeSet } from '@/services/sets/setEdits';
import { showError } from '@/stores/toastStore';
import { EmptyMain, MaybeFoot, MaybeHead } from './SetSections';
import { SetSongRow } from './SetSongRow';

interface SetOrderProps extends Pick<ComponentProps<typeof SortableList>, 'scrollRef' | 'footroom'> {
  set: SetList;
  onOpenSong: (songId: string) => void;
}

const keyOf = (row: SetRow) => (row === MAYBE_LINE ? row : row.songId);
const nameOf = (row: SetRow) => (row === MAYBE_LINE ? 'the Maybe heading' : row.title);

/** Main and Maybe as one list with a heading between them, so that a song is dragged from one into the other. */
export const SetOrder = memo(function SetOrder({ set, onOpenSong, ...scrolling }: SetOrderProps) {
  const rows = useMemo(() => rowsOfSet(set.items), [set.items]);
  const { mainCount, maybeCount } = totalsOfSet(set.items);
  return (
    <View>
      {mainCount === 0 && <EmptyMain />}
      <SortableList
        {...scrolling}
        items={rows}
        keyOf={keyOf}
        nameOf={nameOf}
        onReorder={(reordered) => arrangeSet(set, itemsOfSetRows(reordered)).catch(showError)}
        renderItem={(row, index, handle) =>
          row === MAYBE_LINE ? (
            <MaybeHead empty={maybeCount === 0} />
          ) : (
            <SetSongRow
              item={row}
              number={index + 1}
              handle={handle}
              onPress={() => onOpenSong(row.songId)}
            />
          )
        }
      />
      <MaybeFoot empty={maybeCount === 0} />
    </View>
  );
});
