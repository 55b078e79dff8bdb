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

/** Posts a file from disk, which axios would first load into memory. It fails as any other call does. */
export async function uploadFile<Answer>(
  path: string,
  upload: Omit<Upload, 'url' | 'headers'>,
): Promise<Answer> {
  const headers = bearerHeader();
  const answer = await device()
    .transfers.upload({ ...upload, url: addressOf(path), headers })
    .catch(() => undefined);
  const body = answer && parseJson(answer.body);
  if (answer && answer.status >= 400) throw refused(answer.status, body, headers.Authorization);
  // A Wi-Fi sign-in page answers 200 too, and must not pass for the server's receipt.
  if (!body) throw new ApiError(UNREACHABLE);
  return body as Answer;
}
