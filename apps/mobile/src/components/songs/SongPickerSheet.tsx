import { countOf, type SongSummary } from '@roomtone/core';
import { useState } from 'react';
import { Button, ChoiceRow, Sheet, SheetFooter, SongTile } from '@/components/common';
import { SongChoices } from './SongChoices';

interface PickerProps {
  open: boolean;
  onClose: () => void;
  bandId: string;
  title?: string;
}

interface OneSong {
  /** The song to show as chosen; null for none. */
  chosenId?: string | null;
  /** Gets null for "No song". */
  onPick: (song: SongSummary | null) => unknown;
}

interface SeveralSongs {
  excludeIds?: string[];
  /** Gets the songs in the order in which they were ticked. */
  onPickSeveral: (songs: SongSummary[]) => unknown;
}

function PickOne({ bandId, chosenId, onPick, onClose }: PickerProps & OneSong) {
  function pick(song: SongSummary | null) {
    onClose();
    return onPick(song);
  }

  return (
    <SongChoices bandId={bandId} role="radio" isChosen={(song) => song.id === chosenId} onChoose={pick}>
      <ChoiceRow
        title="No song"
        caption="A jam, an idea or a whole rehearsal"
        leading={<SongTile song={null} />}
        chosen={chosenId === null}
        onPress={() => pick(null)}
      />
    </SongChoices>
  );
}

function PickSeveral({ bandId, excludeIds, onPickSeveral, onClose }: PickerProps & SeveralSongs) {
  const [ticked, setTicked] = useState<SongSummary[]>([]);
  const isTicked = (song: SongSummary) => ticked.some(({ id }) => id === song.id);
  const toggle = (song: SongSummary) =>
    setTicked(isTicked(song) ? ticked.filter(({ id }) => id !== song.id) : [...ticked, song]);

  function finish() {
    onClose();
    return onPickSeveral(ticked);
  }

  return (
    <>
      <SongChoices
        bandId={bandId}
        role="checkbox"
        excludeIds={excludeIds}
        isChosen={isTicked}
        onChoose={toggle}
      />
      <SheetFooter>
        <Button
          label={ticked.length ? `Add ${countOf(ticked.length, 'song')}` : 'Pick songs to add'}
          disabled={!ticked.length}
          onPress={finish}
        />
      </SheetFooter>
    </>
  );
}

/** Picks one of a band's songs or none, or several, and closes. A missing song can be added by its title. */
export function SongPickerSheet(picker: PickerProps & (OneSong | SeveralSongs)) {
  const one = 'onPick' in picker;
  const { open, onClose, title = one ? 'Pick a song' : 'Add songs' } = picker;
  return (
    <Sheet open={open} onClose={onClose} title={title}>
      {one ? <PickOne {...picker} /> : <PickSeveral {...picker} />}
    </Sheet>
  );
}
