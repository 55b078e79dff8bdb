import { randomUUID } from 'node:crypto';
import { mkdir, open, opendir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { SetupError } from '../settings';

export const SCRATCH = 'scratch';

async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/**
 * The media folder, which all processes share. A key is a path inside it, such as "recordings/<id>".
 * A file is written in scratch space and appears under its key whole or not at all.
 */
export class MediaStore {
  readonly scratchDir: string;

  constructor(readonly root: string) {
    this.scratchDir = join(root, SCRATCH);
  }

  static async open(root: string): Promise<MediaStore> {
    const store = new MediaStore(root);
    await mkdir(store.scratchDir, { recursive: true }).catch((error: Error) => {
      throw new SetupError(`MEDIA_DIR cannot be written: ${error.message}`);
    });
    return store;
  }

  pathOf(key: string): string {
    return join(this.root, key);
  }

  scratchPath(): string {
    return join(this.scratchDir, randomUUID());
  }

  /** Moves a scratch file to its key. Once this resolves, the file survives a power cut. */
  async keep(scratchPath: string, key: string): Promise<void> {
    const path = this.pathOf(key);
    await Promise.all([flush(scratchPath), mkdir(dirname(path), { recursive: true })]);
    await rename(scratchPath, path);
    await flush(dirname(path));
  }

  remove(key: string): Promise<void> {
    return rm(this.pathOf(key), { force: true });
  }

  /** The names in a folder of files last written before a moment: those that a clean-up may consider. */
  async *namesOlderThan(folder: string, moment: Date): AsyncGenerator<string> {
    await mkdir(this.pathOf(folder), { recursive: true });
    for await (const { name } of await opendir(this.pathOf(folder))) {
      const file = await stat(this.pathOf(join(folder, name))).catch(() => undefined);
      if (file?.isFile() && file.mtime < moment) yield name;
    }
  }
}
