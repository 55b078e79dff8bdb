import { addressOf, bearerHeader } from '@/api/http';
import { device } from '@/device/device';
import { useDownloadStore } from '@/stores/downloadStore';

/** Downloads a path of the API into storage, with its progress in the download store. */
export async function fetchFile(path: string, name: string, signal?: AbortSignal): Promise<void> {
  const report = (fraction: number) => useDownloadStore.setState({ [name]: Math.floor(fraction * 100) });
  report(0);
  try {
    await device().transfers.download({
      url: addressOf(path),
      headers: bearerHeader(),
      name,
      signal,
      onProgress: (fraction) => name in useDownloadStore.getState() && report(fraction),
    });
  } catch (cause) {
    throw new Error('The download didn’t finish. Check your connection and try again.', { cause });
  } finally {
    useDownloadStore.setState(({ [name]: _finished, ...running }) => running, true);
  }
}
