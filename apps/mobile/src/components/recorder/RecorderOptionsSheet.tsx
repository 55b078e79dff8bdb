import { formatClock, type UnsentTake } from '@roomtone/core';
import type { RecordingInput } from 'expo-audio';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button, ChoiceRow, FieldFrame, Notice, Row, Sheet, SongTile } from '@/components/common';
import { microphone } from '@/services/capture/microphone';

function MicrophoneChoices() {
  const [inputs] = useState(microphone.inputs);
  const [current, setCurrent] = useState<RecordingInput>();
  useEffect(() => {
    // Android before version 9 cannot tell which one is in use.
    microphone.currentInput().then(setCurrent, () => setCurrent(undefined));
  }, []);

  async function choose(input: RecordingInput) {
    microphone.chooseInput(input);
    setCurrent(input);
  }

  if (inputs.length < 2) return null;
  return (
    <FieldFrame label="Microphone">
      <View role="radiogroup" aria-label="Microphone">
        {inputs.map((input) => (
          <ChoiceRow
            key={input.uid}
            icon="mic-outline"
            title={input.name}
            chosen={input.uid === current?.uid}
            onPress={() => choose(input)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface RecorderOptionsSheetProps {
  open: boolean;
  onClose: () => void;
  parts: UnsentTake['parts'] | undefined;
  onChangeSong: (partIndex: number) => void;
  onDiscard: () => unknown;
}

export function RecorderOptionsSheet({
  parts,
  onChangeSong,
  onDiscard,
  ...sheet
}: RecorderOptionsSheetProps) {
  function leaveFor(action: () => unknown) {
    sheet.onClose();
    return action();
  }

  return (
    <Sheet {...sheet} title="This recording">
      <View className="-mt-2">
        {parts?.map(({ startSec, song }, index) => (
          <Row
            key={startSec}
            leading={<SongTile song={song} size={40} />}
            title={song?.title ?? 'No song yet'}
            caption={`From ${formatClock(startSec)}`}
            chevron
            onPress={() => leaveFor(() => onChangeSong(index))}
          />
        ))}
      </View>
      <MicrophoneChoices />
      <Notice
        tone="primary"
        icon="moon-outline"
        message="A call interrupts the sound. Turn on Do Not Disturb for a long rehearsal."
      />
      <Button
        kind="danger"
        icon="trash-outline"
        label="Discard recording"
        onPress={() => leaveFor(onDiscard)}
      />
    </Sheet>
  );
}
