import type { Take } from '@roomtone/core';
import { isRefusal } from '@/api/errors';
import { takesApi } from '@/api/takesApi';
import { hasKeptCopy } from '@/stores/keptStore';
import { isTake, type Track } from '@/stores/playerStore';
import { isReady } from './tracks';

export const UNPLAYABLE = 'it wouldn’t play';

export type Remedy = { do: 'wait' } | { do: 'skip'; because: string } | { do: 'reload'; fresh: Take[] };

async function takesOfSameSessions(bandId: string, queue: Track[]): Promise<Take[]> {
  const dates = [...new Set(queue.map((track) => track.sessionDate))];
  const sessions = await Promise.all(dates.map((date) => takesApi.session(bandId, date)));
  return sessions.flatMap((session) => session.takes.filter(isReady));
}

/** The player cannot say why a track is silent, so this asks the server about it. */
export async function diagnose(track: Track, queue: Track[]): Promise<Remedy> {
  const onThisPhone = !isTake(track) || hasKeptCopy(track);
  try {
    const take = await takesApi.get(track.id);
    if (!isReady(take)) return { do: 'skip', because: 'its MP3 isn’t ready' };
    // The queue's addresses were signed together, and so expire together.
    const expired = isTake(track) && take.streamUrl !== track.streamUrl;
    return { do: 'reload', fresh: [take, ...(expired ? await takesOfSameSessions(take.bandId, queue) : [])] };
  } catch (error) {
    if (onThisPhone) return { do: 'skip', because: UNPLAYABLE };
    return isRefusal(error) ? { do: 'skip', because: 'it was deleted' } : { do: 'wait' };
  }
}
