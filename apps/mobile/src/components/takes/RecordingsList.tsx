import type { Day, Take } from '@roomtone/core';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isUnreachable, messageOf } from '@/api/errors';
import { CardSlice, EmptyNote, Notice } from '@/components/common';
import { List } from '@/components/layout';
import { UploadRow } from '@/components/uploads/UploadRow';
import { useRecordings } from '@/hooks/useRecordings';
import { useSheet } from '@/hooks/useSheet';
import { entriesOf, type RecordingEntry } from './recordingEntries';
import { RecordingFilters, type RecordingFilter } from './RecordingFilters';
import { SessionHeading } from './SessionHeading';
import { SessionMenu } from './SessionMenu';
import { TakeMenu } from './TakeMenu';
import { TakeRow } from './TakeRow';

function NoRecordings({
  filter: { song, starred },
  onShowAll,
}: {
  filter: RecordingFilter;
  onShowAll: () => void;
}) {
  const action = { label: 'Show all takes', kind: 'soft', onPress: onShowAll } as const;
  if (starred)
    return (
      <EmptyNote
        icon="star-outline"
        title="No keepers here yet"
        message="Star a take in the player, or from its menu."
        action={action}
      />
    );
  if (song)
    return (
      <EmptyNote
        icon="musical-notes-outline"
        title="No takes of this song"
        message="Record one, or move a take to it from the take’s menu."
        action={action}
      />
    );
  return (
    <EmptyNote
      icon="mic-outline"
      title="No recordings yet"
      message="Record your next run-through, or upload the voice memos you already have."
    />
  );
}

/** A band's recordings, session by session, under `top`. */
export function RecordingsList({ bandId, top }: { bandId: string; top: ReactNode }) {
  const [filter, setFilter] = useState<RecordingFilter>({});
  const { query, sessions } = useRecordings(bandId, { songId: filter.song?.id, starred: filter.starred });
  const entries = useMemo(() => sessions && entriesOf(sessions), [sessions]);
  const takeMenu = useSheet<Take>();
  const sessionMenu = useSheet<Day>();
  const filterable = Boolean(entries?.length || filter.song || filter.starred);
  const failedBehindRows = entries && query.isError && !isUnreachable(query.error);

  function renderEntry({ item: entry }: { item: RecordingEntry }) {
    const { session, first, last } = entry;
    return entry.kind === 'heading' ? (
      <View className={first ? '' : 'pt-6'}>
        <SessionHeading bandId={bandId} session={session} onMenu={() => sessionMenu.show(session.date)} />
      </View>
    ) : (
      <CardSlice first={first} last={last}>
        {entry.kind === 'take' ? (
          <TakeRow take={entry.item} among={session.takes} onMenu={takeMenu.show} />
        ) : (
          <UploadRow key={entry.key} upload={entry.item} />
        )}
      </CardSlice>
    );
  }

  return (
    <>
      <List
        query={query}
        items={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.kind}
        renderItem={renderEntry}
        top={
          <>
            {top}
            {filterable && <RecordingFilters bandId={bandId} filter={filter} onChange={setFilter} />}
            {failedBehindRows && (
              <Notice message={messageOf(query.error)} action={{ label: 'Retry', onPress: query.refetch }} />
            )}
          </>
        }
        empty={<NoRecordings filter={filter} onShowAll={() => setFilter({})} />}
      />
      <TakeMenu menu={takeMenu} />
      {sessionMenu.subject ? (
        <SessionMenu {...sessionMenu.props} bandId={bandId} date={sessionMenu.subject} />
      ) : null}
    </>
  );
}
