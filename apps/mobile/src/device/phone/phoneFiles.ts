import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files, Outgoing } from '../files';

const DRAFT = '.draft';
/** A move deletes what it replaces first, so a new text waits whole under this ending until that is over. */
const NEXT = '.next';

export const storedFile = (name: string) => new File(Paths.document, name);

/** Escaped here, since the library leaves square brackets as they are and Android refuses them. */
const namedInCache = (fileName: string) => new File(Paths.cache.uri + encodeURIComponent(fileName));

function discard(file: File): void {
  if (file.exists) file.delete();
}

/** Fills a file beside its final place and then moves it there, so that a kill leaves no half. */
export async function storeWhole(name: string, fill: (draft: File) => Promise<unknown>): Promise<void> {
  const draft = storedFile(name + DRAFT);
  draft.parentDirectory.create({ intermediates: true, idempotent: true });
  discard(draft);
  try {
    await fill(draft);
  } catch (error) {
    discard(draft);
    throw error;
  }
  await draft.move(storedFile(name), { overwrite: true });
}

export async function shareCopy(file: File, { fileName, mimeType }: Outgoing): Promise<void> {
  const copy = namedInCache(fileName);
  await file.copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType });
}

async function pickFolder(): Promise<Directory | undefined> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return undefined;
    throw error;
  }
}

async function saveToFolder(name: string, { fileName }: Outgoing): Promise<boolean> {
  const folder = await pickFolder();
  if (!folder) return false;
  // A copy into a picked folder takes the name of its source.
  const named = namedInCache(fileName);
  try {
    await storedFile(name).copy(named, { overwrite: true });
    await named.copy(folder, { overwrite: true });
    return true;
  } finally {
    discard(named);
  }
}

export const phoneFiles: Files = {
  keep(uri, name) {
    const picked = new File(uri);
    const isOurCopy = uri.startsWith(Paths.cache.uri);
    return storeWhole(name, (draft) => (isOurCopy ? picked.move(draft) : picked.copy(draft)));
  },
  // The recorder writes into a folder of its own, directly inside the documents.
  nameOfRecording: (uri) => String(uri).split('/').slice(-2).join('/'),
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    const names = directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
    return [...new Set(names.filter((name) => !name.endsWith(DRAFT)).map((name) => name.replace(NEXT, '')))];
  },
  uriOf: async (name) => storedFile(name).uri,
  async sizeOf(name) {
    const file = storedFile(name);
    return file.exists ? file.size : undefined;
  },
  remove: async (name) => [name, name + NEXT].map(storedFile).forEach(discard),
  readText: async (name) =>
    [name + NEXT, name]
      .map(storedFile)
      .find((file) => file.exists)
      ?.text(),
  async writeText(name, text) {
    await storeWhole(name + NEXT, (draft) => draft.write(text));
    await storedFile(name + NEXT).move(storedFile(name), { overwrite: true });
  },
  readPickedText: (uri) => new File(uri).text(),
  async readPickedBytes(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  freeBytes: async () => Paths.availableDiskSpace,
  share: (name, outgoing) => shareCopy(storedFile(name), outgoing),
  saveToFolder: Platform.OS === 'android' ? saveToFolder : undefined,
};
