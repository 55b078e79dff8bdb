import { device } from '@/device/device';
import type { Upload } from '@/device/files';
import { ApiError, UNREACHABLE } from './errors';
import { addressOf, bearerHeader, refused } from './http';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Posts a file from disk, which axios would first load into memory. It fails like every other call. */
export async function uploadFile<Answer>(
  path: string,
  upload: Omit<Upload, 'url' | 'headers'>,
): Promise<Answer> {
  const headers = bearerHeader();
  const answer = await device()
    .transfers.upload({ ...upload, url: addressOf(path), headers })
    .catch(() => undefined);
  const body = answer && parseJson(answer.body);
  // A Wi-Fi sign-in page is neither the server's receipt nor its refusal. A proxy's size limit does count.
  if (!answer || (!body && answer.status !== 413)) throw new ApiError(UNREACHABLE);
  if (answer.status >= 400) throw refused(answer.status, body, headers.Authorization);
  return body as Answer;
}
