import { foldText, searchSongs, songInputSchema, type SongSummary } from '@roomtone/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ChoiceRow, Icon, Loaded, Row, SearchField, Text } from '@/components/common';
import { useSongs } from '@/hooks/useSongs';
import { blankSong, saveSong } from '@/services/songs/saveSong';
import { songRow } from './songRow';

const ROWS_AT_A_TIME = 40;

interface SongChoicesProps {
  bandId: string;
  role: 'radio' | 'checkbox';
  excludeIds?: string[];
  isChosen: (song: SongSummary) => boolean;
  onChoose: (song: SongSummary) => unknown;
  /** A row above the songs, until a search begins. */
  children?: ReactNode;
}

const PlusTile = () => (
  <View className="h-[46px] w-[46px] items-center justify-center rounded-button bg-accent">
    <Icon name="add" />
  </View>
);

/** The band's songs under a search field, which also takes the title of a new one. */
export function SongChoices({
  bandId,
  role,
  excludeIds = [],
  isChosen,
  onChoose,
  children,
}: SongChoicesProps) {
  const songs = useSongs(bandId);
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);

  const title = search.trim();
  const found = searchSongs(songs.data ?? [], title);
  const offered = found.filter((song) => !excludeIds.includes(song.id));
  const isNewTitle = title !== '' && !found.some((song) => foldText(song.title) === foldText(title));

  async function addAndChoose() {
    const song = await saveSong(blankSong(bandId), songInputSchema.parse({ title }));
    setSearch('');
    await onChoose(song);
  }

  return (
    <View className="gap-2">
      <SearchField label="Find or add a song" value={search} onChange={setSearch} />
      <View>
        {title ? null : children}
        <Loaded query={songs}>
          {() =>
            offered
              .slice(0, shown)
              .map((song) => (
                <ChoiceRow
                  key={song.id}
                  {...songRow(song)}
                  role={role}
                  chosen={isChosen(song)}
                  onPress={() => onChoose(song)}
                />
              ))
          }
        </Loaded>
        {offered.length > shown && (
          <Button kind="plain" label="Show more" onPress={() => setShown(shown + ROWS_AT_A_TIME)} />
        )}
        {isNewTitle && (
          <Row
            title={`Add “${title}”`}
            caption="As a new song"
            leading={<PlusTile />}
            onPress={addAndChoose}
          />
        )}
        {songs.data && !offered.length && !isNewTitle && (
          <Text color="muted" className="py-4 text-center">
            {title ? 'That song is already here.' : 'Type a title to add a new song.'}
          </Text>
        )}
      </View>
    </View>
  );
}
