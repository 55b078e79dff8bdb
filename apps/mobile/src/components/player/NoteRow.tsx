import { formatClock, joinDetails, type TakeNote } from '@roomtone/core';
import { View } from 'react-native';
import { Avatar, IconButton, Text, Touchable } from '@/components/common';
import { playFrom } from '@/services/listening/playback';
import { usePositionStore } from '@/stores/playerStore';

/** How long a note stays lit after its moment. */
const LIT_SEC = 4;

export function NoteRow({ note: { atSec, text, author }, onEdit }: { note: TakeNote; onEdit?: () => void }) {
  const lit = usePositionStore(({ positionSec }) => positionSec >= atSec && positionSec < atSec + LIT_SEC);
  const moment = formatClock(atSec);
  const words = text || 'Marked while recording';
  return (
    <View className="flex-row items-center">
      <Touchable
        aria-label={joinDetails(`Play from ${moment}`, words, author?.displayName)}
        onPress={() => playFrom(atSec)}
        className="min-h-12 flex-1 flex-row items-center gap-3 py-2.5"
      >
        <View className={`min-w-11 items-center rounded-full px-2 py-1 ${lit ? 'bg-primary' : 'bg-tint'}`}>
          <Text variant="captionMedium" color={lit ? 'onPrimary' : 'primary'} tabular>
            {moment}
          </Text>
        </View>
        <Text color={text ? 'ink' : 'muted'} className="flex-1">
          {words}
        </Text>
        {author && <Avatar id={author.id} name={author.displayName} size={28} />}
      </Touchable>
      {onEdit && (
        <IconButton
          icon="ellipsis-vertical"
          label={`Edit the note at ${moment}`}
          ground="none"
          color="muted"
          iconSize={18}
          className="-ml-2 -mr-4"
          onPress={onEdit}
        />
      )}
    </View>
  );
}
