import { formatMoment, localTimeZone, type Overwritten, type RecordKind } from '@roomtone/core';
import { View } from 'react-native';
import { Button, Notice, Sheet } from '@/components/common';
import { useDiscardOverwritten, useOverwritten } from '@/hooks/useRecords';
import { useSheet } from '@/hooks/useSheet';
import { restoreOverwritten } from '@/services/offline/conflicts';
import type { RecordAddress, SongOrSet } from '@/services/offline/records';
import { confirm } from '@/stores/confirmStore';
import { VersionPreview } from './VersionPreview';

const DISCARD = {
  title: 'Discard the overwritten version?',
  message: 'Nobody in the band will be able to restore it.',
  action: 'Discard',
  destructive: true,
};

/** Offers the whole band the version that lost a conflict, until someone restores or discards it. */
export function OverwrittenNotice({ kind, record }: { kind: RecordKind; record: RecordAddress }) {
  const latest = useOverwritten(kind, record).data?.[0];
  const discardVersion = useDiscardOverwritten(kind, record);
  const sheet = useSheet<Overwritten<SongOrSet>>();
  const version = sheet.subject;

  async function discard(id: string) {
    if (await confirm(DISCARD)) await discardVersion(id).then(sheet.close);
  }

  return (
    <>
      {latest && (
        <Notice
          tone="waiting"
          icon="git-compare-outline"
          message={`An edit by ${latest.overwrittenBy || 'a bandmate'} replaced other changes.`}
          action={{ label: 'Review', onPress: () => sheet.show(latest) }}
        />
      )}
      {version && (
        <Sheet
          {...sheet.props}
          title="Overwritten version"
          caption={`Replaced ${formatMoment(version.overwrittenAt, localTimeZone())}`}
        >
          <View className="flex-row gap-3">
            <Button kind="danger" label="Discard" onPress={() => discard(version.id)} />
            <Button
              label="Restore"
              className="flex-1"
              onPress={() => restoreOverwritten(kind, version).then(sheet.close)}
            />
          </View>
          <VersionPreview record={version.record} />
        </Sheet>
      )}
    </>
  );
}
