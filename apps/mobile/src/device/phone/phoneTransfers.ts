import { File, UploadType } from 'expo-file-system';
import type { Transfers } from '../files';
import { storeWhole } from './phoneFiles';

const fraction = (done: number, total: number) => (total > 0 ? done / total : 0);

const whenCancelled = (signal?: AbortSignal) =>
  new Promise<never>((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('The download was cancelled'))),
  );

export const phoneTransfers: Transfers = {
  upload: async ({ url, uri, mimeType, fields, headers, onProgress, signal }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      mimeType,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(fraction(bytesSent, totalBytes)),
    }),

  download: ({ url, name, headers, onProgress, signal }) =>
    storeWhole(name, (draft) => {
      const task = File.createDownloadTask(url, draft, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(fraction(bytesWritten, totalBytes)),
      });
      // On Android a task that is cancelled midway never settles.
      return Promise.race([task.downloadAsync(), whenCancelled(signal)]);
    }),
};
