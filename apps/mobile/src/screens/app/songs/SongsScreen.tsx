import { countOf, keysOfSongs, searchSongs } from '@roomtone/core';
import { useMemo, useState } from 'react';
import { Button, CardSlice, EmptyNote, SearchField, SectionHeading } from '@/components/common';
import { ListScreen, WorkspaceHeader } from '@/components/layout';
import { KeyFilter } from '@/components/songs/KeyFilter';
import { SongListRow } from '@/components/songs/SongListRow';
import { useSongs } from '@/hooks/useSongs';
import { useBand } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';

const NO_FILTER: { search: string; key?: string } = { search: '' };

export function SongsScreen({ navigation }: ScreenProps<'Songs'>) {
  const band = useBand();
  const songs = useSongs(band.id);
  const [{ search, key }, setFilter] = useState(NO_FILTER);
  const all = songs.data;
  const keys = useMemo(() => keysOfSongs(all ?? []), [all]);
  const found = useMemo(() => all && searchSongs(all, search, key), [all, search, key]);
  const addSong = {
    label: 'Add song',
    icon: 'add',
    onPress: () => navigation.navigate('SongEditor'),
  } as const;

  const top = all?.length ? (
    <>
      <SectionHeading large title="Songs" caption={countOf(all.length, 'song')}>
        <Button small {...addSong} />
      </SectionHeading>
      <SearchField
        label="Search title or artist"
        value={search}
        onChange={(typed) => setFilter({ search: typed, key })}
      />
      <KeyFilter keys={keys} value={key} onChange={(picked) => setFilter({ search, key: picked })} />
    </>
  ) : (
    <SectionHeading large title="Songs" />
  );

  const empty = all?.length ? (
    <EmptyNote
      icon="search-outline"
      title="No songs match"
      message="Try fewer words, or another key."
      action={{ label: 'Show all songs', kind: 'soft', onPress: () => setFilter(NO_FILTER) }}
    />
  ) : (
    <EmptyNote
      icon="musical-notes-outline"
      title="Add your first song"
      message="Type the words and chords, or paste a chart that you already have."
      action={addSong}
    />
  );

  return (
    <ListScreen
      header={<WorkspaceHeader workspace={band} />}
      query={songs}
      items={found}
      top={top}
      empty={empty}
      keyExtractor={(song) => song.id}
      renderItem={({ item: song, index }) => (
        <CardSlice first={index === 0} last={song === found?.at(-1)}>
          <SongListRow song={song} onPress={() => navigation.navigate('Song', { songId: song.id })} />
        </CardSlice>
      )}
    />
  );
}
