import type { RecordKind, SetList } from '@roomtone/core';
import { Pill } from '@/components/common';
import { useEdit } from '@/hooks/useRecords';
import { useEditStore } from '@/services/offline/editStore';
import { nameOf, useKeptAnswers } from '@/services/offline/keptAnswers';
import { recordKey, type RecordAddress } from '@/services/offline/records';

/** A set counts as stored only with every one of its charts. */
function useIsStored(kind: RecordKind, { bandId, id }: RecordAddress): boolean {
  return useKeptAnswers((kept) => {
    const answer = kept.get(nameOf(recordKey(kind, { bandId, id })));
    if (!answer || kind === 'song') return answer !== undefined;
    const { items } = answer.data as SetList;
    return items.every(({ songId }) => kept.has(nameOf(recordKey('song', { bandId, id: songId }))));
  });
}

/** Says that a song or set list opens without signal, or that an edit of it has not reached the band. */
export function OfflineBadge({ kind, record }: { kind: RecordKind; record: RecordAddress }) {
  const edit = useEdit(record.id);
  const stalled = useEditStore((queue) => queue.stalled);
  const stored = useIsStored(kind, record);
  if (edit?.refusal) return <Pill tone="bad" label="Not saved" />;
  if (edit && stalled) return <Pill tone="waiting" label="Not sent yet" />;
  return stored ? <Pill tone="good" label="Offline" /> : null;
}
