import type { Song } from '@roomtone/core';
import { useState } from 'react';
import { View } from 'react-native';
import { EmptyNote, Segments } from '@/components/common';
import { SongHistory } from '@/components/gigs/SongHistory';
import { Dock } from '@/components/layout/Dock';
import { EditNotices } from '@/components/offline/EditNotices';
import { RecordHero } from '@/components/recorder/RecordHero';
import { SongTakes } from '@/components/takes/SongTakes';
import type { ChartControls } from '@/hooks/useChartSettings';
import { AutoScrollView } from '../AutoScrollView';
import { ChartBar } from './ChartBar';
import { PersonalChart } from './PersonalChart';
import { SongHeading } from './SongHeading';

const PARTS = [
  { value: 'chart', label: 'Chart' },
  { value: 'recordings', label: 'Recordings' },
  { value: 'history', label: 'History' },
] as const;
type Part = (typeof PARTS)[number]['value'];

interface SongViewerProps {
  song: Song;
  controls: ChartControls;
  onEdit: () => void;
}

export function SongViewer({ song, controls, onEdit }: SongViewerProps) {
  const [part, setPart] = useState<Part>('chart');
  const [scrolling, setScrolling] = useState(false);
  const [dockHeight, setDockHeight] = useState(0);
  const { speed, fontSize } = controls.settings;

  function show(next: Part) {
    setScrolling(false);
    setPart(next);
  }

  const chart = song.body ? (
    <PersonalChart song={song} {...controls} />
  ) : (
    <EmptyNote
      icon="document-text-outline"
      title="No chart yet"
      message="Add the words and chords, and the whole band has them."
      action={{ label: 'Write the chart', onPress: onEdit }}
    />
  );

  return (
    <>
      <AutoScrollView playing={scrolling} speed={speed} fontSize={fontSize} onEnd={() => setScrolling(false)}>
        <View className="gap-4 px-gutter pt-1" style={{ paddingBottom: dockHeight + 32 }}>
          <SongHeading song={song} />
          <EditNotices kind="song" record={song} />
          <Segments options={PARTS} value={part} onChange={show} />
          {part === 'chart' && chart}
          {part === 'recordings' && <RecordHero songId={song.id} />}
          {part === 'recordings' && <SongTakes songId={song.id} />}
          {part === 'history' && <SongHistory songId={song.id} />}
        </View>
      </AutoScrollView>
      <Dock onHeight={setDockHeight}>
        {part === 'chart' && song.body !== '' && (
          <ChartBar song={song} {...controls} scrolling={scrolling} onScrolling={setScrolling} />
        )}
      </Dock>
    </>
  );
}
