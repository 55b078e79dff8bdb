import { useNavigation } from '@react-navigation/native';
import { countOf, describeSetItem, formatDay, placeInSet, type SetItem, type SetList } from '@roomtone/core';
import { View } from 'react-native';
import { Row, Sheet } from '@/components/common';
import { useLastKnown } from '@/hooks/useLastKnown';
import { usePlayStats } from '@/hooks/usePlayHistory';
import { arrangeSet, takeOutOfSet } from '@/services/sets/setEdits';
import { SetKeyChoices } from './SetKeyChoices';

interface SetItemSheetProps {
  open: boolean;
  onClose: () => void;
  set: SetList;
  songId: string | undefined;
}

const MOVES = {
  main: { to: 'maybe', title: 'Move to Maybe', icon: 'arrow-down-outline' },
  maybe: { to: 'main', title: 'Move to Main', icon: 'arrow-up-outline' },
} as const;

function OpenSongRow({ songId, onPress }: { songId: string; onPress: () => unknown }) {
  const { data: plays } = usePlayStats(songId);
  const caption = plays?.lastPlayedOn
    ? `Played ${countOf(plays.playCount, 'time')}, last on ${formatDay(plays.lastPlayedOn, 'brief')}`
    : 'Its chart, recordings and play history';
  return <Row icon="musical-notes-outline" title="Open song" caption={caption} onPress={onPress} />;
}

/** One song's key and place in a set. */
export function SetItemSheet({ set, songId, ...sheet }: SetItemSheetProps) {
  const navigation = useNavigation();
  const index = set.items.findIndex((each) => each.songId === songId);
  const item = useLastKnown(set.items[index]);
  if (!item) return null;

  const move = MOVES[item.section];
  const place = (changed: SetItem, at: number) => arrangeSet(set, placeInSet(set.items, changed, at));
  const closeAnd = (action: () => unknown) => () => {
    sheet.onClose();
    return action();
  };

  return (
    <Sheet {...sheet} title={item.title} caption={describeSetItem(item)}>
      <SetKeyChoices item={item} onChange={(transposeSteps) => place({ ...item, transposeSteps }, index)} />
      <View className="-my-2">
        <Row
          icon="play-outline"
          title="Perform from here"
          onPress={closeAnd(() => navigation.navigate('Perform', { setId: set.id, songId: item.songId }))}
        />
        <OpenSongRow
          songId={item.songId}
          onPress={closeAnd(() => navigation.navigate('Song', { songId: item.songId }))}
        />
        <Row
          icon={move.icon}
          title={move.title}
          onPress={closeAnd(() => place({ ...item, section: move.to }, set.items.length))}
        />
        <Row
          danger
          icon="remove-circle-outline"
          title="Remove from set"
          onPress={closeAnd(() => takeOutOfSet(set, item))}
        />
      </View>
    </Sheet>
  );
}
