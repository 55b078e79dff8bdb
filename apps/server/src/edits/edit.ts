import type { RecordKind } from '@roomtone/core';
import { SET_LIST, SONG } from '../access/resources';

/** Who saves which record, and from which version of it. */
export interface Edit {
  kind: RecordKind;
  bandId: string;
  id: string;
  editorId: string;
  baseUpdatedAt?: string | null;
}

/** Where each kind of record lives, and the column by which other tables name it. */
export const KINDS = {
  song: { resource: SONG, table: 'songs', column: 'song_id' },
  set: { resource: SET_LIST, table: 'set_lists', column: 'set_list_id' },
} satisfies Record<RecordKind, object>;
