import {
  movePartEdge,
  partsForSongs,
  startPartAt,
  type PartEdge,
  type SplitPart,
  type Take,
} from '@roomtone/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { Splittable } from '@/hooks/useSplits';

const partOf = ({ id, songId, startSec, durationSec }: Take): SplitPart => ({
  id,
  songId,
  startSec,
  endSec: startSec + (durationSec ?? 0),
});

/** The parts being edited, and the one in hand. A take that has no song and holds several opens already split. */
export function useParts({ takeId, recording: { takes, durationSec }, heard }: Splittable) {
  const [saved] = useState(() => takes.map(partOf));
  const [suggested] = useState(() =>
    saved.flatMap((part) =>
      part.id === takeId && heard.length ? partsForSongs(heard, [part], randomUUID) : part,
    ),
  );
  const opensSplit = heard.length > 1 && !saved.find((part) => part.id === takeId)?.songId;
  const firstHeardId = suggested.find((part) => part.startSec === heard[0]?.startSec)?.id;

  const [{ parts, chosenId }, setDraft] = useState(
    opensSplit ? { parts: suggested, chosenId: firstHeardId } : { parts: saved, chosenId: takeId },
  );
  const change = (id: string, changed: (part: SplitPart) => SplitPart) =>
    setDraft((draft) => ({
      ...draft,
      parts: draft.parts.map((part) => (part.id === id ? changed(part) : part)),
    }));

  return {
    parts,
    chosen: parts.find((part) => part.id === chosenId) ?? parts[0],
    removedIds: saved.map((part) => part.id).filter((id) => !parts.some((part) => part.id === id)),
    isAsSaved: parts === saved,
    isAsSuggested: parts === suggested,
    choose: (id: string) => setDraft({ parts, chosenId: id }),
    suggest: () => setDraft({ parts: suggested, chosenId: firstHeardId }),
    reset: () => setDraft({ parts: saved, chosenId: takeId }),
    moveEdge: (id: string, edge: PartEdge, toSec: number) =>
      change(id, (part) => movePartEdge(part, edge, toSec, durationSec)),
    setSong: (id: string, songId: string | null) => change(id, (part) => ({ ...part, songId })),
    remove: (id: string) => setDraft({ parts: parts.filter((part) => part.id !== id), chosenId }),
    /** Whether there was room for a new part. */
    startAt(atSec: number): boolean {
      const id = randomUUID();
      const cut = startPartAt(parts, atSec, id, durationSec);
      if (cut) setDraft({ parts: cut, chosenId: id });
      return Boolean(cut);
    },
  };
}
