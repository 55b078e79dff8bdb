import { File, UploadType } from 'expo-file-system';
import type { Transfers } from '../files';
import { storeWhole } from './phoneFiles';

const fraction = (done: number, total: number) => (total > 0 ? done / total : 0);

export const phoneTransfers: Transfers = {
  upload: ({ url, uri, mimeType, fields, headers, onProgress, signal }) =>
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
    storeWhole(name, (draft) =>
      File.createDownloadTask(url, draft, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(fraction(bytesWritten, totalBytes)),
      }).downloadAsync(),
    ),
};
