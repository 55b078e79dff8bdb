import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files, Outgoing } from '../files';

export const storedFile = (name: string) => new File(Paths.document, name);

/** Fills a file beside its final place and then moves it there, so that a kill leaves no half. */
export async function storeWhole(name: string, fill: (draft: File) => Promise<unknown>): Promise<void> {
  const draft = storedFile(`${name}.draft`);
  draft.parentDirectory.create({ intermediates: true, idempotent: true });
  if (draft.exists) draft.delete();
  await fill(draft);
  await draft.move(storedFile(name), { overwrite: true });
}

export async function shareCopy(file: File, { fileName, mimeType }: Outgoing): Promise<void> {
  const copy = new File(Paths.cache, fileName);
  await file.copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType });
}

export const phoneFiles: Files = {
  keep: (uri, name) => storeWhole(name, (draft) => new File(uri).copy(draft)),
  uriOf: async (name) => storedFile(name).uri,
  async sizeOf(name) {
    const file = storedFile(name);
    return file.exists ? file.size : undefined;
  },
  async remove(name) {
    const file = storedFile(name);
    if (file.exists) file.delete();
  },
  async readText(name) {
    const file = storedFile(name);
    return file.exists ? file.text() : undefined;
  },
  writeText: (name, text) => storeWhole(name, (draft) => draft.write(text)),
  readPickedText: (uri) => new File(uri).text(),
  freeBytes: async () => Paths.availableDiskSpace,
  share: (name, outgoing) => shareCopy(storedFile(name), outgoing),
};
