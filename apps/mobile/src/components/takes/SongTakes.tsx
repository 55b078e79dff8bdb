import { countOf, type Take } from '@roomtone/core';
import { useState } from 'react';
import { View } from 'react-native';
import { messageOf } from '@/api/errors';
import { Button, Icon, Notice, RowCard, SectionHeading, Skeleton } from '@/components/common';
import { UploadRow } from '@/components/uploads/UploadRow';
import { useRecordings } from '@/hooks/useRecordings';
import { useSheet } from '@/hooks/useSheet';
import { useBand } from '@/hooks/useWorkspaces';
import { useIsPlaying } from '@/stores/playerStore';
import { PlayAllButton } from './PlayAllButton';
import { contentsOf } from './recordingEntries';
import { sessionTitle } from './sessionWords';
import { TakeMenu } from './TakeMenu';
import { TakeRow } from './TakeRow';

const ROWS_AT_FIRST = 5;
const ROWS_MORE = 20;

function PlayMark({ takeId }: { takeId: string }) {
  const playing = useIsPlaying(takeId);
  return (
    <View
      className={`h-9 w-9 items-center justify-center rounded-full ${playing ? 'bg-primary' : 'bg-accent'}`}
    >
      <Icon name={playing ? 'volume-high' : 'play'} size={16} color={playing ? 'onPrimary' : 'primary'} />
    </View>
  );
}

/** One song's takes across dates, the latest session first. */
export function SongTakes({ songId }: { songId: string }) {
  const { query, sessions } = useRecordings(useBand().id, { songId });
  const menu = useSheet<Take>();
  const [shown, setShown] = useState(ROWS_AT_FIRST);
  const rows = sessions?.flatMap(contentsOf) ?? [];
  const takes = sessions?.flatMap((session) => session.takes) ?? [];
  const count = `${query.hasNextPage ? 'The latest ' : ''}${rows.length} from ${countOf(sessions?.length ?? 0, 'session')}`;

  async function showMore() {
    if (query.hasNextPage && shown + ROWS_MORE > rows.length)
      await query.fetchNextPage({ throwOnError: true });
    setShown(shown + ROWS_MORE);
  }

  return (
    <View className="gap-2.5">
      <SectionHeading title="Takes" caption={sessions && (rows.length ? count : 'No takes of this song yet')}>
        <PlayAllButton takes={takes} />
      </SectionHeading>
      {!sessions &&
        (query.isError ? (
          <Notice
            tone="waiting"
            message={messageOf(query.error)}
            action={{ label: 'Retry', onPress: query.refetch }}
          />
        ) : (
          <Skeleton rows={2} />
        ))}
      {rows.length > 0 && (
        <RowCard>
          {rows
            .slice(0, shown)
            .map(({ kind, item }) =>
              kind === 'upload' ? (
                <UploadRow key={`${kind}/${item.id}`} upload={item} />
              ) : (
                <TakeRow
                  key={item.id}
                  take={item}
                  among={takes}
                  title={sessionTitle(item.sessionDate)}
                  leading={<PlayMark takeId={item.id} />}
                  onMenu={menu.show}
                />
              ),
            )}
          {(rows.length > shown || query.hasNextPage) && (
            <Button kind="plain" label="Show more takes" onPress={showMore} />
          )}
        </RowCard>
      )}
      <TakeMenu menu={menu} />
    </View>
  );
}
