import {
  formatClock,
  formatKey,
  importSong,
  joinDetails,
  detectKey,
  type ImportedSong,
} from '@roomtone/core';
import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { View } from 'react-native';
import { messageOf } from '@/api/errors';
import { Button, Notice, Row, Sheet, SheetFooter } from '@/components/common';
import type { SheetControl } from '@/hooks/useSheet';
import { pickChartFile } from '@/services/songs/pickChartFile';
import { Chart } from '../Chart';
import { InvalidChordsNotice } from './InvalidChordsNotice';

export interface ImportStart {
  /** What to convert; empty to ask for a file or the clipboard. */
  text: string;
  title: string;
  /** Whether the editor holds a chart that the import would replace. */
  replaces: boolean;
}

type OnImport = (song: ImportedSong) => void;

function convert(text: string, title: string): { song?: ImportedSong; problem?: string } {
  try {
    return { song: importSong(text, title) };
  } catch (error) {
    return { problem: messageOf(error) };
  }
}

function Preview({ song }: { song: ImportedSong }) {
  const { title, artist, bpm, durationSec, body } = song;
  const key = song.keyOverride ?? detectKey(body);
  const details = joinDetails(
    artist,
    key && formatKey(key),
    bpm && `${bpm} BPM`,
    durationSec && formatClock(durationSec),
  );
  return (
    <View className="rounded-card bg-faint px-4 pb-4 pt-1">
      <Row title={title ?? 'Your chart'} caption={details} />
      <Chart body={body} />
    </View>
  );
}

function Importer({ text, title, replaces, onImport }: ImportStart & { onImport: OnImport }) {
  const [{ song, problem }, setOutcome] = useState(() => (text ? convert(text, title) : {}));
  const takeFrom = (source: () => Promise<string | undefined>) => () =>
    source().then(
      (given) => given !== undefined && setOutcome(convert(given, title)),
      (error) => setOutcome({ problem: messageOf(error) }),
    );

  if (song) {
    return (
      <>
        <InvalidChordsNotice body={song.body} />
        <Preview song={song} />
        <SheetFooter>
          <Button label={replaces ? 'Replace the chart' : 'Use this chart'} onPress={() => onImport(song)} />
        </SheetFooter>
      </>
    );
  }
  return (
    <>
      <Notice message={problem} />
      <View className="-my-2">
        <Row
          icon="clipboard-outline"
          title="Paste"
          caption="A chart that you have copied"
          chevron
          onPress={takeFrom(Clipboard.getStringAsync)}
        />
        <Row
          icon="document-text-outline"
          title="Choose a file"
          caption="Plain text or ChordPro"
          chevron
          onPress={takeFrom(pickChartFile)}
        />
      </View>
    </>
  );
}

/** Converts a chart that someone already has, and shows the result before the editor takes it. */
export function ImportSheet({ sheet, onImport }: { sheet: SheetControl<ImportStart>; onImport: OnImport }) {
  function finish(song: ImportedSong) {
    onImport(song);
    sheet.close();
  }

  return (
    <Sheet {...sheet.props} title="Import a chart" caption="From chords above lyrics, or ChordPro">
      {sheet.subject && <Importer {...sheet.subject} onImport={finish} />}
    </Sheet>
  );
}
