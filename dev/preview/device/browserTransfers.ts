import axios from 'axios';
import { set } from 'idb-keyval';
import type { Transfers } from '@/device/files';
import { blobAt } from './browserFiles';

export const browserTransfers: Transfers = {
  async upload({ url, uri, fields, headers, onProgress, signal }) {
    const { status, data } = await axios.postForm<string>(
      url,
      { ...fields, file: await blobAt(uri) },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      },
    );
    return { status, body: data };
  },

  async download({ url, name, headers, onProgress, signal }) {
    const { data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    await set(name, data);
  },
};
