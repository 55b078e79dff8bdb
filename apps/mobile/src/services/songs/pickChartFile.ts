import { CHART_TOO_LONG, SONG_FILE_MAX_BYTES } from '@roomtone/core';
import { getDocumentAsync } from 'expo-document-picker';
import { device } from '@/device/device';

/** The text of a file that the person picks; undefined if they cancel. */
export async function pickChartFile(): Promise<string | undefined> {
  // Phones know no type for ChordPro files, so any file can be picked.
  const file = (await getDocumentAsync()).assets?.[0];
  if (!file) return undefined;
  if ((file.size ?? 0) > SONG_FILE_MAX_BYTES) throw new Error(CHART_TOO_LONG);
  return device().files.readPickedText(file.uri);
}
