/** How a file appears outside the app. */
export interface Outgoing {
  fileName: string;
  mimeType: string;
}

/** Lasting storage. A `name` is a path inside it, since the storage's own address changes with updates. */
export interface Files {
  /** Takes a picked file into storage. Its `uri` may stop working. */
  keep(uri: string, name: string): Promise<void>;
  /** The name of the file that a recorder, just prepared and at this `uri`, is about to write. */
  nameOfRecording(uri: string | null): string;
  /** The names of the files in a folder. */
  list(folder: string): Promise<string[]>;
  /** An address for playing or sending a stored file; good until the app closes. */
  uriOf(name: string): Promise<string>;
  /** Undefined if there is no such file. */
  sizeOf(name: string): Promise<number | undefined>;
  remove(name: string): Promise<void>;
  readText(name: string): Promise<string | undefined>;
  /** Replaces the text whole or not at all. */
  writeText(name: string, text: string): Promise<void>;
  readPickedText(uri: string): Promise<string>;
  /** Gives fewer bytes at the file's end, and none from a cloud drive that can only hand over the whole. */
  readPickedBytes(uri: string, offset: number, length: number): Promise<Uint8Array>;
  freeBytes(): Promise<number>;
  /** Offers a stored file to other apps. It also resolves when the person cancels. */
  share(name: string, outgoing: Outgoing): Promise<void>;
  /**
   * Copies a stored file into a folder that the person picks, and resolves with false if they cancel.
   * Only Android has it: its share sheet may offer no way to save.
   */
  saveToFolder?: (name: string, outgoing: Outgoing) => Promise<boolean>;
}

interface Transfer {
  url: string;
  headers?: Record<string, string>;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface Upload extends Transfer {
  /** Sent as the multipart field "file", after `fields`. */
  uri: string;
  mimeType: string;
  fields: Record<string, string>;
}

export interface Download extends Transfer {
  name: string;
}

/** Moves files to and from the server without holding them in memory. */
export interface Transfers {
  /** Resolves with any answer, a refusal too; rejects when none came. */
  upload(upload: Upload): Promise<{ status: number; body: string }>;
  /** The file appears under its name only once it is whole. */
  download(download: Download): Promise<void>;
}
