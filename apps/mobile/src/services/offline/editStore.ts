import { create } from 'zustand';
import { writeEdits, type Edit } from './editFile';

interface EditState {
  /** The signed-in account, whose edits these are. */
  userId?: string;
  /** In the order of sending, at most one to a record. */
  edits: Edit[];
  /** Whether the last try to send failed. */
  stalled: boolean;
}

export const useEditStore = create<EditState>(() => ({ edits: [], stalled: false }));

export const editOf = (id: string, { edits } = useEditStore.getState()) =>
  edits.find((edit) => edit.draft.id === id);

/** Changes the queue at once on screen, and resolves when it is on disk. */
export async function changeEdits(change: (edits: Edit[]) => Edit[]): Promise<void> {
  const { userId, edits } = useEditStore.getState();
  if (!userId) return;
  const changed = change(edits);
  useEditStore.setState({ edits: changed });
  await writeEdits(userId, changed);
}
