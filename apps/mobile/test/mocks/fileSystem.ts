/** Every file's content as a Buffer, by address. */
export const disk = new Map();
const folders = new Set();

/** What the network does with a transfer. `download` resolves with the body. */
export const network = { upload: jest.fn(), download: jest.fn() };

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };
export const FileMode = { ReadOnly: 'r' };

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
const folderOf = (uri) => uri.replace(/[^/]+\/?$/, '');

export class Directory {
  static pickDirectoryAsync = jest.fn();

  constructor(...parts) {
    this.uri = `${join(parts)}/`;
  }
  get exists() {
    return [...folders, ...disk.keys()].some((uri) => uri.startsWith(this.uri));
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The directory already exists');
    if (!intermediates && !new Directory(folderOf(this.uri)).exists) throw new Error('No such directory');
    folders.add(this.uri);
  }
  list() {
    return [...disk.keys()].filter((uri) => folderOf(uri) === this.uri).map((uri) => new File(uri));
  }
}

export class File {
  static createDownloadTask = (url, destination, options) => ({
    async downloadAsync() {
      await destination.write('');
      await destination.write(await network.download(url, options));
      return destination;
    },
  });

  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return decodeURIComponent(this.uri.split('/').at(-1));
  }
  get parentDirectory() {
    return new Directory(folderOf(this.uri));
  }
  get exists() {
    // Android parses a file's address strictly.
    if (/^file:.*[[\]]/.test(this.uri)) throw new Error('Illegal character in path');
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  bytesSync() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return disk.get(this.uri);
  }
  async text() {
    return this.bytesSync().toString();
  }
  open() {
    const handle = {
      offset: 0,
      readBytes: async (length) =>
        new Uint8Array(this.bytesSync().subarray(handle.offset, handle.offset + length)),
      close() {},
    };
    return handle;
  }
  async write(content) {
    if (!this.parentDirectory.exists) throw new Error('No such directory');
    disk.set(this.uri, Buffer.from(content));
  }
  delete() {
    this.bytesSync();
    disk.delete(this.uri);
  }
  async copy(destination, { overwrite = false } = {}) {
    const target = destination instanceof Directory ? new File(destination, this.name) : destination;
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    await target.write(this.bytesSync());
  }
  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
  upload(url, options) {
    return network.upload(this.uri, url, options);
  }
}

export const Paths = {
  document: new Directory('file:///app/documents'),
  cache: new Directory('file:///app/cache'),
  availableDiskSpace: 0,
};

/** A new phone: empty, roomy and out of signal. */
export function resetDisk() {
  disk.clear();
  folders.clear();
  folders.add(Paths.document.uri).add(Paths.cache.uri).add('content://picked-folder/');
  Paths.availableDiskSpace = 20e9;
  Directory.pickDirectoryAsync.mockReset().mockResolvedValue(new Directory('content://picked-folder'));
  for (const transfer of Object.values(network)) transfer.mockReset().mockRejectedValue(new Error('Offline'));
}

resetDisk();
