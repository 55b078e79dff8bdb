import { delMany, getMany, keys, set } from 'idb-keyval';

const SLICE_MS = 250;

/** Each recording of this page by name, settled once its last slice is stored. */
const endings = new Map<string, Promise<unknown>>();
let latestName = '';

/**
 * A phone's recorder writes its file as it goes, at a steady bit rate, while a browser's holds the sound in
 * memory until it stops. This one behaves like the phone's, so that a reload loses no more than a kill does.
 */
class LastingRecorder extends MediaRecorder {
  constructor(stream: MediaStream, options?: MediaRecorderOptions) {
    super(stream, { ...options, audioBitrateMode: 'constant' } as MediaRecorderOptions);
    const name = (latestName = `recordings/${crypto.randomUUID()}.webm`);
    const writes: Promise<void>[] = [];
    this.addEventListener('dataavailable', ({ data }) => writes.push(set([name, writes.length], data)));
    this.addEventListener('start', () => {
      const stopped = new Promise((resolve) => this.addEventListener('stop', resolve));
      endings.set(
        name,
        stopped.then(() => Promise.all(writes)),
      );
    });
  }

  override start(): void {
    super.start(SLICE_MS);
  }
}

window.MediaRecorder = LastingRecorder;

const sliceKeys = async (name: string) =>
  (await keys()).filter((key) => Array.isArray(key) && key[0] === name);

export const browserRecordings = {
  latestName: () => latestName,
  async read(name: string): Promise<Blob | undefined> {
    await endings.get(name);
    const slices = await getMany<Blob>(await sliceKeys(name));
    return slices.length ? new Blob(slices as Blob[], { type: 'audio/webm' }) : undefined;
  },
  async remove(name: string): Promise<void> {
    await endings.get(name);
    await delMany(await sliceKeys(name));
  },
};
