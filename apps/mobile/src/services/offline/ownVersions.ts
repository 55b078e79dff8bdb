import type { SongOrSet } from './records';

/** For each record that this phone has saved: the version that it made last, and those that led up to it. */
const lineages = new Map<string, { latest: string; earlier: Set<string> }>();

/** A draft that was opened before this phone's own save went through is no conflict with that save. */
export const ownVersions = {
  note(sent: SongOrSet, saved: SongOrSet): void {
    const earlier =
      lineages.get(sent.id)?.latest === sent.updatedAt ? lineages.get(sent.id)?.earlier : undefined;
    lineages.set(sent.id, { latest: saved.updatedAt, earlier: new Set(earlier).add(sent.updatedAt) });
  },

  rebase(draft: SongOrSet): SongOrSet {
    const lineage = lineages.get(draft.id);
    return lineage?.earlier.has(draft.updatedAt) ? { ...draft, updatedAt: lineage.latest } : draft;
  },

  forget: (id: string) => lineages.delete(id),
};
