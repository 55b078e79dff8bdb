import { SHORTEST_PART_SEC, type SplitPart, type TimeRange } from './splits';

export type PartEdge = keyof TimeRange;

const overlap = (a: TimeRange, b: TimeRange) =>
  Math.min(a.endSec, b.endSec) - Math.max(a.startSec, b.startSec);
const inOrder = (parts: SplitPart[]) => parts.sort((a, b) => a.startSec - b.startSec);

/** Moves one edge as far towards `toSec` as the recording and the other edge allow. Parts may overlap. */
export function movePartEdge(part: SplitPart, edge: PartEdge, toSec: number, durationSec: number): SplitPart {
  const wanted = Math.round(toSec * 10) / 10;
  return edge === 'startSec'
    ? { ...part, startSec: Math.max(0, Math.min(wanted, part.endSec - SHORTEST_PART_SEC)) }
    : { ...part, endSec: Math.min(durationSec, Math.max(wanted, part.startSec + SHORTEST_PART_SEC)) };
}

/**
 * Starts a part at a moment: by cutting the part there in two, or by filling the rest of the gap there.
 * Undefined if that would leave a part too short.
 */
export function startPartAt(
  parts: SplitPart[],
  atSec: number,
  id: string,
  durationSec: number,
): SplitPart[] | undefined {
  const cut = parts.find((part) => part.startSec <= atSec && atSec < part.endSec);
  const laterStarts = parts.map((part) => part.startSec).filter((startSec) => startSec > atSec);
  const endSec = cut?.endSec ?? Math.min(durationSec, ...laterStarts);
  if (endSec - atSec < SHORTEST_PART_SEC || (cut && atSec - cut.startSec < SHORTEST_PART_SEC))
    return undefined;
  return inOrder([
    ...parts.map((part) => (part === cut ? { ...part, endSec: atSec } : part)),
    { id, songId: null, startSec: atSec, endSec },
  ]);
}

/** One part for each song heard. A part that there was lives on, with its song, as the one that it overlaps most. */
export function partsForSongs(heard: TimeRange[], parts: SplitPart[], newId: () => string): SplitPart[] {
  const heirs = new Map<TimeRange, SplitPart>();
  for (const part of parts) {
    const free = heard.filter((range) => !heirs.has(range) && overlap(range, part) > 0);
    const [heir] = free.sort((a, b) => overlap(b, part) - overlap(a, part));
    if (heir) heirs.set(heir, part);
  }
  return heard.map((range) => ({ ...(heirs.get(range) ?? { id: newId(), songId: null }), ...range }));
}
