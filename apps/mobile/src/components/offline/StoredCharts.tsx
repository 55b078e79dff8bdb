import { countOf, formatBytes, joinDetails, type RecordKind } from '@roomtone/core';
import { Button, Row, RowCard, SectionHeading } from '@/components/common';
import { useSheet } from '@/hooks/useSheet';
import type { Edit } from '@/services/offline/editFile';
import { useEditStore } from '@/services/offline/editStore';
import { bytesOf, isSongOrSet, useKeptAnswers } from '@/services/offline/keptAnswers';
import { titleOf } from '@/services/offline/records';
import { sendEdits } from '@/services/offline/sendEdits';
import { RefusedEditSheet } from './RefusedEditSheet';

/** The songs and set lists on this phone, with every edit that has not reached its band. */
export function StoredCharts() {
  const stored = [...useKeptAnswers().values()].filter(isSongOrSet);
  const edits = useEditStore((queue) => queue.edits);
  const refused = edits.filter((edit) => edit.refusal);
  const waiting = edits.length - refused.length;
  const sheet = useSheet<Edit>();

  const count = (kind: RecordKind) => stored.filter(({ queryKey }) => queryKey[1] === kind).length;
  const contents = stored.length
    ? joinDetails(
        countOf(count('song'), 'song'),
        countOf(count('set'), 'set list'),
        formatBytes(bytesOf(stored)),
      )
    : 'Each one you open is kept for when there’s no signal';

  return (
    <>
      <SectionHeading title="Charts on this phone" />
      <RowCard>
        <Row icon="document-text-outline" title="Songs and set lists" caption={contents} />
        {waiting > 0 && (
          <Row
            icon="cloud-upload-outline"
            title={`${countOf(waiting, 'edit')} not sent yet`}
            action={<Button small kind="soft" label="Send" onPress={sendEdits} />}
          />
        )}
        {refused.map((edit) => (
          <Row
            key={edit.draft.id}
            danger
            chevron
            icon="alert-circle-outline"
            title={titleOf(edit.draft)}
            caption={`Not saved: ${edit.refusal}`}
            onPress={() => sheet.show(edit)}
          />
        ))}
      </RowCard>
      <RefusedEditSheet sheet={sheet} />
    </>
  );
}
