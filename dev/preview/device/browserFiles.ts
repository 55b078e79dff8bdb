import { del, get, set } from 'idb-keyval';
import type { Files } from '@/device/files';

export const blobAt = async (uri: string) => (await fetch(uri)).blob();

async function uriOf(name: string): Promise<string> {
  const blob = await get<Blob>(name);
  if (!blob) throw new Error('That file is no longer on this device');
  return URL.createObjectURL(blob);
}

/** Files as blobs in IndexedDB. */
export const browserFiles: Files = {
  keep: async (uri, name) => set(name, await blobAt(uri)),
  uriOf,
  sizeOf: async (name) => (await get<Blob>(name))?.size,
  remove: (name) => del(name),
  readText: async (name) => (await get<Blob>(name))?.text(),
  writeText: (name, text) => set(name, new Blob([text])),
  readPickedText: async (uri) => (await blobAt(uri)).text(),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async share(name, { fileName }) {
    Object.assign(document.createElement('a'), { href: await uriOf(name), download: fileName }).click();
  },
};
