import type { RecordKind } from '@roomtone/core';
import { Notice } from '@/components/common';
import { useEdit } from '@/hooks/useRecords';
import { useSheet } from '@/hooks/useSheet';
import type { Edit } from '@/services/offline/editFile';
import type { RecordAddress } from '@/services/offline/records';
import { OverwrittenNotice } from './OverwrittenNotice';
import { RefusedEditSheet } from './RefusedEditSheet';

/** What needs a decision about a song or set list: a refused edit, or a version that was overwritten. */
export function EditNotices({ kind, record }: { kind: RecordKind; record: RecordAddress }) {
  const edit = useEdit(record.id);
  const refused = useSheet<Edit>();
  return (
    <>
      {edit?.refusal ? (
        <Notice
          message={`${edit.refusal.replace(/\.$/, '')}. Your version is only on this phone.`}
          action={{ label: 'Review', onPress: () => refused.show(edit) }}
        />
      ) : (
        <OverwrittenNotice kind={kind} record={record} />
      )}
      <RefusedEditSheet sheet={refused} />
    </>
  );
}
