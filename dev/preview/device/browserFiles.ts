import { del, get, keys, set } from 'idb-keyval';
import type { Files } from '@/device/files';
import { browserRecordings } from './browserRecordings';

export const blobAt = async (uri: string) => (await fetch(uri)).blob();

const read = async (name: string) => (await get<Blob>(name)) ?? browserRecordings.read(name);

async function uriOf(name: string): Promise<string> {
  const blob = await read(name);
  if (!blob) throw new Error('That file is no longer on this device');
  return URL.createObjectURL(blob);
}

/** Files as blobs in IndexedDB. */
export const browserFiles: Files = {
  keep: async (uri, name) => set(name, await blobAt(uri)),
  nameOfRecording: browserRecordings.latestName,
  list: async (folder) =>
    (await keys()).filter((key) => typeof key === 'string').filter((name) => name.startsWith(`${folder}/`)),
  uriOf,
  sizeOf: async (name) => (await read(name))?.size,
  async remove(name) {
    await del(name);
    await browserRecordings.remove(name);
  },
  readText: async (name) => (await get<Blob>(name))?.text(),
  writeText: (name, text) => set(name, new Blob([text])),
  readPickedText: async (uri) => (await blobAt(uri)).text(),
  readPickedBytes: async (uri, offset, length) =>
    new Uint8Array(await (await blobAt(uri)).slice(offset, offset + length).arrayBuffer()),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async share(name, { fileName }) {
    Object.assign(document.createElement('a'), { href: await uriOf(name), download: fileName }).click();
  },
};
