import type { Day, Take, TakeSession } from '@roomtone/core';
import { useMemo } from 'react';
import type { TakeFilter } from '@/api/takesApi';
import { useKeptStore } from '@/stores/keptStore';
import { useSessions, useStoredSessions } from './useTakes';
import { usePendingUploads, type PendingUpload } from './useUploads';

export interface ShownSession extends TakeSession {
  uploads: PendingUpload[];
}

const passes = ({ songId, starred }: TakeFilter, item: Partial<Pick<Take, 'songId' | 'starred'>>) =>
  (!songId || item.songId === songId) && (!starred || item.starred);

/** A later session replaces an earlier one of the same date. */
function withUploads(sessions: TakeSession[], uploads: PendingUpload[]): ShownSession[] {
  const byDate = new Map<Day, ShownSession>(
    sessions.map((session) => [session.date, { ...session, uploads: [] }]),
  );
  const arrived = new Set(sessions.flatMap((session) => session.takes.map(({ id }) => id)));
  // One cancelled just too late still has its file on the phone, so it keeps its row.
  for (const upload of uploads.filter(({ id, stage }) => stage === 'held' || !arrived.has(id))) {
    const date = upload.sessionDate;
    const session = byDate.get(date) ?? { date, place: null, takes: [], uploads: [] };
    byDate.set(date, { ...session, uploads: [...session.uploads, upload] });
  }
  return [...byDate.values()]
    .filter((session) => session.takes.length || session.uploads.length)
    .sort((a, b) => (a.date < b.date ? 1 : -1));
}

/** A band's sessions with this phone's unsent takes in them. Until the server answers, the stored ones stand in. */
export function useRecordings(bandId: string, { songId, starred }: TakeFilter) {
  const query = useSessions(bandId, { songId, starred });
  const uploads = usePendingUploads(bandId);
  const kept = useKeptStore((all) => (query.isSuccess ? undefined : all));
  const stored = useStoredSessions(bandId, !query.data);
  const loaded = query.data;

  const sessions = useMemo(() => {
    const wanted = (item: Take | PendingUpload) => passes({ songId, starred }, item);
    const keptOfBand = Object.values(kept ?? {}).filter((session) => session.bandId === bandId);
    const standIns = [...keptOfBand, ...(stored ?? [])].map((session) => ({
      ...session,
      takes: session.takes.filter(wanted),
    }));
    const shown = withUploads([...standIns, ...(loaded ?? [])], uploads.filter(wanted));
    return loaded || shown.length ? shown : undefined;
  }, [bandId, songId, starred, loaded, kept, stored, uploads]);

  return { query, sessions };
}
