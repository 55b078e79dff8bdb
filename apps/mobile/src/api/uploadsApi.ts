import {
  AUDIO_MIME_TYPES,
  audioExtensionOf,
  uploadFieldsOf,
  type Take,
  type UnsentTake,
} from '@roomtone/core';
import { device } from '@/device/device';
import type { Upload } from '@/device/files';
import { ApiError, UNREACHABLE } from './errors';
import { uploadFile } from './uploadFile';

export const uploadsApi = {
  /** Resolves only with the server's word that it has this very take. */
  async send(take: UnsentTake, watch: Pick<Upload, 'signal' | 'onProgress'>): Promise<Take> {
    const receipt = await uploadFile<Take>('/takes', {
      uri: await device().files.uriOf(take.file),
      mimeType: AUDIO_MIME_TYPES[audioExtensionOf(take.file) ?? 'm4a'],
      fields: uploadFieldsOf(take),
      ...watch,
    });
    if (receipt.recordingId !== take.id) throw new ApiError(UNREACHABLE);
    return receipt;
  },
};
