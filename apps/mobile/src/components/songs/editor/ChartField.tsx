import { chordsOfKey, needsImporting } from '@roomtone/core';
import { useDeferredValue, useImperativeHandle, useMemo, useRef, useState, type ComponentRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View, type TextInput } from 'react-native';
import { Chip, ChipStrip, Notice, TextField } from '@/components/common';
import { InvalidChordsNotice } from './InvalidChordsNotice';
import { useDetectedKey } from './KeyField';
import type { SongForm } from './useSongForm';

interface Selection {
  start: number;
  end: number;
}

const lineCount = (text: string) => text.split('\n').length;

/** Typing adds one character or one word at a time; only a paste brings lines along with them. */
const isPaste = (before: string, after: string) =>
  lineCount(after) > lineCount(before) && after.length > before.length + 8;

interface ChartFieldProps extends Pick<SongForm, 'control'> {
  /** Called with text that is ChordPro, or has its chords above the lyrics. */
  onConvert: (text: string) => void;
}

/** The chart's text, under buttons that put the chords of its key at the cursor. */
export function ChartField({ control, onConvert }: ChartFieldProps) {
  const {
    field: { ref, value: body = '', onChange },
    fieldState,
  } = useController({ control, name: 'body' });
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const cursor = useRef<Selection>(null);
  // Set only until the field has followed it: a selection that is always controlled fights with typing.
  const [movedCursor, setMovedCursor] = useState<Selection>();
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));

  const detectedKey = useDetectedKey(control);
  const key = useWatch({ control, name: 'keyOverride' }) ?? detectedKey ?? 'G';
  const settled = useDeferredValue(body);
  const convertible = useMemo(() => settled.includes('\n') && needsImporting(settled), [settled]);

  function type(text: string) {
    setMovedCursor(undefined);
    onChange(text);
    if (isPaste(body, text) && needsImporting(text)) onConvert(text);
  }

  function insert(chord: string) {
    const at = Math.min(cursor.current?.start ?? Infinity, body.length);
    const upToCursor = `${body.slice(0, at)}[${chord}]`;
    onChange(upToCursor + body.slice(at));
    input.current?.focus();
    cursor.current = { start: upToCursor.length, end: upToCursor.length };
    setMovedCursor(cursor.current);
  }

  return (
    <View className="gap-2">
      <ChipStrip>
        {chordsOfKey(key).map((chord) => (
          <Chip key={chord} label={chord} aria-label={`Insert ${chord}`} onPress={() => insert(chord)} />
        ))}
      </ChipStrip>
      <TextField
        ref={input}
        label="Lyrics and chords"
        placeholder={'[G]Put each chord be[C]fore its syllable,\nor paste a chart that you have.'}
        multiline
        autoCorrect={false}
        style={{ height: 200, lineHeight: 22 }}
        value={body}
        onChangeText={type}
        selection={movedCursor}
        onSelectionChange={({ nativeEvent }) => {
          cursor.current = nativeEvent.selection;
          setMovedCursor(undefined);
        }}
        error={fieldState.error?.message}
      />
      {convertible && (
        <Notice
          tone="primary"
          message="Convert this, so that its chords transpose and stay over their words."
          action={{ label: 'Convert', onPress: () => onConvert(body) }}
        />
      )}
      <InvalidChordsNotice body={settled} />
    </View>
  );
}
