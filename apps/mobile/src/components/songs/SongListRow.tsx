import type { SongSummary } from '@roomtone/core';
import { Row } from '@/components/common';
import { OfflineBadge } from '@/components/offline/OfflineBadge';
import { useEdit } from '@/hooks/useRecords';
import { useConnectionStore } from '@/stores/connectionStore';
import { songRow } from './songRow';

/** The offline badge, only while it tells something: with no signal, or with an edit that the band lacks. */
function SongBadge({ song }: { song: SongSummary }) {
  const reachable = useConnectionStore((connection) => connection.reachable);
  const refused = useEdit(song.id)?.refusal;
  return reachable && !refused ? null : <OfflineBadge kind="song" record={song} />;
}

export function SongListRow({ song, onPress }: { song: SongSummary; onPress: () => void }) {
  return <Row {...songRow(song)} trailing={<SongBadge song={song} />} chevron onPress={onPress} />;
}
