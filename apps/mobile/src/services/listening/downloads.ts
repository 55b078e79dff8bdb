import { safeFileName, takeFileName, type Day, type Take } from '@roomtone/core';
import { takesApi } from '@/api/takesApi';
import { device } from '@/device/device';
import type { Outgoing } from '@/device/files';
import { useConnectionStore } from '@/stores/connectionStore';
import { useDownloadStore } from '@/stores/downloadStore';
import { hasKeptCopy, keptFileName } from '@/stores/keptStore';
import { showToast } from '@/stores/toastStore';
import type { AccountService } from '../account/accountService';
import { fetchFile } from './fetchFile';
import { requireRoom } from './room';
import { bandNameOf, sizeOf } from './tracks';

type HandOver = (name: string, outgoing: Outgoing) => Promise<void>;

export const mp3DownloadName = (takeId: string) => `downloads/${takeId}.mp3`;
export const zipDownloadName = (bandId: string, date: Day) => `downloads/${bandId}-${date}.zip`;

/** Whether saving and sharing are two things. Where they are not, the share sheet offers both. */
export const savesToFolders = () => Boolean(device().files.saveToFolder);

const share: HandOver = (name, outgoing) => device().files.share(name, outgoing);

const save: HandOver = async (name, outgoing) => {
  const { saveToFolder } = device().files;
  if (!saveToFolder) return share(name, outgoing);
  if (await saveToFolder(name, outgoing)) showToast(`Saved “${outgoing.fileName}”`);
};

/** Holds a download only for as long as it is being handed over, which copies it. */
async function withDownload(path: string, name: string, bytes: number, handOver: () => Promise<void>) {
  if (name in useDownloadStore.getState()) return;
  await requireRoom(2 * bytes);
  await fetchFile(path, name);
  await handOver().finally(() => device().files.remove(name));
}

async function handOverMp3(take: Take, handOver: HandOver): Promise<void> {
  const name = mp3DownloadName(take.id);
  const outgoing = { fileName: takeFileName(take), mimeType: 'audio/mpeg' };
  // The server's copy has the latest tags, so a kept one serves only with no signal.
  if (hasKeptCopy(take) && !useConnectionStore.getState().reachable)
    return handOver(keptFileName(take), outgoing);
  return withDownload(`/takes/${take.id}/mp3`, name, sizeOf([take]), () => handOver(name, outgoing));
}

async function clearLeftovers(): Promise<void> {
  const { files } = device();
  for (const name of await files.list('downloads')) await files.remove(name);
}

/** Clears what was left by the app closing while a share sheet was open. */
export const leftoverDownloads: AccountService = { start: clearLeftovers, stop: clearLeftovers };

export const downloadMp3 = (take: Take) => handOverMp3(take, save);
export const shareMp3 = (take: Take) => handOverMp3(take, share);

export async function downloadZip(bandId: string, date: Day): Promise<void> {
  const { takes } = await takesApi.session(bandId, date);
  const name = zipDownloadName(bandId, date);
  const fileName = `${safeFileName(`${date} ${bandNameOf(bandId) ?? ''}`)}.zip`;
  return withDownload(`/bands/${bandId}/sessions/${date}/zip`, name, sizeOf(takes), () =>
    save(name, { fileName, mimeType: 'application/zip' }),
  );
}
