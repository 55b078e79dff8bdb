import { detectKey, NEVER_SAVED, type Song, type SongInput } from '@roomtone/core';
import { randomUUID } from 'expo-crypto';
import { saveEdit } from '../offline/editQueue';

export const blankSong = (bandId: string): Song => ({
  id: randomUUID(),
  bandId,
  title: '',
  artist: null,
  body: '',
  detectedKey: null,
  keyOverride: null,
  bpm: null,
  durationSec: null,
  updatedAt: NEVER_SAVED,
});

/** Saves an edit of the version that was `opened`, with or without signal. */
export async function saveSong(opened: Song, input: SongInput): Promise<Song> {
  const song = { ...opened, ...input, detectedKey: detectKey(input.body) };
  await saveEdit('song', song);
  return song;
}
