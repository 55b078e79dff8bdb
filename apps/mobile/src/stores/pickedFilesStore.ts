import type { AudioExtension, Day, Take } from '@roomtone/core';
import { create } from 'zustand';

interface PickedBase {
  /** Becomes its take's id. */
  id: string;
  uri: string;
  name: string;
  size?: number;
}

export interface PickedAudio extends PickedBase {
  extension: AudioExtension;
  recordedAt: Date;
  sessionDate: Day;
  /** Undefined until the person chooses; the file's name suggests one meanwhile. */
  song?: Take['song'];
}

export interface RefusedFile extends PickedBase {
  problem: string;
}

export type PickedFile = PickedAudio | RefusedFile;

/** Files that were picked and wait for the person to check their songs and dates. */
export const usePickedFiles = create<PickedFile[]>(() => []);

export function changePickedFiles(ids: string[], changes: Partial<PickedAudio>): void {
  usePickedFiles.setState(
    (files) => files.map((file) => (ids.includes(file.id) ? { ...file, ...changes } : file)),
    true,
  );
}

export function dropPickedFile(id: string): void {
  usePickedFiles.setState((files) => files.filter((file) => file.id !== id), true);
}

export const clearPickedFiles = () => usePickedFiles.setState([], true);
