import type { Take } from '@roomtone/core';
import type { ShownSession } from '@/hooks/useRecordings';
import type { PendingUpload } from '@/hooks/useUploads';

type Content = { kind: 'take'; item: Take } | { kind: 'upload'; item: PendingUpload };

/** One line of the recordings list. `first` and `last` place a row in its card, and a heading in the list. */
export type RecordingEntry = (Content | { kind: 'heading' }) & {
  key: string;
  session: ShownSession;
  first: boolean;
  last: boolean;
};

/** A session's takes and unsent uploads together, in recorded order. */
export function contentsOf({ takes, uploads }: ShownSession): Content[] {
  const contents: Content[] = takes.map((item) => ({ kind: 'take', item }));
  for (const item of uploads) {
    const later = contents.findIndex(
      (other) => Date.parse(other.item.recordedAt) > Date.parse(item.recordedAt),
    );
    contents.splice(later < 0 ? contents.length : later, 0, { kind: 'upload', item });
  }
  return contents;
}

export const entriesOf = (sessions: ShownSession[]): RecordingEntry[] =>
  sessions.flatMap((session, place) => [
    { kind: 'heading', key: session.date, session, first: place === 0, last: false },
    ...contentsOf(session).map((content, row, { length }) => ({
      ...content,
      key: `${content.kind}/${content.item.id}`,
      session,
      first: row === 0,
      last: row === length - 1,
    })),
  ]);
